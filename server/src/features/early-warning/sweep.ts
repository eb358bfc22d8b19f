import { chunksOf } from '@icm/domain/lists/chunks';
import { day } from '@icm/domain/time/durations';
import type { SiteAccess } from '../../db/database';
import { analyse } from './analyse';
import { enqueueChanged, waitingAssets, type Waiting } from './queue';

const pointsAtOnce = {
  upToDate: 200,
  /** Older history is stored by whole days, and each pass unpacks every day that it touches. */
  behind: 40,
  /** Once a history has proved long, fewer points take longer strides through it. */
  stillBehind: 4,
};
/** A long history is spread over several sweeps, so that new readings never wait long for it. */
const readingsPerSweep = 1_500_000;

function batchesOf(waiting: Waiting[], now: number, isFirstPass: boolean) {
  const { upToDate, behind, stillBehind } = pointsAtOnce;
  const weightWhenBehind = upToDate / (isFirstPass ? behind : stillBehind);
  const weightOf = ({ pointCount, analysedUntil }: Waiting) =>
    Math.max(1, pointCount) * ((analysedUntil ?? 0) < now - day ? weightWhenBehind : 1);
  return chunksOf(waiting, upToDate, weightOf).map((some) => some.map(({ assetId }) => assetId));
}

export async function analyseNewReadings(access: SiteAccess, now: number) {
  await enqueueChanged(access);
  for (let readings = 0; readings < readingsPerSweep;) {
    const waiting = await access.read(waitingAssets);
    if (waiting.length === 0) return;
    for (const assetIds of batchesOf(waiting, now, readings === 0)) {
      readings += await analyse(access, assetIds);
    }
  }
}
