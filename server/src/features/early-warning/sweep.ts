import { chunksOf } from '@icm/domain/lists/chunks';
import { day } from '@icm/domain/time/durations';
import type { SiteAccess } from '../../db/database';
import { analyse } from './analyse';
import { enqueueChanged, waitingAssets, type Waiting } from './queue';

const pointsAtOnce = 200;
/** Older history is stored by whole days, so fewer points that need it are read at once. */
const weightWhenBehind = 5;
/** A long history is spread over several sweeps, so that new readings never wait long for it. */
const readingsPerSweep = 1_500_000;

export async function analyseNewReadings(access: SiteAccess, now: number) {
  const weightOf = ({ pointCount, analysedUntil }: Waiting) =>
    Math.max(1, pointCount) * ((analysedUntil ?? 0) < now - day ? weightWhenBehind : 1);

  await enqueueChanged(access);
  for (let readings = 0; readings < readingsPerSweep;) {
    const waiting = await access.read(waitingAssets);
    if (waiting.length === 0) return;
    for (const some of chunksOf(waiting, pointsAtOnce, weightOf)) {
      readings += await analyse(
        access,
        some.map(({ assetId }) => assetId),
      );
    }
  }
}
