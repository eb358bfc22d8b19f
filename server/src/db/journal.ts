import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { Collection, SiteRecord } from '@icm/domain/api/collection';
import { versionMoved, type Signal } from '@icm/domain/sync/signals';
import { sql } from 'kysely';
import { asRows } from './batches';
import { busChannel, busMessage } from './bus';
import { changesBetween, valueOf } from './field-changes';
import type { RecordChange } from './observer';
import type { FieldChanges } from './tables';
import type { Transaction } from './transaction';

export interface Author {
  userId: string;
  action: string;
  actedAt: string;
}

const namingFields = ['name', 'title', 'display_name', 'device_id', 'number'];

/** As JSON, without the columns that all the entries of a write share. */
function auditEntry(
  collection: Collection | null,
  record: { id: string } | null,
  changes: FieldChanges,
  overruled?: Record<string, unknown>,
) {
  return JSON.stringify({
    id: randomUUID(),
    collection: collection?.name,
    record_id: record?.id,
    record_name: namingFields.map((field) => valueOf(record, field)).find(Boolean),
    changes,
    overruled,
  });
}

export const auditTextOf = (collection: Collection, changes: RecordChange<SiteRecord>[]) =>
  changes
    .map(({ before, after }) => auditEntry(collection, after, changesBetween(before, after)))
    .join();

/** Beyond this many new records at once, the audit log holds their count, not a copy of each. */
const mostCreationsAudited = 20;

/** What a write leaves behind besides its rows: sync entries, audit records and signals. */
export class Journal {
  /** Fields of this write that lost to newer edits. */
  readonly overruled: string[] = [];
  private readonly touched = new Map<string, Set<string>>();
  private readonly entries: string[] = [];
  private readonly messages: string[] = [];
  private version?: number;

  constructor(
    private readonly transaction: Transaction,
    readonly siteId: string,
    readonly now: string,
    readonly author?: Author,
  ) {}

  get hasAuditEntries() {
    return this.entries.length > 0;
  }

  /** Puts records into the change feed. Needed only after changing them with plain SQL. */
  touch({ name }: Collection, ids: Iterable<string>) {
    const touched = this.touched.get(name) ?? new Set();
    for (const id of ids) touched.add(id);
    if (touched.size > 0) this.touched.set(name, touched);
  }

  /** Given the record and not just its id, the entry can be searched for by the record's name. */
  audit(
    collection: Collection | null,
    record: { id: string } | string | null,
    changes: FieldChanges = {},
  ) {
    this.entries.push(
      auditEntry(collection, typeof record === 'string' ? { id: record } : record, changes),
    );
  }

  /** Tells every server process once this write has committed. The data must be under 7 KB. */
  signal<Data>(kind: Signal<Data>, data: Data) {
    this.messages.push(busMessage(this.siteId, kind, data));
  }

  record(collection: Collection, changes: RecordChange<SiteRecord>[], audit?: string) {
    this.touch(
      collection,
      changes.map(({ after }) => after.id),
    );
    if (!this.author) return;
    if (changes.length > mostCreationsAudited && changes.every(({ before }) => !before)) {
      return this.audit(collection, null, { created: { from: null, to: changes.length } });
    }
    this.entries.push(audit ?? auditTextOf(collection, changes));
  }

  /**
   * The fields of an edit that nobody has changed since its author acted. The audit log already
   * knows when each field changed, and it keeps the values that lose.
   */
  async newerWins<Fields extends object>(
    collection: Collection,
    current: { id: string },
    edit: Fields,
  ) {
    if (!this.author) return edit;
    const { rows: newer } = await sql<{ field: string }>`
      select distinct jsonb_object_keys(changes) as field from audit_log
      where site_id = ${this.siteId} and collection = ${collection.name}
        and record_id = ${current.id} and acted_at > ${this.author.actedAt}
    `.execute(this.transaction.db);

    const winners = new Map(Object.entries(edit));
    const overruled: Record<string, unknown> = {};
    for (const { field } of newer) {
      const value = valueOf(edit, field);
      if (winners.delete(field) && !isDeepStrictEqual(value, valueOf(current, field))) {
        overruled[field] = value;
        this.overruled.push(field);
      }
    }
    if (Object.keys(overruled).length > 0) {
      this.entries.push(auditEntry(collection, current, {}, overruled));
    }
    return Object.fromEntries(winners) as Partial<Fields>;
  }

  /** Writes out what has gathered. The site's version moves once, however often this is called. */
  async flush() {
    for (const [collection, ids] of this.touched) await this.writeChanges(collection, [...ids]);
    this.touched.clear();
    this.writeAudit(this.entries.splice(0));
    if (this.messages.length === 0) return;
    const messages = this.messages.splice(0);
    this.transaction.send(sql`select pg_notify(${busChannel}, unnest(${messages}::text[]))`);
  }

  private async nextVersion() {
    const { version } = await this.transaction.db
      .updateTable('site_versions')
      .set({ version: sql`version + 1` })
      .where('site_id', '=', this.siteId)
      .returning('version')
      .executeTakeFirstOrThrow();
    this.signal(versionMoved, { version });
    return version;
  }

  private async writeChanges(collection: string, ids: string[]) {
    const version = (this.version ??= await this.nextVersion());
    this.transaction.send(sql`
      with moved as (
        insert into collection_versions (site_id, collection, version)
        values (${this.siteId}, ${collection}, ${version})
        on conflict (site_id, collection) do update set version = excluded.version
      )
      insert into changes (site_id, collection, record_id, version)
      select ${this.siteId}, ${collection}, unnest(${ids}::uuid[]), ${version}
      on conflict (site_id, collection, record_id) do update set version = excluded.version`);
  }

  private writeAudit(entries: string[]) {
    if (!this.author || entries.length === 0) return;
    const { userId, action, actedAt } = this.author;
    const common = {
      site_id: this.siteId,
      at: this.now,
      acted_at: actedAt,
      user_id: userId,
      action,
    };
    const rows = asRows('audit_log', `[${entries.join()}]`, common);
    this.transaction.send(sql`insert into audit_log select * from ${rows}`);
  }
}
