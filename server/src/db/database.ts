import type { Clock } from '@icm/domain/time/clock';
import { toInstant } from '@icm/domain/time/durations';
import { Kysely, PostgresDialect, sql } from 'kysely';
import { Journal, type Author } from './journal';
import { KeyedQueue } from './keyed-queue';
import { migrate } from './migrate';
import type { Observer } from './observer';
import { createPool } from './pool';
import { SiteReader } from './site-reader';
import { SiteWriter } from './site-writer';
import type { GlobalTables, SiteTables } from './tables';

const poolSize = 12;

/** The way into one site's data. */
export interface SiteAccess {
  id: string;
  /** Reads from one consistent snapshot, without waiting for writers. */
  read<Result>(work: (site: SiteReader) => Promise<Result>): Promise<Result>;
  /**
   * Writes in one transaction under the site's lock. Alarms wait for that lock, so hash, parse
   * and call the network beforehand. With an author, the changes are audited.
   */
  write<Result>(work: (site: SiteWriter) => Promise<Result>, author?: Author): Promise<Result>;
}

export class Database {
  private readonly db: Kysely<SiteTables>;
  private readonly observers: Observer[] = [];
  /** Writers wait here, not on a connection, so that one busy site cannot fill the pool. */
  private readonly writers = new KeyedQueue();

  constructor(
    readonly url: string,
    private readonly clock: Clock,
  ) {
    this.db = new Kysely({ dialect: new PostgresDialect({ pool: createPool(url, poolSize) }) });
  }

  get global() {
    return this.db as unknown as Kysely<GlobalTables>;
  }

  site(id: string): SiteAccess {
    const now = () => toInstant(this.clock.now());
    return {
      id,
      read: (work) =>
        this.db
          .transaction()
          .setIsolationLevel('repeatable read')
          .setAccessMode('read only')
          .execute((transaction) => work(new SiteReader(transaction, id, now()))),
      write: (work, author) =>
        this.writers.run(id, () =>
          this.db.transaction().execute(async (transaction) => {
            await sql`select pg_advisory_xact_lock(hashtextextended(${id}, 0))`.execute(
              transaction,
            );
            const journal = new Journal(transaction, id, now(), author);
            const result = await work(new SiteWriter(transaction, journal, this.observers));
            await journal.flush();
            return result;
          }),
        ),
    };
  }

  async allSites(): Promise<SiteAccess[]> {
    const listed = await this.global.selectFrom('site_directory').select('site_id').execute();
    return listed.map(({ site_id }) => this.site(site_id));
  }

  addObservers(observers: Observer[]) {
    this.observers.push(...observers);
  }

  /** Does the work unless another server process is already doing work of this name. */
  unlessRunningElsewhere(name: string, work: () => Promise<void>): Promise<void> {
    const key = sql`hashtextextended(${name}, 1)`;
    return this.db.connection().execute(async (connection) => {
      const attempt = sql<{ locked: boolean }>`select pg_try_advisory_lock(${key}) as locked`;
      if (!(await attempt.execute(connection)).rows[0]?.locked) return;
      try {
        await work();
      } finally {
        await sql`select pg_advisory_unlock(${key})`.execute(connection);
      }
    });
  }

  migrate() {
    return migrate(this.db);
  }

  close() {
    return this.db.destroy();
  }
}
