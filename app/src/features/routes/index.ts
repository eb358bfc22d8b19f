import { createRoute } from '@icm/domain/routes/commands';
import { routes } from '@icm/domain/routes/route';
import type { AppFeature } from '../../feature';
import { planningStep } from '../forms/setup-step';
import { setupSlot } from '../home/slots';
import { RouteEditor } from './route-builder';
import { newRouteAddress, RoutesScreen } from './routes-screen';

const forPlanners = { section: 'rounds', access: createRoute.access } as const;

const LayOutRouteStep = planningStep(routes, {
  title: 'Lay out a route',
  hint: 'The assets to visit, in walking order.',
  address: newRouteAddress,
});

export const routesFeature: AppFeature = {
  screens: [
    { path: '/routes', title: 'Routes', listedAt: 30, component: RoutesScreen, ...forPlanners },
    { path: newRouteAddress, title: 'New route', component: RouteEditor, ...forPlanners },
    { path: '/routes/:id/edit', title: 'Edit route', component: RouteEditor, ...forPlanners },
  ],
  fills: [setupSlot.fill(LayOutRouteStep, 30)],
};
