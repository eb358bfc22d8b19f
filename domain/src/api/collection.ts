import { z } from 'zod';
import type { Roles } from './access';
import { endpoint } from './endpoint';
import { byId, flag, id, instant } from './fields';

export const siteRecord = z.object({ id, site_id: id, created_at: instant, updated_at: instant });
export type SiteRecord = z.infer<typeof siteRecord>;

/** A kind of record: a table on the server, a REST collection and a part of the change feed. */
export interface Collection<Row extends SiteRecord = SiteRecord> {
  /** The table's name. */
  name: string;
  noun: string;
  path: string;
  schema: z.ZodType<Row>;
  /** The columns that leave the server. The table may have private ones too. */
  fields: string[];
  readers: Roles;
  /** Whether deleting only sets `deleted_at`, so that history keeps its names. */
  keepsDeleted: boolean;
  /** The time by which the REST collection is listed. */
  sortedBy: string;
  /** Fields that the REST collection can be filtered on, by equality. */
  filters: Record<string, z.ZodType>;
}

export function collection<Schema extends z.ZodObject & z.ZodType<SiteRecord>>(definition: {
  name: string;
  noun: string;
  schema: Schema;
  readers: Roles;
  sortedBy?: keyof z.output<Schema> & string;
  filters?: (keyof z.output<Schema> & string)[];
}): Collection<z.output<Schema>> {
  const shape: Record<string, z.ZodType> = definition.schema.shape;
  const filters = Object.entries(shape).filter(([field]) => definition.filters?.includes(field));
  return {
    ...definition,
    schema: definition.schema as z.ZodType as z.ZodType<z.output<Schema>>,
    path: `/api/${definition.name.replaceAll('_', '-')}`,
    fields: Object.keys(shape),
    keepsDeleted: 'deleted_at' in shape,
    sortedBy: definition.sortedBy ?? 'created_at',
    filters: Object.fromEntries(filters.map(([field, schema]) => [field, schema.optional()])),
  };
}

export function isLive(record: object): boolean {
  return !('deleted_at' in record) || record.deleted_at === null;
}

export const paging = z.object({
  limit: z.coerce.number<number>().int().min(1).max(1000).default(100),
  after: z.string().max(300).optional(),
});

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), next: z.string().nullable() });

const listQuery = paging.extend({ include_deleted: flag.optional() }).loose();

export function listOf<Row extends SiteRecord>(records: Collection<Row>) {
  return endpoint({
    name: `${records.name}.list`,
    summary: `List ${records.noun} records`,
    method: 'GET',
    path: records.path,
    access: records.readers,
    input: listQuery.extend(records.filters) as z.ZodType as typeof listQuery,
    output: pageOf(records.schema),
  });
}

export function oneOf<Row extends SiteRecord>(records: Collection<Row>) {
  return endpoint({
    name: `${records.name}.get`,
    summary: `Read one ${records.noun}`,
    method: 'GET',
    path: `${records.path}/:id`,
    access: records.readers,
    input: byId,
    output: records.schema,
  });
}
