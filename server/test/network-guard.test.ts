import { expect, onTestFinished, test, vi } from 'vitest';
import { mayReach, NetworkGuard } from '../src/services/network-guard';
import { callWebhook, newSigningSecret } from '../src/services/webhooks';
import { mockHttp } from './support/mock-services';

const resolvingTo = (...addresses) =>
  vi.fn(async () => addresses.map((address) => ({ address, family: 4 })));

test('only public addresses may be reached by default', () => {
  const version4 = [
    '0.0.0.0',
    '10.1.2.3',
    '100.64.0.1',
    '127.0.0.1',
    '169.254.7.7',
    '172.16.0.1',
    '192.168.1.1',
    '224.0.0.1',
  ];
  const version6 = ['::', '::1', 'fd00::1', 'fe80::1'];
  const wrapped = ['::ffff:10.1.2.3', '::a01:203', '64:ff9b::a01:203', '2002:a01:203::1'];
  expect([...version4, ...version6, ...wrapped].filter((ip) => mayReach(ip, []))).toEqual([]);
  expect(['11.1.2.3', '172.32.0.1', '2a00::1'].filter((ip) => !mayReach(ip, []))).toEqual([]);
});

test('the host opens exactly the networks that it lists', () => {
  const allowed = ['10.20.0.0/16', 'fd00:20::/32'];
  const asked = ['10.20.3.4', '::ffff:10.20.3.4', 'fd00:20::9', '10.21.0.1', 'fd00:21::9'];
  expect(asked.filter((ip) => mayReach(ip, allowed))).toEqual(asked.slice(0, 3));
});

test('a name is refused if any of its addresses is private, or it has none', async () => {
  const pin = (resolve) => new NetworkGuard([], resolve).pin(new URL('https://pager.invalid'));
  await expect(pin(resolvingTo('11.1.2.3', '10.1.2.3'))).rejects.toThrow('private network');
  await expect(pin(resolvingTo())).rejects.toThrow('could not find');
});

test('a call goes to the address that was checked, without resolving the name again', async () => {
  const hook = await mockHttp();
  onTestFinished(hook.close);
  const resolve = resolvingTo('127.0.0.1');
  const host = `pager.invalid:${new URL(hook.url).port}`;
  await callWebhook(new NetworkGuard(['127.0.0.1/32'], resolve), {
    url: `http://${host}`,
    secret: newSigningSecret(),
    id: 'one',
    now: 0,
    event: {},
  });
  expect(resolve).toHaveBeenCalledOnce();
  expect(hook.requests).toMatchObject([{ headers: { host } }]);
});
