import type { FeatureFactory } from '../../feature';
import { alertCountRoutes } from './alert-counts';
import { backlogRoute } from './backlog';
import { mtbfRoutes } from './mtbf';
import { overdueRoute } from './overdue-maintenance';
import { complianceRoutes } from './round-compliance';

export const reportsFeature: FeatureFactory = () => ({
  routes: [...complianceRoutes, overdueRoute, ...mtbfRoutes, backlogRoute, ...alertCountRoutes],
});
