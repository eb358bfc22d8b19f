import type { Sample } from '@icm/domain/readings/reading';
import { rollupWidths, Summaries, type Summary } from '@icm/domain/trends/summary';
import { packColumns, unpackColumns } from './column-codec';

/** A day with fewer readings is as quick to unpack as its hourly rollups would be. */
const fewestForHours = 300;

const summaryFields = ['at', 'lastAt', 'min', 'minAt', 'max', 'maxAt', 'sum', 'count'] as const;

/** `field` takes a place in `summaryFields`. */
const summaryFrom = (field: (place: number) => number): Summary => ({
  at: field(0),
  lastAt: field(1),
  min: field(2),
  minAt: field(3),
  max: field(4),
  maxAt: field(5),
  sum: field(6),
  count: field(7),
});

export function unpackSamples(packed: Buffer): Sample[] {
  const [times = [], values = []] = unpackColumns(packed);
  return times.map((at, index) => ({ at, value: values[index] ?? NaN }));
}

// Halves are not compressed, because a year's trend reads those of 365 days.
function packHalves(halves: Summary[]): Buffer {
  const numbers = halves.flatMap((half) => summaryFields.map((field) => half[field]));
  const packed = Buffer.alloc(8 * numbers.length);
  numbers.forEach((number, index) => packed.writeDoubleBE(number, 8 * index));
  return packed;
}

export const unpackRollups = {
  halves(packed: Buffer): Summary[] {
    const halves: Summary[] = [];
    for (let start = 0; start < packed.length; start += 8 * summaryFields.length) {
      halves.push(summaryFrom((place) => packed.readDoubleBE(start + 8 * place)));
    }
    return halves;
  },
  hours(packed: Buffer): Summary[] {
    const columns = unpackColumns(packed);
    return (columns[0] ?? []).map((_at, row) => summaryFrom((place) => columns[place]?.[row] ?? 0));
  },
};

const packFields = <Field extends string>(
  rows: Record<Field, number>[],
  fields: readonly Field[],
) => packColumns(fields.map((field) => rows.map((row) => row[field])));

/** One point's readings of one day, in time order, as they are stored. */
export function packDay(samples: Sample[]) {
  const hours = new Summaries(rollupWidths.hours).addSamples(samples).inOrder();
  const halves = new Summaries(rollupWidths.halves);
  hours.forEach((summary) => halves.add(summary));
  return {
    count: samples.length,
    halves: packHalves(halves.inOrder()),
    hours: samples.length < fewestForHours ? null : packFields(hours, summaryFields),
    readings: packFields(samples, ['at', 'value']),
  };
}
