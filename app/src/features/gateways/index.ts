import { brokers } from '@icm/domain/gateways/broker';
import type { AppFeature } from '../../feature';
import { gatewaysSlot } from '../gateway-secrets/slots';
import { sensorDetailSlot } from '../sensors/slots';
import { BrokerEditor } from './broker-form';
import { BrokersScreen } from './brokers-screen';
import { DeviceValuesLink } from './device-values-link';
import { NewDevicesScreen } from './new-devices-screen';
import { WebhooksSection } from './webhooks-section';

export const gatewaysFeature: AppFeature = {
  screens: [
    { path: '/new-devices', title: 'New devices', listedAt: 10, component: NewDevicesScreen },
    { path: '/brokers', title: 'MQTT', listedAt: 30, component: BrokersScreen },
    { path: '/brokers/edit', title: 'Broker', component: BrokerEditor },
  ].map((screen) => ({ ...screen, section: 'sensors', access: brokers.readers })),
  fills: [gatewaysSlot.fill(WebhooksSection), sensorDetailSlot.fill(DeviceValuesLink)],
};
