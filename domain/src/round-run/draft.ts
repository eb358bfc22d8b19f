import type { Answer, StopEntry } from '../forms/answer';
import { namesPoint } from '../forms/field';
import type { StopField } from '../forms/resolve';
import { touchedFields, visibleFields } from '../forms/rules';
import { limitsSchema } from '../points/limits';
import type { PlannedStop } from '../rounds/plan';
import type { Round } from '../rounds/round';
import type { SubmissionInput } from '../submissions/commands';
import { findingsOf, hasOwnAnswers, obstaclesOf, type DraftEntry, type FormMode } from './entry';
import type { History } from './quick';

export interface DraftStop {
  planned: PlannedStop;
  name: string;
  tag: string;
  fields: StopField[];
  history: History;
}

/** A round as it was when it was started. It needs no other record, so nothing can strand it. */
export interface Draft {
  round: Round;
  route_name: string;
  /** Chosen at the start, so that however often the draft is sent, it is one submission. */
  submission_id: string;
  mode: FormMode;
  stops: DraftStop[];
}

/** A stop of a draft, with what has been entered there. */
export interface Step {
  index: number;
  stop: DraftStop;
  entry: DraftEntry;
}

export type StepStatus = 'to_do' | 'unfinished' | 'skipped' | 'not_running' | 'done';

export function statusOf({ stop, entry }: Step): StepStatus {
  const isBegun = entry.is_passed || entry.skip_reason || entry.not_running || hasOwnAnswers(entry);
  if (!isBegun) return 'to_do';
  if (obstaclesOf(stop.fields, entry).length > 0) return 'unfinished';
  if (entry.skip_reason) return 'skipped';
  return entry.not_running ? 'not_running' : 'done';
}

export const isSettled = (step: Step) => !['to_do', 'unfinished'].includes(statusOf(step));

export const hasAlarm = ({ stop, entry }: Step) =>
  findingsOf(stop.fields, entry).some(({ finding }) => finding === 'alarm');

export const lastVisit = (steps: readonly Step[]) =>
  Math.max(0, ...steps.map(({ entry }) => entry.visit ?? 0));

export function currentStep(steps: readonly Step[]): Step | undefined {
  const visit = lastVisit(steps);
  return steps.find(({ entry }) => entry.visit === visit) ?? steps[0];
}

/** The next stop that still needs something, going round again for any that were jumped over. */
export const stepAfter = (steps: readonly Step[], index: number) =>
  [...steps.slice(index + 1), ...steps.slice(0, index)].find((step) => !isSettled(step));

/**
 * What the operator saw of a number's point. If it had been deleted they saw no limits, and the
 * server, which still has them, must not ask for a comment.
 */
function pointSeen(field: StopField): Partial<Answer> {
  if (field.point) return { point_id: field.point.id, limits: limitsSchema.parse(field.point) };
  const limits = { low_alarm: null, low_warn: null, high_warn: null, high_alarm: null };
  return namesPoint(field) ? { limits } : {};
}

function entryToSend({ stop, entry }: Step): StopEntry {
  const { presence = 'unconfirmed', skip_reason, not_running } = entry;
  const visible = visibleFields(stop.fields, entry);
  const answers: Record<string, Answer> = {};
  // Nobody vouches for a skipped stop's prefilled answers.
  for (const field of skip_reason ? touchedFields(visible, entry) : visible) {
    const answer = entry.answers[field.key];
    if (!answer) continue;
    const { typed, is_doubted, ...sent } = answer;
    answers[field.key] = { ...sent, ...pointSeen(field) };
  }
  return { stop_id: stop.planned.id, presence, skip_reason, not_running, answers };
}

export const planIn = ({ stops }: Draft) => stops.map(({ planned }) => planned);

export const submissionOf = (draft: Draft, steps: readonly Step[]): SubmissionInput => ({
  round_id: draft.round.id,
  id: draft.submission_id,
  plan: planIn(draft),
  stops: steps.map(entryToSend),
});
