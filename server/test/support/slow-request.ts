import { once } from 'node:events';
import { Agent, request } from 'node:http';

/** Sends a request's headers on a kept connection, and holds back its body until `finish`. */
export async function slowRequest(server, { token }, method, path, body) {
  const arrived = once(server.running.http.server, 'request');
  const sent = request(server.address + path, {
    method,
    agent: new Agent({ keepAlive: true }),
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
  });
  const status = once(sent, 'response').then(
    ([response]) => response.resume().statusCode,
    () => 'cut off',
  );
  sent.flushHeaders();
  const [received] = await arrived;
  // The server starts to read a body once the caller has passed the route's guard.
  await once(received, 'resume');
  return { status, finish: () => (sent.end(JSON.stringify(body)), status) };
}
