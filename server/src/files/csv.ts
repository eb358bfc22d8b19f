import { Readable } from 'node:stream';
import type { Options } from 'csv-stringify';
import { stringify } from 'csv-stringify/sync';
import { FileAnswer } from '../http/route';

/** A number with exactly these digits, such as "30.00". It is never mistaken for text. */
export interface Decimal {
  decimal: string;
}

export type CsvCell = string | number | boolean | Decimal | null | undefined;
export type CsvRow = readonly CsvCell[];

const mediaType = 'text/csv; charset=utf-8';

// Without the byte-order mark, Excel reads the file in the machine's own code page.
const forSpreadsheets: Options = {
  bom: true,
  record_delimiter: 'windows',
  // Where a semicolon or a tab separates cells, unquoted text after one would start a new cell.
  quoted_match: /[\r\n;\t]/,
  escape_formulas: true,
  cast: {
    boolean: String,
    object: (value) => ({ value: (value as unknown as Decimal).decimal, escape_formulas: false }),
  },
};

/** A CSV file in which text stays text: a spreadsheet runs none of it as a formula. */
export const csvFile = (name: string, header: CsvRow, rows: readonly CsvRow[]) =>
  new FileAnswer(name, mediaType, stringify([header, ...rows], forSpreadsheets));

/** Compressing row by row would cost a trip to the thread pool for each. */
const rowsPerPiece = 500;

/**
 * The same for any number of rows, which are asked for only as fast as the caller reads. A failure
 * breaks off the answer, so a cut file never looks whole.
 */
export function csvStream(
  name: string,
  header: CsvRow,
  rows: AsyncIterable<CsvRow> | Iterable<CsvRow>,
) {
  const continuing = { ...forSpreadsheets, bom: false };
  async function* pieces() {
    yield stringify([header], forSpreadsheets);
    const held: CsvRow[] = [];
    for await (const row of rows) {
      if (held.push(row) === rowsPerPiece) yield stringify(held.splice(0), continuing);
    }
    yield stringify(held, continuing);
  }
  return new FileAnswer(name, mediaType, Readable.from(pieces(), { objectMode: false }));
}
