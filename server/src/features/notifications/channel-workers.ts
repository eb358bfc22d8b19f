import { channels, type Channel, type ChannelKind } from '@icm/domain/notifications/channel';
import type { Notice } from '@icm/domain/notifications/notice';
import { sites, type Site } from '@icm/domain/sites/site';
import { formatSiteTime } from '@icm/domain/time/site-time';
import type { SiteAccess } from '../../db/database';
import { failure, type Outcome, type TaskWorker } from '../../jobs/tasks';
import type { Services } from '../../services';
import { callWebhook } from '../../services/webhooks';
import type { Settings } from '../../settings';
import { isForChannel, noticesOf } from './audience';
import type { ChannelDelivery } from './routing';

interface Destination {
  access: SiteAccess;
  site: Site;
  channel: Channel;
}

type Deliver = (notice: Notice, destination: Destination) => Promise<Outcome>;

const withdrawn: Outcome = { is: 'hopeless', error: 'The channel was changed or deleted.' };

/** A lane is one channel, so all of a batch goes to the same place. */
const channelWorker = (kind: ChannelKind, deliver: Deliver): TaskWorker<ChannelDelivery> => ({
  kind,
  batchSize: 5,
  async run(access, tasks) {
    const channelIds = tasks.map(({ payload }) => payload.channel_id);
    const { site, channel, notices } = await access.read(async (reader) => ({
      site: await reader.get(sites, reader.id),
      channel: (await reader.findMany(channels, channelIds))[0],
      notices: await noticesOf(reader, tasks),
    }));
    return Promise.all(
      tasks.map(async ({ payload }) => {
        const notice = notices.get(payload.notice_id);
        if (!channel || !notice || !isForChannel(notice, channel)) return withdrawn;
        return deliver(notice, { access, site, channel }).catch(failure);
      }),
    );
  },
});

function linkTo({ data }: Notice, { PUBLIC_URL }: Settings) {
  const path = data.alert_id && !data.alert_count ? `/alerts/${data.alert_id}` : '/alerts';
  return PUBLIC_URL ? new URL(path, PUBLIC_URL).href : null;
}

export const emailWorker = ({ mailer, settings }: Services) =>
  channelWorker('email', async (notice, { site, channel }) => {
    if (!mailer) return { is: 'hopeless', error: 'E-mail is not set up on this server.' };
    const time = formatSiteTime(notice.created_at, site.timezone, 'dayAndTime');
    const lines = [notice.body, `${site.name}, ${time}`, linkTo(notice, settings)];
    await mailer.send({
      to: channel.address,
      subject: notice.title,
      text: lines.filter(Boolean).join('\n\n'),
    });
    return { is: 'done' };
  });

export const webhookWorker = ({ networkGuard, clock, settings }: Services) =>
  channelWorker('webhook', async (notice, { access, site, channel }) => {
    const endpoint = await access.read((reader) =>
      reader
        .selectFrom('webhook_secrets')
        .select(['url', 'secret'])
        .where('channel_id', '=', channel.id)
        .executeTakeFirstOrThrow(),
    );
    const { id, category, title, body, data, created_at } = notice;
    const about = { site_id: site.id, site_name: site.name, url: linkTo(notice, settings) };
    const { status, retryAfterMs } = await callWebhook(networkGuard, {
      ...endpoint,
      id,
      now: clock.now(),
      event: {
        type: `notice.${category}`,
        timestamp: created_at,
        data: { title, body, ...data, ...about },
      },
    });

    if (status >= 200 && status < 300) return { is: 'done' };
    if (status !== 410)
      return { is: 'failed', error: `It answered ${status}.`, notBeforeMs: retryAfterMs };
    await access.write((writer) => writer.update(channels, { id: channel.id, enabled: false }));
    return { is: 'hopeless', error: 'It answered 410 Gone, so the channel was turned off.' };
  });
