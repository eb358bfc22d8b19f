/** Repeatable noise with a standard deviation of 1. */
export function noiseFrom(seed) {
  let state = seed * 7919;
  const uniform = () => (state = (state * 16807) % 2147483647) / 2147483647;
  return () => Math.sqrt(-2 * Math.log(uniform())) * Math.cos(2 * Math.PI * uniform());
}

export const start = Date.parse('2027-01-01T00:00:00Z');
export const step = 600_000;
export const timeOf = (row) => start + row * step;

/** Invented readings, ten minutes apart unless told otherwise. */
export function signal(rows, levelAt, { noise = 0.1, seed = 1, every = step, from = start } = {}) {
  const next = noiseFrom(seed);
  return Array.from({ length: rows }, (_, row) => ({
    at: from + row * every,
    value: Number((levelAt(row) + noise * next()).toFixed(3)),
  }));
}

/** A level of 2, which is higher by `rise` over some rows. */
export const raised =
  (from, to = Infinity, rise = 1) =>
  (row) =>
    row >= from && row < to ? 2 + rise : 2;
