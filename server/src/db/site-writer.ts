import { randomUUID } from 'node:crypto';
import type { Collection, SiteRecord } from '@icm/domain/api/collection';
import { sql, type Kysely, type RawBuilder } from 'kysely';
import { asRows, updatesOf, type Additions, type Updates } from './batches';
import { changesBetween, definedFields } from './field-changes';
import type { Journal } from './journal';
import type { Observer, RecordChange } from './observer';
import { columnsOf, SiteReader, type Delete, type SiteTable, type Update } from './site-reader';
import type { GlobalTables } from './tables';
import type { Transaction } from './transaction';

type NullableField<Row> = {
  [Field in keyof Row]: null extends Row[Field] ? Field : never;
}[keyof Row];

/** What a new record needs. Its id is optional, and a field that can be null defaults to it. */
export type NewRecord<Row extends SiteRecord> = Omit<Row, keyof SiteRecord | NullableField<Row>> &
  Partial<Row>;

export type Patch<Row> = Partial<Row> & { id: string };

/**
 * Writes one site's rows. Records of a collection go through `insert`, `update`, `edit` and
 * `remove`, which feed sync, the audit log and observers. The query builders are for other tables.
 */
export class SiteWriter extends SiteReader {
  constructor(
    transaction: Transaction,
    readonly journal: Journal,
    private readonly observers: Observer[],
  ) {
    super(transaction, journal.siteId, journal.now);
  }

  /** When the person acted, which for offline work is earlier than `now`. */
  get actedAt(): string {
    return this.journal.author?.actedAt ?? this.now;
  }

  /** The look-up tables, inside this transaction. */
  get global() {
    return this.db as unknown as Kysely<GlobalTables>;
  }

  /** Runs a statement in its turn, without waiting for it. If it fails, so does the write. */
  send(statement: RawBuilder<unknown>) {
    this.transaction.send(statement);
  }

  insertInto<Table extends SiteTable>(table: Table) {
    return this.db.insertInto(table);
  }

  updateTable<Table extends SiteTable>(table: Table) {
    return (this.db.updateTable(table) as unknown as Update<Table>).where(this.owns(table));
  }

  deleteFrom<Table extends SiteTable>(table: Table) {
    return (this.db.deleteFrom(table) as unknown as Delete<Table>).where(this.owns(table));
  }

  async insert<Row extends SiteRecord>(
    collection: Collection<Row>,
    values: NoInfer<NewRecord<Row>>,
  ) {
    return (await this.insertMany(collection, [values]))[0] as Row;
  }

  async insertMany<Row extends SiteRecord>(
    collection: Collection<Row>,
    values: NoInfer<NewRecord<Row>>[],
  ) {
    if (values.length === 0) return [];
    const stamps = { site_id: this.id, updated_at: this.now };
    const rows = values.map((row) => ({
      ...row,
      ...stamps,
      id: row.id ?? randomUUID(),
      created_at: row.created_at ?? this.actedAt,
    }));
    const records = await this.query(sql<Row>`
      insert into ${sql.table(collection.name)} select * from ${asRows(collection.name, JSON.stringify(rows))}
      returning ${columnsOf(collection)}`);
    await this.announce(
      collection,
      records.map((after) => ({ before: null, after })),
    );
    return records;
  }

  /** Unlike `insertMany`, it reads nothing back. */
  async insertBatch<Row extends SiteRecord>({ collection, records, json }: Additions<Row>) {
    const { name } = collection;
    const stamps = { site_id: this.id, created_at: this.actedAt, updated_at: this.now };
    await this.query(
      sql`insert into ${sql.table(name)} select * from ${asRows(name, json, stamps)}`,
    );
    const stamped = (row: Row) =>
      Object.assign(row, stamps, { created_at: row.created_at || stamps.created_at });
    await this.announce(
      collection,
      records.map((row) => ({ before: null, after: stamped(row) })),
    );
  }

  /** Sets fields whatever was done to them since. For what a person typed, use `edit`. */
  async update<Row extends SiteRecord>(collection: Collection<Row>, patch: NoInfer<Patch<Row>>) {
    return (await this.updateMany(collection, [patch]))[0] as Row;
  }

  async updateMany<Row extends SiteRecord>(
    collection: Collection<Row>,
    patches: NoInfer<Patch<Row>>[],
  ) {
    if (patches.length === 0) return [];
    const stored = await this.findMany(
      collection,
      patches.map(({ id }) => id),
    );
    const updates = updatesOf(collection, stored, patches);
    await this.updateBatch(updates);
    return updates.records;
  }

  /** `audit` is the `auditTextOf` the changes, for a caller that has made it beforehand. */
  async updateBatch<Row extends SiteRecord>(updates: Updates<Row>, audit?: string) {
    const { collection, changes, columns, json } = updates;
    if (changes.length === 0) return;
    const { name } = collection;
    const ids = changes.map(({ after }) => Object.assign(after, { updated_at: this.now }).id);
    const assignments = columns.map(
      (column) => sql`${sql.id(column)} = ${sql.id('patched', column)}`,
    );
    await this.query(sql`
      update ${sql.table(name)} set updated_at = ${this.now}, ${sql.join(assignments)}
      from ${asRows(name, json)} as patched
      where ${this.owns(name)} and ${sql.id(name, 'id')} = patched.id
        and ${sql.id(name, 'id')} = any(${ids}::uuid[])`);
    await this.announce(collection, changes, audit);
  }

  /** Applies a person's edit field by field, leaving alone what someone changed more recently. */
  async edit<Row extends SiteRecord>(collection: Collection<Row>, patch: NoInfer<Patch<Row>>) {
    const current = await this.getLive(collection, patch.id);
    const winners = await this.journal.newerWins(
      collection,
      current,
      definedFields(collection, patch),
    );
    return this.update(collection, { ...winners, id: patch.id } as Patch<Row>);
  }

  async remove<Row extends SiteRecord>(collection: Collection<Row>, id: string): Promise<Row> {
    const record = await this.getLive(collection, id);
    if (collection.keepsDeleted)
      return this.update(collection, { ...record, deleted_at: this.now });

    const table = sql.table(collection.name);
    await this.query(sql`delete from ${table} where ${this.owns(collection.name)} and id = ${id}`);
    this.journal.touch(collection, [id]);
    this.journal.audit(collection, record, changesBetween(record, null));
    return record;
  }

  private async announce<Row extends SiteRecord>(
    collection: Collection<Row>,
    changes: RecordChange<Row>[],
    audit?: string,
  ) {
    this.journal.record(collection, changes, audit);
    for (const observer of this.observers) {
      if (observer.collection.name === collection.name) await observer.react(this, changes);
    }
  }
}
