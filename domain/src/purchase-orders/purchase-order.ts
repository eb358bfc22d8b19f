import { z } from 'zod';
import { planners } from '../api/access';
import { collection, siteRecord } from '../api/collection';
import { id, instant, name, optionalText, siteDate } from '../api/fields';
import { currencySchema } from '../money/currency';
import { largestAmount, minorUnits, totalOf } from '../money/money';
import { partFields, partUseSchema } from '../parts/part';

export const purchaseStatusSchema = z.enum(['draft', 'sent', 'received', 'cancelled']);
export type PurchaseStatus = z.infer<typeof purchaseStatusSchema>;

export const purchaseStatusNames: Record<PurchaseStatus, string> = {
  draft: 'Draft',
  sent: 'Sent',
  received: 'Received',
  cancelled: 'Cancelled',
};

export const mostLines = 500;

/** It holds its own copy of the part's name and number, so a sent order never changes. */
export const purchaseLineSchema = partUseSchema.extend({
  part_number: partFields.shape.part_number.optional(),
  unit_price_minor: minorUnits,
  currency: currencySchema,
});
export type PurchaseLine = z.infer<typeof purchaseLineSchema>;

const linesSchema = z
  .array(purchaseLineSchema)
  .min(1, 'Add at least one line.')
  .max(mostLines)
  .superRefine(
    (lines, context) => {
      const currency = lines[0]?.currency;
      const odd = lines.findIndex((line) => line.currency !== currency);
      if (odd >= 0) {
        const message = `All lines must be in one currency. The first is in ${currency}.`;
        context.addIssue({ code: 'custom', path: [odd, 'currency'], message });
      } else if (totalOf(lines) > largestAmount) {
        context.addIssue({ code: 'custom', message: 'The total is too large.' });
      }
    },
    { when: ({ issues }) => issues.length === 0 },
  );

/** What the supplier is told. It can change only in a draft. */
export const purchaseContent = z.object({
  /** A draft can wait for its supplier to be chosen. */
  supplier: name.nullable(),
  lines: linesSchema,
  work_order_id: id.nullable(),
  needed_by: siteDate.nullable(),
  deliver_to: optionalText(500),
  note: optionalText(2000),
});

export const purchaseOrderSchema = siteRecord.extend({
  /** Given by the server, so null while the order waits on a device. */
  number: z.string().nullable(),
  status: purchaseStatusSchema,
  ...purchaseContent.shape,
  currency: z.string(),
  total_minor: z.int(),
  created_by: id,
  sent_at: instant.nullable(),
  received_at: instant.nullable(),
  cancelled_at: instant.nullable(),
});
export type PurchaseOrder = z.infer<typeof purchaseOrderSchema>;

export const purchaseOrders = collection({
  name: 'purchase_orders',
  noun: 'purchase order',
  schema: purchaseOrderSchema,
  readers: planners,
  filters: ['status', 'work_order_id'],
});
