import { z } from 'zod';
import { alertSchema } from '../alerts/alert';
import { id, instant, text } from '../api/fields';
import { answerValueSchema } from '../forms/answer';
import { findingSchema } from '../forms/rules';
import { counted } from '../text/count';
import { workOrderSchema } from '../work-orders/work-order';

// A summary repeats names and values, so that it reads the same once the records have moved on.

export const mostListed = 100;

const words = text(2000);

const listed = <Item extends z.ZodType>(item: Item) =>
  z.object({
    items: z.array(item).max(mostListed),
    /** How many more there were. */
    left_out: z.int().min(0).max(10_000_000),
  });

/** `id` is the submission's. */
const atStop = z.object({ id, asset_name: words });

export const summarySchema = z.object({
  alerts: listed(
    alertSchema
      .pick({
        id: true,
        severity: true,
        revision: true,
        value: true,
        raised_at: true,
        acked_at: true,
        cleared_at: true,
        shelved_until: true,
      })
      .extend({ asset_name: words, point_name: words, unit: words }),
  ),
  findings: listed(
    atStop.extend({
      label: words,
      value: answerValueSchema,
      unit: words.nullable(),
      comment: words.nullable(),
      finding: findingSchema,
    }),
  ),
  /** Missed, or else cancelled for this reason. */
  rounds: listed(
    z.object({ id, route_name: words, due_at: instant, cancel_reason: words.nullable() }),
  ),
  skips: listed(atStop.extend({ route_name: words, skip_reason: words.nullable() })),
  requests: listed(
    workOrderSchema
      .pick({ id: true, number: true, priority: true, status: true })
      .extend({ title: words, asset_name: words }),
  ),
});
export type Summary = z.infer<typeof summarySchema>;
export type SummaryItem<Part extends keyof Summary> = Summary[Part]['items'][number];

const totalOf = ({ items, left_out }: Summary[keyof Summary]) => items.length + left_out;

export const isQuiet = (summary: Summary) =>
  Object.values(summary).every((part) => totalOf(part) === 0);

const nouns: [keyof Summary, singular: string, plural?: string][] = [
  ['alerts', 'alert'],
  ['findings', 'abnormal answer'],
  ['rounds', 'round not done', 'rounds not done'],
  ['skips', 'skipped stop'],
  ['requests', 'request'],
];

const noBreakSpace = '\u00a0';

/** "2 alerts · 1 request". */
export function describeSummary(summary: Summary): string {
  const counts = nouns.flatMap(([part, ...noun]) => {
    const total = totalOf(summary[part]);
    return total === 0 ? [] : counted(total, ...noun).replace(' ', noBreakSpace);
  });
  return counts.join(' · ') || 'Nothing to report';
}
