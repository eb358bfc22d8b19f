import { mostHeardDevices } from '@icm/domain/gateways/heard';
import { deviceKeyOf, valuesOf, type Uplink } from '@icm/domain/gateways/uplink';
import { sensibleBattery, sensibleSignal } from '@icm/domain/sensors/health';
import { second, toInstant } from '@icm/domain/time/durations';
import { Mutex } from 'async-mutex';
import { perServer } from '../../per-server';
import type { Services } from '../../services';
import type { Sender } from '../ingest/intake';
import { laidOver, saveActivity, saveDevices } from './heard-store';
import type { ActivityRow, HeardRow } from './tables';

export interface Source extends Sender {
  /** Of the gateway secret or the broker. */
  id: string;
}

interface Notes {
  devices: Map<string, HeardRow>;
  sources: Map<string, ActivityRow>;
}

const saveAfterMs = 2 * second;

/** What helps to set sensors up. It gathers in memory and is saved later, so no reading waits. */
class HeardLog {
  private unsaved = new Map<string, Notes>();
  private readonly saving = new Mutex();
  private cancelTimer?: () => void;

  constructor(private readonly services: Services) {}

  noteActivity({ id, siteId }: Source, whyUnusable?: string) {
    const { sources } = this.notesOf(siteId);
    const now = toInstant(this.services.clock.now());
    sources.set(id, {
      site_id: siteId,
      source_id: id,
      unusable_at: null,
      unusable_reason: null,
      ...sources.get(id),
      heard_at: now,
      ...(whyUnusable && { unusable_at: now, unusable_reason: whyUnusable }),
    });
  }

  noteDevice({ id, siteId }: Source, uplink: Uplink, hasSensor: boolean) {
    const { devices } = this.notesOf(siteId);
    const key = deviceKeyOf(uplink.device_id);
    if (devices.size >= mostHeardDevices && !devices.has(key)) return;
    const newest = {
      site_id: siteId,
      device_key: key,
      device_id: uplink.device_id,
      name: uplink.name ?? null,
      source_id: id,
      heard_at: toInstant(this.services.clock.now()),
      battery_pct: sensibleBattery(uplink.battery_pct),
      rssi: sensibleSignal(uplink.rssi),
      error: uplink.error ?? null,
      payload: valuesOf(uplink),
      had_sensor: hasSensor,
    };
    devices.set(key, laidOver(newest, devices.get(key)));
  }

  /** Never fails. Notes that could not be saved are made again by the devices' next messages. */
  save() {
    const { database, log } = this.services;
    return this.saving.runExclusive(async () => {
      const bySite = this.unsaved;
      this.unsaved = new Map();
      this.cancelTimer?.();
      this.cancelTimer = undefined;
      for (const [siteId, { devices, sources }] of bySite) {
        try {
          await saveActivity(database, [...sources.values()]);
          await saveDevices(database, siteId, [...devices.values()]);
        } catch (error) {
          log.warn({ siteId, reason: String(error) }, 'Heard devices could not be saved');
        }
      }
    });
  }

  private notesOf(siteId: string) {
    this.cancelTimer ??= this.services.clock.after(saveAfterMs, () => void this.save());
    let notes = this.unsaved.get(siteId);
    if (!notes) this.unsaved.set(siteId, (notes = { devices: new Map(), sources: new Map() }));
    return notes;
  }
}

export const heardLogOf = perServer((services) => new HeardLog(services));
