import { alerts } from '@icm/domain/alerts/alert';
import { reportSyncFailure, type AnalyticsEvent } from '@icm/domain/analytics/events';
import type { Collection, SiteRecord } from '@icm/domain/api/collection';
import { submissions } from '@icm/domain/submissions/submission';
import { observe, type RecordChange } from '../../db/observer';
import type { FeatureFactory } from '../../feature';
import { onMemberCall } from '../../http/handlers';
import { taskInsertion, type TaskWorker } from '../../jobs/tasks';

const kind = 'analytics';

/** An event goes through the queue, so that it is sent only if its write commits. */
const eventOn = <Row extends SiteRecord>(
  event: AnalyticsEvent,
  collection: Collection<Row>,
  hasHappened: (change: RecordChange<Row>) => boolean,
) =>
  observe(collection, async (site, changes) => {
    const tasks = changes.filter(hasHappened).map(() => ({ kind, payload: { event } }));
    if (tasks.length > 0) await site.query(taskInsertion(site, tasks));
  });

const observers = [
  eventOn('round_submitted', submissions, ({ before }) => !before),
  eventOn('alert_acked', alerts, ({ before, after }) => !before?.acked_at && !!after.acked_at),
];

export const analyticsFeature: FeatureFactory = ({ analytics }) => {
  const worker: TaskWorker<{ event: AnalyticsEvent }> = {
    kind,
    batchSize: 50,
    run(site, tasks) {
      tasks.forEach((task) => analytics?.track(task.payload.event, site.id, task));
      return Promise.resolve(tasks.map(() => ({ is: 'done' })));
    },
  };
  return {
    observers: analytics ? observers : [],
    workers: [worker],
    routes: [
      onMemberCall(reportSyncFailure, ({ site }) => {
        analytics?.track('sync_failed', site.id);
        return Promise.resolve({});
      }),
    ],
  };
};
