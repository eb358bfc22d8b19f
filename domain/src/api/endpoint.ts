import type { z } from 'zod';
import type { Access } from './access';
import type { Effect, EffectContext } from './effects';

/** One call of the API. The route, its guard, its OpenAPI entry and the client all read this. */
export interface Endpoint<
  Input extends z.ZodType = z.ZodType,
  Output extends z.ZodType = z.ZodType,
  Who extends Access = Access,
> {
  /** Names the operation in OpenAPI and the action in the audit log. */
  name: string;
  summary: string;
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  access: Who;
  /** The path parameters together with the query or the JSON body. */
  input: Input;
  output: Output;
  /** The status of success, where it is not 200. */
  status?: number;
  /** Media types of a body that is a file. The input then travels in the query. */
  accepts?: string[];
  /** Media types in which the answer can be a file. */
  produces?: string[];
  maxBodyBytes?: number;
  /** What the app shows while the command waits in the outbox. */
  effects?(input: z.output<Input>, context: EffectContext): Effect[];
}

export type InputOf<E extends Endpoint> = z.input<E['input']>;
export type OutputOf<E extends Endpoint> = z.output<E['output']>;

export function endpoint<Input extends z.ZodType, Output extends z.ZodType, Who extends Access>(
  definition: Endpoint<Input, Output, Who>,
) {
  return definition;
}

export const pathParameter = /:(\w+)/g;

export function hasJsonBody({ method, accepts }: Endpoint): boolean {
  return method !== 'GET' && method !== 'DELETE' && !accepts;
}

export interface ApiRequest {
  method: Endpoint['method'];
  path: string;
  body?: unknown;
}

/** Spreads an input over the path and the query or body, as the server expects it. */
export function requestFor<E extends Endpoint>(target: E, input: InputOf<E>): ApiRequest {
  const { method } = target;
  if (Array.isArray(input)) return { method, path: target.path, body: input };

  const rest = new Map(
    Object.entries(input as Record<string, string | number | boolean | null | undefined>),
  );
  const path = target.path.replace(pathParameter, (_match, parameter: string) => {
    const value = rest.get(parameter) ?? '';
    rest.delete(parameter);
    return encodeURIComponent(value);
  });
  if (hasJsonBody(target)) return { method, path, body: Object.fromEntries(rest) };

  const query = [...rest]
    .flatMap(([key, value]) =>
      value === undefined || value === null
        ? []
        : `${encodeURIComponent(key)}=${encodeURIComponent(value)}`,
    )
    .join('&');
  return { method, path: query ? `${path}?${query}` : path };
}
