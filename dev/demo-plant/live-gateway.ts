import { setTimeout as wait } from 'node:timers/promises';
import type { IngestMessage } from '@icm/domain/readings/ingest';
import { second } from '@icm/domain/time/durations';
import { apiClient } from '../api-client';
import { newSecret, uplink } from '../gateway/uplink';
import { startLiveBroker } from './live-broker';
import type { DemoPlant } from './plant';
import { messagesAt } from './sensor-messages';

/** Far more often than the sensors are registered for, so that there is something to watch. */
const reportEvery = 15 * second;

const isFromFilter = ({ device_id }: IngestMessage) => device_id.startsWith('WS-F3');

/** Carries on the plant's sensor readings for as long as the process runs. */
export async function runLiveGateway(plant: DemoPlant, address: string, hasBroker: boolean) {
  const admin = apiClient(address, plant.admin.token());
  const post = uplink(address, await newSecret(admin, 'Live demo gateway'));
  const publish = hasBroker ? await startLiveBroker(admin) : post;
  const send = (messages: IngestMessage[]) =>
    Promise.all([
      publish(messages.filter(isFromFilter)),
      post(messages.filter((message) => !isFromFilter(message))),
    ]);
  // A visitor may retire a sensor. That is said once, and the others' readings are still stored.
  const complaints = new Set<string>();
  for (;;) {
    await send(messagesAt(plant, Date.now())).catch(({ message }: Error) => {
      if (!complaints.has(message)) console.warn(`Live gateway: ${message}`);
      complaints.add(message);
    });
    await wait(reportEvery, null, { ref: false });
  }
}
