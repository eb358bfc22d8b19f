import { z } from 'zod';
import { id } from '../api/fields';
import {
  mostParts,
  mostSteps,
  partLineSchema,
  stepText,
  type PartLine,
  type Step,
} from './work-order';

const idsDiffer = (items: { id?: string }[]) => {
  const ids = items.flatMap((item) => item.id ?? []);
  return new Set(ids).size === ids.length;
};

/** An order's lists as a planner writes them. The server gives an id to an item without one. */
export const listFields = z.object({
  steps: z
    .array(z.object({ id: id.optional(), text: stepText }))
    .max(mostSteps)
    .refine(idsDiffer, 'Give each step its own id.'),
  parts: z
    .array(partLineSchema.partial({ id: true }))
    .max(mostParts)
    .refine(idsDiffer, 'Give each part its own id.'),
});

/** The written lists as they are stored. A step that is still listed keeps its tick. */
export function storedLists(
  { steps, parts }: Partial<z.output<typeof listFields>>,
  earlierSteps: Step[],
  newId: () => string,
): { steps?: Step[]; parts?: PartLine[] } {
  return {
    steps: steps?.map(({ id = newId(), text }) => ({
      done_at: null,
      done_by: null,
      ...earlierSteps.find((step) => step.id === id),
      id,
      text,
    })),
    parts: parts?.map((line) => ({ ...line, id: line.id ?? newId() })),
  };
}

export const withTick = (steps: Step[], stepId: string, tick: { at: string; by: string } | null) =>
  steps.map((step) =>
    step.id !== stepId || (tick && step.done_at)
      ? step
      : { ...step, done_at: tick?.at ?? null, done_by: tick?.by ?? null },
  );

/** Adds a line or changes it. A quantity of 0 removes it. */
export function withPart(parts: PartLine[], line: PartLine): PartLine[] {
  const all = parts.some((other) => other.id === line.id)
    ? parts.map((other) => (other.id === line.id ? line : other))
    : [...parts, line];
  return all.filter(({ qty }) => qty > 0);
}
