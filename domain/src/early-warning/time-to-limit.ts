import { limitsOf, type LimitName, type Limits } from '../points/limits';
import type { Sample } from '../readings/reading';
import { day } from '../time/durations';
import { fitCurves, mean, median, sumOfSquares, type Curve, type Spot } from './curve-fit';

export interface TimeToLimit {
  limitName: LimitName;
  limit: number;
  /** The newest sample's time, and the fitted value then. */
  asOf: number;
  level: number;
  earliest: number;
  likely: number;
  latest: number;
}

const rules = {
  fewestSamples: 8,
  mostSpots: 120,
  /** Less than a day of a longer history could be one side of a daily cycle. */
  shortestHalf: { samples: 24, ms: day },
  /** A change this many times the usual one, which makes half of the rise, is a step. */
  step: 6,
  /** The rise so far must be this many times the scatter about the curve. */
  riseOverScatter: 2.5,
  /** And this many of its own standard errors. */
  significance: 6,
  /** The limit may be this many times further off than the value has come. */
  reach: 3,
  /** Scatter about the curve, over that between neighbours, beyond which the shape is wrong. */
  misfit: 1.3,
  /** Scatter below this share of the rise is too small for its pattern to matter. */
  negligible: 0.02,
  /** A steady rise promises more time, so it must fit better by this many variances. */
  steadyAdvantage: 9,
  /** Wear speeds up more often than it slows, and promising too much time is the harmful error. */
  earlyMargin: 1 / 3,
  lateMargin: 2,
};

/** Medians of equal runs of samples, which also drops spikes. */
function condense(samples: Sample[]): Sample[] {
  const size = Math.ceil(samples.length / rules.mostSpots);
  const condensed: Sample[] = [];
  for (let end = samples.length; end >= size; end -= size) {
    const run = samples.slice(end - size, end);
    condensed.unshift({
      at: median(run.map(({ at }) => at)),
      value: median(run.map(({ value }) => value)),
    });
  }
  return condensed;
}

const scatterOf = ({ squaredError, residuals }: Curve) =>
  Math.sqrt(squaredError / (residuals.length - 3));

const changesIn = (values: number[]) =>
  values.slice(1).map((value, index) => value - (values[index] ?? value));

function isStep({ risen }: Curve, spots: Spot[]): boolean {
  const changes = changesIn(spots.map(({ y }) => y));
  return Math.max(...changes) > Math.max(risen / 2, rules.step * median(changes.map(Math.abs)));
}

function hasTheRightShape(curve: Curve): boolean {
  // From the mean size of the changes, which one sudden drop inflates less than their squares.
  const noise = (mean(changesIn(curve.residuals).map(Math.abs)) * Math.sqrt(Math.PI)) / 2;
  return scatterOf(curve) <= Math.max(rules.misfit * noise, rules.negligible * curve.risen);
}

function risesClearly(curve: Curve, spots: Spot[]): boolean {
  const scatter = scatterOf(curve);
  const average = mean(spots.map(({ y }) => y));
  const explained = sumOfSquares(spots.map(({ y }) => y - average)) - curve.squaredError;
  return (
    curve.risen > rules.riseOverScatter * scatter && explained > (rules.significance * scatter) ** 2
  );
}

type Arrival = Omit<TimeToLimit, 'limitName' | 'limit'>;

/** When rising samples reach a value. Where no curve suits them all, their newer half is tried. */
function timeToRise(samples: Sample[], target: number): Arrival | null {
  const asOf = samples.at(-1)?.at ?? 0;
  const span = asOf - (samples[0]?.at ?? 0);
  if (samples.length < rules.fewestSamples || span === 0) return null;

  const spots = condense(samples).map(({ at, value }) => ({ x: (at - asOf) / span, y: value }));
  const { quickening, steady } = fitCurves(spots);
  const advantage = quickening.squaredError - steady.squaredError;
  const curve = advantage > rules.steadyAdvantage * scatterOf(steady) ** 2 ? steady : quickening;
  if (!hasTheRightShape(curve)) {
    const newerHalf = samples.slice(samples.length >> 1);
    const { samples: fewest, ms } = rules.shortestHalf;
    const isTooShort = newerHalf.length < fewest || (span >= ms && span / 2 < ms);
    return isTooShort ? null : timeToRise(newerHalf, target);
  }

  const toGo = target - curve.level;
  if (!risesClearly(curve, spots) || isStep(curve, spots)) return null;
  if (toGo <= 0 || toGo > rules.reach * curve.risen) return null;
  const after = (share: number) => Math.round(asOf + share * curve.reaches(target) * span);
  return {
    asOf,
    level: curve.level,
    earliest: after(rules.earlyMargin),
    likely: after(1),
    latest: after(rules.lateMargin),
  };
}

/** When a point, whose samples are given oldest first, reaches its next limit. Null if unsure. */
export function timeToLimit(samples: Sample[], limits: Partial<Limits>): TimeToLimit | null {
  const present = median(samples.slice(-5).map(({ value }) => value));
  const set = limitsOf(limits);
  const above = set.find(({ side, limit }) => side === 'high' && limit > present);
  const below = set.reverse().find(({ side, limit }) => side === 'low' && limit < present);

  for (const next of [above, below]) {
    if (!next) continue;
    const sign = next.side === 'high' ? 1 : -1;
    const rising = samples.map(({ at, value }) => ({ at, value: sign * value }));
    const time = timeToRise(rising, sign * next.limit);
    if (time) return { ...time, level: sign * time.level, limitName: next.name, limit: next.limit };
  }
  return null;
}
