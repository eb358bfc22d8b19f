import { isLive } from '../api/collection';
import { groupBy } from '../lists/group-by';
import type { Point } from '../points/point';
import { namesPoint, type FormField } from './field';

/** A field at one stop, with the point that its number is recorded to. */
export interface StopField extends FormField {
  point: Point | null;
}

export const pointNameKey = (name: string) => name.trim().toLowerCase();

export type FieldResolver = (fields: readonly FormField[], assetId: string) => StopField[];

/**
 * Indexes the points once. A deleted point among them is used only where no live one has the
 * name, so that work done before a deletion still finds its point.
 */
export function fieldResolver(points: readonly Point[]): FieldResolver {
  const byId = new Map(points.map((point) => [point.id, point]));
  const byAsset = groupBy(points, (point) => point.asset_id);

  function pointFor({ point_id, point_name }: FormField, assetId: string) {
    if (point_id) return byId.get(point_id);
    if (!point_name) return undefined;
    const wanted = pointNameKey(point_name);
    const named = byAsset.get(assetId)?.filter(({ name }) => pointNameKey(name) === wanted);
    return named?.find(isLive) ?? named?.[0];
  }

  return (fields, assetId) =>
    fields.map((field) => ({ ...field, point: pointFor(field, assetId) ?? null }));
}

/** Whether the field should record to a point, but has none at this stop. */
export const lacksPoint = (field: StopField) =>
  namesPoint(field) && !(field.point && isLive(field.point));

export const describeMissingPoint = ({ label, point_name }: FormField, assetTag: string) =>
  point_name
    ? `${assetTag} has no point named "${point_name}".`
    : `The point of "${label}" has been deleted.`;
