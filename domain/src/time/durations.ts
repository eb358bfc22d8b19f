export const second = 1000;
export const minute = 60 * second;
export const hour = 60 * minute;
export const day = 24 * hour;

export const toInstant = (ms: number) => new Date(ms).toISOString();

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
