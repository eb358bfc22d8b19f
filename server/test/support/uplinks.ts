export const eui = '02A4C10000003F17';

export const thingsStackUplink = (decoded_payload, received_at, more = {}) => ({
  end_device_ids: { device_id: 'pump-probe', dev_eui: eui },
  received_at: '2027-01-08T12:00:00.999999999Z',
  uplink_message: {
    frm_payload: 'AQID',
    decoded_payload,
    rx_metadata: [{ rssi: -101 }, { rssi: -74, timestamp: 123456 }],
    received_at,
    ...more,
  },
});

export const chirpStackEvent = (time, fields, devEui = eui.toLowerCase()) => ({
  time,
  deviceInfo: { devEui, deviceName: 'Pump probe' },
  ...fields,
});

export const chirpStackUplink = (object, time, devEui?) =>
  chirpStackEvent(time, { data: 'AQID', object, rxInfo: [{ rssi: -88 }, { rssi: -93 }] }, devEui);
