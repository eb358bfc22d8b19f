import { z } from 'zod';
import { endpoint } from './endpoint';
import { nothing } from './fields';

export const getHealth = endpoint({
  name: 'service.health',
  summary: 'Check that the server is ready',
  method: 'GET',
  path: '/health',
  access: 'public',
  input: nothing,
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
