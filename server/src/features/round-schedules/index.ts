import { pauseEndsTooSoon } from '@icm/domain/problems/rounds';
import {
  createRoundSchedule,
  deleteRoundSchedule,
  pauseRoundSchedule,
  pausing,
  previewRecurrence,
  resumeRoundSchedule,
  updateRoundSchedule,
} from '@icm/domain/round-schedules/commands';
import {
  noPause,
  roundSchedules,
  type RoundSchedule,
} from '@icm/domain/round-schedules/round-schedule';
import { routes } from '@icm/domain/routes/route';
import { toInstant } from '@icm/domain/time/durations';
import { siteDateOf } from '@icm/domain/time/site-time';
import type { SiteReader } from '../../db/site-reader';
import type { FeatureFactory } from '../../feature';
import { onCommand, onMemberCall, onQuery } from '../../http/handlers';
import { source } from '../../sync/source';
import { checkAssignee } from '../users/membership';
import { earliestOpen, observers } from './observers';
import { generationSweep } from './planning';
import { Timetable } from './timetable';

/** A rule given without a start counts from today. Searching it is too slow for the site's lock. */
async function checkRule(
  site: SiteReader,
  given: { rrule: string; starts_on?: string },
  from: number,
) {
  const timezone = await site.timezone();
  const rule = { rrule: given.rrule, starts_on: given.starts_on ?? siteDateOf(site.now, timezone) };
  const timetable = new Timetable(rule, timezone);
  timetable.check(from);
  return { rule, timetable };
}

async function checkEditedRule(site: SiteReader, edit: Partial<RoundSchedule> & { id: string }) {
  const current = await site.getLive(roundSchedules, edit.id);
  const { rrule = current.rrule, starts_on = current.starts_on } = edit;
  if (rrule === current.rrule && starts_on === current.starts_on) return {};
  return (await checkRule(site, { rrule, starts_on }, Date.parse(site.now))).rule;
}

async function checkReferences(site: SiteReader, schedule: Partial<RoundSchedule>) {
  if (schedule.route_id) await site.getLive(routes, schedule.route_id, 'route_id');
  await checkAssignee(site, schedule.assignee_id);
}

export const roundSchedulesFeature: FeatureFactory = () => ({
  sources: [source(roundSchedules)],
  observers,
  sweeps: [generationSweep],
  routes: [
    onMemberCall(createRoundSchedule, async (call, input) => {
      const { rule } = await call.site.read((site) =>
        checkRule(site, input, earliestOpen(site.now, input)),
      );
      return call.commit(async (site) => {
        await checkReferences(site, input);
        return site.insert(roundSchedules, { ...input, ...rule });
      });
    }),

    onMemberCall(updateRoundSchedule, async (call, edit) => {
      const rule = await call.site.read((site) => checkEditedRule(site, edit));
      return call.commit(async (site) => {
        await checkReferences(site, edit);
        return site.edit(roundSchedules, { ...edit, ...rule });
      });
    }),

    onCommand(deleteRoundSchedule, (site, { id }) => site.remove(roundSchedules, id)),

    onCommand(pauseRoundSchedule, (site, input) => {
      const pause = pausing(input, site.actedAt);
      if (pause.paused_until && pause.paused_until <= pause.paused_from) throw pauseEndsTooSoon();
      return site.edit(roundSchedules, { id: input.id, ...pause });
    }),

    onCommand(resumeRoundSchedule, (site, { id }) => site.edit(roundSchedules, { id, ...noPause })),

    onQuery(previewRecurrence, async (site, input) => {
      const now = Date.parse(site.now);
      const { timetable } = await checkRule(site, input, now);
      return { times: timetable.upcoming(now, 5).map(toInstant) };
    }),
  ],
});
