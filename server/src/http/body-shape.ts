import { tooComplex } from '@icm/domain/problems/general';

const limits = { levels: 32, values: 100_000 };

/**
 * Refuses a body before validation sees it. Validation reports every bad item of a list before it
 * checks the list's length, and a few megabytes of bad items would take gigabytes to describe.
 */
export function checkBodyShape(body: unknown) {
  let count = 0;
  let level = [body];
  for (let depth = 0; level.length > 0; depth++) {
    count += level.length;
    if (depth > limits.levels || count > limits.values) throw tooComplex(limits);
    level = level.flatMap((value): unknown[] =>
      typeof value === 'object' ? Object.values(value ?? {}) : [],
    );
  }
}
