export const second = 1000;
export const minute = 60 * second;
export const hour = 60 * minute;
export const day = 24 * hour;

const digits = (value: number, length = 2) => String(Math.floor(value)).padStart(length, '0');
let last = { midnight: NaN, date: '' };

/** `toISOString` took most of a trend's time, so it is called only when the date changes. */
export function toInstant(ms: number): string {
  const midnight = Math.floor(Math.trunc(ms) / day) * day;
  if (midnight !== last.midnight)
    last = { midnight, date: new Date(midnight).toISOString().slice(0, -'00:00:00.000Z'.length) };
  const time = Math.trunc(ms) - midnight;
  const clock = `${digits(time / hour)}:${digits((time % hour) / minute)}`;
  return `${last.date}${clock}:${digits((time % minute) / second)}.${digits(time % second, 3)}Z`;
}

/** An elapsed time in its largest useful unit: "40 s", "38 min", "8 h", "9 d". */
export function formatDuration(ms: number): string {
  if (ms < minute) return `${Math.max(0, Math.floor(ms / second))} s`;
  if (ms < 2 * hour) return `${Math.floor(ms / minute)} min`;
  if (ms < 2 * day) return `${Math.floor(ms / hour)} h`;
  return `${Math.floor(ms / day)} d`;
}

export function formatAge(at: string | number, now: number): string {
  const age = now - new Date(at).getTime();
  return age < minute ? 'just now' : `${formatDuration(age)} ago`;
}
