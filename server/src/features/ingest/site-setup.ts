import { isLive } from '@icm/domain/api/collection';
import { gatewaySecrets } from '@icm/domain/gateway-secrets/gateway-secret';
import { points, type Point } from '@icm/domain/points/point';
import { sensors, type Sensor } from '@icm/domain/sensors/sensor';
import { sql } from 'kysely';
import type { SiteReader } from '../../db/site-reader';

const deviceKey = (deviceId: string) => deviceId.toLowerCase();

/** A site's sensors, their points and its secrets, kept in step through the change feed. */
export class SiteSetup {
  private version = 0;
  private secretIds = new Set<string>();
  private readonly sensors = new Map<string, Sensor>();
  private readonly byDevice = new Map<string, Map<string | null, Sensor>>();
  private readonly points = new Map<string, Point>();

  get isLoaded() {
    return this.version > 0;
  }

  hasSecret(id: string) {
    return this.secretIds.has(id);
  }

  sensorsOf(deviceId: string): Sensor[] {
    return [...(this.byDevice.get(deviceKey(deviceId))?.values() ?? [])];
  }

  sensorAt(deviceId: string, channel?: string | null) {
    return this.byDevice.get(deviceKey(deviceId))?.get(channel || null);
  }

  pointOf(sensor: Sensor) {
    return this.points.get(sensor.point_id);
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
    const sensedPoints = sql`array(
      select point_id from sensors where site_id = ${site.id} and point_id = any(${pointIds}))`;
    const changedPoints = await site.where(
      points,
      sql`id = any(${theirPoints}::uuid[] || ${sensedPoints})`,
    );
    const secrets = await site.selectFrom('gateway_secrets').select('id').execute();

    // A refresh that began later may have finished meanwhile.
    if (version <= this.version) return;
    this.version = version;
    this.secretIds = new Set(secrets.map(({ id }) => id));
    for (const point of changedPoints) this.points.set(point.id, point);
    // All go before any comes, because one sensor may have taken another's device and channel.
    for (const { id } of changedSensors) this.remove(id);
    for (const sensor of changedSensors.filter(isLive)) this.add(sensor);
  }

  private remove(id: string) {
    const sensor = this.sensors.get(id);
    if (sensor) this.byDevice.get(deviceKey(sensor.device_id))?.delete(sensor.channel);
    this.sensors.delete(id);
  }

  private add(sensor: Sensor) {
    const key = deviceKey(sensor.device_id);
    const channels = this.byDevice.get(key) ?? new Map<string | null, Sensor>();
    this.byDevice.set(key, channels.set(sensor.channel, sensor));
    this.sensors.set(sensor.id, sensor);
  }
}
