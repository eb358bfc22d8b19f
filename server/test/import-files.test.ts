import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { ZipFile } from 'yazl';
import { expect, test } from './support/fixtures';
import { faultsIn, recordsBy, upload, workbookOf } from './support/spreadsheets';

const megabytes = (count) => Readable.from(Array(count).fill(Buffer.alloc(2 ** 20, 'a')));

test('the same table reads the same however it was saved', async ({ plant: { planner } }) => {
  await upload(planner, 'assets', [
    'tag,name,run_hours',
    '007,"Pump, 6"" inlet",1200.5',
    '008,Łożysko,',
  ]);
  for (const file of [
    '\ufeff TAG ;Name;Run Hours\r\n007;Pump, 6" inlet;1.200,5\r\n008;Łożysko; \r\n',
    'Asset register\nExported:\t2027-01-08\n\nname\ttag\trun_hours\nPump, 6" inlet\t007\t1200.5\n\t\t\nŁożysko\t008',
    'tag,name,run_hours\n007,"Pump, 6\\" inlet",1200.5\n008,"Łożysko",',
    'sep=;\rtag;name;run_hours;;\r007;Pump, 6" inlet;1 200,5;;\rtag;name;run_hours\r008;Łożysko;n/a',
  ]) {
    expect(await upload(planner, 'assets', file)).toMatchObject({
      created: 0,
      updated: 0,
      unchanged: 2,
    });
  }
  expect((await recordsBy('tag', planner, 'assets'))['007']).toMatchObject({
    name: 'Pump, 6" inlet',
    run_hours: 1200.5,
  });
});

test('rows keep their numbers in a long file whose cells have line breaks', async ({ plant }) => {
  const rows = Array.from(
    { length: 3000 },
    (_, index) => `T${index},"Ü ""${'é'.repeat(40)}""\r\nmore"\r`,
  );
  const answer = await upload(plant.planner, 'assets', ['tag,name', ...rows, 'LAST,'], {
    dry_run: true,
  });
  expect(faultsIn(answer)).toEqual(['3002 name: This is required.']);
  expect(answer).toMatchObject({ created: 3000, refused: 1 });
});

test('text that is not UTF-8 gets a question, and is read in the encoding chosen', async ({
  plant: { planner },
}) => {
  const file = Buffer.from('tag;name\nK1;K\xfchler \x96 5 \x80', 'latin1');
  const refusal = await upload(planner, 'assets', file);
  expect(refusal).toMatchObject({ status: 400, questions: [{ parameter: 'encoding' }] });
  await upload(planner, 'assets', file, { encoding: 'windows-1252' });
  await upload(planner, 'assets', Buffer.from('\ufefftag\tname\nK2\t轴承', 'utf16le'), {
    encoding: 'utf-16le',
  });
  expect(await recordsBy('tag', planner, 'assets')).toMatchObject({
    K1: { name: 'Kühler – 5 €' },
    K2: { name: '轴承' },
  });
});

test('a file that cannot be a table of records is refused with its cause', async ({
  plant: { planner },
}) => {
  for (const [file, cause, options] of [
    ['', 'empty'],
    ['tag,P1,P2\nname,Pump 1,Pump 2', 'transposed'],
    ['tag,name\nP1,"Pump\nP2,Fan', 'Row 2: A cell opens with a quotation mark'],
    ['tag,name\nP1,Pump, large', 'Row 2: This row has more cells'],
    ['tag,name,Name\nP1,Pump,Fan', 'Two columns are named "Name"'],
    ['code,name\nP1,Pump', 'No column is named "tag"'],
    ['tag,name\nP1,Pump', 'no column "Titel"', { 'map.name': 'Titel' }],
    ['tag,name\nP1,Pump', 'no field "colour"', { 'map.colour': 'name' }],
    [Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'old XLS'],
    [Buffer.from('504b03040000', 'hex'), 'damaged'],
  ]) {
    expect(await upload(planner, 'assets', file, options)).toMatchObject({
      status: 400,
      detail: expect.stringContaining(cause),
    });
  }
  expect(await planner.list('/api/assets')).toEqual([]);
});

test('a workbook gives its numbers and dates as they are, from the sheet chosen', async ({
  plant,
}) => {
  const file = await workbookOf({
    Cover: [['Maintenance history']],
    Jobs: [
      ['Asset', 'Title', 'Date', 'Cost'],
      ['007', 'New seal', new Date('2024-02-03T08:10:00Z'), 1.234],
    ],
    Other: [
      ['Asset', 'Title', 'Date'],
      ['007', 'A', '2024-01-01'],
      ['007', 'B', '2024-01-02'],
    ],
  });
  const asset = await plant.addAsset({ tag: '007' });
  expect(await upload(plant.planner, 'work-orders', file)).toMatchObject({
    sheet: 'Jobs',
    sheets: ['Cover', 'Jobs', 'Other'],
  });
  expect(await plant.planner.list('/api/work-orders')).toMatchObject([
    { asset_id: asset.id, cost: 1.234, closed_at: '2024-02-03T13:10:00.000Z' },
  ]);
  expect((await upload(plant.planner, 'work-orders', file, { sheet: 'Other' })).created).toBe(2);
});

test('files beyond the limits are refused', async ({ server, plant: { planner } }) => {
  const bomb = new ZipFile();
  bomb.addReadStream(megabytes(201), 'xl/worksheets/sheet1.xml', { compressionLevel: 1 });
  bomb.end();
  for (const file of [
    await buffer(bomb.outputStream),
    `tag,name\n${'a,b\n'.repeat(200_001)}`,
    `tag,name${',x'.repeat(2000)}`,
  ]) {
    expect((await upload(planner, 'assets', file)).status).toBe(413);
  }
  expect((await upload(planner, 'assets', `tag,name\n"${'a'.repeat(2e6)}`)).detail).toContain(
    'too long',
  );

  const withoutLength = await fetch(`${server.address}/api/imports/assets`, {
    method: 'POST',
    headers: { authorization: `Bearer ${planner.token}` },
    body: megabytes(51),
    duplex: 'half',
  });
  expect(withoutLength.status).toBe(413);
});
