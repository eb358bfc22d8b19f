import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { nothing } from '../api/fields';
import { largestMessageBytes } from './formats';

// Both senders take any refusal for an outage, and The Things Stack may then suspend the webhook.
// So the body is taken as it comes, and even one that is not JSON is answered with 202.
const webhook = {
  method: 'POST' as const,
  status: 202,
  access: 'gateway' as const,
  accepts: ['application/json'],
  maxBodyBytes: largestMessageBytes,
  output: z.object({ accepted: z.int().describe('The number of readings in the message.') }),
};

export const thingsStackWebhook = endpoint({
  ...webhook,
  name: 'gateways.things_stack',
  summary: 'Take a message from The Things Stack',
  path: '/ingest/things-stack',
  input: nothing,
});

export const chirpStackWebhook = endpoint({
  ...webhook,
  name: 'gateways.chirpstack',
  summary: 'Take an event from ChirpStack',
  path: '/ingest/chirpstack',
  input: z.object({ event: z.string().optional() }),
});
