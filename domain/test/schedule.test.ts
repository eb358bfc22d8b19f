import { expect, test } from 'vitest';
import { describeOutlook, expectedDate, outlookOf } from '../src/programs/next-due';
import { comingEntries, dueAtOn, orderEntries, weekFrom } from '../src/schedule/week';

const timezone = 'America/New_York';
// The clocks go forward on its Sunday.
const week = weekFrom('2027-03-08', timezone);
const today = '2027-03-09';

test('a week is seven site dates, though the clocks change', () => {
  const moments = ['03-08T04:59', '03-08T05:00', '03-15T03:59', '03-15T04:00'];
  expect(moments.map((at) => week.dateOf(`2027-${at}:00.000Z`))).toEqual([
    null,
    '2027-03-08',
    '2027-03-14',
    null,
  ]);
});

test("a move to another day keeps the time on the site's clock", () => {
  expect(dueAtOn({ due_at: '2027-03-13T13:00:00.000Z' }, '2027-03-14', timezone)).toBe(
    '2027-03-14T12:00:00.000Z',
  );
});

test('undated and overdue orders wait for a day, whichever week is shown', () => {
  const order = (id, date, status = 'open') => ({
    id,
    status,
    due_at: date && `2027-${date}T17:00:00.000Z`,
  });
  const orders = [
    order('undated', null),
    order('overdue', '02-01'),
    order('this week', '03-10'),
    order('next week', '03-17'),
    order('done before', '02-01', 'done'),
    order('cancelled', '03-10', 'cancelled'),
  ];
  expect(orderEntries(week, orders, Date.parse(today)).map(({ key, date }) => [key, date])).toEqual(
    [
      ['undated', null],
      ['overdue', null],
      ['this week', '2027-03-10'],
    ],
  );
});

test('coming work repeats by its interval, and gives way to its order', () => {
  const program = { id: 'grease', interval_days: 2, expectedOn: '2027-03-01' };
  const coming = (orders) =>
    comingEntries(week, [program], orders, today).map(({ date, isMovable }) => [
      date.slice(8),
      isMovable,
    ]);
  expect(coming([])).toEqual([
    ['09', true],
    ['11', false],
    ['13', false],
  ]);
  expect(coming([{ program_id: 'grease', due_at: '2027-03-12T17:00:00.000Z' }])).toEqual([
    ['14', false],
  ]);
});

test.each([
  [{ interval_hours: null }, 0, 'Due Wed 31 Mar', '2027-03-31'],
  [{}, 5200, 'Due Wed 31 Mar, or in 50 run hours', '2027-03-11'],
  [{}, 5260, '10 run hours overdue', today],
  [{ interval_days: null }, null, 'Needs run hours', null],
  [{ deferred_until: '2027-04-05' }, 5260, 'Deferred until Mon 5 Apr', '2027-04-05'],
  [{ paused: true }, 5260, 'Paused', null],
])('a program with %o at %s hours reads "%s"', (fields, hours, words, date) => {
  const program = {
    interval_days: 30,
    interval_hours: 250,
    last_done_at: '2027-03-01T23:30:00-05:00',
    last_done_hours: 5000,
    ...fields,
  };
  const outlook = outlookOf(program, hours, timezone);
  expect([describeOutlook(program, outlook, today), expectedDate(program, outlook, today)]).toEqual(
    [words, date],
  );
});
