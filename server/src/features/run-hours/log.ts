import { randomUUID } from 'node:crypto';
import { assets } from '@icm/domain/assets/asset';
import { holdReasonFor } from '@icm/domain/run-hours/meter-rules';
import type { RunHoursEntry } from '@icm/domain/run-hours/run-hours';
import { sql } from 'kysely';
import { observe } from '../../db/observer';
import type { SiteReader } from '../../db/site-reader';
import type { SiteWriter } from '../../db/site-writer';

export type NewHours = Pick<RunHoursEntry, 'asset_id' | 'at' | 'hours' | 'source'>;

/** Each asset's newest entry. */
export async function lastEntries(site: SiteReader, assetIds: string[]) {
  const entries = await site.query(sql<RunHoursEntry>`
    select newest.* from assets, lateral (
      select * from run_hours_log
      where site_id = assets.site_id and asset_id = assets.id and voided_by is null
      order by at desc, hours desc limit 1
    ) newest
    where assets.site_id = ${site.id} and assets.id = any(${assetIds}::uuid[])`);
  return new Map(entries.map((entry) => [entry.asset_id, entry]));
}

/** An asset's hours at a moment: between the entries around it, or else those of the nearest. */
export async function hoursAt(site: SiteReader, assetId: string, at: string) {
  const nearest = (side: '<=' | '>', direction: 'desc' | 'asc') =>
    site
      .selectFrom('run_hours_log')
      .select(['at', 'hours'])
      .where('asset_id', '=', assetId)
      .where('voided_by', 'is', null)
      .where('at', side, at)
      .orderBy('at', direction)
      .orderBy('hours', direction)
      .limit(1)
      .executeTakeFirst();
  const [before, after] = [await nearest('<=', 'desc'), await nearest('>', 'asc')];
  if (!before || !after) return (before ?? after)?.hours ?? null;
  const since = (time: string) => Date.parse(time) - Date.parse(before.at);
  return before.hours + ((after.hours - before.hours) * since(at)) / since(after.at);
}

/** A typo that was too low voided good entries. Mending it brings them back, and voids the typo. */
async function undoTypo(site: SiteWriter, typo: RunHoursEntry, mended: NewHours & { id: string }) {
  const log = site.updateTable('run_hours_log').where('asset_id', '=', typo.asset_id);
  const { numUpdatedRows } = await log
    .set({ voided_by: null })
    .where('voided_by', '=', typo.id)
    .where('hours', '<=', mended.hours)
    .executeTakeFirst();
  if (numUpdatedRows > 0n)
    await log.set({ voided_by: mended.id }).where('id', '=', typo.id).execute();
}

/** Adds at most one entry for each asset. Hours that fall are a correction, and void higher ones. */
async function addToLog(site: SiteWriter, news: NewHours[]) {
  if (news.length === 0) return;
  const lastOf = await lastEntries(
    site,
    news.map(({ asset_id }) => asset_id),
  );
  const rows = [];
  for (const entry of news) {
    const last = lastOf.get(entry.asset_id);
    if (entry.source === 'edit' && last?.hours === entry.hours) continue;
    const at = last && last.at > entry.at ? last.at : entry.at;
    const row = { ...entry, at, id: randomUUID() };
    if (last && holdReasonFor(row, last) === 'too_fast') await undoTypo(site, last, row);
    rows.push({ ...row, site_id: site.id, user_id: site.journal.author?.userId });
  }
  const added = sql`jsonb_populate_recordset(null::run_hours_log, ${JSON.stringify(rows)}::jsonb)`;
  await site.query(sql`insert into run_hours_log select * from ${added}`);
  const fell = rows.filter(({ asset_id, hours }) => hours < (lastOf.get(asset_id)?.hours ?? 0));
  if (fell.length === 0) return;
  await site.query(sql`
    update run_hours_log log set voided_by = added.id from ${added} added
    where log.site_id = ${site.id} and log.asset_id = added.asset_id
      and log.asset_id = any(${fell.map(({ asset_id }) => asset_id)}::uuid[])
      and log.hours > added.hours and log.voided_by is null`);
}

/** Sets an asset's run hours from its meter. */
export async function recordHours(site: SiteWriter, entry: NewHours) {
  // The log comes first, so that `logEdits` finds these hours there already.
  await addToLog(site, [entry]);
  await site.update(assets, { id: entry.asset_id, run_hours: entry.hours });
}

export const logEdits = observe(assets, (site, changes) =>
  addToLog(
    site,
    changes.flatMap(({ before, after: { id, run_hours } }) =>
      run_hours === null || run_hours === before?.run_hours
        ? []
        : { asset_id: id, at: site.actedAt, hours: run_hours, source: 'edit' },
    ),
  ),
);
