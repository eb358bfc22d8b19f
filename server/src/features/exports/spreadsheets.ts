import type { SiteRecord } from '@icm/domain/api/collection';
import { assets } from '@icm/domain/assets/asset';
import type { ImportKind } from '@icm/domain/imports/kinds';
import { sql } from 'kysely';
import type { SiteAccess } from '../../db/database';
import { valueOf } from '../../db/field-changes';
import { columnsOf, type SiteReader } from '../../db/site-reader';
import { csvFile, csvStream } from '../../files/csv';
import { Directory } from '../imports/directory';
import { recordKinds } from '../imports/kinds/index';
import { headingTestFor } from '../imports/mapping';
import {
  cellsOf,
  exportedFields,
  sparePrefix,
  templateHeader,
  type RecordKind,
} from '../imports/record-kind';
import { pagesOf, type Listing } from './pages';
import { readingsFile, readingsHeader } from './readings';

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

  function rowOf(record: SiteRecord) {
    const cellFor = cellsOf(kind, record, directory);
    const spare = new Map<string, string>(
      Object.entries(valueOf(record, kind.spareColumnsGoTo ?? '') ?? {}),
    );
    return [
      ...fields.map((field) => cellFor(...field)),
      ...spareNames.map((name) => spare.get(name)),
    ];
  }
  async function* rows() {
    for await (const page of pagesOf<SiteRecord>(access, listingOf(kind, access.id)))
      yield* page.map(rowOf);
  }
  return csvStream(fileName, header, rows());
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
