import { expect, test } from 'vitest';
import { CellReader } from '../src/tables/cell-reader';

/** Reads cells twice, as an import does. */
function readAll(cells, read, options = {}, mayGroupWithPoints = true) {
  const reader = new CellReader({ mayGroupWithPoints }, options, 'America/New_York');
  cells.forEach((cell) => read(reader, cell));
  reader.settle();
  return cells.map((cell) => read(reader, cell));
}
const asNumber = (reader, cell) => reader.number(cell);
const asTime = (reader, cell) => new Date(reader.moment(reader.writtenTime(cell))).toISOString();

test.for([
  ['12,5', 12.5],
  ['1.234,5', 1234.5],
  ['1,234.5', 1234.5],
  ['1 234,5', 1234.5],
  ["1'234.5", 1234.5],
  ['12,34,567', 1234567],
  ['0,125', 0.125],
  ['−3', -3],
  ['１．５', 1.5],
  ['(1,200.00)', -1200],
  ['45.10-', -45.1],
  ['$1,200.50', 1200.5],
  ['3.05E-05', 0.0000305],
])('%s is the number %d', ([cell, value]) => {
  expect(readAll([cell], asNumber)).toEqual([value]);
});

test.for(['1.2.3', '12 bar', '0x10', '1e999', 'Infinity', '1,23,4'])('%s is no number', (cell) => {
  expect(() => readAll([cell], asNumber)).toThrow('is not a number');
});

test('a number that reads two ways follows the rest of the file, or else gets a question', () => {
  expect(readAll(['1.250', '3,5'], asNumber)).toEqual([1250, 3.5]);
  expect(readAll(['1,250', '3.5'], asNumber)).toEqual([1250, 3.5]);
  expect(readAll(['1,250'], asNumber, { decimal_mark: 'comma' })).toEqual([1.25]);
  expect(() => readAll(['1.250', '7'], asNumber)).toThrow('two ways');
  expect(() => readAll(['1.250', '3,5', '3.5'], asNumber)).toThrow('two ways');
});

test('between commas a point is a decimal point, but a quoted comma still gets a question', () => {
  expect(readAll(['1.250'], asNumber, {}, false)).toEqual([1.25]);
  expect(() => readAll(['1,250'], asNumber, {}, false)).toThrow('two ways');
});

test.for([
  ['2024-07-01', '2024-07-01T04:00:00.000Z'],
  ['2024-03-02 16:25:04.594', '2024-03-02T21:25:04.594Z'],
  ['2004/02/04 00:00:00+00', '2004-02-04T00:00:00.000Z'],
  ['2024-01-02T03:04:05+05:30', '2024-01-01T21:34:05.000Z'],
  ['1/23/23 12:05 AM', '2023-01-23T05:05:00.000Z'],
  ['31.12.2023 24:00:00', '2024-01-01T05:00:00.000Z'],
  ['01-Feb-19 13:00:00', '2019-02-01T18:00:00.000Z'],
  ['Monday, March 4, 2024', '2024-03-04T05:00:00.000Z'],
  ['20240304', '2024-03-04T05:00:00.000Z'],
  ['1700000000123', '2023-11-14T22:13:20.123Z'],
])('%s is the moment %s', ([cell, moment]) => {
  expect(readAll([cell], asTime)).toEqual([moment]);
});

test.for(['2023-02-29', '13/13/2020', '2024-01-01 25:00', '2024-01-01 10:00 CET', '45123', 'soon'])(
  '%s is no date',
  (cell) => {
    expect(() => readAll([cell], asTime)).toThrow('is not a date');
  },
);

test('a date that reads two ways follows the rest of the file, or else gets a question', () => {
  expect(readAll(['11/10/2012', '28/03/2013'], asTime)[0]).toContain('2012-10-11');
  expect(readAll(['11/10/2012', '03/28/2013'], asTime)[0]).toContain('2012-11-10');
  expect(() => readAll(['11/10/2012'], asTime)).toThrow('two ways');
  expect(() => readAll(['28/03/2013'], asTime, { date_order: 'month-first' })).toThrow(
    'not a month-first date',
  );
});
