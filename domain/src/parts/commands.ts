import { planners } from '../api/access';
import { pageOf, paging } from '../api/collection';
import { changed } from '../api/effects';
import { endpoint } from '../api/endpoint';
import { byId, id, optionalText } from '../api/fields';
import { createCommand, deleteCommand, updateCommand } from '../api/standard-commands';
import { signedQuantity, sumOfQuantities } from '../money/quantity';
import { stockMovementSchema } from './movement';
import { partFields, parts, partSchema } from './part';

export const createPart = createCommand(
  parts,
  planners,
  partFields.partial().extend({
    id: id.optional(),
    name: partFields.shape.name,
    stock: signedQuantity.default(0),
  }),
);

export const updatePart = updateCommand(parts, planners, partFields.partial().extend({ id }));

export const deletePart = deleteCommand(parts, planners);

export const adjustStock = endpoint({
  name: 'parts.adjust_stock',
  summary: 'Adjust stock',
  method: 'POST',
  path: `${parts.path}/:id/movements`,
  access: planners,
  input: byId.extend({
    qty: signedQuantity.refine((qty) => qty !== 0, 'This would leave the stock as it is.'),
    note: optionalText(500).optional(),
  }),
  output: partSchema,
  effects: ({ id, qty }, { find }) => [
    changed(parts, id, { stock: sumOfQuantities([find(parts, id)?.stock ?? 0, qty]) }),
  ],
});

export const listStockMovements = endpoint({
  name: 'parts.movements',
  summary: "List a part's stock movements, newest first",
  method: 'GET',
  path: `${parts.path}/:id/movements`,
  access: planners,
  input: paging.extend({ id }),
  output: pageOf(stockMovementSchema),
});
