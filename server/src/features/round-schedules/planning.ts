import { isLive } from '@icm/domain/api/collection';
import {
  daysPlannedAhead,
  isPausedAt,
  roundSchedules,
  type RoundSchedule,
} from '@icm/domain/round-schedules/round-schedule';
import { rounds, untouchedRound, type Round } from '@icm/domain/rounds/round';
import { statusAt } from '@icm/domain/rounds/timing';
import { routes } from '@icm/domain/routes/route';
import { day, hour, toInstant } from '@icm/domain/time/durations';
import { sql } from 'kysely';
import { v5 as nameBasedId } from 'uuid';
import type { SiteAccess } from '../../db/database';
import type { SiteReader } from '../../db/site-reader';
import type { Patch, SiteWriter } from '../../db/site-writer';
import type { Sweep } from '../../jobs/sweeps';
import { Timetable } from './timetable';
import { closesFrom } from './windows';

const stretch = daysPlannedAhead * day;

/** Moves once an hour, so that the sweep seldom has anything to write. */
const horizonAt = (now: string) => Math.ceil((Date.parse(now) + stretch) / hour) * hour;

/** A round made again after a restore gets the same id, so that resent work still finds it. */
const idOf = (schedule: RoundSchedule, occursAt: string) =>
  nameBasedId(`urn:icm:round:${schedule.id}:${occursAt}`, nameBasedId.URL);

const handedDown = ({ route_id, due_window_min, assignee_id }: RoundSchedule) => ({
  route_id,
  due_window_min,
  assignee_id,
});

/** Whether the schedule wants any round at a time, whatever its rule says. */
async function runsAt(site: SiteReader, schedule: RoundSchedule) {
  const { stops } = await site.get(routes, schedule.route_id);
  return (at: string) => isLive(schedule) && stops.length > 0 && !isPausedAt(schedule, at);
}

/** Makes the rounds that the schedule lacks between two times, and returns all its times there. */
async function makeRounds(site: SiteWriter, schedule: RoundSchedule, from: number, to: number) {
  const timetable = new Timetable(schedule, await site.timezone());
  const times = timetable
    .between(from, to)
    .map(toInstant)
    .filter(await runsAt(site, schedule));
  const existing = await site
    .selectFrom('rounds')
    .select('occurs_at')
    .where('schedule_id', '=', schedule.id)
    .where('occurs_at', '>=', toInstant(from))
    .execute();
  const made = new Set(existing.map(({ occurs_at }) => occurs_at));
  const common = { ...untouchedRound, ...handedDown(schedule), schedule_id: schedule.id };
  const lacking = times
    .filter((at) => !made.has(at))
    .map((at) => ({ ...common, id: idOf(schedule, at), occurs_at: at, due_at: at }))
    .map((round) => ({ ...round, status: statusAt(round, Date.parse(site.now)) }));
  await site.insertMany(rounds, lacking);

  const planned_until = toInstant(to);
  await site
    .insertInto('schedule_horizons')
    .values({ site_id: site.id, schedule_id: schedule.id, planned_until })
    .onConflict((conflict) =>
      conflict.columns(['site_id', 'schedule_id']).doUpdateSet({ planned_until }),
    )
    .execute();
  return new Set(times);
}

/** Brings a schedule's rounds into line with it, making them from `from` on. */
export async function planRounds(
  site: SiteWriter,
  schedule: RoundSchedule,
  from = Date.parse(site.now),
) {
  const times = await makeRounds(site, schedule, from, horizonAt(site.now));
  const isRunningAt = await runsAt(site, schedule);

  function revised({ id, due_at, adjusted, deleted_at }: Round): Patch<Round> {
    const withdrawn = { id, deleted_at: deleted_at ?? site.now };
    if (!isRunningAt(due_at)) return withdrawn;
    if (adjusted) return { id, deleted_at: null };
    if (due_at <= site.now) return { id };
    return times.has(due_at) ? { id, ...handedDown(schedule), deleted_at: null } : withdrawn;
  }

  const unstarted = await site.where(
    rounds,
    sql`schedule_id = ${schedule.id} and status = 'planned' and ${closesFrom(site.now)}`,
  );
  await site.updateMany(rounds, unstarted.map(revised));
}

const horizonsBehind = (site: SiteReader, scheduleId?: string) =>
  site.query(sql<{ schedule_id: string; planned_until: string; needs_replanning: boolean }>`
    select schedule_id, planned_until, needs_replanning from schedule_horizons as horizon
    join round_schedules as schedule on schedule.site_id = horizon.site_id and schedule.id = schedule_id
    where horizon.site_id = ${site.id} and deleted_at is null
      and (needs_replanning or planned_until < ${toInstant(horizonAt(site.now))})
      and ${scheduleId ? sql`schedule_id = ${scheduleId}` : sql`true`}`);

async function replan(site: SiteWriter, schedule: RoundSchedule) {
  await planRounds(site, schedule);
  await site
    .updateTable('schedule_horizons')
    .set({ needs_replanning: false })
    .where('schedule_id', '=', schedule.id)
    .execute();
}

/** Plans one more stretch, so that a long downtime is made up in short writes. */
async function extend(site: SiteWriter, scheduleId: string): Promise<'behind' | 'done'> {
  const [behind] = await horizonsBehind(site, scheduleId);
  if (!behind) return 'done';
  const from = Date.parse(behind.planned_until);
  const to = Math.min(from + stretch, horizonAt(site.now));
  const schedule = await site.get(roundSchedules, scheduleId);
  await makeRounds(site, schedule, from, to);
  if (to < horizonAt(site.now)) return 'behind';
  if (behind.needs_replanning) await replan(site, schedule);
  return 'done';
}

async function catchUp(access: SiteAccess, scheduleId: string) {
  let progress;
  do progress = await access.write((site) => extend(site, scheduleId));
  while (progress === 'behind');
}

export const generationSweep: Sweep = {
  name: 'round generation',
  lane: 'upkeep',
  async run(access) {
    const failures: unknown[] = [];
    for (const { schedule_id } of await access.read(horizonsBehind)) {
      await catchUp(access, schedule_id).catch((error: unknown) => failures.push(error));
    }
    if (failures.length > 0) throw new AggregateError(failures, 'Some schedules were not planned');
  },
};
