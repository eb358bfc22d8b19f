import { points } from '@icm/domain/points/point';
import { unitLocked } from '@icm/domain/problems/readings';
import { sensors } from '@icm/domain/sensors/sensor';
import { sql } from 'kysely';
import { observe } from '../../db/observer';
import { Feeds } from './feeds';

export const lockUnitOnceRead = observe(points, async (site, changes) => {
  const ids = changes
    .filter(({ before, after }) => before && before.unit !== after.unit)
    .map(({ after }) => after.id);
  if (ids.length === 0) return;
  const read = await site
    .selectFrom('feeds')
    .select('point_id')
    .where(sql<boolean>`point_id = any(${ids}::uuid[]) and at is not null`)
    .limit(1)
    .executeTakeFirst();
  if (read) throw unitLocked();
});

const nothingKnownOfDevice = {
  battery_pct: null,
  rssi: null,
  last_error: null,
  wrong_at: null,
  wrong_value: null,
  breach_since: null,
  breach_heard_at: null,
};

/** A sensor that moves to another point takes its health along. A new device starts afresh. */
export const followSensorEdits = observe(sensors, async (site, changes) => {
  const edits = changes.flatMap(({ before, after }) =>
    before && (before.point_id !== after.point_id || before.device_id !== after.device_id)
      ? { before, after }
      : [],
  );
  if (edits.length === 0) return;

  const pointIds = edits.flatMap(({ before, after }) => [before.point_id, after.point_id]);
  const feeds = await Feeds.of(site, pointIds);
  for (const { before, after } of edits) {
    const old = feeds.open(before.point_id, before.id);
    const { last_seen, battery_pct, rssi } = old;
    Object.assign(old, nothingKnownOfDevice, { last_seen: null });
    const kept = before.device_id === after.device_id && { battery_pct, rssi };
    Object.assign(feeds.open(after.point_id, after.id), { last_seen, ...kept });
  }
  feeds.save();
});
