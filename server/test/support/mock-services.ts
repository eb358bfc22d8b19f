import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer, text } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';
import { SMTPServer } from 'smtp-server';
import { Pool } from 'undici';
import { expoPushSender } from '../../src/services/expo-push-sender';

/** A server on loopback that keeps its `requests`. Replace `answer` to change what it says. */
export async function mockHttp(answer = () => ({})) {
  const server = createServer(async (incoming, response) => {
    const bytes = await buffer(incoming);
    const { url, headers } = incoming;
    const body = (headers['content-encoding'] === 'gzip' ? gunzipSync(bytes) : bytes).toString();
    const request = { url, headers, body };
    mock.requests.push(request);
    const reply = await mock.answer(request);
    if (reply.hangsUp) return response.destroy();
    response.writeHead(reply.status ?? 200, reply.headers).end(JSON.stringify(reply.body));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  const mock = {
    url: `http://127.0.0.1:${server.address().port}`,
    requests: [],
    answer,
    close: () => server.close().closeAllConnections(),
  };
  return mock;
}

/** Expo's push service, with the real `sender` connected to it. Errors are set by token. */
export async function mockExpo() {
  const expo = { isDown: false, messages: [], ticketErrors: {}, receiptErrors: {} };
  const refusal = (token, error) => ({ status: 'error', message: token, details: { error } });

  function ticketFor(message) {
    const error = expo.ticketErrors[message.to];
    if (error) return refusal(message.to, error);
    return { status: 'ok', id: String(expo.messages.push(message) - 1) };
  }
  function receiptFor(id) {
    const { to } = expo.messages[id];
    return [id, expo.receiptErrors[to] ? refusal(to, expo.receiptErrors[to]) : { status: 'ok' }];
  }
  const { url, close } = await mockHttp((request) => {
    if (expo.isDown) return { status: 503 };
    const body = JSON.parse(request.body);
    if (body.length > 1 && body.some(({ to }) => to === expo.foreignToken))
      return { status: 400, body: { errors: [{ code: 'PUSH_TOO_MANY_EXPERIENCE_IDS' }] } };
    const data = request.url.endsWith('/push/send')
      ? body.map(ticketFor)
      : Object.fromEntries(body.ids.map(receiptFor));
    return { body: { data } };
  });
  // A pool connects only to its own origin, whatever address a request names.
  return Object.assign(expo, { sender: expoPushSender(undefined, new Pool(url)), close });
}

export async function mockSmtp() {
  const smtp = { isDown: false, mails: [] };
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onConnect: (_session, done) =>
      done(smtp.isDown ? Object.assign(new Error('Try later'), { responseCode: 421 }) : undefined),
    async onData(stream, { envelope }, done) {
      smtp.mails.push({
        to: envelope.rcptTo.map(({ address }) => address),
        raw: await text(stream),
      });
      done();
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return Object.assign(smtp, {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    close: () => server.close(),
  });
}
