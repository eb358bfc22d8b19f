import { isLive } from '@icm/domain/api/collection';
import { routeIsScheduled } from '@icm/domain/problems/rounds';
import { roundSchedules } from '@icm/domain/round-schedules/round-schedule';
import { rounds } from '@icm/domain/rounds/round';
import { routes } from '@icm/domain/routes/route';
import { sites } from '@icm/domain/sites/site';
import { day, minute, toInstant } from '@icm/domain/time/durations';
import { users } from '@icm/domain/users/user';
import { sql, type RawBuilder } from 'kysely';
import { observe } from '../../db/observer';
import type { SiteReader } from '../../db/site-reader';
import { isOpen } from '../rounds/missed';
import { planRounds } from './planning';

const liveSchedules = (site: SiteReader, condition: RawBuilder<unknown>) =>
  site.where(roundSchedules, sql`deleted_at is null and ${condition}`);

/** A new schedule also gets the rounds whose window is open as it is saved. */
export const earliestOpen = (now: string, { due_window_min }: { due_window_min: number }) =>
  Date.parse(now) - due_window_min * minute;

/** A schedule that is resent after a restore makes its lost rounds again, this far back at most. */
const longestDelivery = 7 * day;

const planOnSave = observe(roundSchedules, async (site, changes) => {
  for (const { before, after } of changes) {
    const oldest = toInstant(Date.parse(site.now) - longestDelivery);
    const savedAt = after.created_at > oldest ? after.created_at : oldest;
    await planRounds(site, after, before ? undefined : earliestOpen(savedAt, after));
  }
});

const followRoutes = observe(routes, async (site, changes) => {
  for (const { before, after } of changes) {
    const wasOrIsEmpty = before?.stops.length === 0 || after.stops.length === 0;
    for (const schedule of await liveSchedules(site, sql`route_id = ${after.id}`)) {
      if (!isLive(after)) throw routeIsScheduled();
      if (wasOrIsEmpty) await planRounds(site, schedule);
    }
  }
});

/** Leaves the work to the sweep: planning every schedule in one write would hold up alarms. */
const followTimezone = observe(sites, async (site, changes) => {
  if (!changes.some(({ before, after }) => before && before.timezone !== after.timezone)) return;
  await site.updateTable('schedule_horizons').set({ needs_replanning: true }).execute();
});

/** Rounds left with someone who has gone would be on nobody's list. */
const releaseLeaversRounds = observe(users, async (site, changes) => {
  const unassigned = ({ id }: { id: string }) => ({ id, assignee_id: null });
  for (const { before, after } of changes) {
    if (!before?.active || after.active) continue;
    const theirs = sql`assignee_id = ${after.id}`;
    await site.updateMany(roundSchedules, (await liveSchedules(site, theirs)).map(unassigned));
    const open = await site.where(rounds, sql`${theirs} and ${isOpen}`);
    await site.updateMany(rounds, open.map(unassigned));
  }
});

export const observers = [planOnSave, followRoutes, followTimezone, releaseLeaversRounds];
