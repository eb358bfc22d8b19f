import { manualReadingSchema, type ManualReading } from '@icm/domain/readings/reading';
import { sql, type RawBuilder } from 'kysely';
import type { SiteReader } from '../../db/site-reader';
import { wantedIn, type Range } from './ranges';
import { runsOf } from './recent-store';

export const manualFields = manualReadingSchema.keyof().options;

interface Selection extends Range {
  withVoided?: boolean;
  /** Which end of the range the limit keeps, and comes first. */
  newestFirst?: boolean;
}

function manualRows(
  site: SiteReader,
  pointIds: readonly string[],
  { withVoided = false, newestFirst, ...range }: Selection,
): RawBuilder<ManualReading> {
  const { wanted, isWanted } = wantedIn(pointIds, range);
  return sql`
    select reading.* from ${wanted}, lateral (
      select ${sql.join(manualFields.map((field) => sql.id(field)))} from manual_readings
      where site_id = ${site.id} and ${isWanted} and (${withVoided} or voided_at is null)
      order by taken_at ${sql.raw(newestFirst ? 'desc' : 'asc')}, value, id
      limit ${range.limit ?? null}
    ) as reading`;
}

export const readManual = (site: SiteReader, pointIds: readonly string[], selection: Selection) =>
  site.query(manualRows(site, pointIds, selection));

export const readManualRuns = (site: SiteReader, pointIds: readonly string[], range: Range) =>
  runsOf(site, manualRows(site, pointIds, range));
