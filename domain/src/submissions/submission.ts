import { z } from 'zod';
import { everyone } from '../api/access';
import { collection, siteRecord } from '../api/collection';
import { id, instant } from '../api/fields';
import { answerValueSchema, presenceSchema } from '../forms/answer';
import { fieldKindSchema } from '../forms/field';
import { findingSchema } from '../forms/rules';
import { limitsSchema } from '../points/limits';

// A submission repeats names, labels, units and limits, so that it reads the same years later.

const recordedAnswerSchema = z.object({
  key: z.string(),
  /** The field's place in its form. */
  order: z.int(),
  label: z.string(),
  kind: fieldKindSchema,
  value: answerValueSchema,
  comment: z.string().nullable(),
  finding: findingSchema.nullable(),
  entered_at: instant,
  carried_from: instant.nullable(),
  point_id: id.nullable(),
  unit: z.string().nullable(),
  limits: limitsSchema.nullable(),
  reading_id: id.nullable(),
});
export type RecordedAnswer = z.infer<typeof recordedAnswerSchema>;

const recordedStopSchema = z.object({
  stop_id: id,
  asset_id: id,
  asset_name: z.string(),
  asset_tag: z.string(),
  form_template_id: id,
  form_version: z.int(),
  presence: presenceSchema,
  skip_reason: z.string().nullable(),
  not_running: z.boolean(),
  /** Every field that was shown, answered or not. */
  answers: z.record(z.string(), recordedAnswerSchema),
});
export type RecordedStop = z.infer<typeof recordedStopSchema>;

/** What a planner should know of, in the order in which it deserves their attention. */
export const exceptionKindSchema = z.enum([
  'conflict',
  ...findingSchema.options,
  'skipped',
  'equipment_deleted',
  'cancelled',
  'reassigned',
  'route_changed',
  'late',
]);
export type ExceptionKind = z.infer<typeof exceptionKindSchema>;

export const submissionSchema = siteRecord.extend({
  round_id: id,
  route_id: id,
  route_name: z.string(),
  submitted_by: id,
  /** When the operator finished. */
  submitted_at: instant,
  received_at: instant,
  /** The round's first submission, by which it is counted. */
  is_primary: z.boolean(),
  /** How many of each kind it has. None of them refuses the work. */
  exceptions: z.partialRecord(exceptionKindSchema, z.int()),
  /** Never changed. A correction voids and replaces an answer's reading. */
  stops: z.array(recordedStopSchema),
  reviewed_by: id.nullable(),
  reviewed_at: instant.nullable(),
  review_note: z.string().nullable(),
});
export type Submission = z.infer<typeof submissionSchema>;

export const submissions = collection({
  name: 'submissions',
  noun: 'submission',
  schema: submissionSchema,
  readers: everyone,
  sortedBy: 'submitted_at',
  filters: ['round_id', 'route_id', 'submitted_by'],
});

export const answersOf = ({ answers }: RecordedStop) =>
  Object.values(answers).sort((a, b) => a.order - b.order);

export const photosAt = (stop: RecordedStop) =>
  answersOf(stop).flatMap(({ value }) => (Array.isArray(value) ? value : []));
