import { second } from '../time/durations';
import type { Sensor } from './sensor';

export interface SensorHealth {
  /** When its last usable value was received, in milliseconds since 1970. */
  last_seen: number | null;
  battery_pct: number | null;
  rssi: number | null;
  clock_wrong: boolean;
  /** Why its last message gave no reading. The next reading removes it. */
  last_error: string | null;
}

export const neverHeard: SensorHealth = {
  last_seen: null,
  battery_pct: null,
  rssi: null,
  clock_wrong: false,
  last_error: null,
};

export const intervalsUntilStale = 3;

type Timing = Pick<Sensor, 'created_at' | 'interval_s'>;

export const silentSince = (sensor: Timing, lastSeen: number | null) =>
  lastSeen ?? Date.parse(sensor.created_at);

const freshUntil = (sensor: Timing, lastSeen: number | null) =>
  silentSince(sensor, lastSeen) + intervalsUntilStale * sensor.interval_s * second;

export const isStale = (sensor: Timing, lastSeen: number | null, now: number) =>
  now > freshUntil(sensor, lastSeen);

/** A time during which no server could take readings. */
export interface Outage {
  from: number;
  to: number;
}

/** A sensor whose silence an outage may explain gets one more interval from the outage's end. */
export function isExcused(sensor: Timing, lastSeen: number | null, outage: Outage, now: number) {
  const interval = sensor.interval_s * second;
  if (now < outage.to || now > outage.to + interval) return false;
  const fellStale = freshUntil(sensor, lastSeen);
  const lostAReport = outage.to - outage.from >= interval;
  return fellStale >= outage.from && (fellStale < outage.to || lostAReport);
}

const wholeWithin = (lowest: number, highest: number) => (sent: unknown) =>
  typeof sent === 'number' && sent >= lowest && sent <= highest ? Math.round(sent) + 0 : null;

export const sensibleBattery = wholeWithin(0, 100);
export const sensibleSignal = wholeWithin(-200, 0);
