import {
  adjustStock,
  createPart,
  deletePart,
  listStockMovements,
  updatePart,
} from '@icm/domain/parts/commands';
import { parts } from '@icm/domain/parts/part';
import { partNumberTaken, priceNeedsCurrency } from '@icm/domain/problems/parts';
import type { FeatureFactory } from '../../feature';
import { onCommand, onQuery } from '../../http/handlers';
import { source } from '../../sync/source';
import { pageOfMovements } from './movements';
import { bookCounts, moveStock } from './stock';

export const partsFeature: FeatureFactory = () => ({
  sources: [source(parts)],
  constraints: { parts_live_number: partNumberTaken, parts_price_has_currency: priceNeedsCurrency },
  observers: [bookCounts],
  routes: [
    onCommand(createPart, (site, input) => site.insert(parts, input)),
    onCommand(updatePart, (site, edit) => site.edit(parts, edit)),
    onCommand(deletePart, (site, { id }) => site.remove(parts, id)),

    onCommand(adjustStock, async (site, { id, qty, note }) => {
      await moveStock(site, [{ part_id: id, qty }], { reason: 'adjusted', note });
      return site.getLive(parts, id);
    }),

    onQuery(listStockMovements, pageOfMovements),
  ],
});
