import { mostHeardDevices } from '@icm/domain/gateways/heard';
import { mergeValues } from '@icm/domain/gateways/payload-values';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import type { ActivityRow, HeardRow } from './tables';

// These statements lock rows, not the site, so that alarms never wait for them.

export const laidOver = (newest: HeardRow, earlier?: HeardRow): HeardRow => ({
  ...newest,
  name: newest.name ?? earlier?.name ?? null,
  battery_pct: newest.battery_pct ?? earlier?.battery_pct ?? null,
  rssi: newest.rssi ?? earlier?.rssi ?? null,
  error: newest.error ?? (newest.payload.length > 0 ? null : (earlier?.error ?? null)),
  payload: mergeValues(newest.payload, earlier?.payload),
});

export async function saveDevices({ global }: Database, siteId: string, devices: HeardRow[]) {
  if (devices.length === 0) return;
  const keys = devices.map(({ device_key }) => device_key);
  const stored = await sql<HeardRow>`
    select * from heard_devices where site_id = ${siteId} and device_key = any(${keys})
  `.execute(global);
  const earlier = new Map(stored.rows.map((row) => [row.device_key, row]));
  const rows = devices.map((device) => laidOver(device, earlier.get(device.device_key)));

  // In order of key, so that two processes cannot deadlock.
  await sql`
    insert into heard_devices
    select * from jsonb_populate_recordset(null::heard_devices, ${JSON.stringify(rows)}::jsonb)
    order by device_key
    on conflict (site_id, device_key) do update set
      name = excluded.name, source_id = excluded.source_id, heard_at = excluded.heard_at,
      battery_pct = excluded.battery_pct, rssi = excluded.rssi, error = excluded.error,
      payload = excluded.payload, had_sensor = excluded.had_sensor
  `.execute(global);

  // Registered devices have an allowance of their own, or they would crowd out the new ones.
  await sql`
    delete from heard_devices where site_id = ${siteId} and device_key in (
      select device_key from (
        select device_key, row_number() over (partition by had_sensor order by heard_at desc)
        from heard_devices where site_id = ${siteId}
      ) as ranked where row_number > ${mostHeardDevices})
  `.execute(global);
}

export async function saveActivity({ global }: Database, rows: ActivityRow[]) {
  if (rows.length === 0) return;
  await sql`
    insert into source_activity as kept
    select * from jsonb_populate_recordset(null::source_activity, ${JSON.stringify(rows)}::jsonb)
    order by source_id
    on conflict (site_id, source_id) do update set
      heard_at = excluded.heard_at,
      unusable_at = coalesce(excluded.unusable_at, kept.unusable_at),
      unusable_reason = coalesce(excluded.unusable_reason, kept.unusable_reason)
  `.execute(global);
}
