import type { Problem } from '@icm/domain/problems/problem';
import type { z } from 'zod';

/** Turns a position into text that a client hands back without looking inside. */
export function opaqueText<Value>(schema: z.ZodType<Value>, whenMalformed: () => Problem) {
  return {
    encode: (value: Value) => Buffer.from(JSON.stringify(value)).toString('base64url'),
    decode(text: string): Value {
      try {
        return schema.parse(JSON.parse(Buffer.from(text, 'base64url').toString()));
      } catch {
        throw whenMalformed();
      }
    },
  };
}
