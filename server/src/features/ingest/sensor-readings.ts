import type { Alert } from '@icm/domain/alerts/alert';
import { chunksOf } from '@icm/domain/lists/chunks';
import { isClockWrong, type SensorMessage } from '@icm/domain/readings/ingest';
import type { PointSample } from '@icm/domain/readings/reading';
import { sensibleBattery, sensibleSignal } from '@icm/domain/sensors/health';
import { scaled } from '@icm/domain/sensors/sensor';
import type { SiteWriter } from '../../db/site-writer';
import { judgeReadings, unclearedOn } from '../alerts/judge';
import type { Arrival } from '../alerts/limit-ledger';
import { clearAlerts } from '../alerts/store';
import type { Feeds } from '../readings/feeds';
import { storeRecent } from '../readings/recent-store';
import { withoutRetries } from '../readings/retries';
import type { Feed } from '../readings/tables';
import type { Wiring } from './site-setup';

/** A message of a registered sensor. */
export interface Heard extends Wiring {
  message: SensorMessage;
  receivedAt: number;
}

type SensorArrival = Arrival & PointSample & { feed: Feed };

const longestError = 300;
const sliceSize = 256;

/** The time to store a reading under, or null when a sensor with a wrong clock repeats itself. */
function timeOf(feed: Feed, { message, receivedAt }: Heard, value: number): number | null {
  const sentAt = Math.trunc(message.at);
  const claimed = Number.isSafeInteger(sentAt) ? sentAt : 0;
  // Asked first, because a time that was too far ahead may have come near enough since.
  if (claimed === feed.wrong_at && value === feed.wrong_value) return null;
  if (!isClockWrong(claimed, receivedAt)) {
    feed.wrong_at = feed.wrong_value = feed.restamped_at = null;
    return claimed;
  }
  feed.wrong_at = claimed;
  feed.wrong_value = value;
  // Readings received in the same millisecond must not be taken for retries of one another.
  return (feed.restamped_at = Math.max(receivedAt, (feed.restamped_at ?? 0) + 1));
}

/** Notes what a message says of its sensor's health. Returns its reading, if that is usable. */
function noteHealth(feed: Feed, { message, receivedAt, sensor }: Heard): number | null {
  feed.battery_pct = sensibleBattery(message.battery_pct) ?? feed.battery_pct;
  feed.rssi = sensibleSignal(message.rssi) ?? feed.rssi;
  if (message.value === null) {
    feed.last_error = message.error?.replaceAll('\0', '').slice(0, longestError) ?? feed.last_error;
    return null;
  }
  const value = scaled(sensor, message.value);
  if (!Number.isFinite(value)) {
    feed.last_error = `The value ${message.value} is out of range.`;
    return null;
  }
  feed.last_error = null;
  feed.last_seen = receivedAt;
  return value;
}

async function clearStaleAlerts(site: SiteWriter, uncleared: Alert[], alive: Feed[]) {
  const stale = uncleared.filter(({ kind }) => kind === 'stale');
  if (stale.length === 0) return;
  const sensorIds = new Set<string | null>(alive.map(({ source_id }) => source_id));
  const resumed = stale.filter(({ sensor_id }) => sensorIds.has(sensor_id));
  await clearAlerts(site, resumed);
}

/** Returns the readings that were new, and the feeds of the sensors that gave a value. */
async function store(site: SiteWriter, feeds: Feeds, group: Heard[]) {
  const alive: Feed[] = [];
  const readings: SensorArrival[] = [];
  for (const heard of group) {
    const { point, sensor } = heard;
    const feed = feeds.open(point.id, sensor.id);
    const value = noteHealth(feed, heard);
    if (value === null) continue;
    alive.push(feed);
    const at = timeOf(feed, heard, value);
    if (at !== null) readings.push({ pointId: point.id, at, value, point, feed, newestBefore: at });
  }

  const fresh = await withoutRetries(site, feeds, readings);
  storeRecent(site, fresh);
  for (const reading of fresh) reading.newestBefore = feeds.advanceUnpacked(reading.feed, reading);
  return { fresh, alive };
}

/** PostgreSQL stores each slice while the next is being made ready. */
async function storeInSlices(site: SiteWriter, feeds: Feeds, group: Heard[]) {
  const slices = [];
  for (const slice of chunksOf(group, sliceSize)) slices.push(await store(site, feeds, slice));
  return {
    fresh: slices.flatMap(({ fresh }) => fresh),
    alive: slices.flatMap(({ alive }) => alive),
  };
}

/** Stores a group of messages, and raises and clears their alerts. The caller saves the feeds. */
export async function recordSensorReadings(site: SiteWriter, feeds: Feeds, group: Heard[]) {
  if (group.length === 0) return;
  const pointIds = group.map(({ point }) => point.id);
  const [uncleared, { fresh, alive }] = await Promise.all([
    unclearedOn(site, pointIds),
    feeds.load(pointIds).then(() => storeInSlices(site, feeds, group)),
  ]);
  await clearStaleAlerts(site, uncleared, alive);
  await judgeReadings(site, fresh, uncleared);
}
