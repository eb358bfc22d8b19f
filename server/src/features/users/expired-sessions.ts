import { toInstant } from '@icm/domain/time/durations';
import { sql } from 'kysely';
import { sessionLifetimeMs } from '../../auth/renewal';
import type { Sweep } from '../../jobs/sweeps';

/** A phone with a push token is spared: it gets alarms though nobody has opened the app for months. */
export const expiredSessionsSweep: Sweep = {
  name: 'expired sessions',
  lane: 'upkeep',
  async run(access, now) {
    const expired = await access.read((site) =>
      site.query(sql<{ id: string }>`
        select sessions.id from users
        join sessions on sessions.account_id = users.id
        left join devices on devices.site_id = users.site_id and devices.session_id = sessions.id
        where users.site_id = ${site.id} and devices.push_token is null
          and sessions.renewed_at < ${toInstant(now - sessionLifetimeMs)}
        limit 500`),
    );
    if (expired.length === 0) return;
    const ids = expired.map(({ id }) => id);
    await access.write((site) =>
      site.global.deleteFrom('sessions').where('id', 'in', ids).execute(),
    );
  },
};
