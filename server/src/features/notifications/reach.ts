import { channels } from '@icm/domain/notifications/channel';
import { getReach } from '@icm/domain/notifications/commands';
import { isUsable } from '@icm/domain/notifications/delivery';
import { sql } from 'kysely';
import type { SiteReader } from '../../db/site-reader';
import { onQuery } from '../../http/handlers';
import type { Services } from '../../services';
import type { PushSender } from '../../services/push-sender';
import { findDevices } from './devices';
import { deliveryKinds } from './routing';

/** The channels' ids and push senders' names whose latest notice with an outcome reached nobody. */
async function failingLanes(site: SiteReader) {
  const lanes = await site.query(sql<{ lane: string; is_failing: boolean }>`
    select distinct on (lane) lane,
      bool_and(error is not null and (status = 'waiting' or failures > 1)) as is_failing
    from tasks
    where site_id = ${site.id} and kind = any(${deliveryKinds})
      and created_at > ${site.now}::timestamptz - interval '7 days'
      and (status <> 'waiting' or failures > 0)
    group by lane, created_at order by lane, created_at desc`);
  return new Set(lanes.flatMap(({ lane, is_failing }) => (is_failing ? lane : [])));
}

export const reachRoute = ({ pushSenders, mailer }: Services) =>
  onQuery(getReach, async (site) => {
    const tokens = (await findDevices(site)).flatMap(({ push_token, muted_categories }) =>
      push_token && !muted_categories.includes('alarm') ? push_token : [],
    );
    const phonesOf = (senders: PushSender[]) =>
      tokens.filter((token) => senders.some((sender) => sender.accepts(token))).length;
    const reach = {
      has_push: pushSenders.length > 0,
      has_mail: mailer !== undefined,
      phones: phonesOf(pushSenders),
    };

    const failing = await failingLanes(site);
    const byPush = phonesOf(pushSenders.filter(({ name }) => !failing.has(name))) > 0;
    const byChannel = (await site.where(channels, sql`categories ? 'alarm'`)).some(
      (channel) => isUsable(channel, reach) && !failing.has(channel.id),
    );
    return { ...reach, reaches_locked_phones: byPush || byChannel };
  });
