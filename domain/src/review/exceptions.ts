import {
  answersOf,
  exceptionKindSchema,
  type ExceptionKind,
  type RecordedStop,
  type Submission,
} from '../submissions/submission';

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
export const findingsIn = ({ stops }: Pick<Submission, 'stops'>) =>
  stops.flatMap((stop) =>
    answersOf(stop).flatMap((answer) =>
      answer.finding ? { assetName: stop.asset_name, answer, finding: answer.finding } : [],
    ),
  );

export const skipsIn = ({ stops }: Pick<Submission, 'stops'>) =>
  stops.filter((stop) => stop.skip_reason !== null);

/** Counts what the stops hold together with the circumstances in which they were submitted. */
export function countExceptions(stops: RecordedStop[], circumstances: ExceptionKind[]) {
  const kinds = [
    ...circumstances,
    ...findingsIn({ stops }).map(({ finding }) => finding),
    ...skipsIn({ stops }).map(() => 'skipped' as const),
  ];
  const counts: Submission['exceptions'] = {};
  for (const kind of kinds) counts[kind] = (counts[kind] ?? 0) + 1;
  return counts;
}

export function listExceptions({ exceptions }: Pick<Submission, 'exceptions'>) {
  return exceptionKindSchema.options.flatMap((kind) => {
    const count = exceptions[kind] ?? 0;
    const name = exceptionNames[kind];
    return count === 0 ? [] : { kind, label: count === 1 ? name : `${name} × ${count}` };
  });
}
