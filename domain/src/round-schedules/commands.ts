import { z } from 'zod';
import { planners } from '../api/access';
import { changed } from '../api/effects';
import { endpoint } from '../api/endpoint';
import { byId, id, instant, text } from '../api/fields';
import { createCommand, deleteCommand, updateCommand } from '../api/standard-commands';
import { noPause, roundSchedules, scheduleFields } from './round-schedule';

export const createRoundSchedule = createCommand(
  roundSchedules,
  planners,
  scheduleFields.partial({ starts_on: true, assignee_id: true }).extend({ id: id.optional() }),
);

export const updateRoundSchedule = updateCommand(
  roundSchedules,
  planners,
  scheduleFields.partial().extend({ id }),
);

export const deleteRoundSchedule = deleteCommand(roundSchedules, planners);

const pauseSchema = z.object({
  id,
  reason: text(500).min(1),
  /** Without it, now. */
  from: instant.nullish(),
  until: instant.nullish(),
});

export const pausing = ({ from, until, reason }: z.infer<typeof pauseSchema>, now: string) => ({
  paused_from: from ?? now,
  paused_until: until ?? null,
  pause_reason: reason,
});

export const pauseRoundSchedule = endpoint({
  name: 'round_schedules.pause',
  summary: 'Leave out the rounds that fall in a shutdown',
  method: 'POST',
  path: `${roundSchedules.path}/:id/pause`,
  access: planners,
  input: pauseSchema,
  output: roundSchedules.schema,
  effects: (pause, { now }) => [changed(roundSchedules, pause.id, pausing(pause, now))],
});

export const resumeRoundSchedule = endpoint({
  name: 'round_schedules.resume',
  summary: "End or call off a schedule's pause",
  method: 'POST',
  path: `${roundSchedules.path}/:id/resume`,
  access: planners,
  input: byId,
  output: roundSchedules.schema,
  effects: (input) => [changed(roundSchedules, input.id, noPause)],
});

export const previewRecurrence = endpoint({
  name: 'round_schedules.preview',
  summary: 'List the next five times of a rule',
  method: 'GET',
  path: `${roundSchedules.path}/preview`,
  access: planners,
  input: scheduleFields.pick({ rrule: true, starts_on: true }).partial({ starts_on: true }),
  output: z.object({ times: z.array(instant) }),
});
