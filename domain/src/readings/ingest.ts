import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { minute } from '../time/durations';

export const largestBatch = 10_000;

/** ISO 8601 lets a time leave out its seconds, and `strftime` writes an offset as +0100. */
const inFull = (time: string) =>
  time.replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00').replace(/([+-]\d\d)(\d\d)$/, '$1:$2');

const fullTime = z.iso.datetime({
  offset: true,
  error: 'Give a real date and time with an offset, such as 2027-01-08T08:15:00Z.',
});

export const ingestMessageSchema = z.object({
  device_id: z.string().trim().min(1).max(200),
  channel: z.string().trim().max(300).nullish(),
  ts: z.string().overwrite(inFull).check(fullTime),
  value: z.number(),
  battery_pct: z.unknown().optional().describe('0 to 100. Anything else is ignored.'),
  rssi: z.unknown().optional().describe('In dBm, −200 to 0. Anything else is ignored.'),
});
export type IngestMessage = z.input<typeof ingestMessageSchema>;

const { type, properties, required } = z.toJSONSchema(ingestMessageSchema, { io: 'input' });
const described = { type, properties, required };

export const ingest = endpoint({
  name: 'readings.ingest',
  summary: 'Store one sensor message, or an array of them',
  method: 'POST',
  path: '/ingest',
  status: 202,
  access: 'gateway',
  maxBodyBytes: 8 * 2 ** 20,
  // Messages are checked one by one, so that a bad one does not fail its neighbours.
  input: z
    .unknown()
    .meta({ oneOf: [described, { type: 'array', items: described, maxItems: largestBatch }] }),
  output: z.object({
    accepted: z.int(),
    rejected: z.array(z.object({ index: z.int(), reason: z.string() })),
  }),
});

/** What a device said on one channel, whichever protocol carried it. */
export interface SensorMessage {
  device_id: string;
  channel?: string | null;
  /** By the device's clock, in milliseconds since 1970. */
  at: number;
  /** Null when there was no usable value. Battery, signal and `error` are still noted. */
  value: number | null;
  battery_pct?: unknown;
  rssi?: unknown;
  error?: string;
}

const earliestBelievable = Date.UTC(2000, 0, 1);
export const furthestAhead = 5 * minute;

export const isClockWrong = (at: number, receivedAt: number) =>
  !(at >= earliestBelievable && at <= receivedAt + furthestAhead);
