import { instant, text } from '@icm/domain/api/fields';
import { listDeliveries } from '@icm/domain/notifications/commands';
import type { Delivery } from '@icm/domain/notifications/delivery';
import { invalidPage } from '@icm/domain/problems/general';
import { sql } from 'kysely';
import { z } from 'zod';
import { onQuery } from '../../http/handlers';
import { opaqueText } from '../../sync/opaque-text';
import { deliveryKinds } from './routing';

const place = opaqueText(z.tuple([instant, text(200)]), invalidPage);

export const deliveryLogRoute = onQuery(listDeliveries, async (site, { limit, after }) => {
  const [time, id] = after ? place.decode(after) : ['infinity', ''];
  const found = await site.query(sql<Delivery>`
    select task.id, notices.title, task.kind as via, channel.id as channel_id,
      coalesce(channel.name, users.display_name, 'Deleted channel') as recipient,
      case
        when task.status = 'done' then 'delivered'
        when task.status = 'failed' then 'failed'
        when task.error is not null then 'retrying'
        when task.payload -> 'receipt' is not null then 'sent'
        else 'waiting'
      end as status,
      task.failures, task.error, task.created_at,
      case when task.status = 'waiting' and task.error is not null then task.due_at end
        as next_try_at
    from tasks as task
    join notices on notices.site_id = task.site_id and notices.id = (payload ->> 'notice_id')::uuid
    left join users on users.site_id = task.site_id and users.id = (payload ->> 'user_id')::uuid
    left join notification_channels as channel
      on channel.site_id = task.site_id and channel.id = (payload ->> 'channel_id')::uuid
    where task.site_id = ${site.id} and task.kind = any(${deliveryKinds})
      and (task.created_at, task.id) < (${time}, ${id})
    order by task.created_at desc, task.id desc limit ${limit + 1}`);
  const items = found.slice(0, limit);
  const last = found.length > limit ? items.at(-1) : undefined;
  return { items, next: last ? place.encode([last.created_at, last.id]) : null };
});
