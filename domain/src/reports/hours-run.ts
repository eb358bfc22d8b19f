export type LogEntry = [time: number, hours: number];

/** A moment, with the last entry of the run-hours log before it and the first one from it on. */
export interface Bracket {
  time: number;
  before: LogEntry | null;
  after: LogEntry | null;
}

/** The log at a moment. Beyond either end of the log this is that end: nothing is extrapolated. */
function logAt({ time, before, after }: Bracket): LogEntry | null {
  if (!before || !after) return before ?? after;
  const [[earlier, hoursThen], [later, hoursLater]] = [before, after];
  return [time, hoursThen + ((hoursLater - hoursThen) * (time - earlier)) / (later - earlier)];
}

/** The hours run between two moments, or null if the log says nothing about that time. */
export function hoursRun(start: Bracket, end: Bracket): number | null {
  const [first, last] = [logAt(start), logAt(end)];
  if (!first || !last) return null;
  const [covered, hours] = [last[0] - first[0], last[1] - first[1]];
  return covered > 0 || hours > 0 ? hours : null;
}
