import { day } from '@icm/domain/time/durations';
import { sql, type Kysely } from 'kysely';
import pg from 'pg';
import type { Database } from '../../db/database';
import type { GlobalTables } from '../../db/tables';
import { dayOf } from './ranges';

const partitionCount = 3;
const lockNotAvailable = '55P03';

/** The partition that takes the readings which arrive at this time. */
export const turnOn = (now: number) => dayOf(now) % partitionCount;

/**
 * Once packing and vacuum have emptied tomorrow's partition, gives back the space of its index,
 * which vacuum never shrinks. It does not wait for the lock, because ingest would queue behind it
 * for as long as a backup runs.
 */
export async function renewNextPartition({ global }: Database, now: number) {
  const name = `sensor_readings_${turnOn(now + day)}`;
  const isDue = async (db: Kysely<GlobalTables>) => {
    const check = sql<{ due: boolean }>`
      select pg_relation_size(${name}) = 0
        and pg_indexes_size(${name}) > current_setting('block_size')::int as due`;
    return (await check.execute(db)).rows[0]?.due;
  };
  if (!(await isDue(global))) return;

  try {
    await global.transaction().execute(async (transaction) => {
      await sql`lock table ${sql.table(name)} nowait`.execute(transaction);
      if (await isDue(transaction)) await sql`truncate ${sql.table(name)}`.execute(transaction);
    });
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== lockNotAvailable) throw error;
  }
}
