import { alerts, severityNames, type Alert, type Severity } from '../alerts/alert';
import { everyone } from '../api/access';
import { created } from '../api/effects';
import { endpoint } from '../api/endpoint';
import { byId, id } from '../api/fields';
import { points, type Point } from '../points/point';
import { withDefaults, type WorkOrderDraft } from './rules';
import { workOrders, workOrderSchema, type Priority } from './work-order';

const priorities: Record<Severity, Priority> = {
  alarm: 'urgent',
  warning: 'high',
  early_warning: 'medium',
  stale: 'low',
};

export function draftFromAlert({ id, asset_id, severity }: Alert, point: Point): WorkOrderDraft {
  const name = [...point.name].slice(0, 80).join('');
  const title =
    severity === 'stale'
      ? `Restore the sensor for ${name}`
      : `${name} ${severityNames[severity].toLowerCase()}`;
  return { alert_id: id, asset_id, title, priority: priorities[severity] };
}

export const createOrderFromAlert = endpoint({
  name: 'alerts.create_work_order',
  summary: "Make a work order for an alert, or return the alert's unfinished one",
  method: 'POST',
  path: `${alerts.path}/:id/work-order`,
  access: everyone,
  input: byId.extend({ work_order_id: id.optional() }),
  output: workOrderSchema,
  effects(input, context) {
    const alert = context.find(alerts, input.id);
    const point = alert && context.find(points, alert.point_id);
    if (!point) return [];
    const own = { id: input.work_order_id, created_by: context.userId };
    return [
      created(workOrders, withDefaults({ ...draftFromAlert(alert, point), ...own }), context),
    ];
  },
});
