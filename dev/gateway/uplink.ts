import { setTimeout as wait } from 'node:timers/promises';
import { createGatewaySecret } from '@icm/domain/gateway-secrets/commands';
import { chunksOf } from '@icm/domain/lists/chunks';
import { Problem } from '@icm/domain/problems/problem';
import { unknownSensor } from '@icm/domain/problems/readings';
import { ingest, largestBatch, type IngestMessage } from '@icm/domain/readings/ingest';
import { second } from '@icm/domain/time/durations';
import { StartupError } from '../../server/src/startup-errors';
import { apiClient, type ApiClient } from '../api-client';

const mostTries = 60;

function adviceOnFailure(error: unknown, address: string) {
  if (error instanceof Problem && error.status === 401) {
    return [
      'The server does not know this secret.',
      'An administrator makes one in the app, under Sensors → Gateways. It is shown only once.',
    ];
  }
  if (error instanceof Problem && error.message) return [`The server says: ${error.message}`];
  return [
    `The server does not answer at ${address}.`,
    'Start it with "npm run dev", or give its address with --url.',
  ];
}

function adviceOnRejection(reason: string, message?: IngestMessage) {
  if (!message || reason !== unknownSensor().message) return [`A reading was refused. ${reason}`];
  const channel = message.channel ? `channel "${message.channel}"` : 'no channel';
  return [
    `No sensor has device id "${message.device_id}" and ${channel} at this secret's site.`,
    'An administrator registers it in the app, under Sensors.',
  ];
}

export async function newSecret(admin: ApiClient, name: string): Promise<string> {
  return (await admin.call(createGatewaySecret, { name })).secret ?? '';
}

/** Posts messages as a gateway should: once it has had contact, it sends again until a 202. */
export function uplink(address: string, secret: string) {
  const server = apiClient(address, secret);
  let hadContact = false;

  async function post(batch: IngestMessage[]) {
    for (let tries = 1; ; tries++) {
      try {
        return await server.call(ingest, batch);
      } catch (error) {
        const status = error instanceof Problem ? error.status : null;
        const mayPass = status === null ? hadContact : status === 429 || status >= 500;
        if (!mayPass || tries === mostTries)
          throw new StartupError(adviceOnFailure(error, address));
        await wait(second);
      }
    }
  }

  return async (messages: IngestMessage[]) => {
    for (const batch of chunksOf(messages, largestBatch)) {
      const [refused] = (await post(batch)).rejected;
      hadContact = true;
      if (refused) throw new StartupError(adviceOnRejection(refused.reason, batch[refused.index]));
    }
  };
}
