import { setTimeout as delay } from 'node:timers/promises';
import { pushConfirmed } from '@icm/domain/notifications/notice';
import { second } from '@icm/domain/time/durations';
import { Reruns } from '../../jobs/reruns';
import type { Services } from '../../services';
import type { Connection } from '../../sync/sockets';
import { saveConfirmations } from './devices';

/** This paces the network, not the plant, so it does not follow the injected clock. */
const gatheringMs = second;

/**
 * Records how far each device has shown its notices. Every device answers a notice at once, so the
 * answers are gathered, to take the site's lock once. One that is lost only makes a notice come again.
 */
export class Confirmations {
  /** For each site, the last notice that each session has shown. */
  private readonly unsaved = new Map<string, Map<string, string>>();
  private readonly stopping = new AbortController();
  private readonly saves: Reruns;

  constructor(private readonly services: Services) {
    this.saves = new Reruns((err) => services.log.warn({ err }, 'Saving confirmations failed'));
  }

  start() {
    this.services.sockets.incoming.on(pushConfirmed, ({ id }, from) => this.note(from, id));
  }

  stop() {
    this.stopping.abort();
    return this.saves.idle();
  }

  private note({ sessionId, user: { site_id } }: Connection, noticeId: string) {
    const unsaved = this.unsaved.get(site_id) ?? new Map<string, string>();
    this.unsaved.set(site_id, unsaved.set(sessionId, noticeId));
    this.saves.request(site_id, () => this.gatherAndSave(site_id));
  }

  private async gatherAndSave(siteId: string) {
    await delay(gatheringMs, undefined, { signal: this.stopping.signal }).catch(() => undefined);
    const lastShown = this.unsaved.get(siteId);
    if (!lastShown) return;
    this.unsaved.delete(siteId);
    await this.services.database.site(siteId).write((site) => saveConfirmations(site, lastShown));
  }
}
