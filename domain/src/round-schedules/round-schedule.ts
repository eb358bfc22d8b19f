import { z } from 'zod';
import { everyone } from '../api/access';
import { collection, siteRecord } from '../api/collection';
import { id, instant, siteDate, text } from '../api/fields';

export const daysPlannedAhead = 14;
export const shortestGapMin = 15;
export const longestWindowMin = 31 * 24 * 60;

export const scheduleFields = z.object({
  route_id: id,
  /** An RFC 5545 rule, read on the site's wall clock. */
  rrule: text(1000).min(1),
  /** The rule counts from the site's midnight on this day, unless it has its own DTSTART. */
  starts_on: siteDate,
  due_window_min: z.int().min(1).max(longestWindowMin),
  /** Null leaves the rounds for whoever is on shift to claim. */
  assignee_id: id.nullable(),
});

export const roundScheduleSchema = siteRecord.extend({
  ...scheduleFields.shape,
  paused_from: instant.nullable(),
  /** Null, in a pause, means until someone resumes it. */
  paused_until: instant.nullable(),
  pause_reason: z.string().nullable(),
  deleted_at: instant.nullable(),
});
export type RoundSchedule = z.infer<typeof roundScheduleSchema>;

export const roundSchedules = collection({
  name: 'round_schedules',
  noun: 'schedule',
  schema: roundScheduleSchema,
  readers: everyone,
  filters: ['route_id'],
});

export const noPause = { paused_from: null, paused_until: null, pause_reason: null };

export function isPausedAt({ paused_from, paused_until }: RoundSchedule, at: string): boolean {
  return paused_from !== null && at >= paused_from && (paused_until === null || at < paused_until);
}
