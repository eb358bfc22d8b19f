import { z } from 'zod';
import { alertSchema } from '../alerts/alert';
import { id, instant } from '../api/fields';
import { periodsWith, recordsBehind, report } from './report';

export const standingAfterHours = 24;
export const worstPointCount = 10;
/** Floods and standing alerts are all counted, and this many of the worst are listed. */
export const mostListed = 100;

const bySeverity = { alarm: z.int(), warning: z.int(), early_warning: z.int(), stale: z.int() };
const place = { asset: z.string(), tag: z.string(), point: z.string() };

const row = z.object({
  asset_id: id,
  point_id: id,
  ...place,
  total: z.int(),
  ...bySeverity,
  share_pct: z.number(),
  /** How many times the point chattered. */
  chattering: z.int(),
});
export type AlertCountRow = z.infer<typeof row>;

const countedAlert = alertSchema
  .pick({ id: true, severity: true, raised_at: true, cleared_at: true })
  .extend(place);
export type CountedAlert = z.infer<typeof countedAlert>;

export const standingAlertSchema = countedAlert.extend({ hours: z.number() });
export type StandingAlert = z.infer<typeof standingAlertSchema>;

const floodSchema = z.object({ began_at: instant, ended_at: instant, count: z.int() });
export type Flood = z.infer<typeof floodSchema>;

export const alertCounts = report({
  name: 'alert-counts',
  title: 'Alert counts',
  row,
  overview: {
    totals: z.object({
      total: z.int(),
      ...bySeverity,
      rate_per_10_min: z.number().nullable(),
      floods: z.int(),
      chattering_points: z.int(),
      standing: z.int(),
    }),
    periods: periodsWith(bySeverity),
    worst_points: z.array(row),
    floods: z.array(floodSchema),
    standing: z.array(standingAlertSchema),
  },
});

/** Those of one point, or of one flood. */
export const listCountedAlerts = recordsBehind(
  alertCounts,
  'alerts',
  { point_id: id.optional(), began_at: instant.optional(), ended_at: instant.optional() },
  countedAlert,
);
