import { fileLimits } from '@icm/domain/imports/file-options';
import { overFileLimit } from '@icm/domain/problems/imports';
import { counted } from '@icm/domain/text/count';
import { CellReader } from '../../tables/cell-reader';
import { squashed, textOf, type Row } from '../../tables/rows';
import { checkWidth, turnedOnItsSide, type Column, type Table } from '../../tables/table';
import type { Field } from './field';
import { Findings } from './findings';
import { inTurns, type Job, type Pass } from './job';
import { recordKinds } from './kinds/index';
import { confirmMapping, headingTestFor, mapColumns, openJobTable } from './mapping';
import { sparePrefix, type Draft, type RecordKind } from './record-kind';

/** A file of records, read into memory, with its columns mapped and its notation settled. */
export interface Sheet {
  kind: RecordKind;
  table: Table;
  rows: Row[];
  cells: CellReader;
  mapped: { name: string; field: Field; column: Column }[];
  spare: Column[];
}

const isAnyHeading = headingTestFor(...Object.values(recordKinds).map(({ fields }) => fields));

function isTransposed({ opening, header }: Table) {
  const down = opening.map(({ cells }) => cells[0] ?? '').filter(isAnyHeading);
  const known = new Set(down.map(squashed)).size;
  const isMostlyHeadings = known >= 4 || (known >= 2 && known > opening.length / 2);
  return isMostlyHeadings && !header.cells.slice(1).some(isAnyHeading);
}

export async function readSheet(job: Job, kind: RecordKind, timezone: string): Promise<Sheet> {
  const table = await openJobTable(job, kind.fields);
  if (isTransposed(table)) throw turnedOnItsSide();
  const mapping = mapColumns(job, table, kind.fields);
  confirmMapping(job, table, kind.fields, mapping);
  const mapped = Object.entries(kind.fields).flatMap(([name, field]) => {
    const column = mapping.get(name);
    return column ? { name, field, column } : [];
  });

  const cells = new CellReader(table, job.options, timezone);
  // Faults are reported when the cells are read again, for their values.
  const unreported = new Findings();
  const rows: Row[] = [];
  let cellCount = 0;
  for await (const batch of table.batches()) {
    await inTurns(batch.rows, (row) => {
      if (rows.push(row) > fileLimits.recordRows)
        throw overFileLimit(counted(fileLimits.recordRows, 'row'));
      if ((cellCount += row.cells.length) > fileLimits.recordCells)
        throw overFileLimit(counted(fileLimits.recordCells, 'cell'));
      for (const { field, column } of mapped) {
        unreported.attempt(
          () => field.codec.survey?.(cells.visit(row, column), cells),
          () => cells.cursor,
        );
      }
    });
    job.showProgress(batch.fraction / 4);
  }
  cells.settle();

  const spare = table.columns.filter((one) => !mapped.some(({ column }) => column === one));
  return { kind, table, rows, cells, mapped, spare };
}

function spareValuesIn({ cells }: Row, spare: Column[]) {
  const filled = spare.filter(({ index }) => (cells[index] ?? '') !== '');
  return Object.fromEntries(
    filled.map(({ name, index }) => [name.replace(sparePrefix, ''), textOf(cells[index])]),
  );
}

export function draftOf(row: Row, { kind, table, mapped, spare }: Sheet, pass: Pass): Draft {
  const { cells, findings, options } = pass;
  const values: Record<string, unknown> = {};
  const draft: Draft = { row: row.number, values };
  draft.isRefused = !findings.attempt(
    () => checkWidth(table, row),
    () => ({ row: row.number }),
  );
  if (draft.isRefused) return draft;

  if (kind.fields.asset && options.asset_id) values.asset_id = options.asset_id;
  if (kind.spareColumnsGoTo) values[kind.spareColumnsGoTo] = spareValuesIn(row, spare);
  for (const { name, field, column } of mapped) {
    const cell = cells.visit(row, column);
    const read = () => {
      const value = cell === '' ? undefined : field.codec.read(cell, pass, name);
      if (value !== undefined) values[field.key ?? name] = value;
    };
    if (!findings.attempt(read, () => ({ ...cells.cursor, field: name }))) draft.isRefused = true;
  }
  return draft;
}
