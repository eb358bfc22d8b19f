import type { Feature, FeatureFactory } from '../feature';
import type { Services } from '../services';
import { accountsFeature } from './accounts/index';
import { alertNoticesFeature } from './alert-notices/index';
import { alertsFeature } from './alerts/index';
import { analyticsFeature } from './analytics/index';
import { assetsFeature } from './assets/index';
import { auditFeature } from './audit/index';
import { earlyWarningFeature } from './early-warning/index';
import { exportsFeature } from './exports/index';
import { formsFeature } from './forms/index';
import { gatewaySecretsFeature } from './gateway-secrets/index';
import { gatewaysFeature } from './gateways/index';
import { handoverFeature } from './handover/index';
import { importsFeature } from './imports/index';
import { ingestFeature } from './ingest/index';
import { invitesFeature } from './invites/index';
import { labelsFeature } from './labels/index';
import { notificationsFeature } from './notifications/index';
import { partsFeature } from './parts/index';
import { photosFeature } from './photos/index';
import { pointsFeature } from './points/index';
import { programsFeature } from './programs/index';
import { purchaseOrdersFeature } from './purchase-orders/index';
import { readingsFeature } from './readings/index';
import { reportsFeature } from './reports/index';
import { reviewFeature } from './review/index';
import { roundSchedulesFeature } from './round-schedules/index';
import { roundsFeature } from './rounds/index';
import { routesFeature } from './routes/index';
import { runHoursFeature } from './run-hours/index';
import { sensorsFeature } from './sensors/index';
import { sitesFeature } from './sites/index';
import { submissionsFeature } from './submissions/index';
import { trendsFeature } from './trends/index';
import { usersFeature } from './users/index';
import { workOrdersFeature } from './work-orders/index';

const factories: FeatureFactory[] = [
  accountsFeature,
  usersFeature,
  sitesFeature,
  invitesFeature,
  gatewaySecretsFeature,
  sensorsFeature,
  auditFeature,
  photosFeature,
  notificationsFeature,
  readingsFeature,
  trendsFeature,
  alertsFeature,
  alertNoticesFeature,
  ingestFeature,
  gatewaysFeature,
  formsFeature,
  routesFeature,
  roundsFeature,
  roundSchedulesFeature,
  submissionsFeature,
  reviewFeature,
  partsFeature,
  workOrdersFeature,
  runHoursFeature,
  programsFeature,
  purchaseOrdersFeature,
  earlyWarningFeature,
  handoverFeature,
  reportsFeature,
  importsFeature,
  labelsFeature,
  analyticsFeature,
];

export function createFeatures(services: Services): Feature[] {
  const features = factories.map((create) => create(services));
  const dependents = features.flatMap((feature) => feature.dependents ?? []);
  const all = [assetsFeature(dependents), pointsFeature(dependents), ...features];
  return [...all, exportsFeature(all.flatMap((feature) => feature.sources ?? []))];
}
