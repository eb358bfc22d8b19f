import { once } from 'node:events';
import { createServer as createListener } from 'node:net';
import { withSuffix } from '../../dev/databases';
import { createServer } from '../src/create-server';
import { serve } from '../src/serve';
import { readSettings } from '../src/settings';
import { expect, test } from './support/fixtures';
import { testParts } from './support/server';

const start = (databaseUrl, settings = {}) =>
  serve(createServer(testParts(databaseUrl, { settings })));

test('missing settings are named', () => {
  expect(() => readSettings({})).toThrow(/DATABASE_URL: Set it[^]*JWT_SECRET: Set it/);
});

test('an unreachable PostgreSQL gets advice', async () => {
  const listener = createListener().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address();
  await once(listener.close(), 'close');
  await expect(start(`postgres://icm@127.0.0.1:${port}/icm`)).rejects.toThrow(
    /does not answer[^]*Start it/,
  );
});

test('a refused login gets advice that leaves out the password', async ({ server }) => {
  const url = Object.assign(new URL(server.databaseUrl), {
    username: 'no_such_user',
    password: 'hunter2',
  });
  const { message } = await start(url.href).catch((error) => error);
  expect(message).toMatch(/refused the login of "no_such_user"/);
  expect(message).not.toContain('hunter2');
});

test('a missing database gets advice', async ({ server }) => {
  await expect(start(withSuffix(server.databaseUrl, '_missing'))).rejects.toThrow(
    /Create it: createdb/,
  );
});

test('a taken port gets advice', async ({ server }) => {
  const { port } = new URL(server.address);
  await expect(start(server.databaseUrl, { PORT: port })).rejects.toThrow(`Port ${port} is taken.`);
});
