import { spanOf, type DateRange, type Span } from '@icm/domain/reports/range';
import { noFigure, type Report } from '@icm/domain/reports/report';
import type { z } from 'zod';
import { valueOf } from '../../db/field-changes';
import type { SiteReader } from '../../db/site-reader';
import { csvFile, type CsvCell } from '../../files/csv';
import { onMemberCall } from '../../http/handlers';

export const spanAt = async (site: SiteReader, range: DateRange) =>
  spanOf(range, await site.timezone(), Date.parse(site.now));

/** The rows as a person reads them: no ids, times by the site's clock, a dash for no figure. */
function asCsv(name: string, fields: string[], rows: object[], timeZone: string) {
  // Sweden writes "2027-03-14 08:00", which spreadsheets everywhere take for a time.
  const clock = new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'short' });
  const columns = fields.filter((field) => !field.endsWith('_id'));
  function cell(row: object, column: string) {
    const value = valueOf(row, column) as CsvCell;
    if (value === null) return /_(pct|hours)$/.test(column) ? noFigure : null;
    return column.endsWith('_at') ? clock.format(new Date(value as string)) : value;
  }
  return csvFile(
    name,
    columns,
    rows.map((row) => columns.map((column) => cell(row, column))),
  );
}

export function onReport<Output extends z.ZodType<{ rows: object[] }>>(
  report: Report<Output>,
  compile: (site: SiteReader, span: Span) => Promise<NoInfer<z.output<Output>>>,
) {
  return onMemberCall(report, async (call, { format, from, to }) => {
    const { span, answer } = await call.site.read(async (site) => {
      const span = await spanAt(site, { from, to });
      return { span, answer: await compile(site, span) };
    });
    if (format !== 'csv') return answer;
    return asCsv(`${report.slug}-${from}-to-${to}.csv`, report.fields, answer.rows, span.timezone);
  });
}
