import { once } from 'node:events';
import net from 'node:net';
import { second } from '@icm/domain/time/durations';
import mqtt from 'mqtt-packet';
import { expect, test, vi } from 'vitest';
import { MqttConnection } from '../src/features/gateways/mqtt-connection';
import { PacketTrimmer } from '../src/features/gateways/packet-trimmer';
import type { BrokerSetup } from '../src/features/gateways/tables';
import { NetworkGuard } from '../src/services/network-guard';

/** Each is 5 bytes longer than its payload, for the topic and the packet id. */
const publications = (sizes: number[]) =>
  Buffer.concat(
    sizes.flatMap((size) => [
      mqtt.generate({
        cmd: 'publish',
        topic: 'a',
        payload: Buffer.alloc(size, 0xff),
        qos: 1,
        messageId: 7,
        dup: false,
        retain: false,
      }),
      mqtt.generate({ cmd: 'pingresp' }),
    ]),
  );

test.for([1, 3, 200, 100_000])('only long packets are cut, in chunks of %i bytes', (size) => {
  const [sent, trimmer] = [
    publications([0, 122, 123, 295, 296, 20_000, 9]),
    new PacketTrimmer(300),
  ];
  const kept: Buffer[] = [];
  for (let at = 0; at < sent.length; at += size)
    kept.push(trimmer.trim(sent.subarray(at, at + size)));
  expect(Buffer.concat(kept)).toEqual(publications([0, 122, 123, 295, 295, 295, 9]));
});

test('a broker is pinged, and given up when it falls silent', async ({ onTestFinished }) => {
  const listener = net.createServer();
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => void (vi.useRealTimers(), listener.close()));

  const url = `mqtt://127.0.0.1:${(listener.address() as net.AddressInfo).port}`;
  const accepted = once(listener, 'connection');
  const connection = await MqttConnection.open(
    { url, client_id: 'server' } as BrokerSetup,
    new NetworkGuard(['127.0.0.1/32']),
    new AbortController().signal,
  );
  const [broker] = await accepted;
  await once(broker, 'data');

  const packets = connection.packets();
  broker.write(mqtt.generate({ cmd: 'connack', returnCode: 0, sessionPresent: false }));
  await packets.next();
  for (let pings = 0; pings < 3; pings++) {
    const [answer, ping] = [packets.next(), once(broker, 'data')];
    await vi.advanceTimersByTimeAsync(20 * second);
    expect(await ping).toEqual([mqtt.generate({ cmd: 'pingreq' })]);
    broker.write(mqtt.generate({ cmd: 'pingresp' }));
    expect((await answer).value).toMatchObject([{ cmd: 'pingresp' }]);
  }
  const silence = expect(packets.next()).rejects.toThrow('The broker does not answer.');
  await vi.advanceTimersByTimeAsync(40 * second);
  await silence;
});
