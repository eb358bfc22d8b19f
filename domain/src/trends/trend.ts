import { z } from 'zod';
import { everyone } from '../api/access';
import { endpoint } from '../api/endpoint';
import { id, instant } from '../api/fields';
import { points } from '../points/point';
import { pointIdList, rangeInOrder } from '../readings/commands';
import { manualReadingSchema } from '../readings/reading';

export const mostBuckets = 1000;
export const mostManualReadings = 2000;

/** Stretches with no readings have no bucket. */
const bucketSchema = z.object({
  /** The times of its first and last readings. */
  at: instant,
  last_at: instant,
  min: z.number(),
  max: z.number(),
  /** When the extremes were read, so that a spike is drawn where it happened. */
  min_at: instant,
  max_at: instant,
  mean: z.number(),
  count: z.int(),
});
export type Bucket = z.infer<typeof bucketSchema>;

const trendSchema = z.object({
  point_id: id,
  /** The width of a bucket, or 0 when every reading has its own. */
  bucket_ms: z.number(),
  /** Sensor and manual readings together. */
  buckets: z.array(bucketSchema),
  /** The newest manual readings of the range, voided ones too, oldest first. */
  manual: z.array(manualReadingSchema),
});
export type Trend = z.infer<typeof trendSchema>;

const trendRange = z.object({
  from: instant,
  to: instant,
  buckets: z.coerce.number<number>().int().min(2).max(mostBuckets).default(mostBuckets),
});

export const getTrend = endpoint({
  name: 'trends.get',
  summary: "Read a point's trend",
  method: 'GET',
  path: `${points.path}/:id/trend`,
  access: everyone,
  input: trendRange.extend({ id }).superRefine(rangeInOrder),
  output: trendSchema,
});

export const getTrends = endpoint({
  name: 'trends.list',
  summary: 'Read the trends of several points',
  method: 'GET',
  path: '/api/trends',
  access: everyone,
  input: trendRange.extend({ point_ids: pointIdList }).superRefine(rangeInOrder),
  output: z.object({ trends: z.array(trendSchema) }),
});
