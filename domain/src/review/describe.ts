import { presenceNames } from '../forms/answer';
import { formatAnswer } from '../submissions/format-answer';
import type { RecordedStop, Submission } from '../submissions/submission';
import { formatSiteTime } from '../time/site-time';
import type { UnitSystem } from '../units/units';
import type { CorrectedAnswer } from './corrections';

// The screen and the printed round share these words.

export interface Wording {
  timezone: string;
  units: UnitSystem;
  nameOf: (userId: string | null) => string;
}

const byWhom = (userId: string | null, at: string | null, { nameOf, timezone }: Wording) =>
  `by ${nameOf(userId)}${at ? `, ${formatSiteTime(at, timezone, 'dateAndTime')}` : ''}`;

export function describeVisit({ skip_reason, not_running, presence }: RecordedStop): string {
  const parts = [
    skip_reason && `Skipped: ${skip_reason}`,
    not_running && 'Not running',
    presenceNames[presence],
  ];
  return parts.filter(Boolean).join(' · ');
}

export function describeSignOff(submission: Submission, wording: Wording): string {
  const { reviewed_by, reviewed_at, review_note } = submission;
  if (!reviewed_at) return 'Not yet signed off';
  return `Signed off ${byWhom(reviewed_by, reviewed_at, wording)}${review_note ? `: ${review_note}` : ''}`;
}

export const standingValue = (answer: CorrectedAnswer, units: UnitSystem) =>
  answer.value === null && answer.voided.length > 0 ? 'Voided' : formatAnswer(answer, units);

export function notesOn(answer: CorrectedAnswer, wording: Wording): string[] {
  const { comment, carried_from, unit, voided } = answer;
  const carried =
    carried_from && `Carried from ${formatSiteTime(carried_from, wording.timezone, 'dateAndTime')}`;
  const corrections = voided.map(({ value, voided_by, voided_at, void_reason }) => {
    const was = formatAnswer({ value, unit }, wording.units);
    return `Was ${was}. Corrected ${byWhom(voided_by, voided_at, wording)}: ${void_reason}`;
  });
  return [comment, carried, ...corrections].flatMap((note) => note ?? []);
}
