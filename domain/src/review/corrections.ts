import type { ManualReading } from '../readings/reading';
import type { RecordedAnswer } from '../submissions/submission';
import { breachOf } from '../points/limits';

export interface CorrectedAnswer extends RecordedAnswer {
  /** The readings that were voided, from the operator's own onward. */
  voided: ManualReading[];
}

/** An answer as it stands after its corrections. One that was voided outright has no value. */
export function asCorrected(answer: RecordedAnswer, readings: ManualReading[]): CorrectedAnswer {
  const voided: ManualReading[] = [];
  let standing = readings.find(({ id }) => id === answer.reading_id);
  while (standing?.voided_at) {
    const { id } = standing;
    voided.push(standing);
    standing = readings.find(({ replaces_id }) => replaces_id === id);
  }
  if (voided.length === 0) return { ...answer, voided };
  const breach = standing && answer.limits && breachOf(standing.value, answer.limits);
  return {
    ...answer,
    value: standing?.value ?? null,
    reading_id: standing?.id ?? null,
    finding: breach?.severity ?? null,
    voided,
  };
}
