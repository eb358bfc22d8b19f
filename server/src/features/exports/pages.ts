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

  function pageAfter(last?: Row) {
    const isNext = last
      ? sql`(${order}) > (${sql.join(orderedBy.map((column) => valueOf(last, column)))})`
      : sql`true`;
    const page = access.read((site) =>
      site.query(sql<Row>`
        select ${columns} from ${sql.table(table)}
        where site_id = ${access.id} and (${where}) and ${isNext}
        order by ${order} limit ${rowsPerPage}`),
    );
    // It is fetched while the one before is written out, and can fail before anyone awaits it.
    page.catch(() => undefined);
    return page;
  }

  for (let coming: Promise<Row[]> | undefined = pageAfter(); coming;) {
    const rows: Row[] = await coming;
    coming = rows.length === rowsPerPage ? pageAfter(rows.at(-1)) : undefined;
    yield rows;
  }
}
