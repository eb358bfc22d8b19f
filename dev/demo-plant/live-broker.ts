import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { createBroker } from '@icm/domain/gateways/commands';
import type { IngestMessage } from '@icm/domain/readings/ingest';
import { Aedes } from 'aedes';
import mqtt from 'mqtt';
import type { ApiClient } from '../api-client';

export const brokerHost = '127.0.0.1';

/** Runs an MQTT broker for as long as the process does. Returns the way to publish readings on it. */
export async function startLiveBroker(admin: ApiClient) {
  const aedes = await Aedes.createBroker();
  const listener = createServer((socket) => aedes.handle(socket)).listen(0, brokerHost);
  await once(listener, 'listening');
  const url = `mqtt://${brokerHost}:${(listener.address() as AddressInfo).port}`;
  const publisher = await mqtt.connectAsync(url);
  await admin.call(createBroker, {
    name: 'Filter gallery',
    url,
    topic: 'riverside/#',
    format: 'standard',
  });
  return async (messages: IngestMessage[]) => {
    await publisher.publishAsync('riverside/filters', JSON.stringify(messages), { qos: 1 });
  };
}
