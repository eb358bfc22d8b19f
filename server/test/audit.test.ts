import { day, minute } from '@icm/domain/time/durations';
import { expect, test } from './support/fixtures';
import { raiseAlarm } from './support/work';

test('the audit log says who changed what, from what, and when', async ({ server, plant }) => {
  const point = await plant.addPoint({
    asset_id: (await plant.addAsset({ name: 'Blower B-202' })).id,
  });
  server.skip(day);
  await plant.admin.patch(`/api/points/${point.id}`, { high_alarm: 95 });
  const changedAt = server.now();
  server.skip(minute);
  await plant.planner.post('/api/assets', { name: 'Mixer', tag: 'M1' });
  const search = (query) => plant.admin.list(`/api/audit-log?${new URLSearchParams(query)}`);

  expect(await search({ search: 'b-202 ALARM update' })).toMatchObject([
    {
      user_id: plant.admin.id,
      at: changedAt,
      record_name: 'Bearing temperature',
      changes: { high_alarm: { from: 80, to: 95 } },
    },
  ]);
  expect(await search({ search: 'kowalski mixer' })).toHaveLength(1);
  expect(await search({ search: '%' })).toEqual([]);
  expect(await search({ record_id: point.id, until: '2027-01-08' })).toMatchObject([
    { action: 'points.create' },
  ]);
});

test('the audit log pages from the newest entry back', async ({ plant: { admin } }) => {
  const all = await admin.list('/api/audit-log');
  const { items, next } = await admin.get('/api/audit-log?limit=3');
  expect([...items, ...(await admin.get(`/api/audit-log?after=${next}`)).items]).toEqual(all);
});

test('an action is found by the name under which it is shown', async ({ server, plant }) => {
  const alert = await raiseAlarm(plant, server);
  await plant.operator.post(`/api/alerts/${alert.id}/ack`, {});
  expect((await plant.admin.get('/api/audit-log?search=Acknowledge')).items).toMatchObject([
    { record_id: alert.id, user_id: plant.operator.id },
  ]);
});
