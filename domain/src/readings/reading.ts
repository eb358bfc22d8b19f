import { z } from 'zod';
import { id, instant } from '../api/fields';

/** A value and its time, in milliseconds since 1970. */
export interface Sample {
  at: number;
  value: number;
}

/** What every source of readings comes down to. */
export interface PointSample extends Sample {
  pointId: string;
}

export const inTimeOrder = (a: Sample, b: Sample) => a.at - b.at || a.value - b.value;

export const readingSourceSchema = z.enum(['sensor', 'manual']);
export type ReadingSource = z.infer<typeof readingSourceSchema>;

export const manualReadingSchema = z.object({
  id,
  point_id: id,
  taken_at: instant,
  value: z.number(),
  taken_by: id,
  round_instance_id: id.nullable(),
  comment: z.string().nullable(),
  /** A voided reading stays in the history, but is on no trend and is nobody's latest value. */
  voided_at: instant.nullable(),
  voided_by: id.nullable(),
  void_reason: z.string().nullable(),
  /** The voided reading that this one corrects. */
  replaces_id: id.nullable(),
});
export type ManualReading = z.infer<typeof manualReadingSchema>;

/** A sensor's reading has no id: it is known by its point, time and value. */
export const readingSchema = manualReadingSchema.extend({
  id: id.nullable(),
  taken_by: id.nullable(),
  source: readingSourceSchema,
});
export type Reading = z.infer<typeof readingSchema>;
