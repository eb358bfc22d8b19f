import { hash } from 'node:crypto';
import { minute } from '@icm/domain/time/durations';
import { sql } from 'kysely';
import type { IPublishPacket } from 'mqtt-packet';
import type { Services } from '../../services';
import type { BrokerSetup, Delivery } from './tables';

/** Longer than a connection can go on without its acknowledgements getting through. */
const rememberedForMs = 2 * minute;

/**
 * Gives a time to messages that have none. A message that the broker sends again gets the same
 * time again, so the pipeline knows it for a retry. It has to be marked as a duplicate and have
 * the same packet id, topic and bytes: a steady sensor's equal messages are all new readings.
 */
export class ArrivalTimes {
  private readonly unsaved = new Map<number, Delivery>();
  private readonly lastByDevice = new Map<string, number>();
  private readonly earlier: Map<number, Delivery>;
  private readonly lastOfEarlier: number;

  private constructor(
    private readonly services: Services,
    private readonly broker: BrokerSetup,
    oldestFirst: Delivery[],
  ) {
    this.earlier = new Map(oldestFirst.map((delivery) => [delivery.packet_id, delivery]));
    this.lastOfEarlier = oldestFirst.at(-1)?.at ?? 0;
  }

  /** A broker sends messages again only upon a new connection, so load this before each. */
  static async load(services: Services, broker: BrokerSetup) {
    const earlier = await services.database
      .site(broker.site_id)
      .read((site) =>
        site
          .selectFrom('broker_deliveries')
          .selectAll()
          .where('broker_id', '=', broker.id)
          .orderBy('at')
          .execute(),
      );
    return new ArrivalTimes(services, broker, earlier);
  }

  timeOf({ messageId: packet_id, dup, topic, payload }: IPublishPacket, deviceId: string) {
    if (packet_id === undefined) return this.nextTime(deviceId);
    const digest = hash('sha256', `${topic} ${payload.toString()}`, 'base64');
    const first = this.earlier.get(packet_id);
    this.earlier.delete(packet_id);
    const at = dup && first?.digest === digest ? first.at : this.nextTime(deviceId);
    const { site_id, id: broker_id } = this.broker;
    this.unsaved.set(packet_id, { site_id, broker_id, packet_id, digest, at });
    return at;
  }

  /** Has to finish before the readings are stored. It needs no lock: one process has the broker. */
  async save() {
    const now = this.services.clock.now();
    for (const [device, at] of this.lastByDevice) if (at < now) this.lastByDevice.delete(device);
    if (this.unsaved.size === 0) return;

    const rows = JSON.stringify([...this.unsaved.values()]);
    await sql`
      with forgotten as (
        delete from broker_deliveries
        where site_id = ${this.broker.site_id} and broker_id = ${this.broker.id}
          and at < ${now - rememberedForMs} and packet_id <> all(${[...this.unsaved.keys()]})
      )
      insert into broker_deliveries
      select * from jsonb_populate_recordset(null::broker_deliveries, ${rows}::jsonb)
      on conflict (site_id, broker_id, packet_id)
      do update set digest = excluded.digest, at = excluded.at
    `.execute(this.services.database.global);
    this.unsaved.clear();
  }

  /** Equal values that arrive in one millisecond must not be taken for retries of one another. */
  private nextTime(deviceId: string) {
    const last = this.lastByDevice.get(deviceId) ?? this.lastOfEarlier;
    const at = Math.max(this.services.clock.now(), last + 1);
    this.lastByDevice.set(deviceId, at);
    return at;
  }
}
