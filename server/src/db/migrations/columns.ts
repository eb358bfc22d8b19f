// Released migrations are built from these fragments, so their text must never change.

/** Deleting a site's entry in the directory deletes every row that has this column. */
export const siteColumn = 'site_id uuid not null references site_directory on delete cascade';

/**
 * For rows that are written only together with one that has the reference, such as the site's
 * version. Checking it again for each would be a quarter of the time that an import holds the lock.
 */
export const uncheckedSiteColumn = 'site_id uuid not null';

/** The columns and key of a collection's table. */
export const recordColumns = `
  ${uncheckedSiteColumn},
  id uuid not null,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  primary key (site_id, id)`;

/**
 * A reference that cannot leave its site. It is deferrable so that deleting a whole site can
 * remove its tables' rows in any order.
 */
export const reference = (column: string, table: string) =>
  `foreign key (site_id, ${column}) references ${table} (site_id, id) deferrable`;
