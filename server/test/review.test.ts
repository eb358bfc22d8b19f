import { randomUUID } from 'node:crypto';
import { compareStops } from '@icm/domain/review/comparison';
import { minute } from '@icm/domain/time/durations';
import { roundContent } from '../src/features/review/round-pdf';
import { expect, test } from './support/fixtures';
import { addPhoto, jpeg } from './support/photos';
import { createPlant } from './support/plant';
import { addRound, temperature } from './support/rounds';

const reading = (value) => ({ temp: { value, comment: 'Rechecked' } });

test('the queue puts exceptions first, and signing off empties it', async ({ server, plant }) => {
  const { planner, operator } = plant;
  const leak = { key: 'leak', label: 'Leak', kind: 'checkbox', abnormal: [true] };
  const { rounds, path, answering } = await addRound(plant, { fields: [temperature, leak] });
  const submit = async (round, answers) => {
    server.skip(minute);
    return (await operator.post(`/api/rounds/${round.id}/submissions`, answering(answers))).id;
  };
  const abnormal = await submit(rounds[2], {
    ...reading(50),
    leak: { value: true, comment: 'Drip' },
  });
  const routine = await submit(rounds[0], reading(50));
  const conflict = await submit(rounds[0], reading(51));
  const alarm = await submit(rounds[1], reading(85));
  const queue = async (query = '') =>
    (await planner.get(`/api/review-queue${query}`)).items.map(({ id }) => id);
  expect(await queue()).toEqual([conflict, alarm, abnormal, routine]);

  const signOff = (person, ids) =>
    person.request('POST', '/api/submissions/sign-off', { ids, note: 'Seen' });
  expect((await signOff((await createPlant(server)).planner, [routine])).status).toBe(404);
  await signOff(planner, [routine, alarm]);
  expect(await queue()).toEqual([conflict, abnormal]);
  expect(await queue('?state=signed')).toEqual([alarm, routine]);
  expect((await planner.get(path)).reviewed_by).toBeNull();

  expect((await signOff(plant.admin, [routine, conflict])).body).toEqual({ signed: 1 });
  expect((await planner.get(path)).reviewed_by).toBe(plant.admin.id);
  expect(await planner.get(`/api/submissions/${routine}`)).toMatchObject({
    reviewed_by: planner.id,
    review_note: 'Seen',
  });
});

test('a corrected typo leaves the trend and stays in the history', async ({ server, plant }) => {
  const { planner, operator } = plant;
  const { path, points, answering } = await addRound(plant);
  const submission = await operator.post(`${path}/submissions`, answering(reading(850)));
  async function standingAnswer() {
    const { submissions, corrected } = await operator.get(
      `/api/submissions/${submission.id}/round`,
    );
    expect(submissions).toEqual([submission]);
    return compareStops(submissions, corrected)[0].fields[0].answers[0];
  }

  for (const value of [58, 55]) {
    await planner.post(`/api/readings/${(await standingAnswer()).reading_id}/correct`, {
      value,
      reason: 'Typo',
    });
  }
  expect(await standingAnswer()).toMatchObject({
    value: 55,
    finding: null,
    voided: [{ value: 850, voided_by: planner.id, void_reason: 'Typo' }, { value: 58 }],
  });
  const range = `from=${server.now(-minute)}&to=${server.now(minute)}`;
  expect((await planner.get(`/api/points/${points[0].id}/trend?${range}`)).buckets).toMatchObject([
    { max: 55, count: 1 },
  ]);
});

test('a round prints with names, times, values and the photos that have arrived', async ({
  plant,
}) => {
  const { planner, operator } = plant;
  const fields = [temperature, { key: 'seal', label: 'Seal', kind: 'photo' }];
  const { path, answering } = await addRound(plant, { fields, pumps: 2 });
  expect(await planner.status('GET', `${path}/pdf`)).toBe(409);

  const seal = { value: [await addPhoto(operator), randomUUID()] };
  const [running, standby] = answering({ ...reading(85.125), seal }, {}).stops;
  const { id } = await operator.post(`${path}/submissions`, {
    stops: [running, { ...standby, not_running: true }],
  });
  const { headers, body } = await planner.request('GET', `${path}/pdf`);
  expect(headers.get('content-type')).toBe('application/pdf');
  expect(body.includes(jpeg)).toBe(true);

  const wording = { timezone: plant.site.timezone, units: 'metric', nameOf: () => 'Alex Moreno' };
  const record = await planner.get(`/api/submissions/${id}/round`);
  const content = JSON.stringify(roundContent({ ...record, ...wording, photos: new Map() }));
  for (const words of [
    'Alex Moreno',
    '8 Jan 2027 07:00',
    '1. Pump P-101 (P101)',
    '85.125 °C · Alarm',
    'Not running',
    'Not in this copy: 2 photos.',
  ]) {
    expect(content).toContain(words);
  }
});
