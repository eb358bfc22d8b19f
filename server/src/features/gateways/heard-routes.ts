import { getHeardDevice, listHeardDevices, listSourceActivity } from '@icm/domain/gateways/heard';
import { deviceKeyOf, spellingsOf } from '@icm/domain/gateways/uplink';
import { sensors } from '@icm/domain/sensors/sensor';
import { sql } from 'kysely';
import type { SiteReader } from '../../db/site-reader';
import { onMemberCall, type MemberCall } from '../../http/handlers';
import { heardLogOf } from './heard-log';

async function readUpToDate<Result>(call: MemberCall, read: (site: SiteReader) => Promise<Result>) {
  await heardLogOf(call.services).save();
  return call.site.read(read);
}

const heardDevices = (site: SiteReader) =>
  site
    .selectFrom('heard_devices')
    .select(['device_id', 'name', 'source_id', 'heard_at', 'battery_pct', 'rssi', 'error']);

async function unregisteredDevices(site: SiteReader) {
  const heard = await heardDevices(site)
    .orderBy('heard_at', 'desc')
    .orderBy('device_key')
    .execute();
  const spellings = heard.flatMap(({ device_id }) => spellingsOf(device_id));
  const theirSensors = await site.where(
    sensors,
    sql`lower(device_id) = any(${spellings}) and deleted_at is null`,
  );
  const registered = new Set(theirSensors.map(({ device_id }) => deviceKeyOf(device_id)));
  return heard.filter(({ device_id }) => !registered.has(deviceKeyOf(device_id)));
}

export const heardRoutes = [
  onMemberCall(listHeardDevices, async (call) => ({
    items: await readUpToDate(call, unregisteredDevices),
  })),

  onMemberCall(getHeardDevice, async (call, { device_id }) => {
    const device = await readUpToDate(call, (site) =>
      heardDevices(site)
        .select('payload')
        .where('device_key', '=', deviceKeyOf(device_id))
        .executeTakeFirst(),
    );
    return { device: device ?? null };
  }),

  onMemberCall(listSourceActivity, async (call) => ({
    items: await readUpToDate(call, (site) =>
      site
        .selectFrom('source_activity')
        .select(['source_id', 'heard_at', 'unusable_at', 'unusable_reason'])
        .execute(),
    ),
  })),
];
