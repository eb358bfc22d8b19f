import { open } from 'node:fs/promises';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { fileLimits, type FileOptions } from '@icm/domain/imports/file-options';
import { overFileLimit, unreadableFile } from '@icm/domain/problems/imports';
import { counted } from '@icm/domain/text/count';
import { csvRows } from './csv-rows';
import { CellError, textOf, type Batch, type Cell, type Row, type RowSource } from './rows';
import { workbookRows } from './workbook-rows';

export interface Column {
  index: number;
  /** As the file has it. */
  heading: string;
  /** Tells apart columns whose heading is blank or repeated. */
  name: string;
  /** The first value in it. */
  example: string;
}

export interface Table extends RowSource {
  header: Row;
  columns: Column[];
  /** The first rows of the file, from the very top. */
  opening: Row[];
  /** The rows under the header. Other work gets a turn between batches. */
  batches(): AsyncIterable<Batch>;
}

const openingRows = 200;
const mostTitleRows = 30;
const signatures = { zip: '504b0304', oldOffice: 'd0cf11e0' };

async function sourceOf(path: string, { encoding, sheet }: FileOptions) {
  const file = await open(path);
  const [{ size }, { buffer }] = await Promise.all([
    file.stat(),
    file.read(Buffer.alloc(4), 0, 4, 0),
  ]).finally(() => file.close());
  const signature = buffer.toString('hex');
  if (signature === signatures.oldOffice) {
    throw unreadableFile(
      'This is an old XLS workbook, or one with a password. Save it as plain XLSX or CSV.',
    );
  }
  return signature === signatures.zip
    ? workbookRows(path, size, sheet)
    : csvRows(path, size, encoding);
}

async function openingOf(source: RowSource) {
  let rows: Row[] = [];
  for await (const batch of source.batches()) {
    rows = rows.concat(batch.rows.slice(0, openingRows - rows.length));
    if (rows.some(({ cells }) => cells.length > fileLimits.columns)) {
      throw overFileLimit(counted(fileLimits.columns, 'column'));
    }
    if (rows.length === openingRows) break;
  }
  return rows;
}

const filledIn = ({ cells }: Row) => cells.filter((cell) => cell !== '').length;

/** The row with the most known headings, or else the first that is too wide to be a title. */
function headerAmong(rows: Row[], isHeading: (cell: Cell) => boolean) {
  const known = rows.map(({ cells }) => new Set(cells.filter(isHeading)).size);
  const mostKnown = Math.max(...known);
  if (mostKnown >= 2) return rows[known.indexOf(mostKnown)];
  const widest = Math.max(...rows.map(filledIn));
  const isLabel = ({ cells }: Row) => /:$|^# |: /.test(textOf(cells[0]));
  const isWide = (row: Row) => filledIn(row) + Number(row.cells[0] === '') > widest / 2;
  return rows.find((row) => isWide(row) && !isLabel(row)) ?? rows[0];
}

function columnsOf({ cells }: Row, body: Row[]): Column[] {
  const repeats = new Map<string, number>();
  return cells.map((cell, index) => {
    const heading = textOf(cell).replace(/\s+/g, ' ');
    const repeat = (repeats.get(heading.toLowerCase()) ?? 0) + 1;
    repeats.set(heading.toLowerCase(), repeat);
    const name =
      heading && repeat > 1 ? `${heading} (${repeat})` : heading || `Column ${index + 1}`;
    const example = body.map((row) => row.cells[index] ?? '').find((value) => value !== '');
    return { index, heading, name, example: textOf(example).slice(0, 80) };
  });
}

/** Opens a CSV file or a workbook, and finds the header under any title rows. */
export async function openTable(
  path: string,
  options: FileOptions,
  isHeading: (cell: Cell) => boolean = () => false,
): Promise<Table> {
  const source = await sourceOf(path, options);
  const opening = await openingOf(source);
  const header = headerAmong(opening.slice(0, mostTitleRows), isHeading);
  if (!header) throw unreadableFile('The file is empty.');

  // Reports repeat their header on each page, and so do files that were joined together.
  const isBody = ({ number, cells }: Row) =>
    number > header.number && !header.cells.every((cell, index) => cell === cells[index]);

  return {
    ...source,
    header,
    opening,
    columns: columnsOf(header, opening.filter(isBody)),
    async *batches() {
      for await (const { rows, fraction } of source.batches()) {
        yield { rows: rows.filter(isBody), fraction };
        await letOthersRun();
      }
    },
  };
}

/** A row that is wider than its header has probably slipped sideways. */
export function checkWidth({ columns }: Table, { cells }: Row) {
  if (cells.length <= columns.length) return;
  throw new CellError(
    'This row has more cells than the header. Name every column, and put quotation marks around a value that holds the separator.',
  );
}

export const turnedOnItsSide = () =>
  unreadableFile(
    'This file is transposed: its headings run down the first column, and each record is a column. In a spreadsheet, copy it and use Paste Special with Transpose, so that each record is a row.',
  );
