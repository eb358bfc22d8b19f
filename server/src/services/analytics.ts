import { randomUUID } from 'node:crypto';
import type { AnalyticsEvent } from '@icm/domain/analytics/events';
import Mixpanel from 'mixpanel';

export interface Analytics {
  /** Returns at once. An event that cannot be sent is dropped without a word. */
  track(event: AnalyticsEvent, siteId: string, occurrence?: Occurrence): void;
}

/** Mixpanel counts an event once if it comes again with the same id and time. */
interface Occurrence {
  id: string;
  created_at: string;
}

export function mixpanelAnalytics(token: string, address: string): Analytics {
  const { protocol, host } = new URL(address);
  const client = Mixpanel.init(token, {
    host,
    protocol: protocol.slice(0, -1),
    geolocate: false,
    keepAlive: false,
  });
  return {
    track: (event, siteId, occurrence) =>
      client.track(event, {
        distinct_id: siteId,
        site_id: siteId,
        $insert_id: occurrence?.id ?? randomUUID(),
        ...(occurrence && { time: new Date(occurrence.created_at) }),
      }),
  };
}
