import { z } from 'zod';
import { everyone } from '../api/access';
import { collection, siteRecord } from '../api/collection';
import { id, instant, name } from '../api/fields';

export const maxStops = 500;

export const stopSchema = z.object({
  id,
  asset_id: id,
  form_template_id: id,
  /** The stop's place in the list, from 1. */
  order: z.int(),
});
export type Stop = z.infer<typeof stopSchema>;

export const routeSchema = siteRecord.extend({
  name,
  stops: z.array(stopSchema),
  deleted_at: instant.nullable(),
});
export type Route = z.infer<typeof routeSchema>;

export const routes = collection({
  name: 'routes',
  noun: 'route',
  schema: routeSchema,
  readers: everyone,
});

export const numbered = (stops: Omit<Stop, 'order'>[]): Stop[] =>
  stops.map((stop, index) => ({ ...stop, order: index + 1 }));

export function haveOwnIds(stops: { id?: string }[]): boolean {
  const ids = stops.flatMap((stop) => stop.id ?? []);
  return new Set(ids).size === ids.length;
}
