import { sql } from 'kysely';
import type { SiteAccess } from '../../db/database';
import type { SiteReader } from '../../db/site-reader';

/** Hours' worth under the heaviest load, where the sweeps that read them run every minute. */
const serialsRemembered = 1_000_000;

export interface ChangedPoint {
  pointId: string;
  newestAt: number | null;
  /** The earliest time that late, imported or voided data touched. Null if all was newer. */
  changedFrom: number | null;
}

export async function currentSerial(site: SiteReader): Promise<number> {
  const row = await site.selectFrom('reading_serials').select('serial').executeTakeFirst();
  return row?.serial ?? 0;
}

/** Part of every write that changes a feed, so that processes which remember feeds read them again. */
export const serialMove = (site: SiteReader) => sql`
  insert into reading_serials values (${site.id}, 1)
  on conflict (site_id) do update set serial = reading_serials.serial + 1`;

/** The points whose readings may have changed after a serial, and the serial to pass next time. */
export async function readingChanges(site: SiteReader, afterSerial: number) {
  const serial = await currentSerial(site);
  if (serial === afterSerial) return { serial, points: [] };
  const isLater = sql`site_id = ${site.id} and serial > ${afterSerial}`;
  const points = await site.query(sql<ChangedPoint>`
    select point_id as "pointId", max(at) as "newestAt", min(changed_from) as "changedFrom"
    from (
      select point_id, serial, at, null as changed_from from feeds where site_id = ${site.id}
      union all
      select point_id, serial, null, changed_from from history_changes where ${isLater}
    ) as moves
    group by point_id having max(serial) > ${afterSerial}`);
  return { serial, points };
}

export async function forgetOldChanges(access: SiteAccess) {
  const oldest = (await access.read(currentSerial)) - serialsRemembered;
  if (oldest <= 0) return;
  await access.write((site) =>
    site.deleteFrom('history_changes').where('serial', '<', oldest).execute(),
  );
}
