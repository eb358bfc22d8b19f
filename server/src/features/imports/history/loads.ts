import type { PointSample } from '@icm/domain/readings/reading';
import { dayOf } from '../../readings/ranges';

export interface Load {
  samples: PointSample[];
  /** How much of the file has been read. */
  fraction: number;
}

const loadSize = { least: 20_000, most: 200_000 };

/**
 * Gathers readings into loads to store. A load ends with a day where it can, because a day that
 * comes in two parts has to be unpacked and packed again.
 */
export async function* loadsOf(batches: AsyncIterable<Load>): AsyncIterable<Load> {
  let held: PointSample[] = [];
  let lastDay = NaN;
  for await (const { samples, fraction } of batches) {
    for (const sample of samples) {
      const day = dayOf(sample.at);
      if (held.length >= (day === lastDay ? loadSize.most : loadSize.least)) {
        yield { samples: held, fraction };
        held = [];
      }
      held.push(sample);
      lastDay = day;
    }
  }
  yield { samples: held, fraction: 1 };
}
