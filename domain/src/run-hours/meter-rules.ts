import { formatNumber } from '../numbers/format-number';
import type { Sample } from '../readings/reading';
import { hour, toInstant } from '../time/durations';
import type { HoldReason, HourMeter } from './run-hours';

export interface HoursAt {
  at: string;
  hours: number;
}

/** Meters show whole hours, so two honest readings can differ by this much more than the clock. */
const slackHours = 1;

export function holdReasonFor(reading: HoursAt, last: HoursAt | undefined): HoldReason | null {
  if (!last) return reading.hours < 0 ? 'fell' : null;
  const rise = reading.hours - last.hours;
  if (rise < 0) return 'fell';
  const elapsed = (Date.parse(reading.at) - Date.parse(last.at)) / hour;
  return rise > elapsed + slackHours ? 'too_fast' : null;
}

/** Rounded, so that adding an offset cannot make an unchanged reading seem to fall. */
export const hoursShownBy = (meterValue: number, offsetHours: number) =>
  Number((meterValue + offsetHours).toFixed(6));

/** The newest believable reading, and what came after it that is not. A good one ends a hold. */
export function judgeReadings(samples: Sample[], offsetHours: number, last: HoursAt | undefined) {
  let accepted: HoursAt | undefined;
  let held: HourMeter['held'] = null;
  for (const { at, value } of samples) {
    const reading = { at: toInstant(at), hours: hoursShownBy(value, offsetHours) };
    const reason = holdReasonFor(reading, accepted ?? last);
    held = reason && { value, at: reading.at, reason };
    if (!reason) accepted = reading;
  }
  return { accepted, held };
}

const holdReasonWords: Record<HoldReason, string> = {
  fell: 'less than before',
  too_fast: 'more than it can have run',
};

export const describeHold = ({ value, reason }: NonNullable<HourMeter['held']>) =>
  `The meter read ${formatNumber(value)} h, ${holdReasonWords[reason]}.`;
