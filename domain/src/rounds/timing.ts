import { hour, minute } from '../time/durations';
import { addDays, siteDateOf, startOfSiteDate } from '../time/site-time';
import type { Round, RoundStatus } from './round';

type Timed = Pick<Round, 'due_at' | 'due_window_min'>;
type Tracked = Timed & Pick<Round, 'status'>;

/** The last moment at which finishing is on time. Infinity for a round started on demand. */
export const closesAt = ({ due_at, due_window_min }: Timed) =>
  Date.parse(due_at) + (due_window_min ?? Infinity) * minute;

export const isFinished = ({ status }: Pick<Round, 'status'>) =>
  status === 'submitted' || status === 'cancelled';

/** The stored status trails the clock until the next sweep, and for longer on an offline phone. */
export function statusAt(round: Tracked, now: number): RoundStatus {
  return !isFinished(round) && now > closesAt(round) ? 'missed' : round.status;
}

export const isOverdue = (round: Tracked, now: number) => statusAt(round, now) === 'missed';

export function punctualityOf(round: Timed, finishedAt: string) {
  return { late: Date.parse(finishedAt) > closesAt(round), early: finishedAt < round.due_at };
}

/** Tests for the site's day, the next 12 hours (for night shifts) and any window still open. */
export function todayFilter(now: number, timezone: string): (round: Tracked) => boolean {
  const today = siteDateOf(now, timezone);
  const dayStart = startOfSiteDate(today, timezone);
  const dayEnd = startOfSiteDate(addDays(today, 1), timezone);
  return (round) => {
    const due = Date.parse(round.due_at);
    if (due >= dayStart) return due < dayEnd || due <= now + 12 * hour;
    return !isFinished(round) && now <= closesAt(round);
  };
}
