import { alertHasOrder, programHasOrder } from '@icm/domain/problems/work';
import { day, toInstant } from '@icm/domain/time/durations';
import { workNotes, workOrders } from '@icm/domain/work-orders/work-order';
import { sql } from 'kysely';
import type { FeatureFactory } from '../../feature';
import { source } from '../../sync/source';
import { creationRoutes } from './creation';
import { fieldWorkRoutes } from './field-work';
import { jobCardRoute } from './job-card';
import { cancelledWithAsset, unassignLeavers } from './letting-go';
import { finishedAtSql, pastWorkRoutes } from './past-work';
import { planningRoutes } from './planning';
import { isUnfinishedSql } from './queries';

const keptOnDevicesMs = 14 * day;

const isCurrent = (now: number) =>
  sql`${isUnfinishedSql} or ${finishedAtSql} > ${toInstant(now - keptOnDevicesMs)}`;

const isOnCurrentOrder = (now: number) => sql`exists (
  select from work_orders
  where site_id = work_notes.site_id and id = work_notes.work_order_id and (${isCurrent(now)}))`;

export const workOrdersFeature: FeatureFactory = () => ({
  sources: [source(workOrders, { isCurrent }), source(workNotes, { isCurrent: isOnCurrentOrder })],
  constraints: {
    work_orders_one_per_program: programHasOrder,
    work_orders_one_per_alert: alertHasOrder,
  },
  observers: [unassignLeavers],
  dependents: [cancelledWithAsset],
  routes: [
    ...creationRoutes,
    ...planningRoutes,
    ...fieldWorkRoutes,
    ...pastWorkRoutes,
    jobCardRoute,
  ],
});
