import type { FileOptions } from '@icm/domain/imports/file-options';
import { day, toInstant } from '@icm/domain/time/durations';
import { siteMoment } from '@icm/domain/time/site-time';
import { Convention, type Cursor } from './convention';
import { dateOrderQuestion, writtenTimeIn, type DateOrder, type WrittenTime } from './dates';
import { decimalMarkQuestion, numberIn, type DecimalMark } from './numbers';
import { CellError, quoted, type Cell, type Row } from './rows';
import type { Column, Table } from './table';

const longestTime = 80;

/** Reads the numbers and times of one table. Read every cell, `settle`, and read them again. */
export class CellReader {
  readonly cursor: Cursor = { row: null, column: null };
  private readonly mark: Convention<DecimalMark>;
  private readonly order: Convention<DateOrder>;
  private readonly midnightOffsets = new Map<number, number>();

  constructor(
    { mayGroupWithPoints }: Pick<Table, 'mayGroupWithPoints'>,
    options: FileOptions,
    readonly timezone: string,
  ) {
    const presumed = mayGroupWithPoints ? undefined : 'point';
    this.mark = new Convention(decimalMarkQuestion, this.cursor, options.decimal_mark, presumed);
    this.order = new Convention(dateOrderQuestion, this.cursor, options.date_order);
  }

  /** Moves the cursor to a cell, or to a row as a whole, and gives what is there. */
  visit(row: Row, column?: Column): Cell {
    this.cursor.row = row.number;
    this.cursor.column = column?.name ?? null;
    return (column && row.cells[column.index]) ?? '';
  }

  settle() {
    this.order.settle();
    this.mark.settle();
  }

  number(cell: Cell): number {
    const value = numberIn(cell, this.mark);
    if (!Number.isNaN(value)) return value;
    const { chosen } = this.mark;
    throw new CellError(
      `${quoted(cell)} is not a number${chosen ? ` with a decimal ${chosen}` : ''}.`,
    );
  }

  /** Null for a status word, such as "Bad". What begins like a number has to be one. */
  reading(cell: Cell): number | null {
    const value = numberIn(cell, this.mark);
    if (!Number.isNaN(value)) return value;
    return /^['=+\-−–.,"]*\p{Nd}/u.test(String(cell)) ? this.number(cell) : null;
  }

  writtenTime(cell: Cell): WrittenTime {
    const text = String(cell);
    const written = text.length <= longestTime && writtenTimeIn(text, this.order);
    if (written) return written;
    if (text.trim() === '') throw new CellError('This row has no time.');
    const kind = this.order.chosen ? `${this.order.chosen} date` : 'date';
    throw new CellError(
      `${quoted(cell)} is not a ${kind}. Write it like 2027-01-08 or 2027-01-08 14:10.`,
    );
  }

  /**
   * The moment that a written time stands for. In the hour that the autumn clock change repeats,
   * it is the second occurrence if the series has already reached the first.
   */
  moment({ wallClock, offset }: WrittenTime, reached = -Infinity): number {
    if (offset !== undefined) return wallClock - offset;
    const midnight = Math.floor(wallClock / day) * day;
    const [before, after] = [
      this.offsetAtMidnight(midnight - day),
      this.offsetAtMidnight(midnight + 2 * day),
    ];
    if (before === after) return wallClock - before;

    const first = this.firstShowing(wallClock);
    const second = wallClock - after;
    const isRepeated = second > first && this.firstShowing(wallClock + second - first) > second;
    return isRepeated && first <= reached && reached < second ? second : first;
  }

  private firstShowing(wallClock: number) {
    const [date = '', time = ''] = toInstant(wallClock).slice(0, -1).split('T');
    return siteMoment(date, time, this.timezone);
  }

  // Asking the time zone database takes longer than all the rest of reading a row.
  private offsetAtMidnight(midnight: number) {
    const offset = this.midnightOffsets.get(midnight) ?? midnight - this.firstShowing(midnight);
    this.midnightOffsets.set(midnight, offset);
    return offset;
  }
}
