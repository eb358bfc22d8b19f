import { randomUUID } from 'node:crypto';
import { groupBy } from '@icm/domain/lists/group-by';
import { sumOfQuantities } from '@icm/domain/money/quantity';
import type { StockMovement } from '@icm/domain/parts/movement';
import { parts, type PartUse } from '@icm/domain/parts/part';
import { sql } from 'kysely';
import { observe } from '../../db/observer';
import type { SiteWriter } from '../../db/site-writer';

type Amount = Pick<PartUse, 'part_id' | 'qty'>;
type Cause = Pick<StockMovement, 'reason'> & Partial<Pick<StockMovement, 'order_id' | 'note'>>;

async function recordMovements(site: SiteWriter, amounts: Amount[], cause: Cause) {
  if (amounts.length === 0) return;
  const stamps = { site_id: site.id, at: site.actedAt, user_id: site.journal.author?.userId };
  const rows = amounts.map((amount) => ({ ...amount, ...cause, ...stamps, id: randomUUID() }));
  await site.query(sql`
    insert into stock_movements
    select * from jsonb_populate_recordset(null::stock_movements, ${JSON.stringify(rows)}::jsonb)`);
}

/** Adds amounts to the stock. Free text moves nothing. */
export async function moveStock(site: SiteWriter, amounts: readonly Amount[], cause: Cause) {
  const byPart = groupBy(amounts, ({ part_id }) => part_id);
  const ids = [...byPart.keys()].filter((id) => typeof id === 'string');
  if (ids.length === 0) return;

  const moves = (await site.findMany(parts, ids))
    .map((part) => ({
      part,
      qty: sumOfQuantities(byPart.get(part.id)?.map(({ qty }) => qty) ?? []),
    }))
    .filter(({ qty }) => qty !== 0);
  await recordMovements(
    site,
    moves.map(({ part, qty }) => ({ part_id: part.id, qty })),
    cause,
  );
  await site.updateMany(
    parts,
    moves.map(({ part, qty }) => ({ id: part.id, stock: sumOfQuantities([part.stock, qty]) })),
  );
}

/**
 * Makes `uses` all that a work order has taken from stock, by moving only the difference from what
 * it took before. It never refuses: the parts were used, whatever the books say.
 */
export async function setStockUse(site: SiteWriter, workOrderId: string, uses: readonly Amount[]) {
  const movedSoFar = await site
    .selectFrom('stock_movements')
    .select(['part_id', 'qty'])
    .where('order_id', '=', workOrderId)
    .where('reason', '=', 'used')
    .execute();
  const difference = [...movedSoFar, ...uses].map(({ part_id, qty }) => ({ part_id, qty: -qty }));
  await moveStock(site, difference, { reason: 'used', order_id: workOrderId });
}

/** Stock that is set outright, on a new part or by an import, is booked as a count. */
export const bookCounts = observe(parts, async (site, changes) => {
  const ids = changes
    .filter(({ before, after }) => after.stock !== (before?.stock ?? 0))
    .map(({ after }) => after.id);
  if (ids.length === 0) return;

  const unexplained = await site.query(sql<Amount>`
    select parts.id as part_id, stock - coalesce(sum(qty), 0) as qty
    from parts
    left join stock_movements moved on moved.site_id = parts.site_id and part_id = parts.id
    where parts.site_id = ${site.id} and parts.id = any(${ids}::uuid[])
    group by parts.id, stock
    having stock <> coalesce(sum(qty), 0)`);
  await recordMovements(site, unexplained, { reason: 'counted' });
});
