import { z } from 'zod';
import { planners } from '../api/access';
import { pageOf, paging } from '../api/collection';
import { endpoint, type Endpoint } from '../api/endpoint';
import { siteDate } from '../api/fields';
import { dateRangeSchema } from './range';

const reportQuery = dateRangeSchema.safeExtend({ format: z.enum(['json', 'csv']).optional() });

/** A report answers with `rows`, which are also its CSV, and with what its screen shows above them. */
export function report<Row extends z.ZodObject, Overview extends z.ZodRawShape>(definition: {
  name: string;
  title: string;
  row: Row;
  overview: Overview;
}) {
  const { name, title, row, overview } = definition;
  return {
    ...endpoint({
      name: `reports.${name.replaceAll('-', '_')}`,
      summary: title,
      method: 'GET',
      path: `/api/reports/${name}`,
      access: planners,
      input: reportQuery,
      output: z.object({ rows: z.array(row), ...overview }),
      produces: ['text/csv'],
    }),
    slug: name,
    fields: Object.keys(row.shape),
  };
}

export type Report<Output extends z.ZodType = z.ZodType> = Endpoint<
  typeof reportQuery,
  Output,
  typeof planners
> & { slug: string; fields: string[] };

/** The records that one row of a report counts, newest first. */
export const recordsBehind = <Filter extends z.ZodRawShape, Item extends z.ZodType>(
  { name, path }: Report,
  noun: string,
  filter: Filter,
  item: Item,
) =>
  endpoint({
    name: `${name}.${noun}`,
    summary: `List the ${noun} behind a row of the report`,
    method: 'GET',
    path: `${path}/${noun}`,
    access: planners,
    input: z.object({ ...filter, ...paging.shape, ...dateRangeSchema.shape }),
    output: pageOf(item),
  });

export const periodsWith = <Counts extends z.ZodRawShape>(counts: Counts) =>
  z.array(z.object({ from: siteDate, to: siteDate, ...counts }));

export const roundTo = (decimals: number, value: number) =>
  Math.round(value * 10 ** decimals) / 10 ** decimals;

/** Null where there is nothing to divide by, which a report shows as `noFigure`. */
export const ratio = (dividend: number, divisor: number, decimals: number) =>
  divisor > 0 ? roundTo(decimals, dividend / divisor) : null;

export const noFigure = '—';

export const sumOf = <Item>(items: readonly Item[], amountOf: (item: Item) => number) =>
  items.reduce((sum, item) => sum + amountOf(item), 0);

/** Adds up each of these fields over the rows. */
export const sumsOf = <Field extends string>(
  rows: readonly Record<NoInfer<Field>, number>[],
  fields: readonly Field[],
) =>
  Object.fromEntries(fields.map((field) => [field, sumOf(rows, (row) => row[field])])) as Record<
    Field,
    number
  >;
