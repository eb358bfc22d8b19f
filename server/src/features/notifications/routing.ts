import { channels, type ChannelKind } from '@icm/domain/notifications/channel';
import { sql } from 'kysely';
import type { SiteReader } from '../../db/site-reader';
import { taskInsertion, type NewTask, type TaskWorker } from '../../jobs/tasks';
import type { PushSender } from '../../services/push-sender';
import { isForChannel, isForDevice, noticesOf } from './audience';
import { findDevices, tokenFor } from './devices';
import { routingKind, type StoredNotice } from './queue-notices';

export const pushKind = 'push';
export const deliveryKinds: (ChannelKind | typeof pushKind)[] = [pushKind, 'email', 'webhook'];

/** Tasks hold no token or secret. Those are looked up at each try, if they still exist. */
export interface PushDelivery {
  notice_id: string;
  session_id: string;
  user_id: string;
  receipt?: { ticket: string; token_hash: string };
  /** Wrong credentials show only in receipts, so after a bad one a good ticket proves nothing. */
  had_bad_receipt?: boolean;
}

export interface ChannelDelivery {
  notice_id: string;
  channel_id: string;
}

async function deliveriesOf(site: SiteReader, notices: StoredNotice[], senders: PushSender[]) {
  const siteChannels = await site.where(channels, sql`true`);
  const devices = senders.length > 0 ? await findDevices(site) : [];
  const deliveries: NewTask<PushDelivery | ChannelDelivery>[] = [];

  for (const notice of notices) {
    const notice_id = notice.id;
    for (const { id, kind } of siteChannels.filter((channel) => isForChannel(notice, channel))) {
      const payload = { notice_id, channel_id: id };
      deliveries.push({ id: `${notice_id} ${id}`, kind, lane: id, payload });
    }
    for (const device of devices.filter((candidate) => isForDevice(notice, candidate))) {
      const { session_id, user_id } = device;
      for (const { name } of senders.filter((sender) => tokenFor(sender, device))) {
        const id = `${notice_id} ${session_id} ${name}`;
        const payload = { notice_id, session_id, user_id };
        deliveries.push({ id, kind: pushKind, lane: name, payload });
      }
    }
  }
  return deliveries;
}

/** Makes a delivery for each phone and channel that a notice is for. A second run adds none. */
export const routingWorker = (senders: PushSender[]): TaskWorker<{ notice_id: string }> => ({
  kind: routingKind,
  batchSize: 10,
  async run(access, tasks) {
    const deliveries = await access.read(async (site) =>
      deliveriesOf(site, [...(await noticesOf(site, tasks)).values()], senders),
    );
    if (deliveries.length > 0)
      await access.write((site) => site.query(taskInsertion(site, deliveries)));
    return tasks.map(() => ({ is: 'done' }));
  },
});
