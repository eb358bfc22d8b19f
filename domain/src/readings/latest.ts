import { z } from 'zod';
import { everyone } from '../api/access';
import { endpoint } from '../api/endpoint';
import { id } from '../api/fields';
import type { SensorHealth } from '../sensors/health';
import { signal } from '../sync/signals';
import type { ReadingSource, Sample } from './reading';

// Rows are tuples with times in milliseconds, because a large plant has 50,000 of them.
const maybeNumber = z.number().nullable();

const pointRow = z
  .tuple([z.string(), z.number(), z.number(), maybeNumber, maybeNumber])
  .describe('Point id, time and value of its newest reading, then of its newest manual one.');
export type PointRow = z.infer<typeof pointRow>;

const sensorRow = z
  .tuple([z.string(), maybeNumber, maybeNumber, maybeNumber, z.boolean(), z.string().nullable()])
  .describe('Sensor id, last seen, battery, signal, whether its clock is wrong, last error.');
export type SensorRow = z.infer<typeof sensorRow>;

const latestChanges = z.object({
  /** When the server read these rows. */
  as_of: z.number(),
  points: z.array(pointRow),
  /** Points whose every reading has been voided. */
  emptied: z.array(z.string()),
  sensors: z.array(sensorRow),
});
export type LatestChanges = z.infer<typeof latestChanges>;

export const getLatest = endpoint({
  name: 'readings.latest',
  summary: 'Read the latest values and sensor health that changed after a cursor',
  method: 'GET',
  path: '/api/latest',
  access: everyone,
  input: z.object({ cursor: z.string().max(300).optional() }),
  output: latestChanges.extend({
    cursor: z.string(),
    whole: z.boolean().describe('Whether this is everything, and replaces what was held.'),
  }),
});

/** Pushed as readings arrive. When very many change at once, only watched points are included. */
export const latestPushed = signal('latest', latestChanges);

export const mostWatchedPoints = 200;

/** From a device: the points on its screen. It replaces the last list, and ends with the socket. */
export const watchPoints = signal(
  'watch-points',
  z.object({ point_ids: z.array(id).max(mostWatchedPoints) }),
);

export interface LatestValue extends Sample {
  source: ReadingSource;
  manual: Sample | null;
}

export function latestValueOf([, at, value, manualAt, manualValue]: PointRow): LatestValue {
  const hasManual = manualAt !== null && manualValue !== null;
  return {
    at,
    value,
    source: manualAt === at && manualValue === value ? 'manual' : 'sensor',
    manual: hasManual ? { at: manualAt, value: manualValue } : null,
  };
}

export function sensorHealthOf(row: SensorRow): SensorHealth {
  const [, last_seen, battery_pct, rssi, clock_wrong, last_error] = row;
  return { last_seen, battery_pct, rssi, clock_wrong, last_error };
}
