import { isMeasurement } from '@icm/domain/early-warning/detector';
import type { PointState } from '@icm/domain/early-warning/detector-state';
import { isDrifting } from '@icm/domain/early-warning/drift';
import { forecasts, type Forecast } from '@icm/domain/early-warning/forecast';
import { timeToLimit } from '@icm/domain/early-warning/time-to-limit';
import type { Point } from '@icm/domain/points/point';
import { day, hour, minute, toInstant } from '@icm/domain/time/durations';
import type { Bucket } from '@icm/domain/trends/trend';
import type { SiteReader } from '../../db/site-reader';
import type { NewRecord, SiteWriter } from '../../db/site-writer';
import { readTrends } from '../trends/read-trends';
import type { Machine } from './machines';

const buckets = 480;
/** A point that is read daily or less needs a longer look back than a sensor does. */
const lookBack = { sensed: 90 * day, sparse: 730 * day };
const sparseBelow = 120;

export interface ForecastChange {
  id: string;
  forecast: NewRecord<Forecast> | null;
}

/** A forecast is renewed as readings enter a new hour, and more often while history is short. */
function isDue({ firstAt, lastAt }: PointState, forecastUntil = -Infinity) {
  const step = [hour, 10 * minute].find((one) => lastAt - firstAt > 48 * one) ?? minute;
  return Math.floor(lastAt / step) > Math.floor(forecastUntil / step);
}

/** The lowest that a point read during a bucket of another, or else last read before it. */
function lowestDuring({ at, last_at }: Bucket, others: Bucket[]): number {
  const begun = others.filter((other) => other.at <= last_at);
  const during = begun.filter((other, index) => other.last_at >= at || index === begun.length - 1);
  return during.length > 0 ? Math.min(...during.map(({ min }) => min)) : -Infinity;
}

async function samplesWhileRunning(
  site: SiteReader,
  { plan: { running } }: Machine,
  { pointId, firstAt, lastAt }: PointState,
  span: number,
) {
  const range = {
    from: toInstant(Math.max(firstAt, lastAt - span)),
    to: toInstant(lastAt),
    buckets,
  };
  const trends = await readTrends(site, running ? [pointId, running.pointId] : [pointId], range);
  const bucketsOf = (id: string) => trends.find(({ point_id }) => point_id === id)?.buckets ?? [];
  return bucketsOf(pointId)
    .filter((one) => !running || lowestDuring(one, bucketsOf(running.pointId)) > running.above)
    .map(({ at, last_at, mean }) => ({
      at: Math.round((Date.parse(at) + Date.parse(last_at)) / 2),
      value: mean,
    }))
    .filter(({ value }) => isMeasurement(value));
}

async function forecastFor(site: SiteReader, machine: Machine, state: PointState, point: Point) {
  let samples = await samplesWhileRunning(site, machine, state, lookBack.sensed);
  if (samples.length < sparseBelow && state.lastAt - state.firstAt > lookBack.sensed) {
    samples = await samplesWhileRunning(site, machine, state, lookBack.sparse);
  }
  const time = timeToLimit(samples, point);
  return (
    time && {
      asset_id: point.asset_id,
      limit_name: time.limitName,
      limit: time.limit,
      as_of: toInstant(time.asOf),
      level: time.level,
      earliest_at: toInstant(time.earliest),
      likely_at: toInstant(time.likely),
      latest_at: toInstant(time.latest),
    }
  );
}

/** `forecastUntil` gives, for each point, the newest reading that has been considered already. */
export async function forecastChanges(
  site: SiteReader,
  machine: Machine,
  forecastUntil: Record<string, number>,
) {
  const changes: ForecastChange[] = [];
  for (const point of machine.points) {
    const state = machine.checkpoint.state.points.find(({ pointId }) => pointId === point.id);
    if (state && !isDue(state, forecastUntil[point.id])) continue;
    const forecast =
      state && isDrifting(state, point) ? await forecastFor(site, machine, state, point) : null;
    changes.push({ id: point.id, forecast });
  }
  return changes;
}

export async function saveForecastChanges(site: SiteWriter, changes: ForecastChange[]) {
  if (changes.length === 0) return;
  const stored = await site.findMany(
    forecasts,
    changes.map(({ id }) => id),
  );
  const storedIds = new Set(stored.map(({ id }) => id));
  const made = changes.flatMap(({ id, forecast }) => (forecast ? { ...forecast, id } : []));
  await site.insertMany(
    forecasts,
    made.filter(({ id }) => !storedIds.has(id)),
  );
  await site.updateMany(
    forecasts,
    made.filter(({ id }) => storedIds.has(id)),
  );
  for (const { id, forecast } of changes) {
    if (!forecast && storedIds.has(id)) await site.remove(forecasts, id);
  }
}
