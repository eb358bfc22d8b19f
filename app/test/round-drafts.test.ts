import { updateFormTemplate } from '@icm/domain/forms/commands';
import { day, minute, second } from '@icm/domain/time/durations';
import { client } from '../../server/test/support/client';
import { expect, test } from '../../server/test/support/fixtures';
import { jpeg } from '../../server/test/support/photos';
import { addRound, temperature } from '../../server/test/support/rounds';
import { keepPhoto } from '../src/features/photos/kept-photos';
import { beginRoute } from '../src/features/rounds/round-actions';
import { networks } from './support/phone';
import { startWalker } from './support/walker';

const submissionsAt = (plant) => plant.planner.list('/api/submissions');

test('60 stops with photos, done offline through two kills, an expired token and a revised form, arrive once and whole', async ({
  server,
  plant,
}) => {
  const fields = [temperature, { key: 'photo', label: 'Gland', kind: 'photo' }];
  const { round, form, points, path } = await addRound(plant, { fields, pumps: 60 });
  const phone = await startWalker(server, plant.operator, round);
  phone.goOffline();
  await phone.begin();

  const expected = [];
  for (let index = 0; index < 60; index++) {
    phone.clock.advance(minute);
    const photo = await keepPhoto(phone.session, jpeg.toString('base64'), 'Gland');
    const answers = { temp: { value: index }, photo: { value: [photo] } };
    await phone.enter(index, answers);
    expected.push({ form_version: 1, answers });
    if (index === 17) {
      const oil = { key: 'oil', label: 'Oil level', kind: 'text', required: true };
      await plant.planner.patch(`/api/form-templates/${form.id}`, { fields: [...fields, oil] });
    }
    if (index === 17 || index === 40) {
      await phone.restart();
      expect(phone.here()).toMatchObject({ index, entry: { answers } });
    }
  }
  await phone.submit();
  const fifthMinute = server.now(5 * minute);

  server.skip(31 * day);
  phone.network = networks.working;
  phone.platform.wake();
  await expect.poll(() => phone.session).toBeNull();
  expect(await server.sql('select id from submissions where round_id = $1', [round.id])).toEqual(
    [],
  );

  phone.network = networks.losingReplies;
  await phone.signIn(plant.operator);
  await phone.goOnline();
  await expect.poll(() => phone.status.unsentFiles).toBe(0);

  const reader = client(server.address, phone.session.link.token);
  expect(await reader.list('/api/submissions')).toMatchObject([{ stops: expected }]);
  expect(await reader.get(path)).toMatchObject({ status: 'submitted', late: false });
  expect(await reader.list(`/api/points/${points[4].id}/readings`)).toMatchObject([
    { value: 4, taken_at: fifthMinute },
  ]);
  const ids = expected.flatMap(({ answers }) => answers.photo.value);
  expect(await reader.post('/api/photos/missing', { ids })).toEqual({ missing: [] });
  expect([phone.run(), phone.outbox]).toEqual([undefined, []]);
});

test.for([0, 1])(
  'a crash after %i writes of a submission neither loses nor doubles it',
  async (writes, { server, plant }) => {
    const phone = await startWalker(server, plant.operator, (await addRound(plant)).round);
    await phone.begin();
    await phone.enter(0, { temp: { value: 50 } });
    await phone.sync();

    phone.goOffline();
    phone.breakDiskAfter(writes);
    await Promise.allSettled([phone.submit()]);
    await phone.restart();
    expect([Boolean(phone.run()), phone.outbox.length]).toEqual([writes === 0, writes]);

    if (phone.run()) await phone.submit();
    await phone.goOnline();
    expect(await submissionsAt(plant)).toMatchObject([
      { stops: [{ answers: { temp: { value: 50 } } }] },
    ]);
  },
);

test('an entry that cannot be saved is reported, stays on screen and is saved later', async ({
  server,
  plant,
}) => {
  const phone = await startWalker(server, plant.operator, (await addRound(plant)).round);
  await phone.begin();
  await phone.sync();
  const mend = phone.breakDiskAfter(0);
  await phone.enter(0, { temp: { value: 50 } });
  expect(phone.status.storageError).toContain('Disk full');
  expect(phone.here().entry.answers.temp.value).toBe(50);

  mend();
  phone.clock.advance(5 * second);
  await expect.poll(() => phone.status.storageError).toBeNull();
  await phone.restart();
  expect(phone.here().entry.answers.temp.value).toBe(50);
});

test('a draft keeps its form and limits, and outlives its schedule, route and asset', async ({
  server,
  plant,
}) => {
  const { round, form, route, schedule, assets, points } = await addRound(plant, { pumps: 2 });
  const phone = await startWalker(server, plant.operator, round);
  phone.goOffline();
  await phone.begin();

  await plant.planner.patch(`/api/form-templates/${form.id}`, {
    fields: [{ ...temperature, key: 'new' }],
  });
  await plant.admin.patch(`/api/points/${points[0].id}`, { high_warn: 40, high_alarm: 50 });
  await plant.planner.delete(`/api/round-schedules/${schedule.id}`);
  await plant.planner.delete(`/api/routes/${route.id}`);
  await plant.planner.delete(`/api/assets/${assets[1].id}`);
  await phone.goOnline();

  for (const index of [0, 1]) await phone.enter(index, { temp: { value: 55 } });
  await phone.submit();
  await phone.sync();
  expect(await submissionsAt(plant)).toMatchObject([{ submitted_by: plant.operator.id }]);
  expect(await plant.planner.list('/api/alerts')).toMatchObject([{ severity: 'alarm', value: 55 }]);
});

test('a route started offline prefills from a round that has not been sent yet', async ({
  server,
  plant,
}) => {
  const { round, route, points } = await addRound(plant, {
    fields: [{ ...temperature, required: false }],
  });
  const phone = await startWalker(server, plant.operator, round);
  phone.goOffline();
  await phone.begin();
  await phone.enter(0, { temp: { value: 50 } });
  await phone.submit();

  phone.clock.advance(minute);
  const id = await beginRoute(phone.session, route.id, 'quick');
  await phone.enter(0, {}, id);
  expect(phone.run(id).steps[0].entry.answers.temp).toEqual({
    value: 50,
    carried_from: server.now(),
  });
  await phone.submit(id);
  await phone.goOnline();

  expect(await submissionsAt(plant)).toHaveLength(2);
  expect(await plant.planner.list(`/api/points/${points[0].id}/readings`)).toHaveLength(1);
});

test('a number whose point was deleted before the start needs no comment', async ({
  server,
  plant,
}) => {
  const { round, points } = await addRound(plant);
  await plant.admin.delete(`/api/points/${points[0].id}`);
  const phone = await startWalker(server, plant.operator, round);
  await phone.begin();
  await phone.enter(0, { temp: { value: 85 } });
  await phone.submit();
  await phone.sync();
  expect(await submissionsAt(plant)).toMatchObject([{ exceptions: { equipment_deleted: 1 } }]);
});

test('a round is accepted though an offline edit of its form was not', async ({
  server,
  plant,
}) => {
  const { round, form } = await addRound(plant);
  const phone = await startWalker(server, plant.planner, round);
  phone.goOffline();
  const fields = [temperature, { key: 'flow', label: 'Flow', kind: 'number', point_name: 'Flow' }];
  await phone.session.commands.queue(updateFormTemplate, { id: form.id, fields });
  await phone.begin();
  await phone.enter(0, { temp: { value: 50 } });
  await phone.submit();
  await phone.goOnline();
  expect(await submissionsAt(plant)).toMatchObject([{ stops: [{ form_version: 1 }] }]);
});

test('a round begun elsewhere starts here without an asset deleted since', async ({
  server,
  plant,
}) => {
  const { path, assets } = await addRound(plant, { pumps: 2 });
  const round = await plant.operator.post(`${path}/start`, {});
  await plant.planner.delete(`/api/assets/${assets[0].id}`);
  const phone = await startWalker(server, plant.operator, round);
  await phone.begin();
  expect(phone.run().draft.stops).toMatchObject([{ tag: 'P102' }]);
});
