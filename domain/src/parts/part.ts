import { z } from 'zod';
import { everyone } from '../api/access';
import { collection, siteRecord } from '../api/collection';
import { id, instant, name, optionalText } from '../api/fields';
import { currencySchema } from '../money/currency';
import { minorUnits } from '../money/money';
import { quantity, signedQuantity } from '../money/quantity';
import { formatExactly } from '../numbers/format-number';

export const partFields = z.object({
  name,
  part_number: optionalText(100),
  /** What the stock is counted in, such as L or m. Null for pieces. */
  unit: optionalText(20),
  /** Where it is kept. */
  location: optionalText(200),
  min_stock: signedQuantity.min(0).nullable(),
  /** The least that is worth ordering at once. */
  order_qty: quantity.nullable(),
  supplier: optionalText(200),
  unit_price_minor: minorUnits.nullable(),
  currency: currencySchema.nullable(),
});

export const partSchema = siteRecord.extend({
  ...partFields.shape,
  /** The sum of the part's movements. Below zero, more was used than was booked in. */
  stock: z.number(),
  deleted_at: instant.nullable(),
});
export type Part = z.infer<typeof partSchema>;

export const parts = collection({
  name: 'parts',
  noun: 'part',
  schema: partSchema,
  readers: everyone,
});

/** An amount of a part, on a work order or a purchase order. Free text has no `part_id`. */
export const partUseSchema = z.object({ part: name, qty: quantity, part_id: id.nullish() });
export type PartUse = z.infer<typeof partUseSchema>;

export const isLow = ({ stock, min_stock }: Part) => stock < (min_stock ?? 0);

/** "12", or "2.5 L". */
export const formatQuantity = (amount: number, unit?: string | null) =>
  unit ? `${formatExactly(amount)} ${unit}` : formatExactly(amount);
