import type { SiteRecord } from '@icm/domain/api/collection';
import { assets } from '@icm/domain/assets/asset';
import type { ImportKind } from '@icm/domain/imports/kinds';
import { points } from '@icm/domain/points/point';
import { sql } from 'kysely';
import type { SiteAccess } from '../../db/database';
import { valueOf } from '../../db/field-changes';
import { columnsOf, type SiteReader } from '../../db/site-reader';
import { csvFile, csvStream } from '../../files/csv';
import { Directory, liveRecords } from '../imports/directory';
import { readingHeadings } from '../imports/history/shapes';
import { recordKinds } from '../imports/kinds/index';
import { headingTestFor } from '../imports/mapping';
import {
  cellsOf,
  exportedFields,
  sparePrefix,
  templateHeader,
  type RecordKind,
} from '../imports/record-kind';
import { tagOf } from '../imports/references';
import { readingPages } from '../readings/list';
import { pagesOf, type Listing } from './pages';

const readingsHeader = Object.keys(readingHeadings);

/** The records that an import could take back: live ones, of live assets. */
function listingOf({ collection, exportedColumns }: RecordKind, siteId: string): Listing {
  const { name, fields, keepsDeleted } = collection;
  const isLive = keepsDeleted ? sql`deleted_at is null` : sql`true`;
  const liveAssets = sql`select id from assets where site_id = ${siteId} and deleted_at is null`;
  return {
    table: name,
    columns: exportedColumns ?? columnsOf(collection),
    orderedBy: fields.includes('number') ? ['number'] : ['created_at', 'id'],
    where: fields.includes('asset_id') ? sql`${isLive} and asset_id in (${liveAssets})` : isLive,
  };
}

async function spareNamesOf(site: SiteReader, { collection, spareColumnsGoTo }: RecordKind) {
  if (!spareColumnsGoTo) return [];
  const rows = await site.query(sql<{ name: string }>`
    select distinct jsonb_object_keys(${sql.id(spareColumnsGoTo)}) as name
    from ${sql.table(collection.name)}
    where site_id = ${site.id} and deleted_at is null order by 1`);
  return rows.map(({ name }) => name);
}

async function recordsFile(access: SiteAccess, fileName: string, kind: RecordKind) {
  const { directory, spareNames } = await access.read(async (site) => ({
    directory: await Directory.of(site, [assets, ...kind.refersTo]),
    spareNames: await spareNamesOf(site, kind),
  }));
  const fields = exportedFields(kind);
  const isHeading = headingTestFor(kind.fields);
  const header = [
    ...fields.map(([name]) => name),
    ...spareNames.map((name) => (isHeading(name) ? sparePrefix + name : name)),
  ];

  async function* rows() {
    for await (const page of pagesOf<SiteRecord>(access, listingOf(kind, access.id)))
      for (const record of page) {
        const cellFor = cellsOf(kind, record, directory);
        const spare = new Map<string, string>(
          Object.entries(valueOf(record, kind.spareColumnsGoTo ?? '') ?? {}),
        );
        yield [
          ...fields.map((field) => cellFor(...field)),
          ...spareNames.map((name) => spare.get(name)),
        ];
      }
  }
  return csvStream(fileName, header, rows());
}

async function readingsFile(access: SiteAccess, fileName: string) {
  const { directory, all, feeds } = await access.read(async (site) => ({
    directory: await Directory.of(site, [assets, points]),
    all: await liveRecords(site, points),
    feeds: await site.selectFrom('feeds').select('point_id').execute(),
  }));
  const everRead = new Set(feeds.map(({ point_id }) => point_id));

  async function* rows() {
    for (const point of all.filter(({ id }) => everRead.has(id))) {
      const [tag, name] = [tagOf(point.asset_id, directory), directory.nameOfPoint(point)];
      for await (const page of readingPages(access, { id: point.id })) {
        for (const { taken_at, value } of page) yield [taken_at, tag, name, value, point.unit];
      }
    }
  }
  return csvStream(fileName, readingsHeader, rows());
}

/** No import could take these back, but they are part of the site's history. */
export async function deletedPointsFile(access: SiteAccess) {
  const deleted = await access.read((site) => site.where(points, sql`deleted_at is not null`));
  async function* rows() {
    for (const { id } of deleted) {
      for await (const page of readingPages(access, { id }))
        yield* page.map(({ taken_at, value }) => [taken_at, id, value]);
    }
  }
  return csvStream('readings_of_deleted_points.csv', ['taken_at', 'point_id', 'value'], rows());
}

/** Every record of a kind, in the columns that import reads. */
export const spreadsheetOf = (access: SiteAccess, kind: ImportKind) =>
  kind === 'readings'
    ? readingsFile(access, `${kind}.csv`)
    : recordsFile(access, `${kind}.csv`, recordKinds[kind]);

export function templateOf(kind: ImportKind) {
  const fileName = `${kind}-template.csv`;
  if (kind === 'readings') {
    return csvFile(fileName, readingsHeader, [
      ['2025-03-14 08:00', 'P101', 'Bearing temperature', 48.2, '°C'],
    ]);
  }
  const header = templateHeader(recordKinds[kind]);
  const rows = recordKinds[kind].examples.map((example) => header.map((name) => example[name]));
  return csvFile(fileName, header, rows);
}
