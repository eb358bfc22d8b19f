import type { Collection } from '@icm/domain/api/collection';
import { assets } from '@icm/domain/assets/asset';
import { points } from '@icm/domain/points/point';
import { createSensor } from '@icm/domain/sensors/commands';
import { sensors, type Sensor } from '@icm/domain/sensors/sensor';
import { CellError, quoted } from '../../../tables/rows';
import { number, text } from '../field';
import { recordKind } from '../record-kind';
import { assetField } from '../references';

/** A file names a sensor's point by its asset and its name. */
const withPlace: Collection<Sensor & { asset_id?: string; point?: string }> = sensors;

export const sensorKind = recordKind({
  collection: withPlace,
  schema: createSensor.input,
  refersTo: [assets, points],
  fields: {
    device_id: {
      codec: text,
      label: 'Device ID',
      isRequired: true,
      like: 'dev eui, device eui, eui, device, sensor id, sensor, serial number',
    },
    channel: { codec: text },
    asset: { ...assetField, isRequired: false },
    point: {
      codec: text,
      isRequired: true,
      also: 'point_id',
      like: 'point name, measurement, parameter',
    },
    interval_s: {
      codec: number,
      label: 'Interval in seconds',
      isRequired: true,
      like: 'interval seconds, interval',
    },
    scale: { codec: number, like: 'multiplier, factor' },
    offset: { codec: number },
  },
  identities: [
    { field: 'device_id', of: ({ device_id, channel }) => [device_id, channel], shared: 'never' },
  ],
  examples: [
    { device_id: 'WS-0001', asset: 'P101', point: 'Bearing temperature', interval_s: 300 },
  ],
  nameOf: ({ device_id, channel }) => [device_id, channel],
  complete: (each, { directory }) =>
    each(({ values }) => {
      const { point, asset_id } = values;
      if (!point) throw new CellError('Name the point that this sensor feeds.');
      values.point_id = directory.findPoint(point, asset_id)?.id;
      if (values.point_id) return;
      throw new CellError(
        `${asset_id ? 'This asset' : 'The site'} has no point ${quoted(point)}. Import the points first.`,
      );
    }, 'point'),
  derived({ point_id }, directory) {
    const point = directory.points.get(point_id);
    return { asset_id: point?.asset_id, point: point && directory.nameOfPoint(point) };
  },
});
