import type { ManualReading } from '@icm/domain/readings/reading';

/** The state of one source of a point's readings: a sensor, people, or imports. */
export interface Feed {
  point_id: string;
  source_id: string;
  /** Its newest reading. */
  at: number | null;
  value: number | null;
  /** No reading older than this waits to be packed. */
  unpacked_from: number | null;
  last_seen: number | null;
  /** When the breach began that the point's on-delay is holding back. */
  breach_since: number | null;
  /** When that breach's newest reading was received. Unlike `last_seen`, a repeat leaves it. */
  breach_heard_at: number | null;
  /** While the sensor's clock is wrong: what it last sent, and the time given to that instead. */
  wrong_at: number | null;
  wrong_value: number | null;
  restamped_at: number | null;
  battery_pct: number | null;
  rssi: number | null;
  last_error: string | null;
}

declare module '../../db/tables' {
  interface SiteTables {
    feeds: Feed & { site_id: string; serial: number };
    manual_readings: ManualReading & { site_id: string };
    reading_serials: { site_id: string; serial: number };
    history_changes: { site_id: string; serial: number; point_id: string; changed_from: number };
  }
}
