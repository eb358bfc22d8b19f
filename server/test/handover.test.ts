import { randomUUID } from 'node:crypto';
import { waitingFor } from '@icm/domain/handover/rules';
import { day, hour, minute } from '@icm/domain/time/durations';
import { eventfulShift } from './support/eventful-shift';
import { describe, expect, test } from './support/fixtures';
import { addRound, doneAt } from './support/rounds';

const handOver = (person, body = {}, headers = {}) => person.post('/api/handovers', body, headers);
const acceptPath = ({ id }) => `/api/handovers/${id}/accept`;
const titlesIn = ({ summary }) => summary.requests.items.map(({ title }) => title);

async function report(plant, title, headers = {}) {
  const asset_id = (await plant.addAsset()).id;
  return plant.operator.post('/api/work-orders', { asset_id, title }, headers);
}

describe('a summary', () => {
  test("holds the shift's alerts, findings, rounds not done, skips and requests", async ({
    server,
    plant,
  }) => {
    const { assets, missed, cancelled, submission, request } = await eventfulShift(server, plant);
    await plant.planner.post('/api/work-orders', { asset_id: assets[0].id, title: 'Planned job' });
    const handover = await handOver(plant.operator, { note: ' Watch P-101. ' });

    expect(handover).toMatchObject({
      author_id: plant.operator.id,
      note: 'Watch P-101.',
      since: server.now(-12 * hour),
      acceptances: [],
    });
    expect(handover.summary).toMatchObject({
      alerts: { items: [{ asset_name: 'Pump P-101', severity: 'alarm', value: 85, unit: '°C' }] },
      findings: {
        items: [
          { id: submission.id, finding: 'alarm', value: 85 },
          { id: submission.id, finding: 'abnormal', comment: 'Slow drip' },
        ],
      },
      rounds: {
        items: [
          { id: cancelled.id, cancel_reason: 'Crane lift overhead' },
          { id: missed.id, route_name: 'Pump house', cancel_reason: null },
        ],
      },
      skips: { items: [{ asset_name: 'Pump P-103', skip_reason: 'Area flooded' }] },
      requests: { items: [{ id: request.id, asset_name: 'Pump P-102' }] },
    });
  });

  test('repeats an alert until it is both cleared and seen, and nothing else', async ({
    server,
    plant,
  }) => {
    const { points } = await eventfulShift(server, plant);
    const [alert] = (await handOver(plant.operator)).summary.alerts.items;
    server.skip(hour);
    for (const value of [42, 41, 40]) {
      server.skip(minute);
      await plant.operator.post('/api/readings', { point_id: points[0].id, value });
    }
    const { alerts, ...others } = (await handOver(plant.operator)).summary;
    expect(alerts.items).toMatchObject([{ id: alert.id, cleared_at: server.now() }]);
    expect(Object.values(others).flatMap(({ items }) => items)).toEqual([]);

    await plant.operator.post(`/api/alerts/${alert.id}/ack`, {});
    expect((await handOver(plant.operator)).summary.alerts.items).toEqual([]);
  });

  test('reads the same after its records have changed', async ({ server, plant }) => {
    const { assets } = await eventfulShift(server, plant);
    const { id, summary } = await handOver(plant.operator);
    await plant.planner.patch(`/api/assets/${assets[0].id}`, { name: 'Renamed' });
    await plant.planner.post(`/api/alerts/${summary.alerts.items[0].id}/ack`, {});
    expect((await plant.planner.get(`/api/handovers/${id}`)).summary).toEqual(summary);
  });

  test('takes up offline work that arrived after its own shift was handed over', async ({
    server,
    plant,
  }) => {
    await report(plant, 'In time');
    await handOver(plant.planner);
    await report(plant, 'Arrived late', doneAt(server.now(-hour)));
    server.skip(8 * hour);
    expect(titlesIn(await handOver(plant.operator))).toEqual(['Arrived late']);
    server.skip(8 * hour);
    expect(titlesIn(await handOver(plant.planner))).toEqual([]);
  });

  test('lists a hundred of a kind and counts the rest', async ({ plant }) => {
    const keys = Array.from({ length: 35 }, (_, index) => `check${index}`);
    const fields = keys.map((key) => ({ key, label: key, kind: 'checkbox', abnormal: [true] }));
    const { path, answering } = await addRound(plant, { fields, pumps: 3 });
    const bad = Object.fromEntries(keys.map((key) => [key, { value: true, comment: 'Loose' }]));
    await plant.operator.post(`${path}/submissions`, answering(bad, bad, bad));
    const { findings } = (await handOver(plant.operator)).summary;
    expect([findings.items.length, findings.left_out]).toEqual([100, 5]);
  });
});

test('colleagues who leave together hand over the same shift, and accepting begins the next', async ({
  server,
  plant,
}) => {
  await report(plant, 'Loose guard');
  await handOver(plant.operator);
  server.skip(5 * minute);
  const second = await handOver(plant.planner);
  expect(titlesIn(second)).toEqual(['Loose guard']);

  await plant.admin.post(acceptPath(second), {});
  server.skip(5 * minute);
  const next = await handOver(plant.admin);
  expect([next.since, titlesIn(next)]).toEqual([second.created_at, []]);
});

describe('accepting', () => {
  test('is not for the author', async ({ plant }) => {
    const path = acceptPath(await handOver(plant.operator));
    const { status, body } = await plant.operator.request('POST', path, {});
    expect([status, body.type]).toEqual([409, 'urn:icm:problem:own-handover']);
  });

  test('keeps each person once, in the order in which they acted', async ({ server, plant }) => {
    const path = acceptPath(await handOver(plant.operator));
    server.skip(hour);
    await plant.planner.post(path, { at: server.now(day) });
    await plant.admin.post(path, {}, doneAt(server.now(-30 * minute)));
    expect((await plant.admin.post(path, {})).acceptances).toEqual([
      { user_id: plant.admin.id, at: server.now(-30 * minute) },
      { user_id: plant.planner.id, at: server.now() },
    ]);
  });

  test('is awaited from others for a day, and for longer if nothing follows', async ({
    server,
    plant,
  }) => {
    const waiting = async ({ id }) =>
      waitingFor(await plant.admin.list('/api/handovers'), id, server.clock.now());
    const first = await handOver(plant.operator);
    server.skip(3 * day);
    expect(await waiting(plant.planner)).toEqual([first]);
    expect(await waiting(plant.operator)).toEqual([]);

    const second = await handOver(plant.operator);
    expect(await waiting(plant.planner)).toEqual([second]);
    await plant.admin.post(acceptPath(second), {});
    expect(await waiting(plant.planner)).toEqual([]);
  });
});

test('devices get a week of handovers, and the history has them all', async ({ server, plant }) => {
  const old = await handOver(plant.operator);
  server.skip(8 * day);
  const recent = await handOver(plant.operator);
  const { changes } = await plant.operator.get('/api/sync');
  expect(changes.find(({ collection }) => collection === 'handovers').records).toEqual([recent]);

  const first = await plant.operator.get('/api/handovers/history?limit=1');
  const second = await plant.operator.get(`/api/handovers/history?limit=1&after=${first.next}`);
  expect([...first.items, ...second.items, second.next]).toEqual([recent, old, null]);
});

test('bad input is refused at its field', async ({ server, plant }) => {
  const { summary } = await handOver(plant.operator);
  for (const [field, input] of [
    ['note', { note: 'x'.repeat(5001) }],
    ['since', { summary }],
    ['summary.alerts', { since: server.now(), summary: { ...summary, alerts: null } }],
  ]) {
    const { status, body } = await plant.operator.request('POST', '/api/handovers', input);
    expect([status, body.errors[0].field]).toEqual([400, field]);
  }
  const yearZero = { since: '0000-01-01T00:00:00Z', summary };
  expect(await plant.operator.status('POST', '/api/handovers', yearZero)).toBe(400);
  expect(await plant.operator.status('POST', acceptPath({ id: randomUUID() }), {})).toBe(404);
});
