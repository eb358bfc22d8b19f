import { ingestMessageSchema } from '../readings/ingest';
import { second } from '../time/durations';

const number = /[+-]?(?:\d+(?:\.\d+)?|\.\d+)(?:[eE][+-]?\d+)?/.source;
// A unit holds no digit but a power, as in m3/h, which keeps out versions, dates and serials.
const unit = /(?:[ms]\^?[23]|[\p{L}%‰°℃℉/·²³]){1,12}/u.source;
const remark = /\([^\d()]*\)/.source;
const oneNumber = new RegExp(`^(?!0[xX])(${number}) ?(?:${unit})? ?(?:${remark})?$`, 'u');

/** A number as a device sends it: as it is, or as text with a unit, such as "18℃". */
export function numberIn(sent: unknown): number | null {
  const value =
    typeof sent === 'string' ? Number(oneNumber.exec(sent.trim().replace('−', '-'))?.[1]) : sent;
  return typeof value === 'number' && Number.isFinite(value) ? value : null;
}

/** As seconds this is the year 5138, and as milliseconds 1973. */
const mostEpochSeconds = 1e11;

/** Reads a time with an offset, or seconds or milliseconds since 1970, as milliseconds. */
export function timeIn(sent: unknown): number | null {
  const written = ingestMessageSchema.shape.ts.safeParse(sent);
  if (written.success) return Date.parse(written.data);
  const count = numberIn(sent);
  if (count === null) return null;
  return Math.round(count < mostEpochSeconds ? count * second : count);
}

/** The start of another system's text, without the characters that cannot be stored. */
export const excerpt = (text: string, length: number) =>
  text.slice(0, length).replace(/[\p{Control}\p{Surrogate}]/gu, ' ');
