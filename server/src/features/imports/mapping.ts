import { fileRefused, rowError, unreadableFile } from '@icm/domain/problems/imports';
import { inWords } from '@icm/domain/text/in-words';
import { quoted, squashed, type Cell } from '../../tables/rows';
import { openTable, type Column, type Table } from '../../tables/table';
import type { Job } from './job';

/** The headings under which a field's column is found. Lists are separated by commas. */
export interface Heading {
  label?: string;
  isRequired?: boolean;
  /** Only exports have it, so a person is not asked for its column. */
  isFromExport?: boolean;
  /** Other names of the field in this API. */
  also?: string;
  /** What other systems call it, likeliest first. These are only suggested. */
  like?: string;
  /** A field whose column is suggested for this one too, if it finds none of its own. */
  orElse?: string;
  /** Whether a column's first value could be this field's. */
  fits?: (example: string) => boolean;
}

export type Headings = Record<string, Heading>;
export type Mapping = Map<string, Column>;

const listed = (names?: string) => names?.split(', ') ?? [];
const ownNames = (field: string, { also }: Heading) => [field, ...listed(also)];

export const labelOf = (field: string, heading?: Heading) => heading?.label ?? inWords(field);

export function headingTestFor(...all: Headings[]) {
  const names = all
    .flatMap((headings) => Object.entries(headings))
    .flatMap(([field, heading]) => [...ownNames(field, heading), ...listed(heading.like)]);
  const known = new Set(names.map(squashed));
  return (cell: Cell) => known.has(squashed(cell));
}

export async function openJobTable({ path, options, layout }: Job, headings: Headings) {
  const table = await openTable(path, options, headingTestFor(headings));
  const columns = table.columns.map(({ name, example }) => ({ name, example }));
  Object.assign(layout, { sheets: table.sheets, sheet: table.sheet, columns });
  return table;
}

/** What the `map.<field>` options say. A blank one gives its field no column. */
function chosenColumns({ options }: Job, { columns }: Table, headings: Headings) {
  const chosen = new Map<string, Column | undefined>();
  for (const [parameter, value] of Object.entries(options)) {
    if (!parameter.startsWith('map.')) continue;
    const [name, wanted] = [parameter.slice('map.'.length), String(value)];
    const [field] =
      Object.entries(headings).find((entry) => ownNames(...entry).includes(name)) ?? [];
    if (!field) {
      throw unreadableFile(
        `There is no field ${quoted(name)}. There are: ${Object.keys(headings).join(', ')}.`,
      );
    }
    const column =
      columns.find((one) => one.name.toLowerCase() === wanted.toLowerCase()) ??
      columns.find((one) => squashed(wanted) && squashed(one.name) === squashed(wanted));
    if (wanted && !column)
      throw unreadableFile(`The file has no column ${quoted(wanted)}.`, { field });
    chosen.set(field, column);
  }
  return chosen;
}

/** Gives each field the column that was chosen for it, or else the one of its own name. */
export function mapColumns(job: Job, table: Table, headings: Headings): Mapping {
  const chosen = chosenColumns(job, table, headings);
  const mapping: Mapping = new Map();
  chosen.forEach((column, field) => column && mapping.set(field, column));
  const open = () =>
    Object.entries(headings).filter(([field]) => !chosen.has(field) && !mapping.has(field));
  const named = (name: string, { fits }: Heading) =>
    table.columns.filter(
      ({ heading, example }) => squashed(heading) === squashed(name) && (fits?.(example) ?? true),
    );

  for (const [field, heading] of open()) {
    const [column, twin] = named(field, heading);
    if (twin && !job.options.suggest) {
      throw unreadableFile(`Two columns are named ${quoted(twin.heading)}. Choose one.`, { field });
    }
    if (column) mapping.set(field, column);
  }
  for (const list of job.options.suggest ? (['also', 'like'] as const) : (['also'] as const)) {
    for (const [field, heading] of open()) {
      const column = listed(heading[list])
        .flatMap((name) => named(name, heading))
        .find((one) => (one.example || list === 'also') && ![...mapping.values()].includes(one));
      if (column) mapping.set(field, column);
    }
  }
  for (const [field, { orElse = '' }] of job.options.suggest ? open() : []) {
    const column = mapping.get(orElse);
    if (column) mapping.set(field, column);
  }
  return mapping;
}

/** Puts the mapping in the report, and refuses one that leaves out a required field. */
export function confirmMapping(
  { layout, options }: Job,
  { header }: Table,
  headings: Headings,
  mapping: Mapping,
) {
  const offered = Object.entries(headings).filter(
    ([field, { isFromExport }]) => !isFromExport || mapping.has(field) || `map.${field}` in options,
  );
  layout.mapping = offered.map(([field, heading]) => ({
    field,
    label: labelOf(field, heading),
    required: heading.isRequired ?? false,
    column: mapping.get(field)?.name ?? null,
  }));
  const errors = layout.mapping
    .filter(
      ({ field, required, column }) =>
        required && !column && !(field === 'asset' && options.asset_id),
    )
    .map(({ field }) =>
      rowError(
        `No column is named "${field}". Choose the column that holds it${field === 'asset' ? ', or one asset for every row' : ''}.`,
        { field, row: header.number },
      ),
    );
  if (errors.length > 0) throw fileRefused({ errors });
}
