import { expect, test } from 'vitest';
import { punctualityOf, statusAt, todayFilter } from '../src/rounds/timing';

const at = (time) => new Date(`2027-01-${time}-05:00`).toISOString();
const due = (time, due_window_min = 60) =>
  ({ due_at: at(time), due_window_min, status: 'planned' }) as const;

test('a round is on time to the last second of its window', () => {
  const round = due('08T08:00');
  const judged = (time) => [
    statusAt(round, Date.parse(at(time))),
    punctualityOf(round, at(time)).late,
  ];
  expect(judged('08T09:00:00')).toEqual(['planned', false]);
  expect(judged('08T09:00:01')).toEqual(['missed', true]);
});

test('"today" is the site\'s day, the next 12 hours and any open window', () => {
  const isToday = todayFilter(Date.parse(at('08T22:00')), 'America/New_York');
  const listed = [due('08T00:00'), due('09T02:00'), due('09T10:00'), due('07T08:00', 48 * 60)];
  expect(listed.filter(isToday)).toEqual(listed);
  expect([due('07T23:00'), due('09T10:01')].filter(isToday)).toEqual([]);
});
