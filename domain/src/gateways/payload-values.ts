import { z } from 'zod';
import { sensorFields } from '../sensors/sensor';
import { hasParts, pathToIndex, pathToKey, pathToNamedItem } from './paths';
import { excerpt, numberIn } from './sent-values';

export const mostValues = 100;
export const deepestValue = 8;
const mostVisits = 10 * mostValues;
const longestText = 60;

export const payloadValueSchema = z.object({
  /** What a sensor needs as its channel to read this value. */
  channel: z.string().nullable(),
  text: z.string(),
  /** Null when the value cannot be a reading. */
  number: z.number().nullable(),
});
export type PayloadValue = z.infer<typeof payloadValueSchema>;

export const payloadValue = (channel: string | null, sent: unknown): PayloadValue => ({
  channel,
  text: excerpt(String(sent), longestText),
  number: numberIn(sent),
});

const namingKeys = [/name$/i, /variable|label|key|type|id$/i];

/** The key that tells a list's items apart. It goes on working when their order changes. */
function namingKeyOf(items: Record<string, unknown>[]) {
  const keys = Object.keys(items[0] ?? {}).slice(0, mostValues);
  const isDistinct = (key: string) =>
    new Set(items.map((item) => item[key]).filter((name) => typeof name === 'string')).size ===
    items.length;
  return namingKeys.flatMap((pattern) => keys.filter((key) => pattern.test(key))).find(isDistinct);
}

function partsOf(whole: object, path: string): [path: string, part: unknown][] {
  if (!Array.isArray(whole)) {
    const entries = Object.entries(whole).slice(0, mostValues);
    return entries.map(([key, part]) => [pathToKey(path, key), part]);
  }
  const items: unknown[] = whole.slice(0, mostValues);
  if (items.every(hasParts)) {
    const key = namingKeyOf(items);
    if (key)
      return items.map(({ [key]: name, ...rest }) => [
        pathToNamedItem(path, key, String(name)),
        rest,
      ]);
  }
  return items.map((item, index) => [pathToIndex(path, index), item]);
}

/** A payload's values with their paths. The result is small, however large or deep the payload. */
export function valuesIn(payload: unknown): PayloadValue[] {
  const values: PayloadValue[] = [];
  let visits = 0;

  function visit(sent: unknown, path: string, depth: number) {
    if (sent === undefined || values.length === mostValues || ++visits > mostVisits) return;
    if (!sensorFields.shape.channel.safeParse(path).success) return;
    if (!hasParts(sent)) values.push(payloadValue(path || null, sent));
    else if (depth < deepestValue)
      for (const [inner, part] of partsOf(sent, path)) visit(part, inner, depth + 1);
  }
  visit(payload, '', 0);
  return values;
}

/** Some devices spread a report over several messages, so what the newest lacks is kept. */
export function mergeValues(newest: PayloadValue[], earlier: PayloadValue[] = []) {
  const channels = new Set(newest.map(({ channel }) => channel));
  const kept = earlier.filter(({ channel }) => !channels.has(channel));
  return [...newest, ...kept].slice(0, mostValues);
}
