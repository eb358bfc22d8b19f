import { randomUUID } from 'node:crypto';
import { assets } from '@icm/domain/assets/asset';
import { createAsset } from '@icm/domain/assets/commands';
import { noSite, serverFault } from '@icm/domain/problems/general';
import { second } from '@icm/domain/time/durations';
import { describe, expect, test } from '../../server/test/support/fixtures';
import { listErrors } from '../src/forms/field-errors';
import { shelf } from '../src/store/shelves';
import { cacheChanged } from '../src/store/store';
import { networks, startPhone } from './support/phone';

const queuePump = (phone, tag) => phone.queue(createAsset, { id: randomUUID(), name: 'Pump', tag });
const replyOf = ({ document }) =>
  Response.json(document, { status: document.status, headers: { 'icm-protocol': '1' } });
const forWrites = (network) => (url, init) =>
  (init.method === 'GET' ? networks.working : network)(url, init);

describe('sending', () => {
  test('a proxy that blocks one command does not cause a storm of retries', async ({
    server,
    plant,
  }) => {
    const phone = await startPhone(server, plant.planner);
    phone.network = forWrites(networks.answering(403));
    await queuePump(phone, 'P1');
    for (let pulls = 0; pulls < 10; pulls++) await phone.session.sync.pull();
    expect(phone.outbox[0].tries).toBe(2);

    phone.network = networks.working;
    phone.clock.advance(5 * second);
    await expect.poll(() => phone.outbox).toEqual([]);
  });

  test('a command that always fails can be set aside, and the rest then goes', async ({
    server,
    plant,
  }) => {
    const phone = await startPhone(server, plant.planner);
    phone.network = async (url, init) =>
      init.body?.includes('"P1"') ? replyOf(serverFault()) : networks.working(url, init);
    await queuePump(phone, 'P1');
    await queuePump(phone, 'P2');
    await phone.session.sync.outbox.setAside(phone.outbox[0].key);
    await phone.sync();
    expect(phone.outbox).toMatchObject([{ state: 'refused' }]);
    expect(await plant.admin.list('/api/assets')).toMatchObject([{ tag: 'P2' }]);
  });

  test('a receipt that arrives after a restore was noticed is not believed', async ({
    server,
    plant,
  }) => {
    const phone = await startPhone(server, plant.planner);
    const restore = await server.backUp();
    phone.network = forWrites(async (url, init) => {
      phone.network = networks.working;
      const reply = await networks.working(url, init);
      const delayed = new Response(await reply.text(), reply);
      await restore();
      await plant.addAsset();
      await phone.session.sync.pull();
      return delayed;
    });
    await queuePump(phone, 'P1');
    await phone.session.sync.send();
    await phone.sync();
    expect(await plant.admin.list('/api/assets')).toHaveLength(2);
  });
});

describe('pulling', () => {
  test('a refused pull does not leave the app saying that it is synced', async ({
    server,
    plant,
  }) => {
    const phone = await startPhone(server, plant.operator);
    phone.network = async () => replyOf(noSite());
    await phone.sync();
    expect(phone.status.link).toBe('offline');
  });

  test('starts afresh when the server cannot read the cursor', async ({ server, plant }) => {
    const phone = await startPhone(server, plant.operator);
    const { store } = phone.session;
    const { tables, position } = store.getState().cache;
    store.dispatch(cacheChanged({ tables, position: { ...position, cursor: 'unreadable' } }));
    await plant.addAsset();
    await phone.sync();
    expect(phone.records(assets)).toHaveLength(1);
  });

  test('asks for smaller pages when a full one is too slow', async ({ server, plant }) => {
    const phone = await startPhone(server, plant.operator);
    await plant.addAsset();
    phone.network = (url, init) => {
      const limit = Number(new URL(url).searchParams.get('limit') ?? Infinity);
      if (limit > 5000) phone.clock.advance(30 * second);
      return networks.working(url, init);
    };
    await phone.sync();
    expect(phone.records(assets)).toHaveLength(1);
  });

  test('a full disk hides no change after a restore, and lost work goes once there is room', async ({
    server,
    plant,
  }) => {
    const phone = await startPhone(server, plant.planner);
    const restore = await server.backUp();
    await queuePump(phone, 'P1');
    await phone.sync();
    const database = phone.platform.databases.get(plant.planner.id);
    const { runAsync } = database;
    database.runAsync = () => Promise.reject(new Error('disk is full'));
    await restore();
    await plant.addAsset({ tag: 'P2' });
    await phone.sync();
    expect(phone.records(assets)).toMatchObject([{ tag: 'P2' }]);

    database.runAsync = runAsync;
    await phone.sync();
    expect(await plant.admin.list('/api/assets')).toHaveLength(2);
  });
});

test('quick changes to one document on a shelf all last', async ({ server, plant }) => {
  const drafts = shelf<string[]>('drafts');
  const phone = await startPhone(server, plant.operator, { extensions: [{ shelves: [drafts] }] });
  const append = (entry) =>
    phone.session.shelves.update(drafts, ({ round = [] }) => ({ round: [...round, entry] }));
  await Promise.all([append('a'), append('b')]);
  await phone.restart();
  expect(drafts.select(phone.session.store.getState())).toEqual({ round: ['a', 'b'] });
});

test("a form's errors are found however deep they lie", () => {
  const error = { type: 'too_small', message: 'Enter 1 or more.' };
  expect(listErrors({ lines: [undefined, { qty: error }], message: error })).toEqual([
    { field: 'lines.1.qty', message: error.message },
    { field: 'message', message: error.message },
  ]);
});
