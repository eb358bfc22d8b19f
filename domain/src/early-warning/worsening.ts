import type { Warning, WatchedPoint } from './detector-state';
import { parameters } from './parameters';
import { reachOf, type Watch } from './watch';

function countReading(watch: Watch) {
  const known = Math.max(watch.toldDistance, reachOf(watch));
  const isFarWorse = Math.abs(watch.recent[0] - watch.normal.mean) > parameters.worsening * known;
  watch.readingsFarWorse = isFarWorse ? watch.readingsFarWorse + 1 : 0;
}

function noteAsTold(watch: Watch, toldBefore: number) {
  watch.toldDistance = Math.max(toldBefore, Math.abs(watch.level - watch.normal.mean));
  watch.readingsFarWorse = 0;
}

const deviationsOut = ({ watch: { level, normal } }: WatchedPoint) =>
  Math.abs(level - normal.mean) / normal.deviation || 0;

const furthestFirst = ({ deviations }: Warning, watched: WatchedPoint[]) =>
  [...watched]
    .sort((a, b) => deviationsOut(b) - deviationsOut(a))
    .flatMap((point) => deviations.filter(({ pointId }) => pointId === point.pointId));

/**
 * Notes when any point gets far worse than it was when people were last told. Otherwise a
 * harmless shift that keeps a warning on would hide a failure that follows it.
 */
export function followWorsening(warning: Warning, watched: WatchedPoint[], at: number) {
  if (at === warning.raisedAt) {
    for (const { watch } of watched) noteAsTold(watch, 0);
    return;
  }
  for (const { watch, lastAt } of watched) if (lastAt === at) countReading(watch);
  const isNews = ({ pointId, watch }: WatchedPoint) =>
    watch.readingsFarWorse >= parameters.readingsToRaise &&
    warning.deviations.some((named) => named.pointId === pointId);
  if (!watched.some(isNews)) return;
  warning.worsenedAt.push(at);
  warning.deviations = furthestFirst(warning, watched);
  for (const { watch } of watched) noteAsTold(watch, watch.toldDistance);
}
