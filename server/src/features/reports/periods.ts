import { groupBy } from '@icm/domain/lists/group-by';
import type { Span } from '@icm/domain/reports/range';
import { sumsOf } from '@icm/domain/reports/report';
import { toInstant } from '@icm/domain/time/durations';
import { startOfSiteDate } from '@icm/domain/time/site-time';
import { sql, type RawBuilder } from 'kysely';

export interface InPeriod {
  /** Counted from 1. Times before the first period are in 0. */
  period: number;
}

export function periodOf(time: RawBuilder<unknown>, { periods, timezone }: Span) {
  const starts = periods.map(({ from }) => toInstant(startOfSiteDate(from, timezone)));
  return sql`width_bucket(${time}, ${starts}::timestamptz[])`;
}

/** A column for each value, named after it, that counts the rows which have it. */
export const countEach = (column: string, values: readonly string[]) =>
  sql.join(
    values.map(
      (value) => sql`count(*) filter (where ${sql.id(column)} = ${value}) as ${sql.id(value)}`,
    ),
  );

/** Every period of the span with its sums, the empty ones included. */
export function sumsByPeriod<Field extends string>(
  { periods }: Span,
  rows: (InPeriod & Record<NoInfer<Field>, number>)[],
  fields: readonly Field[],
) {
  const byPeriod = groupBy(rows, ({ period }): number => period);
  return periods.map((period, index) => ({
    ...period,
    ...sumsOf(byPeriod.get(index + 1) ?? [], fields),
  }));
}

export const epochMs = (time: RawBuilder<unknown>) =>
  sql`round(date_part('epoch', ${time}) * 1000)::bigint`;
