import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatNames } from '../src/gateways/broker';
import { readMessage } from '../src/gateways/formats';
import { readChirpStack } from '../src/gateways/lorawan';
import { valueAt } from '../src/gateways/paths';
import { payloadValue, valuesIn } from '../src/gateways/payload-values';
import { numberIn, timeIn } from '../src/gateways/sent-values';

test.for([
  [0, 0],
  ['28.87', 28.87],
  ['18℃', 18],
  ['76%', 76],
  [' −4.5 °C', -4.5],
  ['1.5e-3 mm/s', 0.0015],
  ['120 m3/h', 120],
  ['9.8m/s²', 9.8],
  ['2.9(low battery)', 2.9],
])('%j is the number %d', ([sent, number]) => {
  expect(numberIn(sent)).toBe(number);
});

test('anything but one number with a unit is no number', () => {
  const texts = [
    '3.5.2.5602',
    'NULL',
    '',
    '1,5',
    '0xFF',
    '01AB02',
    '2027-01-08',
    '3 of 4',
    '1e999',
  ];
  const sent = [...texts, 'Infinity', null, undefined, true, [1], {}];
  expect(sent.filter((one) => numberIn(one) !== null)).toEqual([]);
});

test('a time has an offset, or counts seconds or milliseconds', () => {
  const noon = Date.UTC(2027, 0, 8, 12);
  const sent = ['2027-01-08T13:00:00.000000123+01:00', noon, noon / 1000, String(noon)];
  expect(sent.map(timeIn)).toEqual([noon, noon, noon, noon]);
  expect(['2027-01-08 12:00:00', '2027-02-30T00:00:00Z'].map(timeIn)).toEqual([null, null]);
});

const payload = {
  'dP (in-out)': 1,
  'PM2.5': 2,
  input: { '1': 3 },
  measurement: {
    channels: [
      { id: 0, channelName: 'case temperature', value: 4 },
      { id: 7, channelName: 'pressure', value: 5 },
    ],
  },
};

test.for<[string, number | undefined]>([
  ['dP (in-out)', 1],
  ['"PM2.5"', 2],
  ['PM2.5', 2],
  ['input.1', 3],
  ['input."1"', 3],
  ['input["1"]', 3],
  ['measurement.channels[0].value', 4],
  ['measurement.channels.1.value', 5],
  ['measurement.channels[channelName=case temperature].value', 4],
  ['measurement.channels[channelName=pressure].value', 5],
  ['measurement.channels[id=7].value', 5],
  ['measurement.channels[channelName=flow].value', undefined],
  ['measurement.channels.length', undefined],
  ['constructor.length', undefined],
  ['input[', undefined],
])('the path %s leads to %s', ([path, value]) => {
  expect(valueAt(payload, path)).toBe(value);
});

test('every path that is offered leads back to its value', () => {
  const word = fc.string({ unit: fc.constantFrom(...'a1 .="[]\\'), maxLength: 4 });
  const named = fc.array(fc.record({ name: word, value: fc.integer() }));
  const payloads = fc.dictionary(word, fc.oneof(named, fc.dictionary(word, word), fc.jsonValue()));
  fc.assert(
    fc.property(payloads, (sent) => {
      for (const value of valuesIn(sent))
        expect(payloadValue(value.channel, valueAt(sent, value.channel ?? ''))).toEqual(value);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('JSON of another shape is unusable, and throws nothing', () => {
  const formats = Object.keys(formatNames) as (keyof typeof formatNames)[];
  fc.assert(
    fc.property(fc.json(), fc.constantFrom(...formats), (body, format) =>
      readMessage(body, { format }).every((message) => 'reason' in message),
    ),
    { seed: 1 },
  );
});

test('a battery in volts is not taken for a percentage', () => {
  const levelIn = (object: object) =>
    (readChirpStack({ deviceInfo: { devEui: 'a' }, object }) as { battery_pct?: number })
      .battery_pct;
  const percentages = [{ bat: '9%' }, { battery_percentage: 4 }, { battery: 80 }];
  expect(percentages.map(levelIn)).toEqual([9, 4, 80]);
  const volts = [{ battery: 3.6 }, { BatV: 3 }, { battery_voltage: 24 }, { battery: '24V' }];
  expect(volts.filter((object) => levelIn(object) !== undefined)).toEqual([]);
});
