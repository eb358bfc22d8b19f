import { once } from 'node:events';
import net from 'node:net';
import tls from 'node:tls';
import { Aedes } from 'aedes';
import mqtt from 'mqtt';
import { plantCertificates } from './certificates';

export const brokerLogin = { username: 'plant', password: 'only-for-tests' };

/** Aedes does not mark a message that it sends again, as the standard requires of a broker. */
function markingDuplicates() {
  const sent = new Set();
  return ({ id }, packet) => {
    const delivery = `${id} ${packet.brokerCounter}`;
    packet.dup = packet.qos > 0 && sent.has(delivery);
    sent.add(delivery);
    return packet;
  };
}

/**
 * Aedes numbers each connection's packets from a random start. Now and then it reuses a number that
 * is still in flight, and takes the acknowledgement of one message for that of another, unsent.
 */
function continuingPacketIds() {
  const lastConnections = new Map();
  return (client) => {
    client._nextId = lastConnections.get(client.id)?._nextId ?? 1;
    lastConnections.set(client.id, client);
  };
}

async function startAedes() {
  const aedes = await Aedes.createBroker({
    // It holds back acknowledgements while it sends what it had queued.
    queueLimit: 100_000,
    authorizeForward: markingDuplicates(),
    authenticate: (_client, username, password, done) =>
      done(null, username === brokerLogin.username && String(password) === brokerLogin.password),
  });
  aedes.on('client', continuingPacketIds());
  const { ca, ...identity } = plantCertificates();
  const accept = (socket) => aedes.handle(socket.setNoDelay());
  const [plain, secure] = [net.createServer(accept), tls.createServer(identity, accept)];
  async function listen(listener, scheme) {
    await once(listener.listen(0, '127.0.0.1'), 'listening');
    return `${scheme}://127.0.0.1:${listener.address().port}`;
  }
  return {
    url: await listen(plain, 'mqtt'),
    tlsUrl: await listen(secure, 'mqtts'),
    ca,
    close: () => [aedes, plain, secure].forEach((part) => part.close()),
  };
}

/** Aedes, unless the environment names a broker, as .ci/run does for its Mosquitto. */
export async function startBroker() {
  const { TEST_BROKER_URL: url, TEST_BROKER_TLS_URL: tlsUrl, TEST_BROKER_CA: ca } = process.env;
  const broker = url ? { url, tlsUrl, ca, close: () => undefined } : await startAedes();
  const publisher = await mqtt.connectAsync(broker.url, brokerLogin);
  return {
    ...broker,
    publish: (topic, message, options = {}) =>
      publisher.publishAsync(
        topic,
        typeof message === 'string' ? message : JSON.stringify(message),
        {
          qos: 1,
          ...options,
        },
      ),
    async stop() {
      await publisher.endAsync();
      broker.close();
    },
  };
}

/** Stands between the server and the broker, to count connections and lose acknowledgements. */
export async function startRelay(broker) {
  const sockets = new Set<net.Socket>();
  const listener = net.createServer((near) => {
    const far = net.connect(Number(new URL(broker.url).port), '127.0.0.1');
    relay.connections++;
    for (const socket of [near, far]) {
      sockets.add(socket.setNoDelay());
      socket.on('error', () => undefined).on('close', () => (near.destroy(), far.destroy()));
    }
    near.on('data', (bytes) => relay.isOneWay || far.write(bytes));
    far.pipe(near);
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');

  const relay = {
    url: `mqtt://127.0.0.1:${(listener.address() as net.AddressInfo).port}`,
    connections: 0,
    /** While this is set, nothing from the server reaches the broker. */
    isOneWay: false,
    cut() {
      sockets.forEach((socket) => socket.destroy());
      relay.isOneWay = false;
    },
    stop: () => (relay.cut(), listener.close()),
  };
  return relay;
}
