import { z } from 'zod';
import { everyone, planners } from '../api/access';
import { changed, created, type EffectContext } from '../api/effects';
import { endpoint } from '../api/endpoint';
import { byId, id, instant, text } from '../api/fields';
import { planSchema } from './plan';
import { rounds, type Round } from './round';
import { cancelling, claiming, moving, starting, startingOnDemand } from './transitions';

function changeTo(roundId: string, context: EffectContext, by: (round: Round) => Partial<Round>) {
  const round = context.find(rounds, roundId);
  return round ? [changed(rounds, roundId, by(round))] : [];
}

const action = (verb: string) =>
  ({
    name: `rounds.${verb}`,
    method: 'POST',
    path: `${rounds.path}/:id/${verb}`,
    output: rounds.schema,
  }) as const;

/** What the device had when the operator began. Without it, the route and forms as they are now. */
const plan = planSchema.optional();

export const startRouteNow = endpoint({
  name: 'rounds.create',
  summary: 'Start a round on demand',
  method: 'POST',
  path: rounds.path,
  status: 201,
  access: everyone,
  input: z.object({ id: id.optional(), route_id: id, plan }),
  output: rounds.schema,
  effects: (input, context) => [
    created(rounds, { ...input, ...startingOnDemand(context) }, context),
  ],
});

// Starting and claiming are never refused for the round's state or assignee, because a refusal
// would hold back the submission that waits behind it in the outbox.

export const startRound = endpoint({
  ...action('start'),
  summary: "Start a round. One that is someone else's, started or finished is left as it is",
  access: everyone,
  input: z.object({ id, plan }),
  effects: (input, context) =>
    changeTo(input.id, context, (round) => starting(round, input.plan ?? null, context)),
});

export const claimRound = endpoint({
  ...action('claim'),
  summary: 'Take an unassigned round. The answer says who has it',
  access: everyone,
  input: byId,
  effects: (input, context) => changeTo(input.id, context, (round) => claiming(round, context)),
});

export const discardRound = endpoint({
  ...action('discard'),
  summary: 'Give up a round that you started on demand',
  access: everyone,
  input: byId,
  effects: (input, context) =>
    changeTo(input.id, context, (round) => cancelling(round, null, context)),
});

export const cancelRound = endpoint({
  ...action('cancel'),
  summary: 'Cancel one round',
  access: planners,
  input: z.object({ id, reason: text(500).min(1) }),
  effects: (input, context) =>
    changeTo(input.id, context, (round) => cancelling(round, input.reason, context)),
});

export const moveRound = endpoint({
  name: 'rounds.move',
  summary: 'Reschedule or reassign one round',
  method: 'PATCH',
  path: `${rounds.path}/:id`,
  access: planners,
  input: z.object({ id, due_at: instant.optional(), assignee_id: id.nullish() }),
  output: rounds.schema,
  effects: (move, context) =>
    changeTo(move.id, context, (round) => ({ ...move, ...moving(round, move) })),
});
