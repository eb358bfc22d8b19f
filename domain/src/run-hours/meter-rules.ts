import { hour } from '../time/durations';
import type { HoldReason } from './run-hours';

export interface HoursAt {
  at: string;
  hours: number;
}

/** Meters show whole hours, so two honest readings can differ by this much more than the clock. */
const slackHours = 1;

export function holdReasonFor(reading: HoursAt, last: HoursAt | undefined): HoldReason | null {
  if (!last) return null;
  const rise = reading.hours - last.hours;
  if (rise < 0) return 'fell';
  const elapsed = (Date.parse(reading.at) - Date.parse(last.at)) / hour;
  return rise > elapsed + slackHours ? 'too_fast' : null;
}

/** Rounded, so that adding an offset cannot make an unchanged reading seem to fall. */
export const hoursShownBy = (meterValue: number, offsetHours: number) =>
  Number((meterValue + offsetHours).toFixed(6));

export const holdReasonWords: Record<HoldReason, string> = {
  fell: 'less than before',
  too_fast: 'more than the time that has passed allows',
};
