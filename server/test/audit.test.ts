import { day, hour, minute } from '@icm/domain/time/durations';
import { expect, test } from './support/fixtures';
import { password } from './support/plant';
import { addOrder, raiseAlarm } from './support/work';

const searcher = (admin) => (query) => admin.list(`/api/audit-log?${new URLSearchParams(query)}`);

/** Adds enough entries, all of one moment, for the sweep to digest everything before them. */
async function bury(server, { site, operator }) {
  server.skip(minute);
  await server.sql(
    `insert into audit_log (site_id, id, at, acted_at, user_id, action, record_name, changes)
    select $1, gen_random_uuid(), $2, $2, $3, 'parts.count', 'Shim ' || n % 2, '{}'
    from generate_series(1, 250) as n`,
    [site.id, server.now(), operator.id],
  );
  server.skip(minute);
  await server.sweep('upkeep');
  expect(await server.tablesContaining('parts.count')).toContain('audit_digests');
}

test.for(['new', 'digested'])(
  'the audit log says who changed what, from what, and when, in %s entries',
  async (age, { server, plant }) => {
    const point = await plant.addPoint({
      asset_id: (await plant.addAsset({ name: 'Blower B-202' })).id,
    });
    const until = server.now(-5 * hour).slice(0, 10);
    server.skip(day);
    await plant.admin.patch(`/api/points/${point.id}`, { high_alarm: 95 });
    const changedAt = server.now();
    server.skip(minute);
    const names = { name: 'Mixer Подшипник 主轴承座', tag: 'RWP-1047' };
    const mixer = await plant.planner.post('/api/assets', names);
    const alert = await raiseAlarm(plant, server);
    await plant.operator.post(`/api/alerts/${alert.id}/ack`, {});
    if (age === 'digested') await bury(server, plant);
    const search = searcher(plant.admin);

    expect(await search({ search: 'b-202 ALARM update' })).toMatchObject([
      {
        user_id: plant.admin.id,
        at: changedAt,
        record_name: 'Bearing temperature',
        changes: { high_alarm: { from: 80, to: 95 } },
      },
    ]);
    for (const words of ['kowalski mixer', 'wp-10', 'ШИПНИК', '轴承'])
      expect(await search({ search: words }), words).toMatchObject([{ record_id: mixer.id }]);
    expect(await search({ search: 'Acknowledge' })).toMatchObject([{ record_id: alert.id }]);
    expect(await search({ search: '%' })).toEqual([]);
    expect(await search({ user_id: plant.planner.id, search: 'assets' })).toHaveLength(1);
    expect(await search({ search: 'b-202 points', until })).toHaveLength(1);
    expect(await search({ record_id: point.id, until })).toMatchObject([
      { action: 'points.create' },
    ]);
  },
);

test('an entry is found by a person or an asset that its run does not name', async ({
  server,
  plant,
}) => {
  const asset = await plant.addAsset({ name: 'Blower' });
  await bury(server, plant);
  const order = await addOrder(plant, { asset_id: asset.id });
  await bury(server, plant);
  const search = searcher(plant.admin);
  expect(await search({ search: 'kowalski blower' })).toMatchObject([{ record_id: order.id }]);

  const fan = await plant.addAsset({ name: 'Fan' });
  await plant.admin.patch(`/api/work-orders/${order.id}`, { asset_id: fan.id });
  expect(await search({ search: 'kowalski fan' })).toMatchObject([{ record_id: order.id }]);
});

test('the audit log pages from the newest entry back', async ({ server, plant }) => {
  await bury(server, plant);
  const stored = await server.sql(
    `select id from audit_log where site_id = $1 and record_name = 'Shim 1' order by at desc, id desc`,
    [plant.site.id],
  );
  const listed = [];
  for (let after = ''; after !== null;) {
    const page = await plant.admin.get(`/api/audit-log?search=shim+1&limit=30&after=${after}`);
    listed.push(...page.items);
    after = page.next;
  }
  expect(listed).toMatchObject(stored);
});

test('an entry is found though the clock was behind when it was made', async ({
  server,
  plant,
}) => {
  await bury(server, plant);
  server.skip(-1.5 * minute);
  await plant.addAsset({ name: 'Straggler' });
  expect(await searcher(plant.admin)({ search: 'straggler' })).toHaveLength(1);
});

test("a deleted account's name leaves the digests too", async ({ server, plant }) => {
  const leaver = await plant.addPerson('planner', 'Zofia Leaver');
  await leaver.post('/api/assets', { name: 'Keepsake', tag: 'K1' });
  await bury(server, plant);
  await leaver.post('/api/me/delete', { password });
  expect(await server.tablesContaining('zofia')).toEqual([]);
  expect(await searcher(plant.admin)({ search: 'keepsake' })).toHaveLength(1);
});
