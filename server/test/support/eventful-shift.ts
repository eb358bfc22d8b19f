import { hour } from '@icm/domain/time/durations';
import { addRound, temperature } from './rounds';

const fields = [
  temperature,
  { key: 'leak', label: 'Gland leaking?', kind: 'checkbox', abnormal: [true] },
];

/**
 * Moves from 07:00 to 14:00. The 08:00 round finds an alarm and a leak and skips a stop, the 10:00
 * one is missed, the 12:00 one is cancelled, and the leak is reported.
 */
export async function eventfulShift(server, plant) {
  const { operator, planner } = plant;
  const built = await addRound(plant, { fields, pumps: 3, rrule: 'FREQ=DAILY;BYHOUR=8,10,12' });
  const [, missed, cancelled] = built.rounds;
  await planner.post(`/api/rounds/${cancelled.id}/cancel`, { reason: 'Crane lift overhead' });

  server.skip(1.5 * hour);
  const { stops } = built.answering(
    { temp: { value: 85, comment: 'Told control room' }, leak: { value: false } },
    { temp: { value: 50 }, leak: { value: true, comment: 'Slow drip' } },
    {},
  );
  stops[2].skip_reason = 'Area flooded';
  const submission = await operator.post(`${built.path}/submissions`, { stops });
  const request = await operator.post('/api/work-orders', {
    asset_id: built.assets[1].id,
    title: 'Repack the gland',
  });
  server.skip(5.5 * hour);
  return { ...built, missed, cancelled, submission, request };
}
