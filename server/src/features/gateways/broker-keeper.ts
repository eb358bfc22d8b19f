import { nothing } from '@icm/domain/api/fields';
import { signal } from '@icm/domain/sync/signals';
import { repeat } from '@icm/domain/time/clock';
import { second } from '@icm/domain/time/durations';
import { sql } from 'kysely';
import { Reruns } from '../../jobs/reruns';
import type { Services } from '../../services';
import { BrokerLink } from './broker-link';
import { BrokerLocks } from './broker-locks';
import type { BrokerSetup } from './tables';

export const brokersChanged = signal('brokers-changed', nothing);

export const takeOverEveryMs = 5 * second;

const keyOf = ({ site_id, id }: BrokerSetup) => `${site_id} ${id}`;

/** Connects this process to each broker that no other process holds. */
export class BrokerKeeper {
  private readonly links = new Map<string, BrokerLink>();
  private readonly locks: BrokerLocks;
  private readonly turns: Reruns;
  private isRunning = false;
  private stopLooking?: () => void;

  constructor(private readonly services: Services) {
    this.turns = new Reruns((error) =>
      services.log.warn({ reason: String(error) }, 'The brokers could not be looked up'),
    );
    this.locks = new BrokerLocks(services.database.url);
  }

  start() {
    const { bus, clock } = this.services;
    const look = () => {
      if (this.isRunning) this.turns.request('look', () => this.catchUp());
    };
    this.isRunning = true;
    bus.on(brokersChanged, look);
    bus.onReconnect(look);
    this.stopLooking = repeat(clock, takeOverEveryMs, look);
    look();
  }

  async stop() {
    this.isRunning = false;
    this.stopLooking?.();
    await this.turns.idle();
    await Promise.all([...this.links.values()].map((link) => link.stop()));
    this.links.clear();
    await this.locks.close();
  }

  private async catchUp() {
    const { rows } = await sql<BrokerSetup>`
      select * from brokers join broker_sessions using (site_id, id)
    `.execute(this.services.database.global);
    const current = new Map(rows.map((broker) => [keyOf(broker), broker]));

    for (const [key, link] of this.links) {
      const broker = current.get(key);
      // A lock that was lost is taken again if it can be. Reconnecting would miss QoS 0 messages.
      if (broker?.revision === link.broker.revision && (await this.locks.hold(key))) {
        await link.state.correct(broker);
        continue;
      }
      await link.stop();
      this.links.delete(key);
      if (!broker) this.turns.request(key, () => link.endSession());
      await this.locks.release(key);
    }
    for (const [key, broker] of current) {
      if (broker.enabled && !this.links.has(key) && (await this.locks.hold(key)))
        this.links.set(key, new BrokerLink(this.services, broker));
    }
  }
}
