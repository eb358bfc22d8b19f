import net from 'node:net';
import { addAbortSignal } from 'node:stream';
import tls from 'node:tls';
import { largestMessageBytes } from '@icm/domain/gateways/formats';
import { second } from '@icm/domain/time/durations';
import mqtt, { type Packet } from 'mqtt-packet';
import type { NetworkGuard } from '../../services/network-guard';
import { PacketTrimmer } from './packet-trimmer';
import type { BrokerSetup } from './tables';

const pingEveryMs = 20 * second;
const keepAliveSeconds = 60;
/** With room for the longest topic, so that a message cut to this is still seen to be too large. */
const largestPacketBytes = largestMessageBytes + 2 ** 17;

const refusals: Record<number, string> = {
  1: 'The broker does not speak MQTT 3.1.1.',
  2: 'The broker refused the client ID.',
  4: 'The broker refused the user name or password.',
  5: 'The broker refused the user name or password.',
};

async function dial({ url: address, ca_certificate }: BrokerSetup, guard: NetworkGuard) {
  const url = new URL(address);
  const { lookup } = await guard.pin(url);
  const host = url.hostname.replace(/^\[|\]$/g, '');
  if (url.protocol === 'mqtt:')
    return net.connect({ host, port: Number(url.port || 1883), lookup });
  return tls.connect({
    host,
    port: Number(url.port || 8883),
    lookup,
    servername: net.isIP(host) ? undefined : host,
    ca: ca_certificate ?? undefined,
  });
}

/**
 * One MQTT 3.1.1 connection, on the codec of MQTT.js. Its client reads no message until the one
 * before is acknowledged, which would mean a commit for each. Here many can share one.
 */
export class MqttConnection {
  private isAnswerDue = true;
  private isReading = true;

  private constructor(private readonly socket: net.Socket) {}

  /** A `clean` connection makes the broker forget our subscription and what it has queued. */
  static async open(broker: BrokerSetup, guard: NetworkGuard, signal: AbortSignal, clean = false) {
    const socket = await dial(broker, guard);
    // Errors come out of `packets`, however early they happen.
    socket.setNoDelay().on('error', () => undefined);
    const connection = new MqttConnection(addAbortSignal(signal, socket));
    connection.send([
      {
        cmd: 'connect',
        clientId: broker.client_id,
        clean,
        keepalive: keepAliveSeconds,
        username: broker.username ?? undefined,
        password: broker.password ? Buffer.from(broker.password) : undefined,
      },
    ]);
    return connection;
  }

  send(packets: Packet[]) {
    this.socket.write(Buffer.concat(packets.map((packet) => mqtt.generate(packet))));
  }

  /** Yields all that has arrived since it was last asked. Leaving the loop closes the socket. */
  async *packets(): AsyncGenerator<Packet[]> {
    const arrived: Packet[] = [];
    const [parser, trimmer] = [mqtt.parser(), new PacketTrimmer(largestPacketBytes)];
    parser.on('packet', (packet) => arrived.push(packet));
    parser.on('error', () => this.socket.destroy(new Error('The answer is not MQTT.')));
    const pinging = setInterval(() => this.ping(), pingEveryMs);

    try {
      for await (const chunk of this.socket) {
        parser.parse(trimmer.trim(chunk as Buffer));
        const refusal = arrived.find((packet) => packet.cmd === 'connack')?.returnCode;
        if (refusal) throw new Error(refusals[refusal] ?? 'The broker is unavailable.');
        this.isReading = false;
        yield arrived.splice(0);
        this.isReading = true;
        this.isAnswerDue = false;
      }
    } finally {
      clearInterval(pinging);
    }
    throw new Error('The broker closed the connection.');
  }

  private ping() {
    if (this.isAnswerDue && this.isReading)
      this.socket.destroy(new Error('The broker does not answer.'));
    else this.send([{ cmd: 'pingreq' }]);
    this.isAnswerDue = true;
  }
}
