import { requestFor } from '@icm/domain/api/endpoint';
import { z } from 'zod';
import { chance } from '../../dev/demo-plant/plant';
import { expect, test } from './support/fixtures';

// INPUT_TRIES=300 npx vitest run generated-input
const triesPerRoute = Number(process.env.INPUT_TRIES ?? 16);

const lists = Object.values(import.meta.glob('./guards/*.ts', { eager: true }));

const awkward = {
  string: [
    '',
    ' ',
    'Pump',
    'a\0b',
    '\ud800',
    "'; --",
    '=1+1',
    '%',
    '__proto__',
    'constructor',
    '轴承 🔧',
    'x'.repeat(3000),
  ],
  number: [0, -1, 1, 2, 60, 0.1, 2 ** 31, 2 ** 53 - 1, 1e308, -1e308, 5e-324],
  'date-time': [
    '2027-01-08T11:00:00Z',
    '2027-01-09T11:00:00+14:00',
    '0000-01-01T00:00:00Z',
    '0001-01-01T00:00:00+14:00',
    '1969-12-31T23:59:59Z',
    '9999-12-31T23:59:59-12:00',
    '2027-02-30T00:00:00Z',
  ],
  date: [
    '2027-01-08',
    '2027-03-14',
    '0000-01-01',
    '1900-01-01',
    '2999-12-31',
    '9999-12-31',
    '2027-02-30',
  ],
  anything: [null, true, 7, 'text', [], {}, [[]], JSON.parse('['.repeat(500) + ']'.repeat(500))],
};

/** Mostly of the right shape, so that it gets past validation and into the handler. */
function generate(schema, name, { pick, ids }) {
  const inner = (part, innerName = name) => generate(part ?? {}, innerName, { pick, ids });
  if (pick([...Array(24).fill(false), true])) return pick(awkward.anything);
  const alternatives = schema.anyOf ?? schema.oneOf;
  if (alternatives) return inner(pick(alternatives));
  if (schema.enum ?? schema.const) return pick(schema.enum ?? [schema.const]);

  switch (pick([schema.type].flat())) {
    case 'object': {
      const fields = Object.entries(
        schema.properties ?? { [pick(awkward.string)]: schema.additionalProperties },
      );
      const chosen = fields.filter(
        ([field]) => schema.required?.includes(field) || pick([true, false, false]),
      );
      return Object.fromEntries(chosen.map(([field, part]) => [field, inner(part, field)]));
    }
    case 'array':
      return Array.from({ length: pick([0, 1, 1, 2]) }, () => inner(schema.items));
    case 'string':
      if (schema.format !== 'uuid')
        return pick(awkward[schema.format] ?? [...awkward.string, ...'abcdefghijkl']);
      return (
        ids[`/api/${name.replace(/_ids?$/, 's').replaceAll('_', '-')}`] ?? pick(Object.values(ids))
      );
    case 'integer':
    case 'number':
      return pick([...awkward.number, schema.minimum ?? 1, schema.maximum ?? 1]);
    case 'boolean':
      return pick([true, false]);
    default:
      return schema.type ? null : pick(awkward.anything);
  }
}

test(
  'no generated input makes any route fail',
  { timeout: triesPerRoute * 15_000 },
  async ({ server, plant }) => {
    const ids = {};
    for (const list of lists) Object.assign(ids, await list.samples?.(plant, server));
    const gateway = await plant.addGateway();
    // Deleting comes last, so that the other routes still find their records.
    const isDestructive = ({ method, name }) =>
      Number(method === 'DELETE') + 2 * Number(name === 'accounts.sign_out');
    const endpoints = server.running.routes
      .map(({ endpoint }) => endpoint)
      .sort((a, b) => isDestructive(a) - isDestructive(b));

    const failures = [];
    for (const endpoint of endpoints) {
      const schema = z.toJSONSchema(endpoint.input, { io: 'input', unrepresentable: 'any' });
      const path = endpoint.path.replace(
        /^(.*?)\/:id/,
        (_, collection) => `${collection}/${ids[collection]}`,
      );
      const caller = endpoint.access === 'gateway' ? gateway : plant.admin;
      let draws = 0;
      const pick = (choices) =>
        choices[Math.floor(chance(endpoint.name, draws++) * choices.length)];

      for (let count = 0; count < triesPerRoute; count++) {
        const input = generate(schema, '', { pick, ids });
        const inAddress = Object.entries(input ?? {}).map((pair) =>
          pair.map((part) => String(part).toWellFormed()),
        );
        const request = requestFor({ ...endpoint, path }, Object.fromEntries(inAddress));
        const body = endpoint.accepts
          ? pick(awkward.string)
          : request.body && JSON.stringify(input);
        const status = await caller.status(endpoint.method, request.path, body);
        if (status >= 500)
          failures.push(`${endpoint.method} ${request.path} ${body}`.replaceAll(/x{99,}/g, 'x…'));
      }
    }
    expect(failures).toEqual([]);
    // Whatever was accepted must not break the jobs either.
    await server.sweep();
  },
);
