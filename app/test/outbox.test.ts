import { randomUUID } from 'node:crypto';
import { assets } from '@icm/domain/assets/asset';
import { createAsset, updateAsset } from '@icm/domain/assets/commands';
import { createPoint } from '@icm/domain/points/commands';
import { serverFault } from '@icm/domain/problems/general';
import { createSensor } from '@icm/domain/sensors/commands';
import { minute, second } from '@icm/domain/time/durations';
import { describe, expect, test } from '../../server/test/support/fixtures';
import { networks, startPhone } from './support/phone';

const newAsset = (tag) => ({ id: randomUUID(), name: `Pump ${tag}`, tag });
const statesOf = (phone) => phone.outbox.map(({ state }) => state);

describe('work done offline', () => {
  test('shows at once, survives a restart and arrives in order', async ({ server, plant }) => {
    const phone = await startPhone(server, plant.planner);
    const pump = newAsset('P1');
    phone.goOffline();
    await phone.queue(createAsset, pump);
    await phone.queue(updateAsset, { id: pump.id, name: 'Renamed' });
    await phone.restart();
    expect(phone.records(assets)).toMatchObject([{ name: 'Renamed', tag: 'P1' }]);

    await phone.goOnline();
    expect(phone.outbox).toEqual([]);
    expect(phone.records(assets)).toEqual(await plant.admin.list('/api/assets'));
    expect(phone.records(assets)[0].name).toBe('Renamed');
  });

  test('is applied once when its reply is lost', async ({ server, plant }) => {
    const phone = await startPhone(server, plant.planner);
    phone.network = networks.losingReplies;
    await phone.queue(createAsset, newAsset('P1'));
    await phone.sync();
    expect(statesOf(phone)).toEqual(['queued']);
    await phone.goOnline();
    expect([phone.outbox, (await plant.admin.list('/api/assets')).length]).toEqual([[], 1]);
  });

  test('is sent within 10 s of the server returning, with no sign from the device', async ({
    server,
    plant,
  }) => {
    const phone = await startPhone(server, plant.planner);
    phone.goOffline();
    await phone.queue(createAsset, newAsset('P1'));
    for (let minutes = 0; minutes < 10; minutes++) {
      phone.clock.advance(minute);
      await Promise.all([phone.session.sync.send(), phone.session.sync.pull()]);
    }
    phone.network = networks.working;
    phone.clock.advance(10 * second);
    await expect.poll(() => phone.outbox).toEqual([]);
  });

  test('is not called saved when the disk is full', async ({ server, plant }) => {
    const phone = await startPhone(server, plant.planner);
    phone.platform.databases.get(plant.planner.id).runAsync = () =>
      Promise.reject(new Error('disk is full'));
    await expect(phone.queue(createAsset, newAsset('P1'))).rejects.toThrow('could not be saved');
    expect([phone.records(assets), phone.status.storageError]).toEqual([[], 'Error: disk is full']);

    await plant.addAsset();
    await phone.sync();
    expect(phone.records(assets), 'what the server sends still shows').toHaveLength(1);
  });
});

describe('failures that pass', () => {
  test.for([200, 401, 403, 502])(
    "a reply of %d that is not the server's leaves work queued",
    async (status, { server, plant }) => {
      const phone = await startPhone(server, plant.planner);
      phone.network = networks.answering(status);
      await phone.queue(createAsset, newAsset('P1'));
      await phone.sync();
      expect([statesOf(phone), phone.status.link]).toEqual([['queued'], 'offline']);
    },
  );

  test('a failing command is tried again after 5 s, 30 s and then every 5 min', async ({
    server,
    plant,
  }) => {
    const phone = await startPhone(server, plant.planner);
    const [startedAt, tries] = [phone.clock.now(), []];
    phone.network = async (url, init) => {
      if (init.method === 'GET') return networks.working(url, init);
      tries.push((phone.clock.now() - startedAt) / second);
      return Response.json(serverFault().document, {
        status: 500,
        headers: { 'icm-protocol': '1' },
      });
    };
    await phone.queue(createAsset, newAsset('P1'));
    while (phone.clock.now() - startedAt < 11 * minute) {
      await phone.session.sync.pull();
      await phone.session.sync.send();
      phone.clock.advance(5 * second);
    }
    expect(tries).toEqual([0, 5, 35, 335, 635]);
  });

  test('a server that takes over 10 s leaves work queued', async ({ server, plant }) => {
    const phone = await startPhone(server, plant.planner);
    let isWaiting = false;
    phone.network = (_url, { signal }) => (
      (isWaiting = true),
      new Promise((_, reject) => (signal.onabort = reject))
    );
    await phone.queue(createAsset, newAsset('P1'));
    await expect.poll(() => isWaiting).toBe(true);
    phone.clock.advance(10 * second);
    await expect.poll(() => phone.outbox).toMatchObject([{ state: 'queued', tries: 1 }]);
  });

  test('a server of another protocol pauses the outbox', async ({ server, plant }) => {
    const phone = await startPhone(server, plant.planner);
    phone.network = (url, init) =>
      networks.working(url, { ...init, headers: { ...init.headers, 'icm-protocol': '0' } });
    await phone.queue(createAsset, newAsset('P1'));
    await phone.sync();
    expect([statesOf(phone), phone.status.link]).toEqual([['queued'], 'outdated']);
  });
});

describe('refusals', () => {
  test('a 403 is kept as not accepted, with a toast, and the next item still syncs', async ({
    server,
    plant,
  }) => {
    const point = await plant.addPoint();
    const phone = await startPhone(server, plant.planner);
    await phone.queue(createSensor, {
      id: randomUUID(),
      device_id: 'WS-1',
      point_id: point.id,
      interval_s: 60,
    });
    await phone.queue(createAsset, newAsset('P2'));
    await phone.sync();
    await phone.restart();

    expect(phone.outbox).toMatchObject([{ state: 'refused', problem: { status: 403 } }]);
    expect(phone.platform.toasts).toMatchObject([{ title: 'Not accepted: Add sensor' }]);
    expect(await plant.admin.list('/api/assets')).toHaveLength(2);
  });

  test('what depends on a refused item is parked, and retried, with it', async ({
    server,
    plant,
  }) => {
    const holder = await plant.addAsset({ tag: 'P1' });
    const phone = await startPhone(server, plant.planner);
    const pump = newAsset('P1');
    await phone.queue(createAsset, pump);
    await phone.queue(createPoint, {
      id: randomUUID(),
      asset_id: pump.id,
      name: 'Flow',
      unit: 'L/s',
    });
    await phone.sync();
    expect(statesOf(phone)).toEqual(['refused', 'refused']);
    expect(phone.records(assets)).toEqual([holder]);

    await plant.admin.delete(`/api/assets/${holder.id}`);
    await phone.session.sync.outbox.retry(phone.outbox[0].key);
    await phone.sync();
    expect(await plant.admin.list('/api/points')).toMatchObject([{ asset_id: pump.id }]);
  });
});
