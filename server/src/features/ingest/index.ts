import { invalidInput } from '@icm/domain/problems/general';
import { fieldErrors } from '@icm/domain/problems/problem';
import { batchTooLarge, unknownSensor } from '@icm/domain/problems/readings';
import {
  ingest,
  ingestMessageSchema,
  largestBatch,
  type IngestMessage,
  type SensorMessage,
} from '@icm/domain/readings/ingest';
import { z } from 'zod';
import type { FeatureFactory } from '../../feature';
import { validated } from '../../http/input';
import { onGatewayCall, type GatewayCall } from '../gateway-secrets/guard';
import { intakeOf } from './intake';
import { correctionRoute } from './manual-readings';

const messageSchema = z.compile(ingestMessageSchema, { strict: true });

function asSensorMessage(sent: IngestMessage): SensorMessage {
  const { device_id, channel, ts, value, battery_pct, rssi } = sent;
  return { device_id, channel, at: Date.parse(ts), value, battery_pct, rssi };
}

async function ingestOne(call: GatewayCall, sent: unknown) {
  const message = asSensorMessage(validated(messageSchema, sent));
  const unknown = await intakeOf(call.services).submit(call, [message]);
  if (unknown.length > 0) throw unknownSensor();
  return { accepted: 1, rejected: [] };
}

async function ingestBatch(call: GatewayCall, batch: unknown[]) {
  if (batch.length > largestBatch) throw batchTooLarge(largestBatch);
  const messages: SensorMessage[] = [];
  const indexes: number[] = [];
  const rejected: { index: number; reason: string }[] = [];
  for (const [index, sent] of batch.entries()) {
    const parsed = messageSchema.safeParse(sent);
    if (parsed.success) {
      messages.push(asSensorMessage(parsed.data));
      indexes.push(index);
    } else {
      rejected.push({ index, reason: invalidInput(fieldErrors(parsed.error)).message });
    }
  }

  const reason = unknownSensor().message;
  for (const place of await intakeOf(call.services).submit(call, messages)) {
    rejected.push({ index: indexes[place] ?? place, reason });
  }
  rejected.sort((a, b) => a.index - b.index);
  return { accepted: batch.length - rejected.length, rejected };
}

export const ingestFeature: FeatureFactory = () => ({
  routes: [
    onGatewayCall(ingest, (call, body) =>
      Array.isArray(body) ? ingestBatch(call, body) : ingestOne(call, body),
    ),
    correctionRoute,
  ],
});
