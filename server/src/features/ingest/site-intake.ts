import { chunksOf } from '@icm/domain/lists/chunks';
import { wrongGatewaySecret } from '@icm/domain/problems/equipment';
import { ingestBusy } from '@icm/domain/problems/readings';
import type { SensorMessage } from '@icm/domain/readings/ingest';
import type { SiteAccess } from '../../db/database';
import { SharedReads } from '../../db/shared-reads';
import type { SiteWriter } from '../../db/site-writer';
import { Feeds, type KnownFeeds } from '../readings/feeds';
import { recordSensorReadings, type Heard } from './sensor-readings';
import { SiteSetup } from './site-setup';

/** Keeps the site's lock, for which people's own writes wait, to a few hundredths of a second. */
const groupSize = 1000;
export const mostWaiting = 100_000;

/** Messages of one sender that are committed together. */
interface Parcel {
  messages: SensorMessage[];
  receivedAt: number;
  secretId: string | undefined;
  /** Places in `messages` whose sensor is not registered. */
  unknown: number[];
  resolve(unknown: number[]): void;
  reject(error: unknown): void;
}

/** What a group need not read again. Both parts are checked against the database under the lock. */
interface Memory {
  setup: SiteSetup;
  feeds?: KnownFeeds;
}

/** One site's queue. What arrives during a commit goes into the next, in order of arrival. */
export class SiteIntake {
  private memory: Memory = { setup: new SiteSetup() };
  private readonly queue: Parcel[] = [];
  private waiting = 0;
  private isCommitting = false;
  private readonly refreshes = new SharedReads<void, SiteSetup>(async () => {
    const { setup } = this.memory;
    await this.access.read((site) => setup.refresh(site));
    return setup;
  });

  constructor(private readonly access: SiteAccess) {}

  forget() {
    this.memory = { setup: new SiteSetup() };
  }

  currentSetup() {
    return this.refreshes.ask();
  }

  /** Resolves once the messages are on disk, to the places of those with no registered sensor. */
  async submit(messages: SensorMessage[], receivedAt: number, secretId?: string) {
    if (this.waiting + messages.length > mostWaiting) throw ingestBusy();
    if (messages.length <= groupSize) return await this.enqueue(messages, receivedAt, secretId);

    const parts = chunksOf(messages, groupSize).map(async (part, index) => {
      const unknown = await this.enqueue(part, receivedAt, secretId);
      return unknown.map((place) => index * groupSize + place);
    });
    return (await Promise.all(parts)).flat();
  }

  private enqueue(messages: SensorMessage[], receivedAt: number, secretId?: string) {
    return new Promise<number[]>((resolve, reject) => {
      this.queue.push({ messages, receivedAt, secretId, unknown: [], resolve, reject });
      this.waiting += messages.length;
      if (!this.isCommitting) void this.commitAll();
    });
  }

  private takeGroup(): Parcel[] {
    let size = 0;
    const end = this.queue.findIndex(({ messages }) => (size += messages.length) > groupSize);
    const group = this.queue.splice(0, end < 0 ? Infinity : end);
    for (const { messages } of group) this.waiting -= messages.length;
    return group;
  }

  private async commitAll() {
    this.isCommitting = true;
    while (this.queue.length > 0) {
      const { memory } = this;
      let group: Parcel[] | undefined;
      try {
        // The first load is large, so it is kept outside the lock.
        if (!memory.setup.isLoaded) await this.currentSetup();
        // Taken only once the lock is held, so that the wait for it makes the group larger.
        const { admitted, feeds } = await this.access.write((site) =>
          this.store(site, memory, () => (group = this.takeGroup())),
        );
        memory.feeds = feeds;
        for (const parcel of admitted) parcel.resolve(parcel.unknown);
      } catch (error) {
        // They hold changes that may not have committed.
        memory.feeds = undefined;
        for (const parcel of group ?? this.takeGroup()) parcel.reject(error);
      }
    }
    this.isCommitting = false;
  }

  private async store(site: SiteWriter, memory: Memory, takeGroup: () => Parcel[]) {
    const { setup } = memory;
    const [feeds] = await Promise.all([Feeds.resume(site, memory.feeds), setup.refresh(site)]);

    const admitted: Parcel[] = [];
    const heard: Heard[] = [];
    for (const parcel of takeGroup()) {
      const { messages, receivedAt, secretId } = parcel;
      if (secretId && !setup.hasSecret(secretId)) {
        parcel.reject(wrongGatewaySecret());
        continue;
      }
      admitted.push(parcel);
      messages.forEach((message, place) => {
        const wiring = setup.wiringOf(message);
        if (wiring) heard.push({ message, receivedAt, sensor: wiring.sensor, point: wiring.point });
        else parcel.unknown.push(place);
      });
    }
    await recordSensorReadings(site, feeds, heard);
    return { admitted, feeds: feeds.save() };
  }
}
