import { alerts, type Alert } from '@icm/domain/alerts/alert';
import { longestShelvingDays, shelveAlert, unshelveAlert } from '@icm/domain/alerts/commands';
import { isActive, notShelved, reopened } from '@icm/domain/alerts/status';
import { shelvingEndOutOfRange } from '@icm/domain/problems/alerts';
import { day } from '@icm/domain/time/durations';
import { sql } from 'kysely';
import type { SiteAccess } from '../../db/database';
import type { SiteReader } from '../../db/site-reader';
import type { SiteWriter } from '../../db/site-writer';
import { onCommand } from '../../http/handlers';
import { addToTimelines } from './timeline';

// A chattering point raises a new alert each time, so a shelving holds for a point's alerts of one
// kind. Each of them carries a copy of it.

const shelfOf = ({ point_id, kind }: Alert) => `${point_id} ${kind}`;

export async function inheritShelving(site: SiteWriter, fresh: Alert[]): Promise<Alert[]> {
  const pointIds = fresh.map(({ point_id }) => point_id);
  const shelved = await site.where(
    alerts,
    sql`shelved_until > ${site.now} and point_id = any(${pointIds}::uuid[])`,
  );
  const shelves = new Map(shelved.map((alert) => [shelfOf(alert), alert]));
  return fresh.map((alert) => {
    const { shelved_until, shelved_by, shelve_reason } = shelves.get(shelfOf(alert)) ?? alert;
    return { ...alert, shelved_until, shelved_by, shelve_reason };
  });
}

/** The alert, and those of its point and kind that are shelved or uncleared. */
async function sharingShelfWith(site: SiteWriter, id: string) {
  const { point_id, kind } = await site.get(alerts, id);
  return site.where(
    alerts,
    sql`point_id = ${point_id} and kind = ${kind}
      and (id = ${id} or cleared_at is null or shelved_until is not null)`,
  );
}

async function unshelve(site: SiteWriter, shelved: Alert[]) {
  await site.updateMany(
    alerts,
    shelved.map((alert) => ({
      id: alert.id,
      ...notShelved,
      ...(isActive(alert) && reopened(alert, site.now)),
    })),
  );
  const user_id = site.journal.author?.userId;
  addToTimelines(
    site,
    shelved.map(({ id }) => ({ alert_id: id, type: 'unshelved', user_id })),
  );
}

export async function endDueShelvings(access: SiteAccess) {
  const due = (site: SiteReader) =>
    site.where(alerts, sql`shelved_until <= ${site.now}`, sql`order by cleared_at desc limit 1000`);
  if ((await access.read(due)).length === 0) return;
  await access.write(async (site) => unshelve(site, await due(site)));
}

export const shelvingRoutes = [
  onCommand(shelveAlert, async (site, { id, reason, until }, user) => {
    const affected = await sharingShelfWith(site, id);
    const length = Date.parse(until) - Date.parse(site.actedAt);
    if (length <= 0 || length > longestShelvingDays * day) {
      throw shelvingEndOutOfRange(longestShelvingDays);
    }
    const shelving = { shelved_until: until, shelved_by: user.id, shelve_reason: reason };
    await site.updateMany(
      alerts,
      affected.map((alert) => ({ id: alert.id, ...shelving })),
    );
    const event = { at: site.actedAt, user_id: user.id, until, note: reason };
    addToTimelines(
      site,
      affected.map((alert) => ({ alert_id: alert.id, type: 'shelved', ...event })),
    );
    return site.get(alerts, id);
  }),

  onCommand(unshelveAlert, async (site, { id }) => {
    const shelved = (await sharingShelfWith(site, id)).filter((alert) => alert.shelved_until);
    await unshelve(site, shelved);
    return site.get(alerts, id);
  }),
];
