import { everyone } from '../api/access';
import { pageOf, paging } from '../api/collection';
import { endpoint } from '../api/endpoint';
import { id, instant } from '../api/fields';
import { rangeInOrder } from '../readings/commands';
import { alerts, alertSchema } from './alert';

export const getAlertHistory = endpoint({
  name: 'alerts.history',
  summary: 'List the alerts that began in a range, newest first',
  method: 'GET',
  path: `${alerts.path}/history`,
  access: everyone,
  input: paging
    .extend({ point_id: id.optional(), from: instant.optional(), to: instant.optional() })
    .superRefine(rangeInOrder),
  output: pageOf(alertSchema),
});
