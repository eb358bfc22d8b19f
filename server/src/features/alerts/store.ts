import { randomUUID } from 'node:crypto';
import { alerts, type Alert } from '@icm/domain/alerts/alert';
import { notShelved } from '@icm/domain/alerts/status';
import { sql } from 'kysely';
import type { SiteReader } from '../../db/site-reader';
import type { SiteWriter } from '../../db/site-writer';
import { inheritShelving } from './shelving';
import { addToTimelines, eventShowing } from './timeline';

type Essentials = Pick<Alert, 'kind' | 'severity' | 'asset_id' | 'point_id' | 'began_at'>;

/** An alert as it is when raised now. It is not stored yet. */
export const newAlert = ({ id, now }: SiteWriter, fields: Essentials & Partial<Alert>): Alert => ({
  id: randomUUID(),
  site_id: id,
  created_at: now,
  updated_at: now,
  sensor_id: null,
  value: null,
  taken_at: null,
  limit: null,
  side: null,
  delayed: false,
  message: null,
  details: null,
  raised_at: now,
  cleared_at: null,
  ended_at: null,
  revision: 1,
  revised_at: now,
  acked_by: null,
  acked_at: null,
  ...notShelved,
  ...fields,
});

export async function insertAlerts(site: SiteWriter, fresh: Alert[]) {
  return fresh.length === 0 ? [] : site.insertMany(alerts, await inheritShelving(site, fresh));
}

export async function raiseAlerts(site: SiteWriter, fresh: Alert[]) {
  const raised = await insertAlerts(site, fresh);
  const events = raised.map((alert) => eventShowing('raised', alert));
  addToTimelines(site, events);
  return raised;
}

export function activeAlerts(
  site: SiteReader,
  field: 'point_id' | 'sensor_id' | 'asset_id',
  ids: readonly string[],
  kind?: Alert['kind'],
) {
  const isOfKind = kind ? sql`kind = ${kind}` : sql`true`;
  return site.where(
    alerts,
    sql`cleared_at is null and ${isOfKind} and ${sql.id(field)} = any(${ids}::uuid[])`,
  );
}

export interface Clearing {
  /** When it ended, if not now. */
  at?: string;
  note?: string;
}

/** An alert that a person's own command ends has been seen, by that person. */
export async function clearAlerts(site: SiteWriter, active: Alert[], { at, note }: Clearing = {}) {
  const user_id = site.journal.author?.userId;
  const cleared = await site.updateMany(
    alerts,
    active.map(({ id, acked_at }) => ({
      id,
      cleared_at: at ?? site.now,
      ended_at: at ?? site.now,
      ...(user_id && !acked_at && { acked_by: user_id, acked_at: site.now }),
    })),
  );
  addToTimelines(
    site,
    active.map(({ id }) => ({ alert_id: id, type: 'cleared', user_id, note })),
  );
  return cleared;
}
