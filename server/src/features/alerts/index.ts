import { alerts } from '@icm/domain/alerts/alert';
import { day, toInstant } from '@icm/domain/time/durations';
import { sql } from 'kysely';
import type { FeatureFactory } from '../../feature';
import { source } from '../../sync/source';
import { acknowledgementRoutes } from './acknowledge';
import { closedWithEquipment, closedWithSensor } from './closing';
import { historyRoute } from './history';
import { raiseOverdueBreaches } from './on-delay-sweep';
import { endDueShelvings, shelvingRoutes } from './shelving';
import { noteOutage, raiseStaleAlerts } from './stale-sweep';
import { timelineRoute } from './timeline';

const keptOnDevices = 30 * day;

export const alertsFeature: FeatureFactory = (services) => ({
  sources: [
    source(alerts, {
      isCurrent: (now) =>
        sql`cleared_at is null or acked_at is null or updated_at > ${toInstant(now - keptOnDevices)}`,
    }),
  ],
  routes: [...acknowledgementRoutes, ...shelvingRoutes, timelineRoute, historyRoute],
  dependents: [closedWithEquipment],
  observers: [closedWithSensor],
  sweeps: [
    { name: 'overdue breaches', lane: 'watch', run: raiseOverdueBreaches },
    { name: 'ends of shelving', lane: 'watch', run: endDueShelvings },
    { name: 'stale sensors', lane: 'watch', run: raiseStaleAlerts },
  ],
  async start() {
    await noteOutage(services);
    services.bus.onReconnect(() => noteOutage(services));
  },
});
