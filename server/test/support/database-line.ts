import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { busChannel } from '../../src/db/bus';

/** A way to a database that a test can cut. Once cut, it drops every connection. */
export async function databaseLine(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const ends = [];
  let isCut = false;
  let listening;
  const relay = createServer((near) => {
    if (isCut) return near.destroy();
    const far = connect(target);
    for (const end of [near, far]) ends.push(end.setNoDelay().on('error', () => undefined));
    near.pipe(far).pipe(near);
    near.on('data', (sent) => sent.includes(`listen ${busChannel}`) && (listening = near));
  });
  await once(relay.listen(0, '127.0.0.1').unref(), 'listening');
  url.host = `127.0.0.1:${relay.address().port}`;

  return {
    url: url.href,
    /** Open connections fall silent, only the idle one notices, and new ones reach a standby. */
    failOver() {
      ends.forEach((end) => end.unpipe());
      listening.resetAndDestroy();
    },
    cut() {
      isCut = true;
      ends.forEach((end) => end.destroy());
    },
  };
}
