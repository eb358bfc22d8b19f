import { day, toInstant } from '@icm/domain/time/durations';
import { sql } from 'kysely';
import type { Sweep } from '../../jobs/sweeps';

const keptMs = 30 * day;
const mostAtOnce = 2000;

/** Forgets old notices and tasks, a few at a time so that the site's lock is held briefly. */
export const retentionSweep: Sweep = {
  name: 'forget old notices',
  lane: 'upkeep',
  async run(access, now) {
    const isOld = sql`site_id = ${access.id} and created_at < ${toInstant(now - keptMs)}`;
    // The next notice takes its position from the newest, so that one always stays.
    const newest = sql`(select max(position) from notices where site_id = ${access.id})`;
    const expired = { tasks: isOld, notices: sql`${isOld} and position < ${newest}` };

    for (const [name, condition] of Object.entries(expired)) {
      const table = sql.table(name);
      const found = await access.read((site) =>
        site.query(
          sql<{ id: string }>`select id from ${table} where ${condition} limit ${mostAtOnce}`,
        ),
      );
      if (found.length === 0) continue;
      const ids = found.map(({ id }) => id);
      await access.write((site) =>
        site.query(sql`delete from ${table} where site_id = ${site.id} and id = any(${ids})`),
      );
    }
  },
};
