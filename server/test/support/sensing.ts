import { randomUUID } from 'node:crypto';
import { points } from '@icm/domain/points/point';
import { sensors } from '@icm/domain/sensors/sensor';
import { recordManualReadings } from '../../src/features/ingest/manual-readings';

export const valuesOf = (readings) => readings.map(({ value }) => value);

export const siteAccess = (server, plant) => server.running.services.database.site(plant.site.id);

/** Many sensors at once, WS-0 and up, each on a point of its own with the usual limits. */
export async function seedSensors(server, plant, count) {
  const { id: asset_id } = await plant.addAsset();
  const point = { asset_id, name: 'Temperature', unit: '°C', high_warn: 60, high_alarm: 80 };
  return siteAccess(server, plant).write(async (site) => {
    const added = await site.insertMany(points, Array(count).fill(point));
    return site.insertMany(
      sensors,
      added.map(({ id }, index) => ({ point_id: id, device_id: `WS-${index}`, interval_s: 300 })),
    );
  });
}

/** Stores a reading as a submitted round does, and returns its id. */
export async function enterReading(server, plant, point_id, value, taken_at = server.now()) {
  const reading = { id: randomUUID(), point_id, value, taken_at, taken_by: plant.operator.id };
  await siteAccess(server, plant).write((site) => recordManualReadings(site, [reading]));
  return reading.id;
}

/** A point (warning at 60, alarm at 80, unless changed) with a sensor and a gateway to feed it. */
export async function sensedPoint(server, plant, pointFields = {}, sensorFields = {}) {
  const point = await plant.addPoint(pointFields);
  const sensor = await plant.addSensor({ point_id: point.id, ...sensorFields });
  const gateway = await plant.addGateway();
  const message = (value, ts = server.now(), more = {}) => ({
    device_id: sensor.device_id,
    ts,
    value,
    ...more,
  });
  const post = (...parts) => gateway.post('/ingest', message(...parts));
  const alerts = () => plant.operator.list(`/api/alerts?point_id=${point.id}`);

  return {
    point,
    sensor,
    gateway,
    message,
    post,
    /** Sends each value a second after the one before. */
    async send(...values) {
      for (const value of values) {
        server.skip(1000);
        await post(value);
      }
    },
    enter: (value, at?) => enterReading(server, plant, point.id, value, at),
    alerts,
    /** The point's newest alert. */
    alert: async () => (await alerts()).at(-1),
    readings: () => plant.operator.list(`/api/points/${point.id}/readings`),
    health: () => plant.operator.get(`/api/sensors/${sensor.id}`),
  };
}
