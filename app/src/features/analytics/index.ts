import { reportSyncFailure } from '@icm/domain/analytics/events';
import { minute } from '@icm/domain/time/durations';
import type { AppFeature } from '../../feature';

export const analyticsFeature: AppFeature = {
  whileSignedIn({ api, sync, platform: { clock } }) {
    let lastReportAt = -Infinity;

    // Never queued: a report must not add to an outbox that is already failing.
    function report() {
      if (Math.abs(clock.now() - lastReportAt) < minute) return;
      lastReportAt = clock.now();
      api.call(reportSyncFailure, {}).catch(() => undefined);
    }

    const stops = [sync.sender.onFailed.add(report), sync.sender.onRefused.add(report)];
    return () => stops.forEach((stop) => stop());
  },
};
