/** Only a workbook has cells that are numbers. A blank cell is the empty string. */
export type Cell = string | number;

export interface Row {
  /** As a spreadsheet numbers it. */
  number: number;
  /** Without the blank ones at the end. */
  cells: Cell[];
}

export interface Batch {
  rows: Row[];
  /** How much of the file has been read. */
  fraction: number;
}

export interface RowSource {
  sheets: string[];
  sheet: string | null;
  /** Whether a point in a number could be a mark between thousands. */
  mayGroupWithPoints: boolean;
  /** Each call reads from the start. */
  batches(): AsyncIterable<Batch> | Iterable<Batch>;
}

/** Trims cells, and leaves out the rows that are then empty. */
export function tidyRows(rows: Cell[][], firstNumber: number): Row[] {
  const tidied: Row[] = [];
  rows.forEach((row, index) => {
    const cells = row.map((cell) => (typeof cell === 'string' ? cell.trim() : cell));
    while (cells.at(-1) === '') cells.pop();
    if (cells.length > 0) tidied.push({ number: firstNumber + index, cells });
  });
  return tidied;
}

/** Exports put an apostrophe before text that a spreadsheet would run as a formula. */
const formulaGuard = /^'(?=[=+\-@＝＋－＠])/;

export const textOf = (cell: Cell = '') => String(cell).replace(formulaGuard, '').normalize();

export function quoted(cell: Cell) {
  const characters = [...String(cell).slice(0, 200)];
  return `"${characters.slice(0, 60).join('')}${characters.length > 60 ? '…' : ''}"`;
}

/** The form in which headings and choices are compared: "Run Hours" is `run_hours`. */
export const squashed = (cell: Cell) =>
  textOf(cell)
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');

const wordsForNothing = /^(null|none|nan|nat|#?n\/?a|\\n|[-–—]+)$/i;

export const meansNothing = (cell: Cell) => cell === '' || wordsForNothing.test(String(cell));

/** What is wrong with one cell or row. Whoever reads the row knows where that is. */
export class CellError extends Error {
  constructor(
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }
}
