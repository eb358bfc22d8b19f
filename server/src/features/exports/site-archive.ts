import { Readable, type PassThrough } from 'node:stream';
import { finished } from 'node:stream/promises';
import type { Collection } from '@icm/domain/api/collection';
import { importKindNames } from '@icm/domain/imports/kinds';
import { invites } from '@icm/domain/invites/invite';
import { sql } from 'kysely';
import { ZipFile } from 'yazl';
import type { SiteAccess } from '../../db/database';
import type { SiteTable } from '../../db/site-reader';
import type { PhotoRow } from '../photos/tables';
import { jsonLines, type Records } from './json-lines';
import { pagesOf } from './pages';
import { deletedPointsFile } from './readings';
import { spreadsheetOf } from './spreadsheets';

const log = (table: SiteTable, ...orderedBy: string[]): Records => ({ table, orderedBy });

/** Only tables that are named here or are collections leave the server, so no secret can. */
const logs = [
  log('manual_readings', 'id'),
  log('alert_events', 'alert_id', 'position'),
  log('stock_movements', 'id'),
  log('run_hours_log', 'asset_id', 'at', 'id'),
  { ...log('audit_log', 'at', 'id'), where: sql`collection is distinct from ${invites.name}` },
];

const photos = { ...log('photos', 'id'), columns: sql`id, bytes`, rowsPerPage: 10 };

async function* filesOf(access: SiteAccess, collections: Collection[]) {
  for (const kind of importKindNames) {
    const { name, content } = await spreadsheetOf(access, kind);
    yield { path: `spreadsheets/${name}`, content };
  }
  // An invite's code lets its holder in.
  const records = collections
    .filter((collection) => collection !== invites)
    .map(({ name, fields }) => ({ table: name, fields, orderedBy: ['id'] }));
  for (const listing of [...records, ...logs]) {
    yield { path: `records/${listing.table}.jsonl`, content: jsonLines(access, listing) };
  }
  const { name, content } = await deletedPointsFile(access);
  yield { path: `records/${name}`, content };
  for await (const page of pagesOf<PhotoRow>(access, photos)) {
    for (const { id, bytes } of page) yield { path: `photos/${id}.jpg`, content: bytes };
  }
}

/** A ZIP file of all that a site holds, made only as fast as it is read. */
export function siteArchive(access: SiteAccess, collections: Collection[], mtime: Date): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream as PassThrough;
  const abandoned = new AbortController();
  output.once('close', () => abandoned.abort());

  async function fill() {
    for await (const { path, content } of filesOf(access, collections)) {
      const stream = Readable.from(content, { objectMode: false });
      zip.addReadStream(stream, path, {
        mtime,
        compressionLevel: Buffer.isBuffer(content) ? 0 : 1,
      });
      await finished(stream, { signal: abandoned.signal }).finally(() => stream.destroy());
    }
    zip.end();
  }
  // Breaking off the answer keeps a cut file from looking whole.
  const breakOff = (error: Error) => output.destroy(error);
  zip.on('error', breakOff);
  fill().catch(breakOff);
  return output;
}
