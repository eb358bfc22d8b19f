import { channels } from '@icm/domain/notifications/channel';
import { getReach, registerPushToken, sendTestNotice } from '@icm/domain/notifications/commands';
import { reachesLockedPhones } from '@icm/domain/notifications/delivery';
import { tooManyTests } from '@icm/domain/problems/notifications';
import { minute, toInstant } from '@icm/domain/time/durations';
import { sql } from 'kysely';
import type { FeatureFactory } from '../../feature';
import { onCommand, onMemberCall, onQuery } from '../../http/handlers';
import type { Services } from '../../services';
import { source } from '../../sync/source';
import { channelRoutes } from './channel-routes';
import { emailWorker, webhookWorker } from './channel-workers';
import { deliveryLogRoute } from './delivery-log';
import { findDevices, setPushToken } from './devices';
import { pushWorker } from './push-worker';
import { queueNotices } from './queue-notices';
import { retentionSweep } from './retention';
import { routingWorker } from './routing';
import { SocketRelay } from './socket-relay';

const mostTestsPerMinute = 10;

const testRoute = onCommand(sendTestNotice, async (site, { channel_id }, user) => {
  if (channel_id) await site.get(channels, channel_id, 'channel_id');
  const recent = await site
    .selectFrom('notices')
    .select('id')
    .where('category', '=', 'test')
    .where('created_at', '>', toInstant(Date.parse(site.now) - minute))
    .execute();
  if (recent.length >= mostTestsPerMinute) throw tooManyTests();

  await queueNotices(site, [
    {
      category: 'test',
      title: 'Test notification',
      body: `${user.display_name} is checking that alerts arrive here. Nothing is wrong.`,
      data: {},
      audience: channel_id ? { user_ids: [], channel_ids: [channel_id] } : { user_ids: [user.id] },
    },
  ]);
  return {};
});

const reachRoute = ({ pushSenders, mailer }: Services) =>
  onQuery(getReach, async (site) => {
    const phones = (await findDevices(site)).filter(
      ({ push_token, muted_categories }) =>
        !muted_categories.includes('alarm') &&
        pushSenders.some((sender) => push_token && sender.accepts(push_token)),
    );
    const reach = { has_push: pushSenders.length > 0, has_mail: !!mailer, phones: phones.length };
    const siteChannels = await site.where(channels, sql`true`);
    return { ...reach, reaches_locked_phones: reachesLockedPhones(reach, siteChannels) };
  });

// Not a command: a phone does this at every start, which would fill the audit log.
const pushTokenRoute = onMemberCall(registerPushToken, async (call, { push_token }) => {
  await call.site.write((site) => setPushToken(site, call.sessionId, push_token));
  return {};
});

export const notificationsFeature: FeatureFactory = (services) => {
  const relay = new SocketRelay(services);
  return {
    sources: [source(channels)],
    routes: [...channelRoutes, testRoute, reachRoute(services), deliveryLogRoute, pushTokenRoute],
    workers: [
      routingWorker(services.pushSenders),
      pushWorker(services),
      emailWorker(services),
      webhookWorker(services),
    ],
    sweeps: [retentionSweep],
    start: () => Promise.resolve(relay.start()),
    stop: () => relay.stop(),
  };
};
