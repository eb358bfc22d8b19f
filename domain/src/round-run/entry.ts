import { isBlank, type Answer, type StopEntry } from '../forms/answer';
import type { StopField } from '../forms/resolve';
import { blockersOf, findingOf, visibleFields, type Blocker } from '../forms/rules';
import type { UserSettings } from '../users/user';

export type FormMode = UserSettings['default_form_mode'];

/** An answer while it can still change. */
export interface DraftAnswer extends Answer {
  /** A number as it stands in its box, such as "4." or "-", and the unit that it is in. */
  typed?: { text: string; unit: string };
  /** An implausible number that the operator has yet to confirm. */
  is_doubted?: boolean;
}

/** One form while it is being filled in. */
export interface DraftEntry extends Omit<StopEntry, 'stop_id'> {
  answers: Record<string, DraftAnswer>;
  /** The mode in which it was opened. */
  mode?: FormMode;
  /** The keys of the fields that Quick keeps out of view. */
  tucked_away?: string[];
  /** The operator has gone on from it, though perhaps with nothing to enter. */
  is_passed?: boolean;
  /** Rises with each stop that is opened, so the highest is where the round resumes. */
  visit?: number;
}

export const emptyEntry: DraftEntry = { answers: {} };

export const isOwn = (answer: Answer | undefined) =>
  !isBlank(answer?.value) && !answer?.carried_from;

export const hasOwnAnswers = ({ answers }: DraftEntry) => Object.values(answers).some(isOwn);

/** Changes part of an answer. A new value keeps its comment, and a new comment its time. */
export function withAnswer(entry: DraftEntry, key: string, change: Partial<DraftAnswer>) {
  const answer: DraftAnswer = { value: null, ...entry.answers[key], ...change };
  return { ...entry, answers: { ...entry.answers, [key]: answer } };
}

export const shownFields = (fields: readonly StopField[], entry: DraftEntry) =>
  visibleFields(fields, entry).filter(({ key }) => !entry.tucked_away?.includes(key));

export interface Obstacle extends Omit<Blocker, 'reason'> {
  reason: Blocker['reason'] | 'doubt';
  label: string;
}

function typingFault(answer: DraftAnswer | undefined) {
  if (answer?.is_doubted) return { reason: 'doubt', message: 'Confirm this value.' } as const;
  const isUnreadable = answer?.value === null && !isBlank(answer.typed?.text);
  return isUnreadable ? ({ reason: 'invalid', message: 'Enter a number.' } as const) : undefined;
}

/** What the server would refuse, and what only the device knows to be unfinished. */
export function obstaclesOf(fields: readonly StopField[], entry: DraftEntry): Obstacle[] {
  const blockers = blockersOf(fields, entry);
  return visibleFields(fields, entry).flatMap(({ key, label }) => {
    const fault = typingFault(entry.answers[key]) ?? blockers.find((one) => one.key === key);
    return fault ? { ...fault, key, label } : [];
  });
}

/** The answers that are beyond a limit or marked abnormal. */
export function findingsOf(fields: readonly StopField[], entry: DraftEntry) {
  return visibleFields(fields, entry).flatMap((field) => {
    const answer = entry.answers[field.key];
    const finding = findingOf(field, answer);
    return answer && finding ? { field, answer, finding } : [];
  });
}

/**
 * The field that Next leads to, after `key` or else from the top. It passes over optional notes
 * and photos, which would cost a tap at every stop, unless an answer has just called for them.
 */
export function fieldAfter(fields: readonly StopField[], entry: DraftEntry, key?: string) {
  const shown = shownFields(fields, entry);
  return shown.slice(shown.findIndex((field) => field.key === key) + 1).find((field) => {
    const isExtra = ['text', 'photo'].includes(field.kind) && !field.required && !field.shown_when;
    return !isExtra && isBlank(entry.answers[field.key]?.value);
  });
}
