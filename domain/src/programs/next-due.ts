import { counted } from '../text/count';
import { addDays, formatSiteDate, siteDateOf } from '../time/site-time';
import { describeDue } from '../work-orders/wording';
import type { Program } from './program';

export type Timing = Pick<
  Program,
  | 'interval_days'
  | 'interval_hours'
  | 'lead_days'
  | 'last_done_at'
  | 'last_done_hours'
  | 'deferred_until'
  | 'paused'
>;

export interface Outlook {
  /** The day on which the calendar interval ends. */
  date: string | null;
  /** Run hours until that interval ends; negative beyond it. */
  hoursLeft: number | null;
}

export function outlookOf(program: Timing, runHours: number | null, timezone: string): Outlook {
  const { interval_days, interval_hours, last_done_at, last_done_hours } = program;
  const hasHours = interval_hours !== null && runHours !== null && last_done_hours !== null;
  return {
    date: interval_days ? addDays(siteDateOf(last_done_at, timezone), interval_days) : null,
    // Rounded, because in floats 4250.4 less 4000.4 falls short of 250.
    hoursLeft: hasHours ? Number((last_done_hours + interval_hours - runHours).toFixed(6)) : null,
  };
}

/** The due date of the order that a program should have today, or null when it is not yet time. */
export function dueDateToday(program: Timing, { date, hoursLeft }: Outlook, today: string) {
  if (program.paused || today < (program.deferred_until ?? today)) return null;
  if (hoursLeft !== null && hoursLeft <= 0) return date && date < today ? date : today;
  return date && addDays(today, program.lead_days ?? 0) >= date ? date : null;
}

/** When the work can next be expected. Run hours count as if the asset never stopped. */
export function expectedDate(program: Timing, { date, hoursLeft }: Outlook, today: string) {
  const byHours = hoursLeft !== null && addDays(today, Math.max(0, Math.floor(hoursLeft / 24)));
  const first = date && byHours && byHours < date ? byHours : date || byHours;
  if (program.paused || !first) return null;
  return program.deferred_until && program.deferred_until > first ? program.deferred_until : first;
}

export const isBehind = (program: Timing, { date, hoursLeft }: Outlook, today: string) =>
  !program.paused && ((date ?? today) < today || (hoursLeft ?? 0) < 0);

export function describeOutlook(program: Timing, { date, hoursLeft }: Outlook, today: string) {
  const { paused, deferred_until } = program;
  if (paused) return 'Paused';
  if (deferred_until && deferred_until > today) {
    return `Deferred until ${formatSiteDate(deferred_until, 'day')}`;
  }
  if (date && (hoursLeft === null || date <= today)) return describeDue(date, today);
  if (hoursLeft === null) return 'Needs run hours';

  const hours = counted(Math.ceil(Math.abs(hoursLeft)), 'run hour');
  if (hoursLeft <= 0) return hoursLeft === 0 ? 'Due now' : `${hours} overdue`;
  return date ? `${describeDue(date, today)}, or in ${hours}` : `Due in ${hours}`;
}

export const describeInterval = ({ interval_days, interval_hours }: Timing) =>
  `Every ${[
    ...(interval_days ? [interval_days === 1 ? 'day' : counted(interval_days, 'day')] : []),
    ...(interval_hours ? [counted(interval_hours, 'run hour')] : []),
  ].join(' or ')}`;
