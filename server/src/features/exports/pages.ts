import { sql, type RawBuilder } from 'kysely';
import type { SiteAccess } from '../../db/database';
import { valueOf } from '../../db/field-changes';

export interface Listing {
  table: string;
  columns: RawBuilder<unknown>;
  /** Columns that are unique together, and that an index has in this order. */
  orderedBy: string[];
  where?: RawBuilder<unknown>;
  rowsPerPage?: number;
}

/** All of a site's rows in a table. No connection is held while a slow download catches up. */
export async function* pagesOf<Row extends object>(access: SiteAccess, listing: Listing) {
  const { table, columns, orderedBy, where = sql`true`, rowsPerPage = 500 } = listing;
  const order = sql.join(orderedBy.map((column) => sql.id(column)));
  let isNext = sql`true`;
  for (;;) {
    const page = sql<Row>`
      select ${columns} from ${sql.table(table)}
      where site_id = ${access.id} and (${where}) and ${isNext}
      order by ${order} limit ${rowsPerPage}`;
    const rows = await access.read((site) => site.query(page));
    yield rows;
    const last = rows[rowsPerPage - 1];
    if (!last) return;
    isNext = sql`(${order}) > (${sql.join(orderedBy.map((column) => valueOf(last, column)))})`;
  }
}
