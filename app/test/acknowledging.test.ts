import { acknowledgeAlert, acknowledgeAlerts } from '@icm/domain/alerts/commands';
import { expect, test } from '../../server/test/support/fixtures';
import { sensedPoint } from '../../server/test/support/sensing';
import { overtakenAmong, selectAlertViews } from '../src/features/alerts/views';
import { networks, startPhone } from './support/phone';

test.for([
  ['alone', acknowledgeAlert, (seen) => seen],
  ['among several', acknowledgeAlerts, (seen) => ({ alerts: [seen] })],
])(
  'an unsent acknowledgement of a warning, %s, does not hide the alarm that follows',
  async ([, command, inputFor], { server, plant }) => {
    const pump = await sensedPoint(server, plant);
    await pump.send(65);
    const phone = await startPhone(server, plant.operator);
    const open = () => selectAlertViews(phone.session.store.getState()).open;
    phone.network = (url, init) =>
      (url.endsWith('/ack') ? networks.answering(503) : networks.working)(url, init);

    const [{ id, revision }] = open();
    await phone.queue(command, inputFor({ id, revision }));
    expect(open()).toEqual([]);

    await pump.send(85);
    await phone.sync();
    expect(phone.outbox).toMatchObject([{ state: 'queued' }]);
    expect(open()).toMatchObject([{ id, severity: 'alarm' }]);
  },
);

test('only an early warning gives way, and only to a limit alert on its own point', () => {
  const alerts = [
    { kind: 'early_warning', point_id: 'hot' },
    { kind: 'limit', point_id: 'hot' },
    { kind: 'stale', point_id: 'hot' },
    { kind: 'early_warning', point_id: 'rough' },
    { kind: 'stale', point_id: 'rough' },
  ];
  expect(alerts.filter(overtakenAmong(alerts))).toEqual([alerts[0]]);
});
