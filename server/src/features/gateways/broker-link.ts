import { brokers, type Broker } from '@icm/domain/gateways/broker';
import { isUplink } from '@icm/domain/gateways/uplink';
import { second } from '@icm/domain/time/durations';
import type { IPublishPacket, Packet } from 'mqtt-packet';
import type { Services } from '../../services';
import { ArrivalTimes } from './arrival-times';
import { explain } from './connection-errors';
import { MqttConnection } from './mqtt-connection';
import { readBytes, receive } from './receive';
import type { BrokerSetup } from './tables';

const longestWaitMs = 30 * second;
const farewellMs = 5 * second;
const subscriptionRefused = 0x80;

/** Keeps one broker connected and stores what it sends, until stopped. */
export class BrokerLink {
  private readonly stopping = new AbortController();
  private attempt: Promise<void>;
  private cancelRetry?: () => void;
  private failures = 0;

  constructor(
    private readonly services: Services,
    readonly broker: BrokerSetup,
  ) {
    this.attempt = this.connect();
  }

  async stop() {
    this.stopping.abort();
    this.cancelRetry?.();
    await this.attempt;
    await this.report('connecting');
  }

  /** Tells the broker, if it can be reached, to queue no more messages for us. */
  async endSession() {
    const { networkGuard, log } = this.services;
    try {
      const deadline = AbortSignal.timeout(farewellMs);
      const connection = await MqttConnection.open(this.broker, networkGuard, deadline, true);
      for await (const packets of connection.packets()) if (packets.length > 0) break;
    } catch (error) {
      log.warn({ broker: this.broker.id, reason: explain(error) }, 'A broker keeps our session');
    }
  }

  private async connect() {
    const error = await this.listen().catch(explain);
    if (!this.stopping.signal.aborted) await this.report('failed', error ?? null);
    if (this.stopping.signal.aborted) return;
    const waitMs = Math.min(second * 2 ** this.failures++, longestWaitMs);
    this.cancelRetry = this.services.clock.after(waitMs, () => {
      this.attempt = this.connect();
    });
  }

  private async listen(): Promise<undefined> {
    const { services, broker, stopping } = this;
    const times = await ArrivalTimes.load(services, broker).catch(this.failToStore);
    const connection = await MqttConnection.open(broker, services.networkGuard, stopping.signal);

    for await (const packets of connection.packets()) {
      const messages: IPublishPacket[] = [];
      for (const packet of packets) {
        if (packet.cmd === 'publish') messages.push(packet);
        if (packet.cmd === 'connack') connection.send(this.subscription());
        // Only a connection that has lasted until a ping counts as a good one.
        if (packet.cmd === 'pingresp') this.failures = 0;
        if (packet.cmd !== 'suback') continue;
        if (packet.granted[0] === subscriptionRefused)
          throw new Error('The broker does not let this user subscribe to the topic.');
        await this.report('connected');
      }
      if (messages.length === 0) continue;

      // A failure drops the connection, which is the only way to have the messages sent again.
      await this.store(messages, times).catch(this.failToStore);
      connection.send(
        messages.flatMap(({ qos, messageId }) => (qos === 1 ? { cmd: 'puback', messageId } : [])),
      );
    }
  }

  private subscription(): Packet[] {
    const { topic, subscribed_topic: former } = this.broker;
    const wanted: Packet = { cmd: 'subscribe', messageId: 1, subscriptions: [{ topic, qos: 1 }] };
    if (!former || former === topic) return [wanted];
    return [{ cmd: 'unsubscribe', messageId: 2, unsubscriptions: [former] }, wanted];
  }

  private async store(packets: IPublishPacket[], times: ArrivalTimes) {
    const { services, broker } = this;
    const messages = packets.flatMap((packet) =>
      readBytes(packet.payload as Buffer, broker, { topic: packet.topic }).flatMap((message) => {
        if (!isUplink(message) || message.at !== null) return message;
        // A retained message can be of any age, and comes again with every connection.
        return packet.retain ? [] : { ...message, at: times.timeOf(packet, message.device_id) };
      }),
    );
    await times.save();
    await receive(services, { id: broker.id, siteId: broker.site_id }, messages);
  }

  /** The cause is the host's business. The site's administrator is told only that there is one. */
  private readonly failToStore = ({ stack }: Error): never => {
    this.services.log.warn({ broker: this.broker.id, stack }, 'MQTT messages were not stored');
    throw new Error('The server could not store readings. The broker keeps those sent at QoS 1.');
  };

  private async report(state: Broker['state'], error: string | null = null) {
    const { database, log } = this.services;
    const { id, site_id, revision, topic } = this.broker;
    const writing = database.site(site_id).write(async (site) => {
      const session = await site
        .updateTable('broker_sessions')
        .set((row) => ({
          subscribed_topic: state === 'connected' ? topic : row.ref('subscribed_topic'),
        }))
        .where('id', '=', id)
        .returning('revision')
        .executeTakeFirst();
      // After an edit, the state is the next link's to tell.
      if (session?.revision !== revision) return;
      const isNew = (await site.get(brokers, id)).state !== state;
      await site.update(brokers, { id, state, error, state_since: isNew ? site.now : undefined });
    });
    await writing.catch(() => log.warn({ broker: id, state }, 'A broker’s state was not saved'));
  }
}
