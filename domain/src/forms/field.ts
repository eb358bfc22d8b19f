import { z } from 'zod';
import { id, name, optionalText, text } from '../api/fields';

export const fieldKindSchema = z.enum(['number', 'choice', 'text', 'checkbox', 'photo']);
export type FieldKind = z.infer<typeof fieldKindSchema>;

export const fieldKindNames: Record<FieldKind, string> = {
  number: 'Number',
  choice: 'Choice',
  checkbox: 'Yes or no',
  text: 'Text',
  photo: 'Photo',
};

/** Answers are looked up by key in plain objects, which already have `constructor` and the like. */
export const fieldKey = text(100)
  .min(1)
  .refine((key) => !(key in {}), 'This key is reserved. Choose another.');

/** One of a choice's options, or a checkbox's yes or no. */
const pickedAnswer = z.union([name, z.boolean()]);

const conditionSchema = z.object({
  /** An earlier field of the same form. */
  key: fieldKey,
  test: z.enum(['is', 'abnormal', 'answered']),
  value: pickedAnswer.nullable().default(null),
});
export type Condition = z.infer<typeof conditionSchema>;

export const formFieldSchema = z.object({
  key: fieldKey,
  label: name,
  kind: fieldKindSchema,
  required: z.boolean().default(false),
  point_id: id.nullable().default(null),
  /** Looked up on each stop's asset, so that one form serves many assets. */
  point_name: optionalText(200).default(null),
  options: z
    .array(name)
    .max(50)
    .nullish()
    .transform((options) => options ?? [])
    .pipe(z.array(z.string())),
  guidance: optionalText(2000).default(null),
  /** Answers that need a comment and go to review. */
  abnormal: z.array(pickedAnswer).max(50).default([]),
  shown_when: conditionSchema.nullable().default(null),
  /** Whether it stays when the asset is not running. A conditional field follows its source. */
  asked_when_stopped: z.boolean().default(false),
});
export type FormField = z.infer<typeof formFieldSchema>;

/** The answers that can be picked, which only a choice and a checkbox have. */
export function pickableAnswers({ kind, options }: FormField): (string | boolean)[] {
  if (kind === 'checkbox') return [true, false];
  return kind === 'choice' ? options : [];
}

export const namesPoint = (field: FormField) => Boolean(field.point_id ?? field.point_name);
