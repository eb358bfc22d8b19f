import { chirpStackWebhook } from '@icm/domain/gateways/webhooks';
import { minute, toInstant } from '@icm/domain/time/durations';
import { newSecret } from '../gateway/uplink';
import type { Storyline } from './plant';

const uplinks = [
  {
    deviceInfo: { devEui: '02a4c10000003f17', deviceName: 'Backwash pump vibration' },
    rxInfo: [{ rssi: -84 }],
    object: { velocity: { x: 1.42, y: 1.18, z: 0.76 }, temperature: '41.5°C', battery: '96%' },
  },
  {
    deviceInfo: { devEui: '02a4c10000005b02', deviceName: 'Clearwell outlet pressure' },
    rxInfo: [{ rssi: -97 }],
    object: {
      status: 'ok',
      channels: [
        { name: 'pressure', value: 4.18 },
        { name: 'case temperature', value: 17.9 },
      ],
    },
  },
];

/** Two LoRaWAN devices that were switched on a few minutes ago, and have no sensor yet. */
export const newDevices: Storyline = ({ admin, at, end, now }) =>
  at(end - 4 * minute, async () => {
    const secret = await newSecret(admin, 'ChirpStack');
    for (const uplink of uplinks) {
      const { ok, status } = await fetch(`${admin.address}${chirpStackWebhook.path}?event=up`, {
        method: 'POST',
        headers: { authorization: `Bearer ${secret}`, 'content-type': 'application/json' },
        body: JSON.stringify({ ...uplink, time: toInstant(now()) }),
      });
      if (!ok) throw new Error(`The ChirpStack webhook answered ${status}.`);
    }
  });
