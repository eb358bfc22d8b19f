import type { Answer, StopEntry } from '../forms/answer';
import type { StopField } from '../forms/resolve';
import { visibleFields } from '../forms/rules';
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

function entryToSend({ stop, entry }: Step): StopEntry {
  const { presence = 'unconfirmed', skip_reason, not_running } = entry;
  const answers: Record<string, Answer> = {};
  for (const { key, point } of visibleFields(stop.fields, entry)) {
    const answer = entry.answers[key];
    // Nobody looked at a skipped stop, so nothing is vouched for as unchanged.
    if (!answer || (skip_reason && answer.carried_from)) continue;
    const { typed, is_doubted, ...sent } = answer;
    answers[key] = point
      ? { ...sent, point_id: point.id, limits: limitsSchema.parse(point) }
      : sent;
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
