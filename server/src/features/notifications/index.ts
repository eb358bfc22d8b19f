import { channels } from '@icm/domain/notifications/channel';
import { registerPushToken, sendTestNotice } from '@icm/domain/notifications/commands';
import { tooManyTests } from '@icm/domain/problems/notifications';
import { minute, toInstant } from '@icm/domain/time/durations';
import type { FeatureFactory } from '../../feature';
import { onCommand, onMemberCall } from '../../http/handlers';
import { source } from '../../sync/source';
import { channelRoutes } from './channel-routes';
import { emailWorker, webhookWorker } from './channel-workers';
import { Confirmations } from './confirmations';
import { deliveryLogRoute } from './delivery-log';
import { setPushToken } from './devices';
import { pushWorker } from './push-worker';
import { queueNotices } from './queue-notices';
import { reachRoute } from './reach';
import { retentionSweep } from './retention';
import { routingWorker } from './routing';
import { mutingObserver, SocketRelay } from './socket-relay';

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

// Not a command: a phone does this at every start, which would fill the audit log.
const pushTokenRoute = onMemberCall(registerPushToken, async (call, { push_token }) => {
  await call.site.write((site) => setPushToken(site, call.sessionId, push_token));
  return {};
});

export const notificationsFeature: FeatureFactory = (services) => {
  const relay = new SocketRelay(services);
  const confirmations = new Confirmations(services);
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
    observers: [mutingObserver],
    start() {
      relay.start();
      confirmations.start();
      return Promise.resolve();
    },
    async stop() {
      await Promise.all([relay.stop(), confirmations.stop()]);
    },
  };
};
