import { isLive } from '@icm/domain/api/collection';
import { gatewaySecrets } from '@icm/domain/gateway-secrets/gateway-secret';
import { points, type Point } from '@icm/domain/points/point';
import type { SensorMessage } from '@icm/domain/readings/ingest';
import { sensors, type Sensor } from '@icm/domain/sensors/sensor';
import { sql } from 'kysely';
import type { SiteReader } from '../../db/site-reader';

export interface Wiring {
  sensor: Sensor;
  point: Point;
}

const deviceKey = (deviceId: string) => deviceId.toLowerCase();

/** A site's sensors, their points and its secrets, kept in step through the change feed. */
export class SiteSetup {
  /** Replaced at each change. Unlike a version, it cannot come round again after a restore. */
  edition = Symbol();
  private version = 0;
  private secretIds = new Set<string>();
  private readonly bySensor = new Map<string, Wiring>();
  private readonly byDevice = new Map<string, Wiring[]>();

  get isLoaded() {
    return this.version > 0;
  }

  hasSecret(id: string) {
    return this.secretIds.has(id);
  }

  channelsOf(deviceId: string): Wiring[] {
    return this.byDevice.get(deviceKey(deviceId)) ?? [];
  }

  wiringOf({ device_id, channel }: SensorMessage) {
    return this.channelsOf(device_id).find(({ sensor }) => sensor.channel === (channel || null));
  }

  /** Costs one small query when nothing has changed. */
  async refresh(site: SiteReader) {
    const version = await site.versionOf([sensors, points, gatewaySecrets]);
    // Only a site that has been deleted goes back to nothing.
    if (version === 0) this.secretIds.clear();
    if (version <= this.version) return;

    const changed = ({ name }: { name: string }) => sql`array(
      select record_id from changes
      where site_id = ${site.id} and version > ${this.version} and collection = ${name})`;
    const [sensorIds, pointIds] = [changed(sensors), changed(points)];
    const changedSensors = await site.where(sensors, sql`id = any(${sensorIds})`);
    const theirPoints = changedSensors.map(({ point_id }) => point_id);
    // After a large import, `= any` would compare every sensor with every new point.
    const sensedPoints = sql`array(
      select point_id from sensors where site_id = ${site.id} intersect select unnest(${pointIds}))`;
    const changedPoints = await site.where(
      points,
      sql`id = any(${theirPoints}::uuid[] || ${sensedPoints})`,
    );
    const secrets = await site.selectFrom('gateway_secrets').select('id').execute();

    // A refresh that began later may have finished meanwhile.
    if (version <= this.version) return;
    this.version = version;
    this.edition = Symbol();
    this.secretIds = new Set(secrets.map(({ id }) => id));
    this.rewire(changedSensors, new Map(changedPoints.map((point) => [point.id, point])));
  }

  private rewire(changedSensors: Sensor[], changedPoints: Map<string, Point>) {
    for (const wiring of this.bySensor.values()) {
      wiring.point = changedPoints.get(wiring.point.id) ?? wiring.point;
    }
    for (const sensor of changedSensors) {
      const old = this.bySensor.get(sensor.id);
      if (old) {
        const channels = this.channelsOf(old.sensor.device_id);
        channels.splice(channels.indexOf(old), 1);
        this.bySensor.delete(sensor.id);
      }
      const point = changedPoints.get(sensor.point_id);
      if (!point || !isLive(sensor)) continue;
      const wiring = { sensor, point };
      this.bySensor.set(sensor.id, wiring);
      this.byDevice.set(deviceKey(sensor.device_id), [
        ...this.channelsOf(sensor.device_id),
        wiring,
      ]);
    }
  }
}
