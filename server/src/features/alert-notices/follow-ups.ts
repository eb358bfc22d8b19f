import {
  escalationSteps,
  reminderAfterMin,
  type EscalationStep,
} from '@icm/domain/alert-notices/escalation';
import { noticesAbout, remindersAbout, type NamedAlert } from '@icm/domain/alert-notices/wording';
import type { Alert } from '@icm/domain/alerts/alert';
import { isOpen, isShelved } from '@icm/domain/alerts/status';
import { channels } from '@icm/domain/notifications/channel';
import { sql } from 'kysely';
import type { SiteReader } from '../../db/site-reader';
import type { SiteWriter } from '../../db/site-writer';
import type { Sweep } from '../../jobs/sweeps';
import { queueNotices, type NewNotice } from '../notifications/queue-notices';
import { activeUsers } from '../users/membership';
import { namedAlerts } from './named-alerts';

type Followed = Pick<Alert, 'acked_at' | 'shelved_until'> &
  NamedAlert & { is_held: boolean; reminded_after_min: number; open_min: number };

const openMinutes = ({ now }: SiteReader) =>
  sql`floor(extract(epoch from ${now} - alerts.revised_at) / 60)`;

const isNoOpenAlarm = sql`(severity <> 'alarm' or acked_at is not null or cleared_at is not null)`;

/** The alerts that are held, have reached a step, or no longer need following. */
async function findDue(site: SiteReader, tail = sql`order by asset_name`) {
  const steps = await site.where(escalationSteps, sql`true`, sql`order by after_min`);
  const minutes = [reminderAfterMin, ...steps.map(({ after_min }) => after_min)];
  const due = await site.query(sql<Followed>`
    select alerts.*, is_held, reminded_after_min, ${openMinutes(site)} as open_min
    from ${namedAlerts(site.id)}
    join alert_notices on alert_notices.site_id = alerts.site_id and alert_id = alerts.id
    where is_held or ${isNoOpenAlarm}
      or exists (
        select from unnest(${minutes}::integer[]) as step
        where step > reminded_after_min and step <= ${openMinutes(site)})
    ${tail}`);
  return { steps, due };
}

/** A step whose people have all left, and whose channels are all off, tells everyone instead. */
async function audienceOf(site: SiteReader, { user_ids, channel_ids }: EscalationStep) {
  const hasPerson = (await activeUsers(site)).some(({ id }) => user_ids.includes(id));
  const hasChannel = (await site.findMany(channels, channel_ids)).some(({ enabled }) => enabled);
  return hasPerson || hasChannel ? { user_ids, channel_ids } : undefined;
}

async function reminders(site: SiteReader, alarms: Followed[], steps: EscalationStep[]) {
  const at = (minutes: number) =>
    remindersAbout(
      alarms.filter((alarm) => alarm.reminded_after_min < minutes && minutes <= alarm.open_min),
      minutes,
    );
  const notices: NewNotice[] = at(reminderAfterMin);
  for (const step of steps) {
    const wordings = at(step.after_min);
    if (wordings.length === 0) continue;
    const audience = await audienceOf(site, step);
    notices.push(
      ...wordings.map((wording) => ({ ...wording, category: 'escalation' as const, audience })),
    );
  }
  return notices;
}

async function followUp(site: SiteWriter) {
  // First, so that a flood which has been acknowledged is not read only to be forgotten.
  site.send(sql`
    delete from alert_notices using alerts
    where alert_notices.site_id = ${site.id} and not is_held and ${isNoOpenAlarm}
      and alerts.site_id = alert_notices.site_id and alerts.id = alert_id`);
  const { steps, due } = await findDue(site);
  const now = Date.parse(site.now);
  const unseen = due.filter((alert) => alert.acked_at === null && !isShelved(alert, now));
  const alarms = unseen.filter((alert) => alert.severity === 'alarm' && isOpen(alert));
  await queueNotices(site, [
    ...noticesAbout(unseen.filter(({ is_held }) => is_held)),
    ...(await reminders(site, alarms, steps)),
  ]);

  const followed = new Set(alarms.map(({ id }) => id));
  const finished = due.flatMap(({ id }) => (followed.has(id) ? [] : id));
  site.send(sql`
    update alert_notices set is_held = false, reminded_after_min = ${openMinutes(site)} from alerts
    where alert_notices.site_id = ${site.id} and alert_id = any(${[...followed]}::uuid[])
      and alerts.site_id = alert_notices.site_id and alerts.id = alert_id`);
  site.send(sql`
    delete from alert_notices where site_id = ${site.id} and alert_id = any(${finished}::uuid[])`);
}

export const followUpSweep: Sweep = {
  name: 'held notices and escalation',
  lane: 'watch',
  async run(access) {
    const { due } = await access.read((site) => findDue(site, sql`limit 1`));
    if (due.length > 0) await access.write(followUp);
  },
};
