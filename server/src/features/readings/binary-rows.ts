import { sql, type RawBuilder } from 'kysely';
import pg from 'pg';
import type { SiteReader } from '../../db/site-reader';

const { FLOAT8, INT2, INT8, TEXT }: Record<string, unknown> = pg.types.builtins;

function readValue(bytes: Buffer, offset: number, length: number, type: number) {
  if (type === INT8) return bytes.readInt32BE(offset) * 2 ** 32 + bytes.readUInt32BE(offset + 4);
  if (type === TEXT) return bytes.toString('utf8', offset, offset + length);
  if (type === FLOAT8) return bytes.readDoubleBE(offset);
  if (type === INT2) return bytes.readInt16BE(offset);
  throw new Error(`A column of type ${type} cannot be read in binary.`);
}

/**
 * Fetches rows of text, bigint, smallint and double columns as one binary value. For a thousand
 * rows this spares both ends the printing and parsing of every field. `emptyRow` gives the
 * columns' names in order, and their values when null.
 */
export async function queryInBinary<Row extends object>(
  site: SiteReader,
  query: RawBuilder<unknown>,
  emptyRow: () => Row,
): Promise<Row[]> {
  const [joined] = await site.query(sql<{ bytes: Buffer | null }>`
    select string_agg(record_send(found), '') as bytes from (${query}) as found`);
  const bytes = joined?.bytes ?? Buffer.alloc(0);
  let offset = 0;
  const nextWord = () => bytes.readInt32BE((offset += 4) - 4);

  const fields = Object.keys(emptyRow());
  const rows: Row[] = [];
  while (offset < bytes.length) {
    if (nextWord() !== fields.length) throw new Error('The query has other columns than its row.');
    const row = emptyRow() as Record<string, unknown>;
    for (const field of fields) {
      const type = nextWord();
      const length = nextWord();
      if (length < 0) continue;
      row[field] = readValue(bytes, offset, length, type);
      offset += length;
    }
    rows.push(row as Row);
  }
  return rows;
}
