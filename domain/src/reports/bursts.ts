import { minute } from '../time/durations';

export interface Burst {
  first: number;
  last: number;
  count: number;
}

/** The stretches of these ascending times in which `least` of them fall within `spanMs`. */
function burstsIn(times: ArrayLike<number>, least: number, spanMs: number): Burst[] {
  const timeAt = (index: number) => times[index] ?? NaN;
  const stretches: { from: number; to: number }[] = [];
  for (let from = 0, to = least - 1; to < times.length; from++, to++) {
    if (timeAt(to) - timeAt(from) > spanMs) continue;
    const latest = stretches.at(-1);
    if (latest && from <= latest.to) latest.to = to;
    else stretches.push({ from, to });
  }
  return stretches.map(({ from, to }) => ({
    first: timeAt(from),
    last: timeAt(to),
    count: to - from + 1,
  }));
}

/** More than 10 alerts in 10 minutes. A steady one a minute is just short of that. */
export const floodsIn = (times: ArrayLike<number>) => burstsIn(times, 11, 10 * minute - 1);

/** One point raising 3 alerts in 60 seconds. */
export const chatterIn = (times: ArrayLike<number>) => burstsIn(times, 3, minute);
