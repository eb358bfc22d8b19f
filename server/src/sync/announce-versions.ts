import { setTimeout as delay } from 'node:timers/promises';
import { versionMoved } from '@icm/domain/sync/signals';
import { Reruns } from '../jobs/reruns';
import type { Services } from '../services';

const headStartForNoticesMs = 10;
/** Keeps a site that never stops changing to a thousand pulls a second. */
const pausePerDeviceMs = 1;
const shortestPauseMs = 20;

// These pace the network, not the plant, so they do not follow the injected clock.
const wait = (ms: number) => delay(ms, undefined, { ref: false });

/** Tells devices that their site's version has moved. Each of them pulls on hearing it. */
export function announceVersions({ bus, sockets, log }: Services) {
  const newest = new Map<string, { version: number }>();
  const turns = new Reruns((err) => log.warn({ err }, 'A version was not announced'));
  bus.on(versionMoved, (moved, siteId) => {
    newest.set(siteId, moved);
    turns.request(siteId, async () => {
      await wait(headStartForNoticesMs);
      const unannounced = newest.get(siteId);
      if (!unannounced) return;
      newest.delete(siteId);
      sockets.broadcast(siteId, versionMoved, unannounced);
      await wait(Math.max(shortestPauseMs, sockets.of(siteId).length * pausePerDeviceMs));
    });
  });
}
