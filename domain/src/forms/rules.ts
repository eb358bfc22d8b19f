import { z } from 'zod';
import { breachOf } from '../points/limits';
import { isBlank, type Answer, type AnswerValue, type StopEntry } from './answer';
import type { Condition, FieldKind, FormField } from './field';
import type { StopField } from './resolve';

export const findingSchema = z.enum(['alarm', 'warning', 'abnormal']);
export type Finding = z.infer<typeof findingSchema>;

type Entered = Omit<StopEntry, 'stop_id'>;

/** What is out of the ordinary about an answer, judged on the limits that the operator saw. */
export function findingOf(field: StopField, answer: Answer | undefined): Finding | null {
  const value = answer?.value;
  if (typeof value !== 'number') {
    return field.abnormal.some((abnormal) => abnormal === value) ? 'abnormal' : null;
  }
  const limits = answer?.limits ?? field.point;
  return (limits && breachOf(value, limits)?.severity) ?? null;
}

export const shortestComment = 3;
export const commentNeeded = `Add a comment of at least ${shortestComment} characters.`;
export const isComment = (comment: string | null | undefined) =>
  (comment ?? '').trim().length >= shortestComment;

function isMet({ test, value }: Condition, source: StopField, answer: Answer | undefined) {
  if (test === 'is') return answer?.value === value;
  return test === 'abnormal' ? findingOf(source, answer) !== null : !isBlank(answer?.value);
}

/** The fields in which the operator has entered anything, and those that these follow from. */
export function touchedFields(fields: readonly StopField[], { answers }: Entered) {
  return fields.reduceRight<StopField[]>((later, field) => {
    const answer = answers[field.key];
    const isSource = later.some(({ shown_when }) => shown_when?.key === field.key);
    return isSource || (answer && !answer.carried_from) ? [field, ...later] : later;
  }, []);
}

export const isWaivedWhileStopped = (field: FormField, { not_running }: Partial<Entered>) =>
  Boolean(not_running) && !field.asked_when_stopped && !field.shown_when;

export const isRequired = (field: FormField, entry: Entered) =>
  field.required && !entry.skip_reason && !isWaivedWhileStopped(field, entry);

/**
 * The fields that apply at a stop. An answer to any other is neither checked nor recorded, so
 * "Not running" leaves the touched ones: one stray tap must not take a reading or its alarm away.
 */
export function visibleFields(fields: readonly StopField[], entry: Entered): StopField[] {
  const touched = entry.not_running ? touchedFields(fields, entry) : [];
  const visible = new Map<string, StopField>();
  for (const field of fields) {
    const condition = field.shown_when;
    const source = condition && visible.get(condition.key);
    const applies = condition
      ? source && isMet(condition, source, entry.answers[source.key])
      : !isWaivedWhileStopped(field, entry) || touched.includes(field);
    if (applies) visible.set(field.key, field);
  }
  return [...visible.values()];
}

const kindChecks: Record<FieldKind, [(value: AnswerValue, field: FormField) => boolean, string]> = {
  number: [(value) => typeof value === 'number', 'Enter a number.'],
  choice: [(value, { options }) => options.some((one) => one === value), 'Choose an option.'],
  text: [(value) => typeof value === 'string', 'Enter text.'],
  checkbox: [(value) => typeof value === 'boolean', 'Answer yes or no.'],
  photo: [(value) => Array.isArray(value), 'Give a list of photo ids.'],
};

export interface Blocker {
  key: string;
  reason: 'required' | 'invalid' | 'comment';
  message: string;
}

function blockerAt(field: StopField, entry: Entered): Omit<Blocker, 'key'> | null {
  const answer = entry.answers[field.key];
  const isMissing = isBlank(answer?.value) || Boolean(answer?.carried_from);
  if (isMissing && isRequired(field, entry)) {
    return { reason: 'required', message: 'This is required.' };
  }
  if (!answer || isBlank(answer.value)) return null;

  const [fitsKind, message] = kindChecks[field.kind];
  if (!fitsKind(answer.value, field)) return { reason: 'invalid', message };
  if (answer.carried_from) {
    return field.kind === 'photo' ? { reason: 'invalid', message: 'Take a new photo.' } : null;
  }
  const lacksComment = findingOf(field, answer) !== null && !isComment(answer.comment);
  return lacksComment ? { reason: 'comment', message: commentNeeded } : null;
}

/** What at this stop keeps the round from being submitted. */
export function blockersOf(fields: readonly StopField[], entry: Entered): Blocker[] {
  return visibleFields(fields, entry).flatMap((field) => {
    const blocker = blockerAt(field, entry);
    return blocker ? { key: field.key, ...blocker } : [];
  });
}
