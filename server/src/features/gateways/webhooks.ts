import { largestMessageBytes, type Label, type Layout } from '@icm/domain/gateways/formats';
import { chirpStackWebhook, thingsStackWebhook } from '@icm/domain/gateways/webhooks';
import getRawBody from 'raw-body';
import { onGatewayCall, type GatewayCall } from '../gateway-secrets/guard';
import { readBytes, receive } from './receive';

async function take(call: GatewayCall, format: Layout['format'], label?: Label) {
  const { request, services, siteId, secretId } = call;
  const body = await getRawBody(request.raw, { limit: largestMessageBytes });
  const source = { id: secretId, siteId, secretId };
  return { accepted: await receive(services, source, readBytes(body, { format }, label)) };
}

export const webhookRoutes = [
  onGatewayCall(thingsStackWebhook, (call) => take(call, 'things_stack')),
  onGatewayCall(chirpStackWebhook, (call, label) => take(call, 'chirpstack', label)),
];
