import type { Program } from '../programs/program';
import type { Round } from '../rounds/round';
import { isFinished, isOverdue as isMissed } from '../rounds/timing';
import { toInstant } from '../time/durations';
import {
  addDays,
  daysBetween,
  formatSiteTime,
  siteDateOf,
  siteMoment,
  startOfSiteDate,
} from '../time/site-time';
import { dueOn, isOverdue, isUnfinished } from '../work-orders/rules';
import type { WorkOrder } from '../work-orders/work-order';

/** A cell of the schedule. */
export interface Place {
  assignee_id: string | null;
  date: string;
}

type Subject =
  | { kind: 'round'; round: Round }
  | { kind: 'order'; order: WorkOrder }
  | { kind: 'coming'; program: Program };

export type Entry = Subject & {
  key: string;
  assignee_id: string | null;
  due_at: string | null;
  /** Null for work that needs a day: it has none, or its day has passed. */
  date: string | null;
  state: 'waiting' | 'late' | 'finished';
  isMovable: boolean;
};

export function weekFrom(monday: string, timezone: string) {
  const dates = Array.from({ length: 7 }, (_, day) => addDays(monday, day));
  const startOf = (date: string) => toInstant(startOfSiteDate(date, timezone));
  const start = startOf(monday);
  const ends = dates.map((date) => startOf(addDays(date, 1)));
  /** The day of a moment, or null outside the week. */
  const dateOf = (at: string | null) =>
    (at && at >= start && dates[ends.findIndex((end) => at < end)]) || null;
  return { timezone, dates, dateOf };
}
export type Week = ReturnType<typeof weekFrom>;

export const roundEntries = (week: Week, rounds: readonly Round[], now: number) =>
  rounds.flatMap((round): Entry[] => {
    const { id: key, assignee_id, due_at } = round;
    const date = week.dateOf(due_at);
    if (!date || round.status === 'cancelled') return [];
    const state = isFinished(round) ? 'finished' : isMissed(round, now) ? 'late' : 'waiting';
    return [
      {
        kind: 'round',
        round,
        key,
        assignee_id,
        due_at,
        date,
        state,
        isMovable: !isFinished(round),
      },
    ];
  });

export const orderEntries = (week: Week, orders: readonly WorkOrder[], now: number) =>
  orders.flatMap((order): Entry[] => {
    const { id: key, assignee_id, due_at } = order;
    const [date, isMovable] = [week.dateOf(due_at), isUnfinished(order)];
    const state = !isMovable ? 'finished' : isOverdue(order, now) ? 'late' : 'waiting';
    const needsDay = state === 'late' || (isMovable && due_at === null);
    if (order.status === 'cancelled' || !(date || needsDay)) return [];
    return [{ kind: 'order', order, key, assignee_id, due_at, date, state, isMovable }];
  });

/**
 * Preventive work that has no order yet. Only a program's next time can be moved, which makes its
 * order. The later ones assume that each is done on its day.
 */
export function comingEntries(
  week: Week,
  programs: readonly (Program & { expectedOn: string | null })[],
  unfinishedOrders: readonly WorkOrder[],
  today: string,
) {
  const orderOf = new Map(unfinishedOrders.map((order) => [order.program_id, order]));
  return programs.flatMap((program): Entry[] => {
    const { id, assignee_id, interval_days, expectedOn } = program;
    if (expectedOn === null) return [];
    const order = orderOf.get(id);
    const planned = order?.due_at ? siteDateOf(order.due_at, week.timezone) : expectedOn;
    const next = planned < today ? today : planned;
    const repeatsOn = (date: string) =>
      interval_days !== null && date > next && daysBetween(next, date) % interval_days === 0;
    return week.dates
      .filter((date) => (date === next ? !order : repeatsOn(date)))
      .map((date) => ({
        kind: 'coming',
        program,
        key: `${id} ${date}`,
        assignee_id,
        due_at: null,
        date,
        state: 'waiting',
        isMovable: date === next,
      }));
  });
}

/** An entry that moves to another day keeps its time on the site's clock. */
export const dueAtOn = ({ due_at }: Entry, date: string, timezone: string) =>
  due_at
    ? toInstant(siteMoment(date, formatSiteTime(due_at, timezone, 'time'), timezone))
    : dueOn(date, timezone);
