import { randomUUID } from 'node:crypto';
import { isLive } from '@icm/domain/api/collection';
import { breachOf } from '@icm/domain/points/limits';
import { points } from '@icm/domain/points/point';
import { idTaken, notFound } from '@icm/domain/problems/general';
import { alreadyVoided } from '@icm/domain/problems/readings';
import { correctReading } from '@icm/domain/readings/commands';
import type { ManualReading } from '@icm/domain/readings/reading';
import { toInstant } from '@icm/domain/time/durations';
import { sql } from 'kysely';
import type { SiteWriter } from '../../db/site-writer';
import { onCommand } from '../../http/handlers';
import { judgeReadings, withdrawAlertOf } from '../alerts/judge';
import type { Arrival } from '../alerts/limit-ledger';
import { Feeds, manualSource } from '../readings/feeds';
import { manualFields, readManual } from '../readings/manual-store';

export type NewManualReading = Pick<ManualReading, 'point_id' | 'taken_at' | 'value' | 'taken_by'> &
  Partial<Pick<ManualReading, 'id' | 'round_instance_id' | 'comment' | 'replaces_id'>>;

/** Stores the readings whose ids are new. Returns those of live points, in time order. */
async function store(site: SiteWriter, readings: NewManualReading[]): Promise<Arrival[]> {
  const pointIds = readings.map(({ point_id }) => point_id);
  const byId = new Map((await site.findMany(points, pointIds)).map((one) => [one.id, one]));
  const entries = readings.map((reading) => {
    const point = byId.get(reading.point_id);
    if (!point) throw notFound(points.noun);
    // A reading dated ahead would make all that follow it late.
    const at = Math.min(Date.parse(reading.taken_at), Date.parse(site.now));
    const id = reading.id ?? randomUUID();
    return { point, at, row: { ...reading, id, site_id: site.id, taken_at: toInstant(at) } };
  });

  const rows = JSON.stringify(entries.map(({ row }) => row));
  const inserted = await site.query(sql<{ id: string }>`
    insert into manual_readings
    select * from jsonb_populate_recordset(null::manual_readings, ${rows}::jsonb)
    on conflict do nothing returning id`);
  const newIds = new Set(inserted.map(({ id }) => id));

  const feeds = await Feeds.of(site, pointIds);
  const arrivals = entries
    .filter(({ row }) => newIds.delete(row.id))
    .sort((a, b) => a.at - b.at)
    .map(({ point, at, row: { value } }) => {
      const newestBefore = feeds.advance(feeds.open(point.id, manualSource), { at, value });
      return { point, at, value, feed: null, newestBefore };
    });
  feeds.save();
  return arrivals.filter(({ point }) => isLive(point));
}

/**
 * Stores people's readings, and raises and clears their alerts, in the caller's write. A reading
 * of a deleted point is kept but raises nothing, because nothing could ever clear it.
 */
export async function recordManualReadings(site: SiteWriter, readings: NewManualReading[]) {
  if (readings.length > 0) await judgeReadings(site, await store(site, readings));
}

const manualReading = (site: SiteWriter, id: string) =>
  site
    .selectFrom('manual_readings')
    .select(manualFields)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('reading'));

async function takeOffFeed(site: SiteWriter, { point_id, taken_at }: ManualReading) {
  const [newest] = await readManual(site, [point_id], { newestFirst: true, limit: 1 });
  const feeds = await Feeds.of(site, [point_id]);
  const feed = feeds.open(point_id, manualSource);
  feed.at = newest ? Date.parse(newest.taken_at) : null;
  feed.value = newest?.value ?? null;
  feeds.noteHistoryChange(point_id, Date.parse(taken_at));
  feeds.save();
}

export const correctionRoute = onCommand(correctReading, async (site, input, user) => {
  const { id, reason, value, replacement_id = randomUUID() } = input;
  const wrong = await manualReading(site, id);
  if (wrong.voided_at) throw alreadyVoided();

  const voiding = { voided_at: site.actedAt, voided_by: user.id, void_reason: reason };
  const voided = { ...wrong, ...voiding };
  await site.updateTable('manual_readings').set(voiding).where('id', '=', id).execute();
  await takeOffFeed(site, voided);
  await withdrawAlertOf(site, voided);
  site.journal.audit(points, wrong.point_id, { reading: { from: wrong.value, to: value } });
  if (value === null) return { voided, replacement: null };

  const arrivals = await store(site, [{ ...wrong, id: replacement_id, replaces_id: id, value }]);
  const replacement = await manualReading(site, replacement_id);
  if (replacement.replaces_id !== id) throw idTaken();
  // It is not one more reading, so it is no further step toward clearing.
  const breaches = arrivals.filter(({ point }) => breachOf(value, point));
  await judgeReadings(site, breaches);
  return { voided, replacement };
});
