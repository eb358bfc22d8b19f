import { isUplink } from '@icm/domain/gateways/uplink';
import { minute, second } from '@icm/domain/time/durations';
import type { IPublishPacket, Packet } from 'mqtt-packet';
import type { Services } from '../../services';
import { ArrivalTimes } from './arrival-times';
import { explain } from './connection-errors';
import { MqttConnection } from './mqtt-connection';
import { readBytes, receive } from './receive';
import { StateReporter } from './state-reporter';
import type { BrokerSetup } from './tables';

const longestWaitMs = 30 * second;
const farewellMs = 5 * second;
const storeAgainMs = 2 * second;
const longestHoldMs = 5 * minute;
const subscriptionRefused = 0x80;

// We ask for QoS 1, but some brokers pass a message on at the level at which it was published.
const acknowledgementOf = ({ qos, messageId }: IPublishPacket): Packet[] =>
  qos === 0 ? [] : [{ cmd: qos === 1 ? 'puback' : 'pubrec', messageId }];

/** Keeps one broker connected and stores what it sends, until stopped. */
export class BrokerLink {
  readonly state: StateReporter;
  private readonly stopping = new AbortController();
  private readonly running: Promise<void>;
  private endPause?: () => void;
  private failures = 0;

  constructor(
    private readonly services: Services,
    readonly broker: BrokerSetup,
  ) {
    this.state = new StateReporter(services, broker);
    this.running = this.keepConnected();
  }

  async stop() {
    this.stopping.abort();
    this.endPause?.();
    await this.running;
    await this.state.report('connecting');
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

  private async keepConnected() {
    const { signal } = this.stopping;
    while (!signal.aborted) {
      const error = await this.listen().catch(explain);
      if (!this.stopping.signal.aborted) await this.state.report('failed', error);
      await this.pause(Math.min(second * 2 ** this.failures++, longestWaitMs));
    }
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
        if (packet.cmd === 'pubrel')
          connection.send([{ cmd: 'pubcomp', messageId: packet.messageId }]);
        // Only a connection that has lasted until a ping counts as a good one.
        if (packet.cmd === 'pingresp') this.failures = 0;
        if (packet.cmd !== 'suback') continue;
        if (packet.granted[0] === subscriptionRefused)
          throw new Error('The broker does not let this user subscribe to the topic.');
        await this.state.report('connected');
      }
      if (messages.length === 0) continue;

      // A failure drops the connection, which is the only way to have the messages sent again.
      await this.store(messages, times).catch(this.failToStore);
      connection.send(messages.flatMap(acknowledgementOf));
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
      readBytes(packet.payload as Buffer, broker, { topic: packet.topic }).map((message) => {
        if (!isUplink(message)) return message;
        if (packet.retain) return { ...message, isRetained: true };
        return { ...message, at: message.at ?? times.timeOf(packet, message.device_id) };
      }),
    );
    const commit = async () => {
      await times.save();
      await receive(services, { id: broker.id, siteId: broker.site_id }, messages);
    };
    await (packets.some(({ qos }) => qos === 0) ? this.keepTrying(commit) : commit());
  }

  /** Nothing at QoS 0 is sent again, so the connection stays open and later messages wait in it. */
  private async keepTrying(commit: () => Promise<void>) {
    const giveUpAt = this.services.clock.now() + longestHoldMs;
    for (let tries = 1; ; tries++) {
      try {
        await commit();
        if (tries > 1) await this.state.report('connected');
        return;
      } catch (error) {
        if (this.stopping.signal.aborted || this.services.clock.now() >= giveUpAt) throw error;
        if (tries === 1) await this.state.report('failed', this.noteFailure(error as Error));
        await this.pause(storeAgainMs);
      }
    }
  }

  /** Stopping cuts it short. */
  private pause(ms: number) {
    return new Promise<void>((resolve) => {
      if (this.stopping.signal.aborted) return resolve();
      const cancel = this.services.clock.after(ms, resolve);
      this.endPause = () => {
        cancel();
        resolve();
      };
    });
  }

  /** The cause is the host's business. The site's administrator is told only that there is one. */
  private noteFailure({ stack }: Error) {
    this.services.log.warn({ broker: this.broker.id, stack }, 'MQTT messages were not stored');
    return 'The server could not store readings. The broker keeps those sent at QoS 1.';
  }

  private readonly failToStore = (error: Error): never => {
    throw new Error(this.noteFailure(error));
  };
}
