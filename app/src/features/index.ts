import type { AppFeature } from '../feature';
import { alertsFeature } from './alerts/index';
import { analyticsFeature } from './analytics/index';
import { assetsFeature } from './assets/index';
import { auditFeature } from './audit/index';
import { earlyWarningFeature } from './early-warning/index';
import { entranceFeature } from './entrance/index';
import { formsFeature } from './forms/index';
import { gatewaySecretsFeature } from './gateway-secrets/index';
import { gatewaysFeature } from './gateways/index';
import { handoverFeature } from './handover/index';
import { homeFeature } from './home/index';
import { importsFeature } from './imports/index';
import { invitesFeature } from './invites/index';
import { labelsFeature } from './labels/index';
import { notificationsFeature } from './notifications/index';
import { overviewFeature } from './overview/index';
import { partsFeature } from './parts/index';
import { photosFeature } from './photos/index';
import { pointsFeature } from './points/index';
import { programsFeature } from './programs/index';
import { purchaseOrdersFeature } from './purchase-orders/index';
import { readingsFeature } from './readings/index';
import { reportsFeature } from './reports/index';
import { reviewFeature } from './review/index';
import { roundRunFeature } from './round-run/index';
import { roundSchedulesFeature } from './round-schedules/index';
import { roundsFeature } from './rounds/index';
import { routesFeature } from './routes/index';
import { runHoursFeature } from './run-hours/index';
import { scheduleFeature } from './schedule/index';
import { sensorsFeature } from './sensors/index';
import { sitesFeature } from './sites/index';
import { syncStatusFeature } from './sync-status/index';
import { trendsFeature } from './trends/index';
import { usersFeature } from './users/index';
import { workOrdersFeature } from './work-orders/index';

export const features: AppFeature[] = [
  homeFeature,
  syncStatusFeature,
  entranceFeature,
  usersFeature,
  sitesFeature,
  invitesFeature,
  assetsFeature,
  pointsFeature,
  gatewaySecretsFeature,
  sensorsFeature,
  auditFeature,
  photosFeature,
  notificationsFeature,
  readingsFeature,
  trendsFeature,
  alertsFeature,
  gatewaysFeature,
  formsFeature,
  routesFeature,
  roundsFeature,
  roundSchedulesFeature,
  roundRunFeature,
  reviewFeature,
  partsFeature,
  workOrdersFeature,
  runHoursFeature,
  programsFeature,
  scheduleFeature,
  purchaseOrdersFeature,
  earlyWarningFeature,
  handoverFeature,
  overviewFeature,
  reportsFeature,
  importsFeature,
  labelsFeature,
  analyticsFeature,
];
