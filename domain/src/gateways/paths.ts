/** A key or an index, or else the item of a list whose `key` has the value `equals`. */
interface Step {
  key: string;
  equals?: string;
}

const quoted = /"(?:[^"\\]|\\.)*"/.source;
const step = new RegExp(
  `^(?:\\.(${quoted}|[^."[\\]]+)|\\[(${quoted}|[^="[\\]]+)(?:=(${quoted}|[^"[\\]]+))?\\])`,
);

const unquote = (word: string) =>
  word.startsWith('"') ? word.slice(1, -1).replace(/\\(.)/g, '$1') : word;

const quote = (word: string) =>
  /^$|[.="[\]]|^\s|\s$/.test(word) ? `"${word.replace(/["\\]/g, '\\$&')}"` : word;

function stepsOf(path: string): Step[] | null {
  const steps: Step[] = [];
  for (let rest = path.startsWith('[') ? path : `.${path}`; rest;) {
    const match = step.exec(rest);
    if (!match) return null;
    const [whole, afterDot, inBrackets = '', equals] = match;
    steps.push({ key: unquote(afterDot ?? inBrackets), equals: equals && unquote(equals) });
    rest = rest.slice(whole.length);
  }
  return steps;
}

export const isPath = (path: string) => stepsOf(path) !== null;

export const hasParts = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

// Only what was sent: not `constructor`, nor a list's `length`.
const partOf = (whole: unknown, key: string) =>
  hasParts(whole) && Object.prototype.propertyIsEnumerable.call(whole, key)
    ? whole[key]
    : undefined;

function follow(whole: unknown, { key, equals }: Step): unknown {
  if (equals === undefined) return partOf(whole, key);
  if (!Array.isArray(whole)) return undefined;
  return whole.find((item) => {
    const name = partOf(item, key);
    return (typeof name === 'number' ? String(name) : name) === equals;
  });
}

/** What a path such as `channels[name=pressure].value` leads to, or undefined. */
export function valueAt(payload: unknown, path: string): unknown {
  const found = stepsOf(path)?.reduce(follow, payload);
  // People type a key such as PM2.5 as they see it.
  return found === undefined ? partOf(payload, path) : found;
}

export const pathToKey = (parent: string, key: string) =>
  parent ? `${parent}.${quote(key)}` : quote(key);

export const pathToIndex = (list: string, index: number) => `${list}[${index}]`;

export const pathToNamedItem = (list: string, key: string, name: string) =>
  `${list}[${quote(key)}=${quote(name)}]`;
