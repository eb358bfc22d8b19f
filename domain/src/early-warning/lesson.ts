import { parameters } from './parameters';

/** Running sums over a point's healthy readings. */
export interface Lesson {
  count: number;
  mean: number;
  /** The sum of squared distances from the mean. */
  squares: number;
  /** The sums of squared changes over one reading, and over two. */
  changes: [number, number];
  /** The last two values, newest first. */
  recent: [number, number];
  /** The smallest change seen, or 0 while the point has never moved. */
  resolution: number;
  afterGlitch: boolean;
}

/** How a healthy point behaves. */
export interface Normal {
  count: number;
  mean: number;
  deviation: number;
  /** How much of the last two readings' distance from the mean carries into the next. */
  carry: [number, number];
  /** The usual error of that prediction. */
  error: number;
}

const readingsToTellGlitches = 10;
const readingsForTwoTerms = 40;

export const clamp = (value: number, low: number, high: number) =>
  Math.min(high, Math.max(low, value));

export const beginLesson = (value: number): Lesson => ({
  count: 1,
  mean: value,
  squares: 0,
  changes: [0, 0],
  recent: [value, value],
  resolution: 0,
  afterGlitch: false,
});

/** Never finer than the instrument, so that one step of a coarse gauge is no event. */
const deviationOf = ({ squares, count, resolution }: Lesson) =>
  Math.max(Math.sqrt(squares / (count - 1)), resolution);

export function learn(lesson: Lesson, value: number) {
  const distance = value - lesson.mean;
  const isWild =
    lesson.count >= readingsToTellGlitches &&
    lesson.resolution > 0 &&
    Math.abs(distance) > parameters.glitch * deviationOf(lesson);
  const isGlitch = isWild && !lesson.afterGlitch;
  lesson.afterGlitch = isWild;
  if (isGlitch) return;

  const [last, beforeLast] = lesson.recent;
  lesson.count += 1;
  lesson.mean += distance / lesson.count;
  lesson.squares += distance * (value - lesson.mean);
  lesson.changes[0] += (value - last) ** 2;
  if (lesson.count > 2) lesson.changes[1] += (value - beforeLast) ** 2;
  lesson.recent = [value, last];
  const change = Math.abs(value - last);
  if (change > 0) lesson.resolution = Math.min(lesson.resolution || change, change);
}

/** Fits an autoregression of order two, by the Durbin-Levinson recursion. */
export function normalFrom(lesson: Lesson): Normal {
  const { count, mean, squares, changes, resolution } = lesson;
  if (squares === 0) return { count, mean, deviation: 0, carry: [0, 0], error: 0 };

  const variance = squares / (count - 1);
  const first = clamp(1 - changes[0] / (count - 1) / (2 * variance), -0.9, 0.9999);
  const overTwo = 1 - changes[1] / (count - 2) / (2 * variance);
  const second =
    count < readingsForTwoTerms ? 0 : clamp((overTwo - first ** 2) / (1 - first ** 2), -0.9, 0.9);
  const carry: Normal['carry'] = [first * (1 - second), second];
  const fitted = Math.sqrt(variance * (1 - first ** 2) * (1 - second ** 2));

  // A short lesson understates the error. So does any lesson on a point that wanders, as
  // temperatures do.
  const forShortness = 1 + 1 / Math.sqrt(count);
  const forWandering = 1 + Math.max(0, carry[0] + carry[1]) ** 2;
  const error = Math.max(fitted, resolution) * forShortness * forWandering;
  return { count, mean, deviation: deviationOf(lesson), carry, error };
}
