import { isLive, type Collection, type SiteRecord } from '@icm/domain/api/collection';
import { notFound } from '@icm/domain/problems/general';
import { sites } from '@icm/domain/sites/site';
import {
  sql,
  type DeleteQueryBuilder,
  type DeleteResult,
  type RawBuilder,
  type SelectQueryBuilder,
  type UpdateQueryBuilder,
  type UpdateResult,
} from 'kysely';
import type { SiteTables } from './tables';
import type { Transaction } from './transaction';

export type SiteTable = keyof SiteTables;
export type Select<Table extends SiteTable> = SelectQueryBuilder<SiteTables, Table, object>;
export type Update<Table extends SiteTable> = UpdateQueryBuilder<
  SiteTables,
  Table,
  Table,
  UpdateResult
>;
export type Delete<Table extends SiteTable> = DeleteQueryBuilder<SiteTables, Table, DeleteResult>;

export const columnsOf = ({ name, fields }: Collection) =>
  sql.join(fields.map((field) => sql.id(name, field)));

/** Reads one site's rows. Joins and raw SQL have to match on `site_id` themselves. */
export class SiteReader {
  constructor(
    protected readonly transaction: Transaction,
    readonly id: string,
    /** When the transaction began, by the server's clock. */
    readonly now: string,
  ) {}

  protected get db() {
    return this.transaction.db;
  }

  protected owns(table: string) {
    return sql<boolean>`${sql.id(table, 'site_id')} = ${this.id}`;
  }

  selectFrom<Table extends SiteTable>(table: Table) {
    return (this.db.selectFrom(table) as unknown as Select<Table>).where(this.owns(table));
  }

  query<Row>(statement: RawBuilder<Row>): Promise<Row[]> {
    return this.transaction.rowsOf(statement);
  }

  /** The site's records that meet a condition. `tail` takes an ORDER BY or a LIMIT. */
  where<Row extends SiteRecord>(
    collection: Collection<Row>,
    condition: RawBuilder<unknown>,
    tail = sql``,
  ) {
    return this.query(sql<Row>`
      select ${columnsOf(collection)} from ${sql.table(collection.name)}
      where ${this.owns(collection.name)} and (${condition}) ${tail}`);
  }

  findMany<Row extends SiteRecord>(collection: Collection<Row>, ids: readonly string[]) {
    return this.where(collection, sql`id = any(${ids}::uuid[])`);
  }

  async find<Row extends SiteRecord>(
    collection: Collection<Row>,
    id: string,
  ): Promise<Row | undefined> {
    return (await this.where(collection, sql`id = ${id}`))[0];
  }

  /** The record, deleted or not, or a 404 that names the input `field` which referred to it. */
  async get<Row extends SiteRecord>(collection: Collection<Row>, id: string, field?: string) {
    const record = await this.find(collection, id);
    if (!record) throw notFound(collection.noun, field);
    return record;
  }

  async getLive<Row extends SiteRecord>(collection: Collection<Row>, id: string, field?: string) {
    const record = await this.get(collection, id, field);
    if (!isLive(record)) throw notFound(collection.noun, field);
    return record;
  }

  async timezone(): Promise<string> {
    return (await this.get(sites, this.id)).timezone;
  }

  async version(): Promise<number> {
    const row = await this.selectFrom('site_versions').select('version').executeTakeFirst();
    return row?.version ?? 0;
  }

  /** A number that moves whenever one of these collections changes, to check a cache against. */
  async versionOf(collections: Collection[]): Promise<number> {
    const names = collections.map(({ name }) => name);
    const rows = await this.selectFrom('collection_versions')
      .select('version')
      .where('collection', 'in', names)
      .execute();
    return Math.max(0, ...rows.map(({ version }) => version));
  }
}
