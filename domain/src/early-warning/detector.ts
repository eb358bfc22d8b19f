import {
  freshState,
  isWatched,
  type DetectorState,
  type LearningPoint,
  type Plan,
  type PointState,
  type Warning,
  type WatchedPoint,
} from './detector-state';
import { beginLesson, learn } from './lesson';
import type { Moment } from './moments';
import { parameters } from './parameters';
import { extend, isCalm, isRaised } from './streak';
import { adapt, beginWatch, judge, scoreOf, surpriseOf } from './watch';
import { followWorsening } from './worsening';

/** Instruments send numbers such as 3.4e38 to mean a fault, and their squares would overflow. */
export const isMeasurement = (value: number) => Math.abs(value) < 1e15;

/** A point that has missed this many readings no longer speaks for the machine. */
const missedReadings = 5;

/** What a lesson needs before it ends. A point added after the healthy span learns by default. */
export function lessonGoal({ firstAt }: LearningPoint, plan: Plan) {
  const { learnUntil = -Infinity, learningReadings = parameters.learningReadings } = plan;
  const until = learnUntil > firstAt ? learnUntil : firstAt + parameters.learningMs - 1;
  return { until, readings: learningReadings };
}

const usesBand = ({ firstAt, lastAt }: PointState) => lastAt - firstAt >= parameters.bandAfterMs;

function isReporting({ firstAt, lastAt, watch }: WatchedPoint, at: number) {
  const usualGap = (watch.learnedUntil - firstAt) / (watch.normal.count - 1);
  return at - lastAt <= missedReadings * usualGap;
}

function withReading(point: PointState, value: number, at: number, plan: Plan): PointState {
  if (isWatched(point)) {
    point.lastAt = at;
    judge(point.watch, value, at, usesBand(point));
    return point;
  }
  const goal = lessonGoal(point, plan);
  if (at > goal.until && point.lesson.count >= goal.readings) {
    const { lesson, ...followed } = point;
    return withReading({ ...followed, watch: beginWatch(lesson, point.lastAt) }, value, at, plan);
  }
  point.lastAt = at;
  learn(point.lesson, value);
  return point;
}

function takeReadings({ points }: DetectorState, { at, values }: Moment, plan: Plan) {
  for (const [pointId, value] of values) {
    if (!isMeasurement(value) || at <= (plan.relearnAfter?.[pointId] ?? -Infinity)) continue;
    const index = points.findIndex((point) => point.pointId === pointId);
    const known = points[index];
    if (known) points[index] = withReading(known, value, at, plan);
    else points.push({ pointId, firstAt: at, lastAt: at, lesson: beginLesson(value) });
  }
}

/** Follows the running point, and says whether the machine has been running for long enough. */
function followRunning(state: DetectorState, { at, values }: Moment, { running }: Plan): boolean {
  if (!running) return true;
  const value = values.get(running.pointId);
  if (value !== undefined) {
    state.runningSince = value > running.above ? (state.runningSince ?? at) : null;
  }
  return state.runningSince !== null && at - state.runningSince >= running.settleMs;
}

function judgeTogether({ joint }: DetectorState, reporting: WatchedPoint[], at: number) {
  const moving = reporting.filter(({ watch }) => watch.normal.error > 0);
  if (moving.length < parameters.jointPoints) return extend(joint, 0, at);
  const leader = moving.reduce((a, b) => (surpriseOf(b.watch) > surpriseOf(a.watch) ? b : a));
  // Otherwise a fast point would count one odd reading of a slow point many times over.
  if (leader.lastAt !== at) return;
  const squares = moving.reduce((sum, { watch }) => sum + surpriseOf(watch) ** 2, 0);
  extend(joint, Math.sqrt(squares / moving.length) / parameters.jointThreshold, at);
}

function explain(warning: Warning, { joint }: DetectorState, watched: WatchedPoint[], at: number) {
  const score = (point: WatchedPoint) => scoreOf(point.watch, usesBand(point));
  for (const { pointId, watch } of [...watched].sort((a, b) => score(b) - score(a))) {
    const { streak, level } = watch;
    const normal = watch.normal.mean;
    const addsToJoint = surpriseOf(watch) >= parameters.jointThreshold * parameters.calm;
    const named = warning.deviations.find((deviation) => deviation.pointId === pointId);
    if (named) {
      named.level = level;
      named.settled = isCalm(streak) && (isCalm(joint) || !addsToJoint);
      if (Math.abs(level - normal) > Math.abs(named.peak - normal)) named.peak = level;
    } else if (isRaised(streak) || (isRaised(joint) && addsToJoint && at === warning.raisedAt)) {
      const { since } = isRaised(streak) ? streak : joint;
      const position = { normal, level, peak: level, settled: false };
      warning.deviations.push({ pointId, since, namedAt: at, ...position });
    }
  }
}

/** Takes an asset's next moment into `state`. Returns the warning that it ended, if any. */
export function advance(state: DetectorState, moment: Moment, plan: Plan): Warning | null {
  const { at } = moment;
  state.at = at;
  if (at < (plan.learnFrom ?? at) || !followRunning(state, moment, plan)) return null;

  takeReadings(state, moment, plan);
  const watched = state.points.filter(isWatched);
  const reporting = watched.filter((point) => isReporting(point, at));
  judgeTogether(state, reporting, at);

  const streaks = [state.joint, ...reporting.map(({ watch }) => watch.streak)];
  if (!state.warning && !streaks.some(isRaised)) {
    for (const { watch, lastAt } of reporting) if (lastAt === at) adapt(watch);
    return null;
  }

  const warning = (state.warning ??= {
    raisedAt: at,
    clearedAt: null,
    worsenedAt: [],
    deviations: [],
  });
  explain(warning, state, watched, at);
  followWorsening(warning, watched, at);
  // A named point that falls silent keeps the warning on: silence is not recovery.
  if (!streaks.every(isCalm) || !warning.deviations.every(({ settled }) => settled)) return null;
  state.warning = null;
  return { ...warning, clearedAt: at };
}

/** The warnings that these moments end, and then the one that they leave on. */
export function detect(moments: Moment[], plan: Plan, state = freshState()): Warning[] {
  const ended = moments.flatMap((moment) => advance(state, moment, plan) ?? []);
  return state.warning ? [...ended, state.warning] : ended;
}
