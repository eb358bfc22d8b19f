import { randomUUID } from 'node:crypto';
import { assets } from '@icm/domain/assets/asset';
import { createAsset, updateAsset } from '@icm/domain/assets/commands';
import { day, hour, minute } from '@icm/domain/time/durations';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { chance } from '../../dev/demo-plant/plant';
import { client } from '../../server/test/support/client';
import { createPlant, password } from '../../server/test/support/plant';
import { startServer } from '../../server/test/support/server';
import { networks, startPhone } from './support/phone';

// SYNC_SEEDS=1000 npx vitest run simulation
const seedCount = Number(process.env.SYNC_SEEDS ?? 10);
const [seedsPerServer, stepsPerSeed] = [10, 40];

const repeating = async (url, init) =>
  (await Promise.all([networks.working(url, init), networks.working(url, init)]))[1];
const conditions = [
  networks.working,
  networks.down,
  networks.losingReplies,
  networks.answering(200),
  repeating,
];
const byId = (records) => records.toSorted((a, b) => a.id.localeCompare(b.id));

async function simulate(server, seed) {
  let draws = 0;
  const pick = (choices) => choices[Math.floor(chance(seed, draws++) * choices.length)];

  const plant = await createPlant(server);
  const owners = new Map();
  for (const person of [plant.admin, plant.planner, plant.planner])
    owners.set(await startPhone(server, person), person);
  const phones = [...owners.keys()];
  const asAdmin = async () =>
    client(
      server.address,
      (await server.nobody.post('/api/sign-in', { ...plant.admin, password })).token,
    );
  const setRole = async (role) =>
    (await asAdmin()).patch(`/api/users/${plant.planner.id}`, { role });

  // Every write carries a value of its own, by which it is found again in the audit log.
  const written = [];
  async function write(phone, command, input) {
    const value = randomUUID();
    await phone.queue(command, input(value)).then(
      () => written.push(value),
      (error) =>
        expect(error.message, 'only a session that just ended may fail to save').toMatch(
          /could not be saved/,
        ),
    );
  }
  const create = (phone) =>
    write(phone, createAsset, (name) => ({ id: randomUUID(), name, tag: randomUUID() }));
  const edit = (phone) => {
    const asset = pick(byId(phone.records(assets)));
    return (
      asset &&
      write(phone, updateAsset, (value) => ({ id: asset.id, [pick(['name', 'type'])]: value }))
    );
  };
  const sync = (phone) => phone.sync();
  const changeNetwork = (phone) => void (phone.network = pick(conditions));
  const mishaps = [
    (phone) => phone.restart(),
    (phone) => phone.restart(),
    (phone) =>
      phone.clock.set(server.clock.now() + pick([-400 * day, -2 * hour, 2 * hour, 400 * day])),
    (phone) => (server.skip(minute), phone.clock.advance(minute)),
    () => setRole(pick(['operator', 'planner'])),
    () => pick([() => server.skip(31 * day), () => server.restart()])(),
  ];
  const mishap = (phone) => pick(mishaps)(phone);

  for (let step = 0; step < stepsPerSeed; step++) {
    const phone = pick(phones);
    if (!phone.session) await phone.signIn(owners.get(phone));
    await pick([create, edit, edit, sync, changeNetwork, mishap, mishap])(phone);
  }

  await setRole('planner');
  for (const phone of phones) {
    phone.network = networks.working;
    await phone.signIn(owners.get(phone));
    // Work refused for a role that was taken away waits for its author to press Retry.
    await phone.session.sync.outbox.retry(...phone.outbox.map(({ key }) => key));
    await phone.sync();
  }

  const onServer = byId(await (await asAdmin()).list('/api/assets'));
  for (const phone of phones) {
    await phone.sync();
    expect(phone.outbox).toEqual([]);
    expect(byId(phone.records(assets))).toEqual(onServer);
    await phone.device.close();
    phone.platform.databases.forEach((database) => database.free());
  }
  const log = await server.sql(
    "select * from audit_log where site_id = $1 and collection = 'assets'",
    [plant.site.id],
  );
  const arrived = log.flatMap(({ changes, overruled }) => [
    changes.name?.to,
    changes.type?.to,
    ...Object.values(overruled ?? {}),
  ]);
  expect(arrived.filter(Boolean).sort()).toEqual(written.sort());
}

for (let first = 1; first <= seedCount; first += seedsPerServer) {
  describe('under faults, no write is lost or applied twice, and all devices end equal', () => {
    let server;
    beforeAll(async () => void (server = await startServer()));
    afterAll(() => server.stop());
    const seeds = Array.from(
      { length: Math.min(seedsPerServer, seedCount - first + 1) },
      (_, index) => first + index,
    );
    test.each(seeds)('seed %d', (seed) => simulate(server, seed));
  });
}
