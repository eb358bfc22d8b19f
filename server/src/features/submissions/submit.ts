import { randomUUID } from 'node:crypto';
import { isLive } from '@icm/domain/api/collection';
import { lacksPoint } from '@icm/domain/forms/resolve';
import { blockersOf } from '@icm/domain/forms/rules';
import { idTaken } from '@icm/domain/problems/general';
import { submissionIncomplete } from '@icm/domain/problems/rounds';
import { countExceptions } from '@icm/domain/review/exceptions';
import { rounds, type Round } from '@icm/domain/rounds/round';
import { punctualityOf } from '@icm/domain/rounds/timing';
import { isFreeFor, type Actor } from '@icm/domain/rounds/transitions';
import { routes, type Route } from '@icm/domain/routes/route';
import type { SubmissionInput } from '@icm/domain/submissions/commands';
import { recordStop, submitting, type WalkedStop } from '@icm/domain/submissions/recording';
import {
  answersOf,
  exceptionKindSchema,
  submissions,
  type ExceptionKind,
  type RecordedStop,
} from '@icm/domain/submissions/submission';
import type { SiteWriter } from '../../db/site-writer';
import { recordManualReadings } from '../ingest/manual-readings';
import { noteFormsUsed } from './used-forms';
import { retrace } from './walk';

function checkComplete(walked: WalkedStop[], input: SubmissionInput) {
  const errors = walked.flatMap(({ asset, fields, entry }) => {
    const labels = new Map(fields.map(({ key, label }) => [key, label]));
    const strays = Object.keys(entry.answers)
      .filter((key) => !labels.has(key))
      .map((key) => ({ key, message: 'The form has no such field.' }));
    const index = input.stops.indexOf(entry);
    return [...blockersOf(fields, entry), ...strays].map(({ key, message }) => ({
      field: index < 0 ? 'stops' : `stops.${index}.answers.${key}`,
      message: `${asset.tag}, ${labels.get(key) ?? key}: ${message}`,
    }));
  });
  if (errors.length > 0) throw submissionIncomplete(errors);
}

function circumstancesOf(round: Round, route: Route, walked: WalkedStop[], { userId, now }: Actor) {
  const holds: Partial<Record<ExceptionKind, boolean>> = {
    conflict: round.status === 'submitted',
    equipment_deleted: walked.some(
      ({ asset, fields }) => !isLive(asset) || fields.some(lacksPoint),
    ),
    cancelled: round.status === 'cancelled' || !isLive(round),
    reassigned: !isFreeFor(round, userId),
    route_changed: route.stops.some(({ id }) => !walked.some(({ stop }) => stop.id === id)),
    late: punctualityOf(round, now).late,
  };
  return exceptionKindSchema.options.filter((kind) => holds[kind]);
}

/** Makes a reading of each number that was measured at a point, and notes its id on the answer. */
function attachReadings(stops: RecordedStop[]) {
  return stops.flatMap(answersOf).flatMap((answer) => {
    const { point_id, value, comment, entered_at, carried_from } = answer;
    if (!point_id || typeof value !== 'number' || carried_from) return [];
    answer.reading_id = randomUUID();
    return { id: answer.reading_id, point_id, value, comment, taken_at: entered_at };
  });
}

export async function submit(site: SiteWriter, input: SubmissionInput, userId: string) {
  const round = await site.get(rounds, input.round_id);
  const resent = input.id && (await site.find(submissions, input.id));
  if (resent && (resent.round_id !== round.id || resent.submitted_by !== userId)) throw idTaken();
  if (resent) return resent;

  const route = await site.get(routes, round.route_id);
  const walked = await retrace(site, round, route, input);
  checkComplete(walked, input);

  const stops = walked.map((stop) => recordStop(stop, site.actedAt));
  noteFormsUsed(site, stops);
  const origin = { taken_by: userId, round_instance_id: round.id };
  await recordManualReadings(
    site,
    attachReadings(stops).map((reading) => ({ ...reading, ...origin })),
  );

  const circumstances = circumstancesOf(round, route, walked, { userId, now: site.actedAt });
  const submission = await site.insert(submissions, {
    id: input.id,
    round_id: round.id,
    route_id: route.id,
    route_name: route.name,
    submitted_by: userId,
    submitted_at: site.actedAt,
    received_at: site.now,
    is_primary: !circumstances.includes('conflict'),
    exceptions: countExceptions(stops, circumstances),
    stops,
  });
  const outcome = submission.is_primary && {
    ...submitting(round, submission),
    received_at: site.now,
  };
  await site.update(rounds, { id: round.id, ...outcome, reviewed_by: null });
  return submission;
}
