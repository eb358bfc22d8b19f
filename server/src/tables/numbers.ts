import type { FileOptions } from '@icm/domain/imports/file-options';
import type { Convention } from './convention';
import type { Cell } from './rows';

export type DecimalMark = NonNullable<FileOptions['decimal_mark']>;

export const decimalMarkQuestion = {
  parameter: 'decimal_mark',
  text: 'Is the decimal mark a point or a comma?',
  options: [
    { value: 'point', label: 'Point, as in 1,234.5' },
    { value: 'comma', label: 'Comma, as in 1.234,5' },
  ],
};

function notation(decimal: string, grouping: string) {
  const between = `[${grouping}\\s'’]`;
  const whole = `\\d+|[1-9]\\d{0,2}(${between}\\d{2,3})*${between}\\d{3}`;
  const pattern = new RegExp(
    `^[+-]?((${whole})([${decimal}]\\d*)?|[${decimal}]\\d+)(e[+-]?\\d+)?$`,
    'i',
  );
  const marks = new RegExp(between, 'g');
  return (text: string) =>
    pattern.test(text) ? Number(text.replace(marks, '').replace(decimal, '.')) : NaN;
}

const notations = { point: notation('.', ','), comma: notation(',', '.') };

const fullWidth = /[\uff01-\uff5e]/g;

/** Ledgers write money with its symbol, and a negative amount as (5) or 5-. */
const bare = (text: string) =>
  text
    .replace(fullWidth, (character) => character.normalize('NFKC'))
    .replace(/\s*\p{Sc}\s*/u, '')
    .replace('−', '-')
    .replace(/^\((.*)\)$|^(.*)-$/, '-$1$2');

const plain = /^-?\d+(\.\d+)?$/;
const couldBeGrouped = /^-?[1-9]\d{0,2}\.\d{3}$/;
const longestNumber = 60;

function wayOf(text: string, mark: Convention<DecimalMark>) {
  const [byPoint, byComma] = [notations.point(text), notations.comma(text)];
  if (Object.is(byPoint, byComma)) return 'point';
  if (Number.isNaN(byComma)) return mark.show('point');
  if (Number.isNaN(byPoint)) return mark.show('comma');
  if (text.includes(',')) mark.presumeNothing();
  return mark.resolve(text) ?? 'point';
}

/** NaN for a cell that is no number. */
export function numberIn(cell: Cell, mark: Convention<DecimalMark>): number {
  if (typeof cell === 'number') return cell;
  if (cell.length > longestNumber) return NaN;
  // Nearly all of a historian's millions of cells end here.
  if (plain.test(cell)) {
    if (!cell.includes('.')) return Number(cell) + 0;
    const way = couldBeGrouped.test(cell) ? mark.resolve(cell) : mark.show('point');
    if (way !== 'comma') return Number(cell) + 0;
  }
  const text = bare(cell);
  const value = notations[wayOf(text, mark)](text);
  return Number.isFinite(value) ? value + 0 : NaN;
}
