import { counted } from '../text/count';

export const weekdayNames = {
  MO: 'Mon',
  TU: 'Tue',
  WE: 'Wed',
  TH: 'Thu',
  FR: 'Fri',
  SA: 'Sat',
  SU: 'Sun',
};
export type Weekday = keyof typeof weekdayNames;
export const weekdays = Object.keys(weekdayNames) as Weekday[];

export const periodNames = { DAILY: 'day', WEEKLY: 'week', MONTHLY: 'month' };
export type Frequency = keyof typeof periodNames;

export const lastDayOfMonth = -1;
export const hoursOfDay = Array.from({ length: 24 }, (_, hour) => hour);

/** The rules that the picker can show. The API takes others too. */
export interface Recurrence {
  frequency: Frequency;
  interval: number;
  /** Used by a weekly rule. */
  weekdays: Weekday[];
  /** Used by a monthly rule. */
  monthDay: number;
  hours: number[];
  minute: number;
}

export const everyMorning: Recurrence = {
  frequency: 'DAILY',
  interval: 1,
  weekdays: ['MO'],
  monthDay: 1,
  hours: [8],
  minute: 0,
};

/** Listing the hours keeps them in place on the wall clock, in any program that reads the rule. */
export const hoursEvery = (step: number, including: number) =>
  hoursOfDay.filter((hour) => hour % step === including % step);

export function ruleOf(recurrence: Recurrence): string {
  const { frequency, interval, monthDay, hours, minute } = recurrence;
  const parts = [
    `FREQ=${frequency}`,
    interval !== 1 && `INTERVAL=${interval}`,
    frequency === 'WEEKLY' && `BYDAY=${recurrence.weekdays.join()}`,
    frequency === 'MONTHLY' && `BYMONTHDAY=${monthDay}`,
    `BYHOUR=${hours.join()}`,
    minute !== 0 && `BYMINUTE=${minute}`,
  ];
  return parts.filter(Boolean).join(';');
}

const saysNothing = ['INTERVAL=1', 'BYMINUTE=0', 'BYSECOND=0'];
const essenceOf = (rule: string) =>
  rule
    .split(';')
    .filter((part) => !saysNothing.includes(part))
    .sort()
    .join(';');

/** Null for a rule that the picker cannot show without changing it. */
export function recurrenceOf(rule: string): Recurrence | null {
  const parts = new Map(rule.split(';').map((part) => part.split('=') as [string, string]));
  const listed = (name: string) => parts.get(name)?.split(',') ?? [];
  const frequency = parts.get('FREQ') ?? '';
  if (!Object.keys(periodNames).includes(frequency)) return null;

  const days = weekdays.filter((day) => listed('BYDAY').includes(day));
  const recurrence = {
    frequency: frequency as Frequency,
    interval: Number(parts.get('INTERVAL') ?? 1),
    weekdays: days.length > 0 ? days : everyMorning.weekdays,
    monthDay: Number(parts.get('BYMONTHDAY') ?? everyMorning.monthDay),
    hours: hoursOfDay.filter((hour) => listed('BYHOUR').includes(String(hour))),
    minute: Number(parts.get('BYMINUTE') ?? 0),
  };
  return essenceOf(ruleOf(recurrence)) === essenceOf(rule) ? recurrence : null;
}

export const twoDigits = (number: number) => String(number).padStart(2, '0');

/** How many hours apart the times are, if they are spread evenly over the day. */
export function stepOf(hours: number[]): number | null {
  const step = hoursOfDay.length / hours.length;
  return hoursEvery(step, hours[0] ?? 0).join() === hours.join() ? step : null;
}

const mostTimesListed = 4;

function describeTimes({ hours, minute }: Recurrence) {
  const times = hours.map((hour) => `${twoDigits(hour)}:${twoDigits(minute)}`);
  const step = stepOf(hours);
  if (!step || times.length <= mostTimesListed) return ` at ${times.join(', ')}`;
  return `, every ${step === 1 ? 'hour' : `${step} hours`} from ${times[0]}`;
}

function describeDays({ frequency, interval, monthDay, weekdays: days }: Recurrence) {
  const period = periodNames[frequency];
  const every = `Every ${interval === 1 ? period : counted(interval, period)}`;
  if (frequency === 'DAILY') return every;
  if (frequency === 'WEEKLY')
    return `${every} on ${days.map((day) => weekdayNames[day]).join(', ')}`;
  return `${every} on ${monthDay === lastDayOfMonth ? 'the last day' : `day ${monthDay}`}`;
}

/** "Every week on Mon, Thu at 08:00". A rule that the picker cannot show is given as written. */
export function describeRule(rule: string): string {
  const recurrence = recurrenceOf(rule);
  return recurrence ? describeDays(recurrence) + describeTimes(recurrence) : rule;
}
