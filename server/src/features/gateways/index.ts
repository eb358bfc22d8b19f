import { brokers } from '@icm/domain/gateways/broker';
import { sensorFields } from '@icm/domain/sensors/sensor';
import type { FeatureFactory } from '../../feature';
import type { Services } from '../../services';
import { source } from '../../sync/source';
import { intakeOf } from '../ingest/intake';
import { BrokerKeeper } from './broker-keeper';
import { brokerRoutes } from './broker-routes';
import { heardLogOf } from './heard-log';
import { heardRoutes } from './heard-routes';
import { webhookRoutes } from './webhooks';

const registrable = sensorFields.pick({ device_id: true, channel: true });

function listDevicesRefusedAtIngest(services: Services) {
  intakeOf(services).onUnregistered(({ siteId, secretId }, message) => {
    const { at, value, battery_pct, rssi } = message;
    const names = registrable.safeParse({ ...message, channel: message.channel ?? null });
    if (!secretId || value === null || !names.success) return;
    const { device_id, channel } = names.data;
    const uplink = { device_id, at, battery_pct, rssi, single: { channel, value } };
    heardLogOf(services).noteDevice({ id: secretId, siteId }, uplink, false);
  });
}

export const gatewaysFeature: FeatureFactory = (services) => {
  const keeper = new BrokerKeeper(services);
  listDevicesRefusedAtIngest(services);
  return {
    sources: [source(brokers)],
    routes: [...webhookRoutes, ...brokerRoutes, ...heardRoutes],
    start: () => Promise.resolve(keeper.start()),
    async stop() {
      await keeper.stop();
      await heardLogOf(services).save();
    },
  };
};
