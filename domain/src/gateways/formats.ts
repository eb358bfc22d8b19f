import { invalidInput } from '../problems/general';
import { fieldErrors } from '../problems/problem';
import { ingestMessageSchema, largestBatch } from '../readings/ingest';
import { sensorFields } from '../sensors/sensor';
import type { Broker } from './broker';
import { readChirpStack, readThingsStack } from './lorawan';
import { valueAt } from './paths';
import { numberIn, timeIn } from './sent-values';
import type { Unusable, Uplink } from './uplink';

export const largestMessageBytes = 2 ** 20;

export type Layout = Pick<Broker, 'format'> &
  Partial<Pick<Broker, 'device_path' | 'time_path' | 'battery_path' | 'signal_path'>>;

/** What is known of a message besides its body. */
export interface Label {
  topic?: string;
  event?: string;
}

const standardMessage = ingestMessageSchema.extend({
  device_id: sensorFields.shape.device_id,
  channel: sensorFields.shape.channel.default(null),
});

function readStandard(message: unknown): Uplink | Unusable {
  const parsed = standardMessage.safeParse(message);
  if (!parsed.success) return { reason: invalidInput(fieldErrors(parsed.error)).message };
  const { channel, value, ts, ...rest } = parsed.data;
  return { ...rest, at: Date.parse(ts), single: { channel, value } };
}

function readByPaths(payload: unknown, layout: Layout, topic?: string): Uplink | Unusable {
  const at = (path?: string | null) => (path ? valueAt(payload, path) : undefined);
  const id = layout.device_path ? at(layout.device_path) : topic;
  const device = sensorFields.shape.device_id.safeParse(typeof id === 'number' ? String(id) : id);
  if (!device.success)
    return { reason: `It has no usable device ID in ${layout.device_path ?? 'its topic'}.` };
  return {
    device_id: device.data,
    at: timeIn(at(layout.time_path)),
    payload,
    battery_pct: numberIn(at(layout.battery_path)),
    rssi: numberIn(at(layout.signal_path)),
  };
}

/** Never throws: a message that made it throw would come back from its broker for ever. */
export function readMessage(
  body: string,
  layout: Layout,
  label: Label = {},
): (Uplink | Unusable)[] {
  let message: unknown;
  try {
    message = JSON.parse(body);
  } catch {
    return [{ reason: 'It is not JSON.' }];
  }

  switch (layout.format) {
    case 'things_stack':
      return [readThingsStack(message)];
    case 'chirpstack':
      return [readChirpStack(message, label.event ?? label.topic?.match(/\/event\/(\w+)$/)?.[1])];
    case 'json':
      return [readByPaths(message, layout, label.topic)];
    case 'standard':
      if (!Array.isArray(message)) return [readStandard(message)];
      return message.length > largestBatch
        ? [{ reason: `It holds more than ${largestBatch} readings.` }]
        : message.map(readStandard);
  }
}
