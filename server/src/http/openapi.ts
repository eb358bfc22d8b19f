import { hasJsonBody, pathParameter, type Endpoint } from '@icm/domain/api/endpoint';
import { protocolVersion } from '@icm/domain/api/protocol';
import { z } from 'zod';

const problemSchema = z.object({
  type: z.string(),
  status: z.int(),
  title: z.string(),
  detail: z.string(),
  errors: z.array(z.looseObject({ field: z.string(), message: z.string() })),
});

function jsonSchema(schema: z.ZodType) {
  const converted = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
  delete converted.$schema;
  return converted;
}

const files = (mediaTypes: string[] = []) =>
  Object.fromEntries(mediaTypes.map((type) => [type, {}]));

function inputsOf(endpoint: Endpoint) {
  const schema = jsonSchema(endpoint.input);
  const inPath = [...endpoint.path.matchAll(pathParameter)].map((match) => match[1]);
  const isParameter = (name: string) => inPath.includes(name) || !hasJsonBody(endpoint);
  const fields = Object.entries(schema.properties ?? {});

  const parameters: object[] = fields
    .filter(([name]) => isParameter(name))
    .map(([name, field]) => ({
      name,
      in: inPath.includes(name) ? 'path' : 'query',
      required: inPath.includes(name) || (schema.required?.includes(name) ?? false),
      schema: field,
    }));
  if (endpoint.method !== 'GET' && endpoint.access !== 'gateway') {
    parameters.push({ $ref: '#/components/parameters/IdempotencyKey' });
  }

  if (endpoint.accepts) return { parameters, requestBody: { content: files(endpoint.accepts) } };
  if (!hasJsonBody(endpoint)) return { parameters };
  const body = {
    ...schema,
    properties: Object.fromEntries(fields.filter(([name]) => !isParameter(name))),
    required: schema.required?.filter((name) => !isParameter(name)),
  };
  return { parameters, requestBody: { content: { 'application/json': { schema: body } } } };
}

function operationOf(endpoint: Endpoint) {
  const { name, summary, access, status = 200, output, produces } = endpoint;
  return {
    operationId: name,
    summary,
    tags: name.split('.', 1),
    description: typeof access === 'string' ? undefined : `Roles: ${access.join(', ')}.`,
    security:
      access === 'public' ? [] : [{ [typeof access === 'string' ? access : 'account']: [] }],
    ...inputsOf(endpoint),
    responses: {
      [status]: {
        description: 'Success',
        content: {
          ...(!(output instanceof z.ZodNever) && {
            'application/json': { schema: jsonSchema(output) },
          }),
          ...files(produces),
        },
      },
      default: { $ref: '#/components/responses/Problem' },
    },
  };
}

export function openApiDocument(endpoints: Endpoint[]) {
  const paths: Record<string, Record<string, object>> = {};
  for (const endpoint of endpoints) {
    const operations = (paths[endpoint.path.replace(pathParameter, '{$1}')] ??= {});
    operations[endpoint.method.toLowerCase()] = operationOf(endpoint);
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Industrial Condition Monitoring', version: protocolVersion },
    paths,
    components: {
      securitySchemes: {
        account: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' },
        gateway: { type: 'http', scheme: 'bearer', description: 'A gateway secret' },
        metrics: { type: 'http', scheme: 'bearer', description: "The host's METRICS_TOKEN" },
      },
      parameters: {
        IdempotencyKey: {
          name: 'Idempotency-Key',
          in: 'header',
          description: 'A repeat of the key by the same user gets the first answer.',
          schema: { type: 'string', maxLength: 255 },
        },
      },
      responses: {
        Problem: {
          description: 'An RFC 9457 problem document',
          content: { 'application/problem+json': { schema: jsonSchema(problemSchema) } },
        },
      },
    },
  };
}
