import type { SiteRecord } from '@icm/domain/api/collection';
import type { Example } from '@icm/domain/imports/report';
import { valueOf } from '../../db/field-changes';
import type { CsvCell } from '../../files/csv';
import type { Directory } from './directory';
import { labelOf } from './mapping';
import { cellsOf, exportedFields, type Draft, type RecordKind } from './record-kind';

const shown = (cell: CsvCell) =>
  cell && typeof cell === 'object' ? cell.decimal : String(cell ?? '');

function textsOf(kind: RecordKind, record: SiteRecord, directory: Directory) {
  const cellFor = cellsOf(kind, record, directory);
  const spare = valueOf(record, kind.spareColumnsGoTo ?? '') as Record<string, string> | null;
  return new Map([
    ...Object.entries(spare ?? {}),
    ...exportedFields(kind).map(
      ([name, field]) => [labelOf(name, field), shown(cellFor(name, field))] as const,
    ),
  ]);
}

/** A line of the preview: the record that a row adds, or what it changes in one. */
export function exampleOf(
  kind: RecordKind,
  { row, existing }: Draft,
  record: SiteRecord,
  directory: Directory,
): Example {
  const name = kind.nameOf(record, directory).filter(Boolean).join(' · ');
  if (!existing) return { row, name, changes: null };
  const before = textsOf(kind, existing, directory);
  const changes = [...textsOf(kind, record, directory)]
    .map(([field, to]) => ({ field, from: before.get(field) ?? '', to }))
    .filter(({ from, to }) => from !== to);
  return { row, name, changes };
}
