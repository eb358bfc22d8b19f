import { hasJsonBody, type Endpoint } from '@icm/domain/api/endpoint';
import { invalidInput, notFound } from '@icm/domain/problems/general';
import { fieldErrors } from '@icm/domain/problems/problem';
import type { FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { checkBodyShape } from './body-shape';

export function validated<Value>(
  schema: z.ZodType<Value>,
  value: unknown,
  pathParameters = {},
): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const errors = fieldErrors(result.error);
  const isPathWrong = errors.some(({ field }) => Object.hasOwn(pathParameters, field));
  throw isPathWrong ? notFound('address') : invalidInput(errors);
}

export function inputOf(endpoint: Endpoint, request: FastifyRequest): unknown {
  // Gateways' messages are judged one by one, against limits of their own.
  if (endpoint.access !== 'gateway') checkBodyShape(request.body);
  const parameters = request.params as object;
  const sent = hasJsonBody(endpoint) ? (request.body ?? {}) : request.query;
  const hasFields = typeof sent === 'object' && !Array.isArray(sent);
  return validated(endpoint.input, hasFields ? { ...sent, ...parameters } : sent, parameters);
}
