import type { Collection, SiteRecord } from '@icm/domain/api/collection';
import { id } from '@icm/domain/api/fields';
import type { RawBuilder } from 'kysely';
import type { z } from 'zod';
import type { SiteReader } from '../../db/site-reader';
import type { NewRecord } from '../../db/site-writer';
import type { CsvCell } from '../../files/csv';
import { CellError, quoted } from '../../tables/rows';
import type { Directory } from './directory';
import type { Field } from './field';
import type { Pass } from './job';

/** A row on its way to being a record. */
export interface Draft<Row = SiteRecord> {
  row: number;
  /** What the row says. A blank cell says nothing. */
  values: Partial<Row>;
  /** The record that the row stands for, if the site has it already. */
  existing?: Row;
  isRefused?: boolean;
}

/** Something by which a row and a record are known to be the same. */
export interface Identity<Row> {
  field: string;
  of(record: Partial<Row>): (string | null | undefined)[];
  /** Whether two records may share it: never, if each has its own id, or freely. */
  shared: 'never' | 'with ids' | 'freely';
}

/** Runs a step for each row that is not refused yet, and refuses those for which it throws. */
export type EachDraft<Row> = (
  step: (draft: Draft<Row>) => unknown,
  field?: string,
) => Promise<void>;

export interface NewRecords {
  collection: Collection;
  records: Partial<SiteRecord>[];
}

export const newRecords = <Row extends SiteRecord>(
  collection: Collection<Row>,
  records: NoInfer<NewRecord<Row>>[],
): NewRecords => ({ collection, records });

/** All that import and export need to know of one kind of record. */
export interface RecordKind<Row extends SiteRecord = SiteRecord, Input = unknown> {
  collection: Collection<Row>;
  /** The input of the ordinary command that adds one. */
  schema: z.ZodType<Input>;
  refersTo: Collection[];
  fields: Record<string, Field>;
  /** The member that takes the columns which feed no field. */
  spareColumnsGoTo?: string;
  /** Members whose change another feature may refuse. */
  guarded?: string[];
  /** Tried in this order, after the record's own id. */
  identities: Identity<Row>[];
  /** The rows of the template, by field. */
  examples: Record<string, CsvCell>[];
  nameOf(record: Partial<Row>, directory: Directory): (string | null | undefined)[];
  /** Works out what takes more than one cell. */
  complete?(each: EachDraft<Row>, pass: Pass): Promise<void>;
  /** The records that the rows could stand for. By default, all the live ones. */
  candidates?(site: SiteReader, rows: Partial<Row>[]): Promise<Row[]>;
  /** Finishes and checks the rows, once each has its id and knows its record. */
  reconcile?(
    each: EachDraft<Row>,
    pass: Pass,
    all: { stored: Row[]; drafts: Draft<Row>[] },
  ): Promise<void>;
  /** What to store for the new rows. By default, their inputs as they are. */
  recordsFor?(inputs: Input[], pass: Pass, site: SiteReader): Promise<NewRecords[]>;
  /** What an export reads, where that is more than the collection's columns. */
  exportedColumns?: RawBuilder<unknown>;
  /** Values of fields that are not stored as they are written. */
  derived?(record: Row, directory: Directory): object;
}

const isId = (text: unknown) => id.safeParse(text).success;

/** Exports carry each record's id, so that a record is still known after its name was edited. */
const idField: Field = {
  label: 'ID from an export',
  fits: isId,
  isFromExport: true,
  codec: {
    read(cell) {
      if (isId(cell)) return id.parse(cell);
      throw new CellError(
        `${quoted(cell)} is not an id from an export. Leave it blank for a new record.`,
      );
    },
  },
};

export const recordKind = <Row extends SiteRecord, Input>(kind: RecordKind<Row, Input>) =>
  ({ ...kind, fields: { ...kind.fields, id: idField } }) as unknown as RecordKind;

/** Marks a spare column whose heading would otherwise be taken for a field's. */
export const sparePrefix = 'attribute: ';

/** Gives the cell that a file has for each field of a record. */
export function cellsOf(kind: RecordKind, record: SiteRecord, directory: Directory) {
  const values: Record<string, unknown> = { ...record, ...kind.derived?.(record, directory) };
  return (name: string, { key = name, codec }: Field): CsvCell => {
    const value = values[key] ?? null;
    return value !== null && codec.write ? codec.write(value, directory) : (value as CsvCell);
  };
}

export const exportedFields = ({ fields }: RecordKind) =>
  Object.entries(fields).filter(([, field]) => !field.isImportOnly);

export const templateHeader = (kind: RecordKind) =>
  exportedFields(kind).flatMap(([name, field]) => (field.isFromExport ? [] : name));
