import { Kysely, PostgresDialect, type PostgresPoolClient, type RawBuilder } from 'kysely';
import type pg from 'pg';
import type { SiteTables } from './tables';

/**
 * A transaction whose statements can leave without waiting for one another's answers, which those
 * of Kysely's own cannot. On a busy server every wait lasts a whole turn of the event loop.
 */
export class Transaction {
  readonly db: Kysely<SiteTables>;
  private isOpen = true;
  /** Of a statement that nobody waited for. */
  private failure?: Error;

  private constructor(private readonly client: pg.PoolClient) {
    const lent = {
      query: (text: string, values: unknown[]) => this.query(text, values),
      release: () => undefined,
    } as unknown as PostgresPoolClient;
    const pool = { connect: () => Promise.resolve(lent), end: () => Promise.resolve() };
    this.db = new Kysely({ dialect: new PostgresDialect({ pool }) });
  }

  static async run<Result>(
    pool: pg.Pool,
    mode: string,
    work: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    const client = await pool.connect();
    const transaction = new Transaction(client);
    let isBroken = false;
    try {
      transaction.post(`begin ${mode}`);
      const result = await work(transaction);
      await transaction.commit();
      return result;
    } catch (error) {
      transaction.isOpen = false;
      await client.query('rollback').catch(() => (isBroken = true));
      throw error;
    } finally {
      client.release(isBroken);
    }
  }

  /** Runs a statement in its turn, without waiting. If it fails, so does the transaction. */
  send(statement: RawBuilder<unknown>) {
    const { sql, parameters } = statement.compile(this.db);
    this.post(sql, [...parameters]);
  }

  /** The statement leaves at once, so PostgreSQL works on it until the caller needs the rows. */
  async rowsOf<Row>(statement: RawBuilder<Row>): Promise<Row[]> {
    const { sql, parameters } = statement.compile(this.db);
    return (await this.query(sql, [...parameters])).rows as Row[];
  }

  private connection() {
    // By now the connection may be in another transaction, or in none.
    if (!this.isOpen) throw new Error('The transaction has ended.');
    if (this.failure) throw this.failure;
    return this.client;
  }

  private post(text: string, values: unknown[] = []) {
    this.connection().query(text, values, (error: Error | null) => {
      if (error) this.failure ??= error;
    });
  }

  private async query(text: string, values?: unknown[]) {
    try {
      const answer = await this.connection().query(text, values);
      if (!this.failure) return answer;
    } catch (error) {
      if (!this.failure) throw error;
    }
    throw this.failure;
  }

  private async commit() {
    const answer = this.query('commit');
    this.isOpen = false;
    // This is how PostgreSQL answers when the work has swallowed a statement's error.
    if ((await answer).command !== 'COMMIT') throw new Error('The transaction was rolled back.');
  }
}
