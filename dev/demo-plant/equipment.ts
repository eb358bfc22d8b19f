import type { Asset } from '@icm/domain/assets/asset';
import { createAsset } from '@icm/domain/assets/commands';
import { createPoint } from '@icm/domain/points/commands';
import type { Point } from '@icm/domain/points/point';
import { createSensor } from '@icm/domain/sensors/commands';
import type { Sensor } from '@icm/domain/sensors/sensor';
import type { ApiClient } from '../api-client';
import { layout, pointsByType, sensorsFromCriticality, type PointPlan } from './water-works';

export type DemoPoint = Point & { plan: PointPlan; tag: string; sensor?: Sensor };
export type Machine = Asset & { area: string; points: DemoPoint[] };

export const sensorIntervalSeconds = 1800;

async function addPoints(admin: ApiClient, { id, tag, type, criticality }: Asset) {
  const points: DemoPoint[] = [];
  for (const [index, plan] of (pointsByType[type ?? ''] ?? []).entries()) {
    const point = await admin.call(createPoint, { ...plan, asset_id: id });
    const hasSensor = plan.wireless && (criticality ?? 0) >= sensorsFromCriticality;
    const registration = {
      device_id: `WS-${tag}-${index + 1}`,
      point_id: point.id,
      interval_s: sensorIntervalSeconds,
    };
    points.push({
      ...point,
      plan,
      tag,
      sensor: hasSensor ? await admin.call(createSensor, registration) : undefined,
    });
  }
  return points;
}

export async function addEquipment(admin: ApiClient): Promise<Machine[]> {
  const addPlace = (name: string, type: string, parent_id?: string) =>
    admin.call(createAsset, {
      name,
      type,
      parent_id,
      tag: name.toUpperCase().replaceAll(' ', '-'),
    });

  const machines: Machine[] = [];
  for (const [areaName, units] of Object.entries(layout)) {
    const area = await addPlace(areaName, 'Area');
    for (const [unitName, groups] of Object.entries(units)) {
      const unit = await addPlace(unitName, 'Unit', area.id);
      for (const [type, letters, first, count, criticality] of groups) {
        for (let number = first; number < first + count; number++) {
          const names = { name: `${type} ${letters}-${number}`, tag: `${letters}${number}` };
          const attributes = { Installed: String(2004 + ((number * 7) % 19)) };
          const asset = await admin.call(createAsset, {
            ...names,
            type,
            criticality,
            attributes,
            parent_id: unit.id,
          });
          machines.push({ ...asset, area: areaName, points: await addPoints(admin, asset) });
        }
      }
    }
  }
  return machines;
}
