import { z } from 'zod';
import { everyone } from '../api/access';
import { changed, created, type Effect, type EffectContext } from '../api/effects';
import { endpoint } from '../api/endpoint';
import { id } from '../api/fields';
import { assets } from '../assets/asset';
import { stopEntrySchema } from '../forms/answer';
import { formTemplates } from '../forms/form-template';
import { points } from '../points/point';
import { planSchema } from '../rounds/plan';
import { rounds } from '../rounds/round';
import { haveOwnIds, maxStops, routes } from '../routes/route';
import { recordStop, submitting } from './recording';
import { submissions } from './submission';

const submissionInput = z.object({
  round_id: id,
  id: id.optional(),
  /** What the operator walked. Without it, what the round was started with, or else the route. */
  plan: planSchema.optional(),
  stops: z
    .array(stopEntrySchema)
    .max(maxStops)
    .refine(
      (entries) => haveOwnIds(entries.map(({ stop_id }) => ({ id: stop_id }))),
      'A stop is listed twice.',
    ),
});
export type SubmissionInput = z.infer<typeof submissionInput>;

/** The stops as the device can label them. The server's record takes their place. */
function pendingStops({ plan = [], stops }: SubmissionInput, { find, now }: EffectContext) {
  return plan.flatMap((stop) => {
    const entry = stops.find(({ stop_id }) => stop_id === stop.id);
    const asset = find(assets, stop.asset_id);
    const form = find(formTemplates, stop.form_template_id);
    if (!entry || !asset || !form) return [];
    const fields = form.fields.map((field) => {
      const pointId = entry.answers[field.key]?.point_id;
      return { ...field, point: pointId ? (find(points, pointId) ?? null) : null };
    });
    return recordStop({ stop, asset, fields, entry }, now);
  });
}

function effects(input: SubmissionInput, context: EffectContext): Effect[] {
  const round = context.find(rounds, input.round_id);
  if (!round || !input.id) return [];
  const submission = {
    id: input.id,
    round_id: round.id,
    route_id: round.route_id,
    route_name: context.find(routes, round.route_id)?.name ?? '',
    submitted_by: context.userId,
    submitted_at: context.now,
    received_at: context.now,
    is_primary: round.status !== 'submitted',
    exceptions: {},
    stops: pendingStops(input, context),
  };
  return [
    changed(rounds, round.id, submission.is_primary ? submitting(round, submission) : {}),
    created(submissions, submission, context),
  ];
}

export const submitRound = endpoint({
  name: 'rounds.submit',
  summary: 'Submit a round',
  method: 'POST',
  path: `${rounds.path}/:round_id/submissions`,
  status: 201,
  access: everyone,
  input: submissionInput,
  output: submissions.schema,
  maxBodyBytes: 4 * 2 ** 20,
  effects,
});
