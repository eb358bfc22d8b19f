import { z } from 'zod';
import { admins } from '../api/access';
import { endpoint } from '../api/endpoint';
import { id, instant, nothing } from '../api/fields';
import { sensorFields } from '../sensors/sensor';
import { payloadValueSchema } from './payload-values';

export const mostHeardDevices = 200;

const heardDeviceSchema = z.object({
  device_id: z.string(),
  name: z.string().nullable(),
  /** The gateway secret or the broker through which it was heard. */
  source_id: id,
  heard_at: instant,
  battery_pct: z.number().nullable(),
  rssi: z.number().nullable(),
  error: z.string().nullable(),
  payload: z.array(payloadValueSchema),
});
export type HeardDevice = z.infer<typeof heardDeviceSchema>;

export const listHeardDevices = endpoint({
  name: 'gateways.heard_devices',
  summary: 'List devices that were heard but have no sensor, newest first',
  method: 'GET',
  path: '/api/heard-devices',
  access: admins,
  input: nothing,
  output: z.object({ items: z.array(heardDeviceSchema.omit({ payload: true })) }),
});

export const getHeardDevice = endpoint({
  name: 'gateways.heard_device',
  summary: 'Read the values that were kept from a device',
  method: 'GET',
  path: '/api/heard-devices/payload',
  access: admins,
  input: sensorFields.pick({ device_id: true }),
  output: z.object({ device: heardDeviceSchema.nullable() }),
});

const sourceActivitySchema = z.object({
  source_id: id,
  heard_at: instant,
  /** The last message that could not be put down to any device, and why. */
  unusable_at: instant.nullable(),
  unusable_reason: z.string().nullable(),
});
export type SourceActivity = z.infer<typeof sourceActivitySchema>;

export const listSourceActivity = endpoint({
  name: 'gateways.activity',
  summary: 'List when each webhook and broker last brought a message',
  method: 'GET',
  path: '/api/gateway-activity',
  access: admins,
  input: nothing,
  output: z.object({ items: z.array(sourceActivitySchema) }),
});
