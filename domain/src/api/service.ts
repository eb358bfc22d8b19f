import { z } from 'zod';
import { endpoint } from './endpoint';
import { flag, nothing } from './fields';

export const getHealth = endpoint({
  name: 'service.health',
  summary: 'Check that the server is ready',
  method: 'GET',
  path: '/health',
  access: 'public',
  input: z.object({
    sweeps: flag.default(true).describe('False leaves the sweeps out, for a load balancer.'),
  }),
  output: z.object({ status: z.literal('ok') }),
});

export const getOpenApi = endpoint({
  name: 'service.openapi',
  summary: 'Describe this API',
  method: 'GET',
  path: '/api/openapi.json',
  access: 'public',
  input: nothing,
  output: z.looseObject({ openapi: z.string() }),
});

export const getMetrics = endpoint({
  name: 'service.metrics',
  summary: 'Read Prometheus metrics',
  method: 'GET',
  path: '/metrics',
  access: 'metrics',
  input: nothing,
  output: z.never(),
  produces: ['text/plain'],
});
