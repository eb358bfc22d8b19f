import pg from 'pg';
import { connectionSettings, longestSilenceMs } from '../../db/pool';

/**
 * Decides which process holds each broker. The locks belong to one database connection, so
 * PostgreSQL frees them as soon as the process dies, or once it has been silent for too long.
 */
export class BrokerLocks {
  private session?: Promise<pg.Client>;
  private readonly held = new Set<string>();

  constructor(private readonly databaseUrl: string) {}

  /** Whether this process has the lock, which it takes if it is free. */
  async hold(key: string) {
    if (this.held.has(key)) return true;
    const client = await (this.session ??= this.connect());
    const { rows } = await client.query<{ taken: boolean }>(
      'select pg_try_advisory_lock(hashtextextended($1, 2)) as taken',
      [key],
    );
    if (rows[0]?.taken) this.held.add(key);
    return this.held.has(key);
  }

  async release(key: string) {
    if (!this.held.delete(key)) return;
    await (await this.session)?.query('select pg_advisory_unlock(hashtextextended($1, 2))', [key]);
  }

  async close() {
    const client = await this.session?.catch(() => undefined);
    await client?.end();
  }

  private async connect() {
    const settings = connectionSettings(this.databaseUrl);
    const client = new pg.Client({ ...settings, query_timeout: longestSilenceMs / 2 });
    const giveUp = () => void client.end();
    const showLife = () => void client.query('select 1').catch(giveUp);
    const timer = setInterval(showLife, longestSilenceMs / 3);
    client.on('error', giveUp).once('end', () => {
      clearInterval(timer);
      this.session = undefined;
      this.held.clear();
    });
    try {
      await client.connect();
      await client.query(`set idle_session_timeout = ${longestSilenceMs}`);
      return client;
    } catch (error) {
      giveUp();
      throw error;
    }
  }
}
