import type { SensorMessage } from '../readings/ingest';
import type { Sensor } from '../sensors/sensor';
import { hasParts, valueAt } from './paths';
import { payloadValue, valuesIn } from './payload-values';
import { numberIn } from './sent-values';

/** One message of one device, out of whichever envelope it came in. */
export interface Uplink {
  device_id: string;
  /** What the network server calls the device. */
  name?: string;
  /** Null when the message has no time of its own. */
  at: number | null;
  /** Decoded values, into which each sensor's channel is a path. */
  payload?: unknown;
  /** In place of a payload, from a message that names its channel. */
  single?: { channel: string | null; value: number };
  battery_pct?: unknown;
  rssi?: unknown;
  error?: string;
  /** From a broker's store of last messages, which it sends with every subscription. */
  isRetained?: boolean;
}

/** A message that cannot be put down to any device. */
export interface Unusable {
  reason: string;
}

export const isUplink = (message: Uplink | Unusable) => 'device_id' in message;

export const valuesOf = ({ single, payload }: Uplink) =>
  single ? [payloadValue(single.channel, single.value)] : valuesIn(payload);

const eui = /^[\da-f]{2}([:\- ]?)(?:[\da-f]{2}\1){6}[\da-f]{2}$/;

/** The ways in which people write a device's id, in lower case. Only an EUI has several. */
export function spellingsOf(deviceId: string): [plain: string, ...others: string[]] {
  const id = deviceId.toLowerCase();
  const bytes = eui.test(id) && id.match(/[\da-f]{2}/g);
  return bytes ? [bytes.join(''), bytes.join(':'), bytes.join('-'), bytes.join(' ')] : [id];
}

export const deviceKeyOf = (deviceId: string) => spellingsOf(deviceId)[0];

function whyNoReading(channel: string | null, sent: unknown) {
  if (sent === undefined) return `The last message had no ${channel}.`;
  if (hasParts(sent)) return 'The message has several values. Set the channel to the path of one.';
  return `“${payloadValue(channel, sent).text}” is not a number.`;
}

/** What an uplink says to each sensor of its device. */
export function messagesFor(
  uplink: Uplink,
  sensors: Pick<Sensor, 'device_id' | 'channel'>[],
  receivedAt: number,
): SensorMessage[] {
  const { payload, single, battery_pct, rssi } = uplink;
  const common = { at: uplink.at ?? receivedAt, battery_pct, rssi };
  if (single) {
    return sensors
      .filter(({ channel }) => channel === single.channel)
      .map(({ device_id }) => ({ ...common, ...single, device_id }));
  }

  const found = sensors.map(({ channel }) => (channel ? valueAt(payload, channel) : payload));
  // A field that is missing beside one that is there usually comes in the report's other half.
  const isUnrecognised = payload !== undefined && found.every((sent) => sent === undefined);
  return sensors.map(({ device_id, channel }, index) => {
    const sent = found[index];
    const value = numberIn(sent);
    const isFault = value === null && (sent !== undefined || isUnrecognised);
    const error = uplink.error ?? (isFault ? whyNoReading(channel, sent) : undefined);
    return { ...common, device_id, channel, value, error };
  });
}
