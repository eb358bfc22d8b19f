import { criticalityNames } from '@icm/domain/assets/asset';
import { toInstant } from '@icm/domain/time/durations';
import { dueOn } from '@icm/domain/work-orders/rules';
import type { CsvCell } from '../../files/csv';
import type { CellReader } from '../../tables/cell-reader';
import { standsForNoDate } from '../../tables/dates';
import { CellError, meansNothing, quoted, squashed, textOf, type Cell } from '../../tables/rows';
import type { Directory } from './directory';
import type { Pass } from './job';
import type { Heading } from './mapping';

/** How one sort of value goes from a cell into a record, and back. */
export interface Codec<Value = unknown> {
  /** Undefined where the cell stands for no value. */
  read(cell: Cell, pass: Pass, field: string): Value | undefined;
  write?(value: Value, directory: Directory): CsvCell;
  /** Lets the cell show how the file writes its numbers or dates. */
  survey?(cell: Cell, cells: CellReader): unknown;
}

export interface Field extends Heading {
  codec: Codec;
  /** The member of the record, where it is not named as the field is. */
  key?: string;
  /** Read from other systems' files, and left out of exports. */
  isImportOnly?: boolean;
}

export const text: Codec<string> = { read: (cell) => textOf(cell) };

function surveyed<Value>(read: (cell: Cell, cells: CellReader) => Value | undefined): Codec<Value> {
  const survey = (cell: Cell, cells: CellReader) =>
    meansNothing(cell) ? undefined : read(cell, cells);
  return { survey, read: (cell, { cells }) => survey(cell, cells) };
}

export const number = surveyed((cell, cells) => cells.number(cell));

const timeOr = (onDate?: (date: string, timezone: string) => string) =>
  surveyed((cell, cells) => {
    if (standsForNoDate(String(cell))) return undefined;
    const written = cells.writtenTime(cell);
    if (written.hasTime || !onDate) return toInstant(cells.moment(written));
    return onDate(toInstant(written.wallClock).slice(0, 10), cells.timezone);
  });

export const time = timeOr();
export const deadline = timeOr(dueOn);
export const calendarDate = timeOr((date) => date);

export const linesIn = (cell: Cell) =>
  textOf(cell)
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);

export const lines: Codec<string[]> = { read: linesIn, write: (all) => all.join('\n') };

type Choice = string | number | boolean;

/** One of a few values, each known by its label and other words. Any other word gets a question. */
function oneOf(choices: { value: Choice; label: string; words?: string }[]): Codec<Choice> {
  const byWord = new Map(
    choices.flatMap(({ value, label, words }) =>
      [String(value), label, ...(words?.split(', ') ?? [])].map(
        (word) => [squashed(word), value] as const,
      ),
    ),
  );
  const options = choices.map(({ value, label }) => ({ value: String(value), label }));
  return {
    read(cell, pass, field) {
      const parameter = `value.${field}.${textOf(cell).toLowerCase()}` as const;
      const word = String(pass.options[parameter] ?? cell);
      const value = byWord.get(Number.isNaN(Number(word)) ? squashed(word) : String(Number(word)));
      if (value !== undefined || meansNothing(cell)) return value;
      const text = `What does ${quoted(cell)} mean in ${pass.cells.cursor.column}?`;
      pass.findings.ask({ parameter, text, options });
      throw new CellError(
        `${quoted(cell)} is not one of: ${options.map((one) => one.value).join(', ')}.`,
      );
    },
  };
}

export const choice = <Value extends string>(
  labels: Record<Value, string>,
  words: Partial<Record<Value, string>> = {},
) =>
  oneOf(
    Object.entries<string>(labels).map(([value, label]) => ({
      value,
      label,
      words: words[value as Value],
    })),
  );

export const yesOrNo = oneOf([
  { value: true, label: 'Yes', words: 'y, 1, x' },
  { value: false, label: 'No', words: 'n, 0' },
]);

export const criticality = oneOf(
  criticalityNames.map((label, index) => ({ value: index + 1, label })),
);
