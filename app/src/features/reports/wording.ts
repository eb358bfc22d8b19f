import type { DateRange } from '@icm/domain/reports/range';
import { noFigure } from '@icm/domain/reports/report';
import { daysBetween, formatSiteDate } from '@icm/domain/time/site-time';

const oneDecimal = new Intl.NumberFormat('en', { maximumFractionDigits: 1 });

export const figure = (value: number | null, unit = '') =>
  value === null ? noFigure : oneDecimal.format(value) + unit;

export const hours = (value: number | null) =>
  figure(value !== null && value >= 1000 ? Math.round(value) : value, ' h');
export const percent = (value: number | null) => figure(value, '%');

/** A chart's bars for a report's periods, with these fields stacked. */
export function barsByPeriod<Field extends string>(
  periods: (DateRange & Record<NoInfer<Field>, number>)[],
  fields: readonly Field[],
) {
  const areLong = periods.some(({ from, to }) => daysBetween(from, to) > 7);
  return periods.map((period) => ({
    label: formatSiteDate(period.from, areLong ? 'month' : 'dayAndMonth'),
    name: [...new Set([period.from, period.to])]
      .map((date) => formatSiteDate(date, 'date'))
      .join(' to '),
    values: fields.map((field): number => period[field]),
  }));
}
