import { looksLikeDate } from '../../../tables/dates';
import { textOf, type Row } from '../../../tables/rows';
import type { Column, Table } from '../../../tables/table';
import { seriesColumns } from '../../../tables/wide';
import type { Job, Pass } from '../job';
import { confirmMapping, mapColumns, type Headings, type Mapping } from '../mapping';
import { assetField, assetIn } from '../references';
import { pointIdFor } from './series';

export const readingHeadings = {
  taken_at: {
    label: 'Time',
    isRequired: true,
    also: 'timestamp, datetime, date, time',
    like: 't_stamp, ts',
  },
  asset: { also: assetField.also, like: 'equipment, machine, asset name' },
  point: { also: 'point_id', like: 'point name, tag, tag name, measurement, parameter, name' },
  value: { like: 'reading, val' },
  unit: { like: 'units, uom' },
} satisfies Headings;

/** Where a table keeps its readings. */
export interface Shape {
  time: Column;
  /** Gives the function that says which cells of a row hold readings, and of which points. */
  locate(pass: Pass): (row: Row) => { pointId: string; column: Column }[];
}

function wide(table: Table, time: Column): Shape {
  const columns = seriesColumns(table, time);
  return {
    time,
    locate(pass) {
      const found: { pointId: string; column: Column }[] = [];
      for (const column of columns) {
        const find = () => {
          const pointId = pointIdFor({ name: column.name, assetId: pass.options.asset_id }, pass);
          if (pointId) found.push({ pointId, column });
        };
        pass.findings.attempt(find, () => ({ row: table.header.number, column: column.name }));
      }
      return () => found;
    },
  };
}

function long(mapping: Mapping, time: Column, column: Column): Shape {
  const [asset, point, unit] = ['asset', 'point', 'unit'].map((field) => mapping.get(field));
  return {
    time,
    locate(pass) {
      const { cells, options } = pass;
      const known = new Map<string, { pointId: string; column: Column }[]>();
      function find(row: Row) {
        const assetCell = cells.visit(row, asset);
        const assetId = assetCell === '' ? options.asset_id : assetIn(assetCell, pass);
        const series = {
          assetId,
          unit: textOf(cells.visit(row, unit)),
          name: textOf(cells.visit(row, point)),
        };
        const pointId = pointIdFor(series, pass);
        return pointId ? [{ pointId, column }] : [];
      }
      return (row) => {
        const key = `${cells.visit(row, asset)}\n${cells.visit(row, unit)}\n${cells.visit(row, point)}`;
        let found = known.get(key);
        if (!found) known.set(key, (found = find(row)));
        return found;
      };
    },
  };
}

/** A table with columns for the point and the value is long. Any other is wide. */
export function shapeOf(job: Job, table: Table): Shape {
  const mapping = mapColumns(job, table, readingHeadings);
  const value = mapping.has('point') && mapping.get('value');
  const isTimeChosen = Object.keys(job.options).some((option) => option.startsWith('map.'));
  const [first] = table.columns as [Column];
  const named = mapping.get('taken_at');
  const time = named && (value || isTimeChosen || !looksLikeDate(first.example)) ? named : first;
  if (!value && !isTimeChosen) mapping.clear();
  confirmMapping(job, table, readingHeadings, mapping.set('taken_at', time));
  return value ? long(mapping, time, value) : wide(table, time);
}
