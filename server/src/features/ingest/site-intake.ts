import { setImmediate as nextTurn } from 'node:timers/promises';
import { chunksOf } from '@icm/domain/lists/chunks';
import { wrongGatewaySecret } from '@icm/domain/problems/equipment';
import { ingestBusy } from '@icm/domain/problems/readings';
import type { SensorMessage } from '@icm/domain/readings/ingest';
import type { Database } from '../../db/database';
import { SharedReads } from '../../db/shared-reads';
import type { SiteWriter } from '../../db/site-writer';
import { currentSerial } from '../readings/changes';
import { Feeds, type KnownFeeds } from '../readings/feeds';
import { Parcel } from './parcel';
import { recordSensorReadings } from './sensor-readings';
import { SiteSetup } from './site-setup';

/** Keeps the site's lock, for which people's own writes wait, to a few hundredths of a second. */
const groupSize = 1000;
const answersPerTurn = 32;
export const mostWaiting = 100_000;

async function store(site: SiteWriter, setup: SiteSetup, feeds: Feeds, group: Parcel[]) {
  const admitted: Parcel[] = [];
  for (const parcel of group) {
    parcel.wire(setup);
    if (!parcel.secretId || setup.hasSecret(parcel.secretId)) admitted.push(parcel);
    else parcel.sender.reject(wrongGatewaySecret());
  }
  const heard = admitted.flatMap((parcel) => parcel.heard);
  await recordSensorReadings(site, feeds, heard);
  return { admitted, feeds: feeds.save() };
}

/** A few at a time, so that the next group and people's requests go ahead between them. */
async function answer(parcels: Parcel[]) {
  for (const some of chunksOf(parcels, answersPerTurn)) {
    for (const parcel of some) parcel.sender.resolve(parcel.unknown);
    await nextTurn();
  }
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
  private answering = Promise.resolve();
  private readonly refreshes = new SharedReads<void, SiteSetup>(async () => {
    const { setup } = this.memory;
    await this.database.site(this.siteId).read((site) => setup.refresh(site));
    return setup;
  });

  constructor(
    private readonly database: Database,
    private readonly siteId: string,
  ) {}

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
      const parcel = new Parcel(messages, receivedAt, secretId, { resolve, reject });
      parcel.wire(this.memory.setup);
      this.queue.push(parcel);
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
        const { admitted, feeds } = await this.database.readThenWrite(
          this.siteId,
          (site) => Promise.all([currentSerial(site), memory.setup.refresh(site)]),
          (site, [serial]) => {
            group = this.takeGroup();
            return store(site, memory.setup, new Feeds(site, serial, memory.feeds), group);
          },
        );
        memory.feeds = feeds;
        this.answering = this.answering.then(() => answer(admitted));
      } catch (error) {
        // They hold changes that may not have committed.
        memory.feeds = undefined;
        for (const parcel of group ?? this.takeGroup()) parcel.sender.reject(error);
      }
    }
    this.isCommitting = false;
  }
}
