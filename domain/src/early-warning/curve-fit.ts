/** A sample whose `x` runs from -1, the oldest, to 0, the newest. */
export interface Spot {
  x: number;
  y: number;
}

/** A way of rising that is 0 at the newest sample, and the `x` at which it has risen by `rise`. */
interface Shape {
  at(x: number): number;
  reaches(rise: number): number;
}

export interface Curve {
  /** The fitted value at the newest sample, and how far it has come since the oldest. */
  level: number;
  risen: number;
  residuals: number[];
  squaredError: number;
  /** The `x` at which it gets to a higher value. */
  reaches(y: number): number;
}

const exponential = (rate: number): Shape => ({
  at: (x) => Math.expm1(rate * x),
  reaches: (rise) => Math.log1p(rise) / rate,
});

const flatThenStraight = (knee: number): Shape => ({
  at: (x) => Math.max(x, knee),
  reaches: (rise) => rise,
});

const exponentials = Array.from({ length: 30 }, (_, index) => exponential(0.3 * 1.17 ** index));
const straights = Array.from({ length: 19 }, (_, index) => flatThenStraight(index / 20 - 1));

export const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);
export const mean = (values: number[]) => sum(values) / values.length;
export const sumOfSquares = (values: number[]) => sum(values.map((value) => value * value));

export function median(values: number[]): number {
  const sorted = [...values].sort((a, b) => a - b);
  return mean(sorted.slice((sorted.length - 1) >> 1, (sorted.length >> 1) + 1));
}

function fit(spots: Spot[], shape: Shape): Curve {
  const bent = spots.map(({ x, y }) => ({ x: shape.at(x), y }));
  const meanX = mean(bent.map(({ x }) => x));
  const meanY = mean(bent.map(({ y }) => y));
  const gain =
    sum(bent.map(({ x, y }) => (x - meanX) * (y - meanY))) /
    sumOfSquares(bent.map(({ x }) => x - meanX));
  const level = meanY - gain * meanX;
  const residuals = bent.map(({ x, y }) => y - level - gain * x);
  return {
    level,
    risen: -gain * shape.at(-1),
    residuals,
    squaredError: sumOfSquares(residuals),
    reaches: (y) => (gain > 0 ? shape.reaches(Math.max(0, y - level) / gain) : Infinity),
  };
}

const closest = (spots: Spot[], shapes: Shape[]) =>
  shapes
    .map((shape) => fit(spots, shape))
    .reduce((a, b) => (b.squaredError < a.squaredError ? b : a));

/** The least-squares fits of a rise that speeds up, and of one that keeps its pace. */
export const fitCurves = (spots: Spot[]) => ({
  quickening: closest(spots, exponentials),
  steady: closest(spots, straights),
});
