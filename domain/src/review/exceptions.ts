import { z } from 'zod';
import { findingSchema } from '../forms/rules';
import {
  answersOf,
  submissionFlagSchema,
  type RecordedAnswer,
  type RecordedStop,
  type Submission,
} from '../submissions/submission';

export const exceptionKindSchema = z.enum([
  ...findingSchema.options,
  'skipped',
  ...submissionFlagSchema.options,
]);
export type ExceptionKind = z.infer<typeof exceptionKindSchema>;

/** In the order in which they deserve a planner's attention. */
export const exceptionNames: Record<ExceptionKind, string> = {
  conflict: 'Conflict',
  alarm: 'Alarm',
  warning: 'Warning',
  abnormal: 'Abnormal',
  skipped: 'Skipped',
  equipment_deleted: 'Equipment deleted',
  cancelled: 'Was cancelled',
  reassigned: 'Not the assignee',
  route_changed: 'Route changed',
  late: 'Late',
};

/** The answers that were out of limit or marked abnormal, in walking order. */
export function findingsIn({ stops }: Pick<Submission, 'stops'>) {
  return stops.flatMap((stop): { stop: RecordedStop; answer: RecordedAnswer }[] =>
    answersOf(stop).flatMap((answer) => (answer.finding ? { stop, answer } : [])),
  );
}

export const skipsIn = ({ stops }: Pick<Submission, 'stops'>) =>
  stops.filter((stop) => stop.skip_reason !== null);
