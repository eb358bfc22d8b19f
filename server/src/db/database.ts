import type { Socket } from 'node:net';
import type { Clock } from '@icm/domain/time/clock';
import { toInstant } from '@icm/domain/time/durations';
import { Kysely, PostgresDialect, sql } from 'kysely';
import type pg from 'pg';
import { Journal, type Author } from './journal';
import { KeyedQueue } from './keyed-queue';
import { migrate } from './migrate';
import type { Observer } from './observer';
import { createPool, longestSilenceMs } from './pool';
import { SiteReader } from './site-reader';
import { SiteWriter } from './site-writer';
import type { GlobalTables, SiteTables } from './tables';
import { Transaction } from './transaction';

const poolSizes = { general: 10, writers: 8 };

/** A person is waiting, so a command goes next. Another writer then goes before the next command. */
const commandPriority = 1;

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
  private readonly pool: pg.Pool;
  /** Apart from the rest, so that no number of slow reads can keep an alarm from its commit. */
  private readonly writersPool: pg.Pool;
  private readonly sockets = new Set<Socket>();
  private readonly observers: Observer[] = [];
  private readonly preludes: ((site: SiteWriter) => Promise<void>)[] = [];
  /** Writers wait here, not on a connection, so that one busy site cannot fill the pool. */
  private readonly writers = new KeyedQueue();
  /** People's commands join the writers one at a time, so a flood of them cannot hold up alarms. */
  private readonly commands = new KeyedQueue();

  constructor(
    readonly url: string,
    private readonly clock: Clock,
  ) {
    this.pool = createPool(url, poolSizes.general, this.sockets);
    this.writersPool = createPool(url, poolSizes.writers, this.sockets);
    this.db = new Kysely({ dialect: new PostgresDialect({ pool: this.pool }) });
  }

  get global() {
    return this.db as unknown as Kysely<GlobalTables>;
  }

  private now() {
    return toInstant(this.clock.now());
  }

  site(id: string): SiteAccess {
    return {
      id,
      read: (work) =>
        Transaction.run(this.pool, 'isolation level repeatable read, read only', (transaction) =>
          work(new SiteReader(transaction, id, this.now())),
        ),
      write: (work, author) => {
        const write = () => this.underLock(id, () => Promise.resolve(), work, author);
        if (!author) return this.writers.run(id, write);
        return this.commands.run(id, () => this.writers.run(id, write, commandPriority));
      },
    };
  }

  /** A site's `write`, whose first reads queue behind the lock without waiting for its answer. */
  readThenWrite<First, Result>(
    id: string,
    read: (site: SiteReader) => Promise<First>,
    work: (site: SiteWriter, first: First) => Promise<Result>,
  ) {
    return this.writers.run(id, () => this.underLock(id, read, work));
  }

  private underLock<First, Result>(
    id: string,
    read: (site: SiteReader) => Promise<First>,
    work: (site: SiteWriter, first: First) => Promise<Result>,
    author?: Author,
  ) {
    return Transaction.run(
      this.writersPool,
      'isolation level read committed',
      async (transaction) => {
        const [, first] = await Promise.all([
          transaction.rowsOf(sql`select pg_advisory_xact_lock(hashtextextended(${id}, 0))`),
          read(new SiteReader(transaction, id, this.now())),
        ]);
        const journal = new Journal(transaction, id, this.now(), author);
        const site = new SiteWriter(transaction, journal, this.observers);
        for (const prelude of this.preludes) await prelude(site);
        const result = await work(site, first);
        await journal.flush();
        return result;
      },
    );
  }

  async allSites(): Promise<SiteAccess[]> {
    const listed = await this.global.selectFrom('site_directory').select('site_id').execute();
    return listed.map(({ site_id }) => this.site(site_id));
  }

  addObservers(observers: Observer[]) {
    this.observers.push(...observers);
  }

  /** Adds work to the start of every write, inside its transaction and lock. */
  beforeEachWrite(prelude: (site: SiteWriter) => Promise<void>) {
    this.preludes.push(prelude);
  }

  /**
   * Does the work unless another server process is already doing work of this name. The lock is
   * a transaction's, so PostgreSQL takes it from a process that falls silent. A session's lock
   * would outlast a machine's loss of power by hours.
   */
  unlessRunningElsewhere(name: string, work: () => Promise<void>): Promise<void> {
    return this.db.transaction().execute(async (transaction) => {
      // A statement with parameters keeps its snapshot until the next one, and no row that is
      // updated meanwhile, anywhere in the database, could have its space used again.
      const attempt = sql<{ locked: boolean }>`
        select pg_try_advisory_xact_lock(hashtextextended(${sql.lit(name)}, 1)) as locked`;
      if (!(await attempt.execute(transaction)).rows[0]?.locked) return;
      // A lost connection is reported by the commit.
      const showLife = () => void sql`select 1`.execute(transaction).catch(() => undefined);
      const timer = setInterval(showLife, longestSilenceMs / 3);
      try {
        await work();
      } finally {
        clearInterval(timer);
      }
    });
  }

  /**
   * Fails all work in hand. TCP would wait a quarter of an hour for a machine that has vanished,
   * and a site's alarms would queue behind that write though a standby had long taken over.
   */
  dropConnections() {
    this.sockets.forEach((socket) => socket.destroy());
  }

  migrate() {
    return migrate(this.db);
  }

  async close() {
    const open = [this.pool, this.writersPool].filter(({ ending }) => !ending);
    await Promise.all(open.map((pool) => pool.end()));
  }
}
