import { setTimeout as wait } from 'node:timers/promises';
import { second } from '@icm/domain/time/durations';
import { apiClient } from '../api-client';
import { newSecret, uplink } from '../gateway/uplink';
import type { DemoPlant } from './plant';
import { messagesAt } from './sensor-messages';

/** Far more often than the sensors are registered for, so that there is something to watch. */
const reportEvery = 15 * second;

/** Carries on the plant's sensor readings for as long as the process runs. */
export async function runLiveGateway(plant: DemoPlant, address: string) {
  const admin = apiClient(address, plant.admin.token());
  const send = uplink(address, await newSecret(admin, 'Live demo gateway'));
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
