import { z } from 'zod';
import { planners } from '../api/access';
import { changed, created } from '../api/effects';
import { endpoint } from '../api/endpoint';
import { id, name } from '../api/fields';
import { deleteCommand } from '../api/standard-commands';
import { haveOwnIds, maxStops, numbered, routes, stopSchema } from './route';

const newStop = stopSchema.omit({ order: true }).partial({ id: true });
export type NewStop = z.infer<typeof newStop>;

const content = z.object({
  name,
  /** In walking order. */
  stops: z
    .array(newStop)
    .min(1, 'Add at least one stop.')
    .max(maxStops)
    .refine(haveOwnIds, 'Two stops have the same id.'),
});

/** Only the server can name a stop that came without an id. The app gives each one its own. */
const pendingStops = (stops: NewStop[]) =>
  numbered(stops.flatMap((stop) => (stop.id ? { ...stop, id: stop.id } : [])));

export const createRoute = endpoint({
  name: 'routes.create',
  summary: 'Add route',
  method: 'POST',
  path: routes.path,
  status: 201,
  access: planners,
  input: content.extend({ id: id.optional() }),
  output: routes.schema,
  effects: (route, context) => [
    created(routes, { ...route, stops: pendingStops(route.stops) }, context),
  ],
});

export const updateRoute = endpoint({
  name: 'routes.update',
  summary: 'Edit route',
  method: 'PATCH',
  path: `${routes.path}/:id`,
  access: planners,
  input: content.partial().extend({ id }),
  output: routes.schema,
  effects: ({ stops, ...edit }) => [
    changed(routes, edit.id, { ...edit, ...(stops && { stops: pendingStops(stops) }) }),
  ],
});

export const deleteRoute = deleteCommand(routes, planners);
