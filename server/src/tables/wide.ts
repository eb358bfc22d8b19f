import { unreadableFile } from '@icm/domain/problems/imports';
import { looksLikeDate } from './dates';
import { quoted, type Cell, type Row } from './rows';
import { turnedOnItsSide, type Column, type Table } from './table';

/** A workbook gives a bare time of day the date of its day zero. */
const timeOfDay = /^(?:1899-12-3\dT)?(\d\d?:\d\d.*)$/;

/** Loggers often put the time of day in a column of its own, after the date. */
export function clockColumnAfter({ columns }: Table, date: Column): Column | undefined {
  const next = columns[date.index + 1];
  return next && timeOfDay.test(next.example) ? next : undefined;
}

export function withClock(date: Cell, { cells }: Row, clock?: Column): Cell {
  if (!clock) return date;
  const time = String(cells[clock.index] ?? '').replace(timeOfDay, '$1');
  return `${String(date).replace(/T00:00:00\.000$/, '')} ${time}`;
}

/** The columns of a table that has a row for each time and a column for each point. */
export function seriesColumns(table: Table, time: Column): Column[] {
  const { columns, header } = table;
  const clock = clockColumnAfter(table, time);
  const series = columns.filter(
    (one) => one !== time && one !== clock && (one.heading || one.example),
  );
  const hasDatesAcross = series.length > 0 && series.every(({ heading }) => looksLikeDate(heading));
  if (hasDatesAcross && !looksLikeDate(time.example)) throw turnedOnItsSide();
  if (series.length === 0 || looksLikeDate(time.heading)) {
    throw unreadableFile('The first row must name the columns: the time, then one for each point.');
  }
  const repeated = series.find(({ heading, name }) => heading && heading !== name);
  if (repeated) {
    throw unreadableFile(`Two columns are named ${quoted(repeated.heading)}.`, {
      row: header.number,
    });
  }
  return series;
}
