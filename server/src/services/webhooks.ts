import { randomBytes } from 'node:crypto';
import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';
import { second } from '@icm/domain/time/durations';
import { Webhook } from 'standardwebhooks';
import type { NetworkGuard } from './network-guard';

const timeoutMs = 15 * second;

export const newSigningSecret = () => `whsec_${randomBytes(32).toString('base64')}`;

export interface WebhookCall {
  url: string;
  secret: string;
  /** The same on every try, so that the receiver can drop a repeat. */
  id: string;
  now: number;
  event: { type: string; timestamp: string; data: object };
}

function waitAskedFor({ headers }: IncomingMessage, now: number) {
  const asked = headers['retry-after'] ?? '';
  return (/^\d+$/.test(asked) ? Number(asked) * second : Date.parse(asked) - now) || 0;
}

/** Posts an event, signed as Standard Webhooks says. A redirect is an answer, and not followed. */
export async function callWebhook(guard: NetworkGuard, call: WebhookCall) {
  const url = new URL(call.url);
  const { lookup } = await guard.pin(url);
  const body = JSON.stringify(call.event);
  const headers = {
    'content-type': 'application/json',
    'webhook-id': call.id,
    'webhook-timestamp': Math.floor(call.now / second),
    'webhook-signature': new Webhook(call.secret).sign(call.id, new Date(call.now), body),
  };
  const signal = AbortSignal.timeout(timeoutMs);
  const response = await new Promise<IncomingMessage>((resolve, reject) => {
    (url.protocol === 'https:' ? https : http)
      .request(url, { method: 'POST', headers, lookup, signal, agent: false }, resolve)
      .on('error', (error) => reject(signal.aborted ? new Error('No answer came in time.') : error))
      .end(body);
  });
  response.destroy();
  return { status: response.statusCode ?? 0, retryAfterMs: waitAskedFor(response, call.now) };
}
