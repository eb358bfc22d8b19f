import { sensorFields } from '../sensors/sensor';
import { hasParts, valueAt } from './paths';
import { excerpt, numberIn, timeIn } from './sent-values';
import type { Unusable, Uplink } from './uplink';

const deviceIdAt = (message: unknown, path: string) =>
  sensorFields.shape.device_id.safeParse(valueAt(message, path)).data;

function textAt(message: unknown, path: string) {
  const sent = valueAt(message, path);
  return typeof sent === 'string' && sent ? excerpt(sent, 200) : undefined;
}

function bestSignal(receptions: unknown) {
  const strengths = (Array.isArray(receptions) ? receptions : []).flatMap(
    (reception) => numberIn(valueAt(reception, 'rssi') ?? valueAt(reception, 'channel_rssi')) ?? [],
  );
  return strengths.sort((a, b) => b - a)[0];
}

/** A plain "battery" is volts in some decoders, so a lower value could be either. */
const mostVolts = 14;

function batteryIn(payload: unknown) {
  for (const [key, sent] of hasParts(payload) ? Object.entries(payload) : []) {
    const level = /^bat(?!ch)/i.test(key) ? numberIn(sent) : null;
    if (level === null) continue;
    if (/percent|pct/i.test(key) || String(sent).endsWith('%')) return level;
    const isBare = /^bat(t|tery)?(_?level)?$/i.test(key) && Number(sent) === level;
    if (isBare && level > mostVolts && level <= 100) return level;
  }
  return undefined;
}

export function readThingsStack(message: unknown): Uplink | Unusable {
  const name = deviceIdAt(message, 'end_device_ids.device_id');
  // A device that was activated by personalisation need not have an EUI.
  const device_id = deviceIdAt(message, 'end_device_ids.dev_eui') ?? name;
  if (!device_id) return { reason: 'It has no end_device_ids. Check the format and any filter.' };

  const uplink = valueAt(message, 'uplink_message');
  const payload = valueAt(uplink, 'decoded_payload') ?? undefined;
  const isUndecoded = payload === undefined && textAt(uplink, 'frm_payload');
  return {
    device_id,
    name,
    at: timeIn(valueAt(uplink, 'received_at')) ?? timeIn(valueAt(message, 'received_at')),
    payload,
    battery_pct: batteryIn(payload) ?? valueAt(uplink, 'last_battery_percentage.value'),
    rssi: bestSignal(valueAt(uplink, 'rx_metadata')),
    error: isUndecoded
      ? 'Not decoded. Check its payload formatter in The Things Stack.'
      : undefined,
  };
}

function chirpStackUplink(message: unknown): Partial<Uplink> {
  const payload = valueAt(message, 'object') ?? undefined;
  const isUndecoded = payload === undefined && textAt(message, 'data');
  return {
    payload,
    battery_pct: batteryIn(payload),
    rssi: bestSignal(valueAt(message, 'rxInfo')),
    error: isUndecoded ? 'Not decoded. Check its profile’s codec in ChirpStack.' : undefined,
  };
}

function chirpStackStatus(message: unknown): Partial<Uplink> {
  // The level is then sent as 0, which is no flat battery.
  const hasNoLevel =
    valueAt(message, 'externalPowerSource') || valueAt(message, 'batteryLevelUnavailable');
  return hasNoLevel ? {} : { battery_pct: valueAt(message, 'batteryLevel') };
}

function chirpStackLog(message: unknown): Partial<Uplink> {
  if (textAt(message, 'level') !== 'ERROR') return {};
  const words = ['ChirpStack', textAt(message, 'code'), textAt(message, 'description')];
  return { error: excerpt(words.filter(Boolean).join(': '), 250) };
}

const chirpStackEvents = new Map([
  ['up', chirpStackUplink],
  ['status', chirpStackStatus],
  ['log', chirpStackLog],
]);

function likelyEvent(message: unknown) {
  if (valueAt(message, 'batteryLevel') !== undefined) return 'status';
  return valueAt(message, 'level') === undefined ? 'up' : 'log';
}

/** The body does not name its `event`. The address does, or the topic unless a plant changed it. */
export function readChirpStack(message: unknown, event?: string): Uplink | Unusable {
  const device_id = deviceIdAt(message, 'deviceInfo.devEui');
  if (!device_id) return { reason: 'It has no deviceInfo.devEui, which ChirpStack 4 sends.' };
  return {
    device_id,
    name: textAt(message, 'deviceInfo.deviceName'),
    at: timeIn(valueAt(message, 'time')),
    ...chirpStackEvents.get(event ?? likelyEvent(message))?.(message),
  };
}
