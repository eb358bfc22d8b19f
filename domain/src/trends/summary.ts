import type { Sample } from '../readings/reading';
import { hour, toInstant } from '../time/durations';
import type { Bucket } from './trend';

/** Some readings in brief. Summaries combine exactly, so a rollup can stand in for its readings. */
export interface Summary {
  at: number;
  lastAt: number;
  min: number;
  minAt: number;
  max: number;
  maxAt: number;
  sum: number;
  count: number;
}

export const rollupWidths = { halves: 12 * hour, hours: hour };

export const summaryOf = ({ at, value }: Sample): Summary => ({
  at,
  lastAt: at,
  min: value,
  minAt: at,
  max: value,
  maxAt: at,
  sum: value,
  count: 1,
});

/** Of equal extremes the earliest is kept, so that the order of combining does not matter. */
function absorb(whole: Summary, part: Summary) {
  if (part.min < whole.min || (part.min === whole.min && part.minAt < whole.minAt)) {
    whole.min = part.min;
    whole.minAt = part.minAt;
  }
  if (part.max > whole.max || (part.max === whole.max && part.maxAt < whole.maxAt)) {
    whole.max = part.max;
    whole.maxAt = part.maxAt;
  }
  whole.at = Math.min(whole.at, part.at);
  whole.lastAt = Math.max(whole.lastAt, part.lastAt);
  whole.sum += part.sum;
  whole.count += part.count;
}

/** Gathers readings and rollups, in any order, into stretches of one width counted from 1970. */
export class Summaries {
  count = 0;
  private readonly stretches = new Map<number, Summary>();

  constructor(private readonly width: number) {}

  add(part: Summary) {
    const index = Math.floor(part.at / this.width);
    const whole = this.stretches.get(index);
    if (whole) absorb(whole, part);
    else this.stretches.set(index, { ...part });
    this.count += part.count;
  }

  addSamples(samples: Sample[]) {
    for (const sample of samples) this.add(summaryOf(sample));
    return this;
  }

  inOrder(): Summary[] {
    return [...this.stretches.values()].sort((a, b) => a.at - b.at);
  }
}

/** The width that cuts a span into at most `most` buckets, in whole rollups where that is near. */
export function bucketWidth(span: number, most: number): number {
  const narrowest = Math.ceil((span + 1) / (most - 1));
  const unit = Object.values(rollupWidths).find((width) => narrowest > width / 2) ?? 1;
  return Math.ceil(narrowest / unit) * unit;
}

export const bucketOf = ({ at, lastAt, min, minAt, max, maxAt, sum, count }: Summary): Bucket => ({
  at: toInstant(at),
  last_at: toInstant(lastAt),
  min,
  max,
  min_at: toInstant(minAt),
  max_at: toInstant(maxAt),
  // A sum is rounded, and can overflow.
  mean: Math.min(max, Math.max(min, sum / count || 0)),
  count,
});
