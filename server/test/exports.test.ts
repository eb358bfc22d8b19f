import { buffer } from 'node:stream/consumers';
import { importKindNames } from '@icm/domain/imports/kinds';
import yauzl from 'yauzl';
import { expect, test } from './support/fixtures';
import { addPhoto, jpeg } from './support/photos';
import { createPlant } from './support/plant';
import { upload } from './support/spreadsheets';

async function importTemplates({ admin }) {
  for (const kind of importKindNames) {
    const { errors, created } = await upload(
      admin,
      kind,
      await admin.get(`/api/exports/${kind}?template=true`),
    );
    expect(errors).toEqual([]);
    expect(created).toBeGreaterThan(0);
  }
}

async function filesIn(archive) {
  const zip = await yauzl.fromBufferPromise(archive);
  const files = {};
  for await (const entry of zip.eachEntry())
    files[entry.fileName] = await buffer(await zip.openReadStreamPromise(entry));
  return files;
}

/** Without what belongs to a site or to the moment of the import. */
async function contentOf(person, kind) {
  const records = await person.list(`/api/${kind}`);
  const ofSite = [
    'site_id',
    'updated_at',
    'created_by',
    ...(kind === 'work-orders' ? ['id'] : ['created_at']),
  ];
  return records
    .map((record) =>
      JSON.stringify(record, (key, value) => (ofSite.includes(key) ? undefined : value)),
    )
    .sort();
}

test('exports give an empty site the same records, and change nothing in their own', async ({
  server,
  plant,
}) => {
  const { admin } = plant;
  await importTemplates(plant);
  await upload(admin, 'assets', [
    'tag,name,parent',
    ...Array.from({ length: 600 }, (_, index) => `0${index},Valve,P101`),
  ]);
  const asset = await plant.addAsset({
    name: '=1+1; "轴承"',
    tag: '-A1',
    run_hours: 1.125,
    attributes: { Type: '+5', Notes: 'Two\nlines' },
  });
  const twin = { asset_id: asset.id, name: 'Twin', low_alarm: -5 };
  await plant.addPoint(twin);
  await plant.addSensor({ point_id: (await plant.addPoint(twin)).id, channel: 'a.b', scale: 1e-7 });
  await admin.post('/api/parts', { name: 'Oil', unit_price_minor: 1250, currency: 'KWD' });
  const order = {
    asset_id: asset.id,
    title: 'Look',
    due_at: '2027-02-01T10:00:00Z',
    steps: [{ text: '- Isolate' }],
    parts: [{ part: 'Rag', qty: 1.5 }],
  };
  await admin.post('/api/work-orders', order);
  await admin.post(`/api/work-orders/${(await admin.post('/api/work-orders', order)).id}/cancel`, {
    reason: 'Twice',
  });

  const empty = (await createPlant(server, { timezone: 'Asia/Tokyo' })).admin;
  for (const kind of importKindNames) {
    const file = await admin.get(`/api/exports/${kind}`);
    expect(await upload(admin, kind, file), kind).toMatchObject({
      errors: [],
      examples: [],
      created: 0,
      updated: 0,
    });
    expect((await upload(empty, kind, file)).errors).toEqual([]);
    if (kind === 'readings') expect(await empty.get('/api/exports/readings')).toEqual(file);
    else expect(await contentOf(empty, kind)).toEqual(await contentOf(admin, kind));
  }
  expect(String(await admin.get('/api/exports/assets'))).toContain(`"'=1+1`);
});

test('long and short histories are exported whole', async ({ plant }) => {
  const { id, tag } = await plant.addAsset();
  const lines = [];
  for (const [name, length] of Object.entries({ Long: 700, Short: 3 })) {
    await plant.addPoint({ asset_id: id, name });
    for (let index = 0; index < length; index++)
      lines.push(
        `${new Date(Date.UTC(2026, 0, 1, index)).toISOString()},${tag},${name},${index},°C`,
      );
  }
  await upload(plant.admin, 'readings', ['time,asset,point,value,unit', ...lines]);
  const exported = String(await plant.admin.get('/api/exports/readings'))
    .trim()
    .split('\r\n');
  expect(exported.slice(1).sort()).toEqual(lines.sort());
});

test('the site archive has its records and photos, and nothing that lets anyone in', async ({
  server,
  plant,
}) => {
  await importTemplates(plant);
  const photo = await addPhoto(plant.operator);
  const { token: secret } = await plant.addGateway();
  const { code } = await plant.admin.post('/api/invites', { role: 'admin' });
  const off = { name: 'Outlet', enabled: false };
  const broker = { url: server.address.replace('http', 'mqtt'), topic: '#', format: 'json' };
  await plant.admin.post('/api/brokers', {
    ...off,
    ...broker,
    username: 'plant',
    password: 'broker-password',
  });
  const webhook = { kind: 'webhook', address: `${server.address}/hidden-path` };
  await plant.admin.post('/api/notification-channels', { ...off, ...webhook });
  const stranger = await (await createPlant(server)).addAsset();

  const files = await filesIn(await plant.admin.get('/api/exports/site'));
  expect(files[`photos/${photo}.jpg`]).toEqual(Buffer.from(jpeg));
  expect(String(files['spreadsheets/readings.csv'])).toContain('48.2');
  expect(JSON.parse(files['records/work_orders.jsonl'])).toEqual(
    (await plant.admin.list('/api/work-orders'))[0],
  );
  expect(String(files['records/audit_log.jsonl'])).toContain('imports.assets');
  const everything = Object.values(files).join('\n');
  const ofOutlets = ['broker-password', 'whsec_', 'hidden-path'];
  for (const hidden of [secret, code, 'argon2', 'hash', stranger.id, ...ofOutlets])
    expect(everything).not.toContain(hidden);
});
