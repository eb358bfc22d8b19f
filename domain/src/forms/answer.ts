import { z } from 'zod';
import { id, instant, optionalText, text } from '../api/fields';
import { photoIds } from '../photos/photo';
import { limitsSchema } from '../points/limits';
import { fieldKey } from './field';

/** A number in the point's own unit, an option or text, a yes or no, or the ids of photos. */
export const answerValueSchema = z
  .union([z.number(), text(4000), z.boolean(), photoIds])
  .nullable();
export type AnswerValue = z.infer<typeof answerValueSchema>;

export const answerSchema = z.object({
  value: answerValueSchema.default(null),
  comment: optionalText(2000).optional(),
  /** When it was typed. Without this, when the round was finished. */
  entered_at: instant.nullish(),
  /** Marks a prefilled value, with the time of the real answer that it repeats. */
  carried_from: instant.nullish(),
  /** The point and the limits that the operator saw. Without them, the current ones apply. */
  point_id: id.nullish(),
  limits: limitsSchema.nullish(),
});
export type Answer = z.infer<typeof answerSchema>;

export const presenceSchema = z.enum(['scanned', 'typed', 'unconfirmed']);
export type Presence = z.infer<typeof presenceSchema>;

export const presenceNames: Record<Presence, string> = {
  scanned: 'Tag scanned',
  typed: 'Tag typed',
  unconfirmed: 'Tag not confirmed',
};

/** What the operator did at one stop. */
export const stopEntrySchema = z.object({
  stop_id: id,
  presence: presenceSchema.optional(),
  skip_reason: text(500).min(1, 'Give a reason for skipping.').nullish(),
  not_running: z.boolean().optional(),
  answers: z.record(fieldKey, answerSchema).default({}),
});
export type StopEntry = z.infer<typeof stopEntrySchema>;

/** Zero and "No" are answers. */
export function isBlank(value: AnswerValue | undefined): boolean {
  if (typeof value === 'string') return value.trim() === '';
  return value === null || value === undefined || (Array.isArray(value) && value.length === 0);
}
