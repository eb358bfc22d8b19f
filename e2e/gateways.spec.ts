import { brokerLogin, startBroker } from '../server/test/support/broker';
import { chirpStackUplink } from '../server/test/support/uplinks';
import { dialog, fill, follow, pick, press, see, seeNo, synced } from './support/actions';
import { expect, test } from './support/fixtures';
import { inspect } from './support/inspect';

let broker;
test.beforeAll(async () => (broker = await startBroker()));
test.afterAll(() => broker.stop());

test('an administrator adds a broker, and feeds a point from a device that it hears', async ({
  open,
  plant,
  server,
}) => {
  const point = await plant.addPoint();
  const topic = 'application/1/device/probe/event/up';
  function publish(value) {
    const probes = [
      { name: 'bearing', value },
      { name: 'ambient', value: 212 },
    ];
    return broker.publish(
      topic,
      chirpStackUplink({ probes, bat: '76%', mode: 'periodic' }, server.now()),
    );
  }

  const page = await open(plant.admin, '/brokers');
  await see(page, 'No brokers yet.');
  await press(page, 'Add broker');
  await fill(page, {
    Name: 'Pump house',
    Address: broker.tlsUrl,
    'User name': brokerLogin.username,
    Password: 'wrong',
    'CA certificate': broker.ca,
    Topic: 'application/+/device/+/event/+',
  });
  await inspect(page, 'broker-form');
  await press(page, 'Save');
  await see(page, 'The broker refused the user name or password.');
  await inspect(page, 'brokers');

  await press(page, 'Edit Pump house');
  await fill(page, { Password: brokerLogin.password });
  await press(page, 'Save');
  await see(page, /^Connected$/);

  await publish(415);
  await follow(page, 'New devices');
  await press(page, /Pump probe/);
  await press(page, /probes\[name=bearing\]\.value/);
  await pick(page, 'Asset', 'Pump P-101');
  await pick(page, 'Measurement point', 'Bearing temperature');
  await fill(page, { Scale: 0.1 });
  await see(page, '415 would be read as 41.5 °C.');
  await inspect(page, 'feed-a-point');
  await press(dialog(page), 'Register sensor');
  await see(page, 'Pump P-101 · Bearing temperature');
  await seeNo(page, /^Feed a point$/);
  await synced(page);
  await inspect(page, 'new-device');

  await publish(852);
  await expect
    .poll(() => plant.admin.list(`/api/points/${point.id}/readings`))
    .toMatchObject([{ value: 85.2 }]);

  await page.goto('/gateways');
  await see(page, 'LoRaWAN webhooks');
  await inspect(page, 'webhooks');
  await follow(page, 'MQTT');
  await press(page, 'Edit Pump house');
  await press(page, 'Delete broker');
  await press(dialog(page), 'Delete');
  await see(page, 'No brokers yet.');
});
