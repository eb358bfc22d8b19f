import { z } from 'zod';
import { everyone } from '../api/access';
import { pageOf, paging } from '../api/collection';
import { changed, created } from '../api/effects';
import { endpoint } from '../api/endpoint';
import { id, instant } from '../api/fields';
import { handovers, handoverSchema } from './handover';
import { accepting } from './rules';

const written = handoverSchema
  .pick({ id: true, note: true, since: true, summary: true, offline_since: true })
  .partial()
  .refine(({ since, summary }) => (since === undefined) === (summary === undefined), {
    path: ['since'],
    error: 'Give both a summary and the time since which it runs, or neither.',
  });

export const handOver = endpoint({
  name: 'handovers.create',
  summary: 'Hand over a shift. Without the summary that the author saw, the server makes one',
  method: 'POST',
  path: handovers.path,
  status: 201,
  access: everyone,
  input: written,
  output: handoverSchema,
  maxBodyBytes: 2 * 1024 * 1024,
  effects: (input, context) => [
    created(handovers, { ...input, author_id: context.userId, acceptances: [] }, context),
  ],
});

export const acceptHandover = endpoint({
  name: 'handovers.accept',
  summary: "Accept someone else's handover",
  method: 'POST',
  path: `${handovers.path}/:id/accept`,
  access: everyone,
  input: z.object({
    id,
    at: instant.optional().describe('When, if that was before the handover reached the server.'),
  }),
  output: handoverSchema,
  effects(input, { find, userId, now }) {
    const handover = find(handovers, input.id);
    if (!handover) return [];
    return [changed(handovers, input.id, accepting(handover, userId, input.at ?? now))];
  },
});

export const getHandoverHistory = endpoint({
  name: 'handovers.history',
  summary: 'List handovers, newest first',
  method: 'GET',
  path: `${handovers.path}/history`,
  access: everyone,
  input: paging,
  output: pageOf(handoverSchema),
});
