import { clamp, normalFrom, type Lesson, type Normal } from './lesson';
import { parameters } from './parameters';
import { calmStreak, extend, type Streak } from './streak';

/** One point, compared reading by reading with its normal. */
export interface Watch {
  normal: Normal;
  learnedUntil: number;
  count: number;
  recent: [number, number];
  /** The smoothed error of prediction, in usual errors, less `bias`. */
  surprise: number;
  bias: number;
  surpriseVariance: number;
  /** The smoothed distance from the normal mean, with wild readings clipped. */
  offset: number;
  bandVariance: number;
  /** `bandVariance` when the point was last near its mean. */
  provenVariance: number;
  /** The smoothed value without lone spikes, for telling people. */
  level: number;
  streak: Streak;
  /** During a warning, how far `level` was from normal when people were last told. */
  toldDistance: number;
  readingsFarWorse: number;
}

/** Of a value that has never moved, a change of up to this share may be one step of the gauge. */
const coarsestStep = 0.05;

function leastSurpriseVariance({ count }: Normal) {
  const weight = parameters.surpriseSmoothing;
  return weight / (2 - weight) + 1 / count;
}

export function beginWatch(lesson: Lesson, learnedUntil: number): Watch {
  const normal = normalFrom(lesson);
  return {
    normal,
    learnedUntil,
    count: normal.count,
    recent: lesson.recent,
    surprise: 0,
    bias: 0,
    surpriseVariance: leastSurpriseVariance(normal),
    offset: 0,
    bandVariance: normal.deviation ** 2,
    provenVariance: normal.deviation ** 2,
    level: normal.mean,
    streak: calmStreak(learnedUntil),
    toldDistance: 0,
    readingsFarWorse: 0,
  };
}

/** The smoothed surprise, in its own standard deviations. */
export const surpriseOf = (watch: Watch) =>
  Math.abs(watch.surprise) / Math.sqrt(watch.surpriseVariance);

const spreadOf = (watch: Watch) => Math.max(Math.sqrt(watch.bandVariance), watch.normal.deviation);

/** How far the normal band reaches on each side of the mean. */
export const reachOf = (watch: Watch) => parameters.bandWidth * spreadOf(watch);

export function bandOf(watch: Watch) {
  const { mean } = watch.normal;
  return { mean, low: mean - reachOf(watch), high: mean + reachOf(watch) };
}

/** The worse of the two tests, as a share of its threshold. */
export function scoreOf(watch: Watch, usesBand: boolean): number {
  const bySurprise = surpriseOf(watch) / parameters.surpriseThreshold;
  if (!usesBand || watch.offset === 0) return bySurprise;
  return Math.max(bySurprise, Math.abs(watch.offset) / reachOf(watch));
}

export function judge(watch: Watch, value: number, at: number, usesBand: boolean) {
  const { normal, recent } = watch;
  const { clip, surpriseSmoothing, levelSmoothing } = parameters;
  const distance = value - normal.mean;
  if (normal.error === 0) {
    if (distance === 0) return;
    const step = Math.abs(normal.mean) * coarsestStep || Math.abs(distance);
    normal.error = normal.deviation = Math.min(Math.abs(distance), step);
  }

  const expected =
    normal.carry[0] * (recent[0] - normal.mean) + normal.carry[1] * (recent[1] - normal.mean);
  const error = (distance - expected) / normal.error - watch.bias;
  const largestError = clip * Math.sqrt(watch.surpriseVariance / leastSurpriseVariance(normal));
  const furthest = clip * spreadOf(watch);
  const medianOfThree = clamp(value, Math.min(...recent), Math.max(...recent));

  watch.surprise +=
    surpriseSmoothing * (clamp(error, -largestError, largestError) - watch.surprise);
  watch.offset += levelSmoothing * (clamp(distance, -furthest, furthest) - watch.offset);
  watch.level += surpriseSmoothing * (medianOfThree - watch.level);
  watch.recent = [value, recent[0]];
  extend(watch.streak, scoreOf(watch, usesBand), at);
}

function adaptSurprise(watch: Watch) {
  const { normal, surprise, surpriseVariance } = watch;
  const { biasAdaptation, varianceAdaptation, adaptationClip } = parameters;
  const square = Math.min(surprise ** 2, adaptationClip ** 2 * surpriseVariance);
  watch.bias += biasAdaptation * surprise;
  watch.surpriseVariance = Math.max(
    surpriseVariance + varianceAdaptation * (square - surpriseVariance),
    leastSurpriseVariance(normal),
  );
}

function adaptBand(watch: Watch) {
  const { normal, bandVariance, provenVariance } = watch;
  const { biasAdaptation, clip, bandGrowth, unprovenGrowth } = parameters;
  const distance = Math.min(Math.abs(watch.recent[0] - normal.mean), clip * spreadOf(watch));
  watch.count += 1;
  watch.bandVariance = clamp(
    bandVariance + Math.min(biasAdaptation, 1 / watch.count) * (distance ** 2 - bandVariance),
    normal.deviation ** 2,
    Math.min((bandGrowth * normal.deviation) ** 2, unprovenGrowth ** 2 * provenVariance),
  );
  if (Math.abs(watch.offset) <= normal.deviation) watch.provenVariance = spreadOf(watch) ** 2;
}

/** Takes the reading just judged as one more example of normal running. */
export function adapt(watch: Watch) {
  adaptSurprise(watch);
  adaptBand(watch);
}
