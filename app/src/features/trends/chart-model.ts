import { breachOf } from '@icm/domain/points/limits';
import { inTimeOrder, type ManualReading, type Sample } from '@icm/domain/readings/reading';
import type { ChartMark } from './chart-additions';
import type { ChartFrame } from './chart-frame';
import { isWithin, knotsOf, nearestTo, type Knot, type Series } from './series';

type TimedManual = ManualReading & Sample;

/** Somewhere that the read-out can rest. */
export type Stop = Knot | TimedManual | ChartMark;

export interface ChartModel {
  frame: ChartFrame;
  knots: Knot[];
  manual: TimedManual[];
  marks: ChartMark[];
  /** In order of time. */
  stops: Stop[];
}

/** In pixels. More than one ring or shape in such a stretch would bury the line. */
const ringEvery = 14;
const markEvery = 12;

/** The first item in each stretch of the time axis, so put the most important first. */
function thinned<Item extends { at: number }>(items: Item[], { x }: ChartFrame, pixels: number) {
  const taken = new Set<number>();
  return items.filter(({ at }) => {
    const stretch = Math.round(x(at) / pixels);
    return !taken.has(stretch) && taken.add(stretch);
  });
}

const markOrder: ChartMark['kind'][] = ['alarm', 'work', 'warning', 'early_warning', 'stale'];

export function chartModel(frame: ChartFrame, series: Series, allMarks: ChartMark[]): ChartModel {
  // A slice that was kept for offline use can begin before the range.
  const knots = knotsOf(series.slices, frame.point).map((knot) => ({
    ...knot,
    at: Math.min(Math.max(knot.at, frame.from), frame.to),
  }));
  const isBreach = ({ value }: Sample) => Number(breachOf(value, frame.point) !== null);
  const standing = series.manual
    .filter(({ voided_at }) => voided_at === null)
    .map((reading) => ({ ...reading, at: Date.parse(reading.taken_at) }));
  const manual = thinned(
    [...standing].sort((a, b) => isBreach(b) - isBreach(a)),
    frame,
    ringEvery,
  );
  const inRange = allMarks
    .filter(({ at }) => isWithin(at, frame))
    .sort((a, b) => markOrder.indexOf(a.kind) - markOrder.indexOf(b.kind));
  const marks = thinned(inRange, frame, markEvery);

  // A manual reading says more than its knot does: who took it, and their comment.
  const keyOf = ({ at, value }: Sample) => `${at} ${value}`;
  const manualAt = new Map(standing.map((reading) => [keyOf(reading), reading]));
  const readings = new Set([...knots.map((knot) => manualAt.get(keyOf(knot)) ?? knot), ...manual]);
  const inOrder = [...readings].sort(inTimeOrder);
  const lone = marks.filter((mark) => !inOrder.some(({ at }) => isNear(at, mark, frame)));
  return { frame, knots, manual, marks, stops: [...inOrder, ...lone].sort((a, b) => a.at - b.at) };
}

export const isNear = (at: number, other: { at: number }, { x }: ChartFrame) =>
  Math.abs(x(at) - x(other.at)) <= markEvery / 2;

/** Where the read-out rests for a moment. A spike is narrower than a finger, so it attracts. */
export function stopAt(place: { at: number }, { frame, stops }: ChartModel): Stop | undefined {
  if (!isWithin(place.at, frame)) return undefined;
  const notable = stops.filter(
    (stop) => isNear(place.at, stop, frame) && !('shows' in stop && stop.shows === 'mean'),
  );
  // Two readings can share a time, so a step passes the stop itself.
  return (
    stops.find((stop) => stop === place) ??
    nearestTo(place.at, notable) ??
    nearestTo(place.at, stops)
  );
}
