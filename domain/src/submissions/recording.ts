import type { Asset } from '../assets/asset';
import { isBlank, type Answer, type StopEntry } from '../forms/answer';
import type { StopField } from '../forms/resolve';
import { findingOf, visibleFields } from '../forms/rules';
import { limitsSchema } from '../points/limits';
import type { PlannedStop } from '../rounds/plan';
import type { Round } from '../rounds/round';
import { punctualityOf } from '../rounds/timing';
import { answersOf, type RecordedAnswer, type RecordedStop, type Submission } from './submission';

/** A stop with what was asked there and what the operator entered. */
export interface WalkedStop {
  stop: PlannedStop;
  asset: Pick<Asset, 'name' | 'tag'>;
  fields: StopField[];
  entry: StopEntry;
}

/** When a value was typed, which cannot be after the work was finished. */
export const timeOfEntry = ({ entered_at }: Pick<Answer, 'entered_at'>, finishedAt: string) =>
  entered_at && Date.parse(entered_at) < Date.parse(finishedAt) ? entered_at : finishedAt;

function recordAnswer(field: StopField, answer: Answer | undefined, finishedAt: string) {
  const value = answer && !isBlank(answer.value) ? answer.value : null;
  const carriedFrom = value === null ? null : (answer?.carried_from ?? null);
  const limits = answer?.limits ?? field.point;
  return {
    key: field.key,
    label: field.label,
    kind: field.kind,
    value,
    comment: answer?.comment ?? null,
    // A limit tightened meanwhile raises an alert, so the reviewer should see that value too.
    finding: carriedFrom ? null : (findingOf(field, { value }) ?? findingOf(field, answer)),
    entered_at: timeOfEntry(answer ?? {}, finishedAt),
    carried_from: carriedFrom,
    point_id: field.point?.id ?? null,
    unit: field.point?.unit ?? null,
    limits: limits && limitsSchema.parse(limits),
    reading_id: null,
  };
}

export function recordStop(walked: WalkedStop, finishedAt: string): RecordedStop {
  const { stop, asset, fields, entry } = walked;
  const answers = visibleFields(fields, entry).map((field): [string, RecordedAnswer] => [
    field.key,
    { ...recordAnswer(field, entry.answers[field.key], finishedAt), order: fields.indexOf(field) },
  ]);
  return {
    stop_id: stop.id,
    asset_id: stop.asset_id,
    asset_name: asset.name,
    asset_tag: asset.tag,
    form_template_id: stop.form_template_id,
    form_version: stop.form_version,
    presence: entry.presence ?? 'unconfirmed',
    skip_reason: entry.skip_reason ?? null,
    not_running: entry.not_running ?? false,
    answers: Object.fromEntries(answers),
  };
}

const valuesAt = (stop: RecordedStop) =>
  Object.fromEntries(answersOf(stop).map(({ key, value }) => [key, value]));

type Received = Pick<Submission, 'id' | 'stops' | 'submitted_by' | 'submitted_at'>;

/** What its first submission changes on a round. Work that was done outweighs a cancellation. */
export function submitting(round: Round, submission: Received): Partial<Round> {
  const { id, stops, submitted_by, submitted_at } = submission;
  return {
    status: 'submitted',
    submission_id: id,
    submitted_by,
    submitted_at,
    ...punctualityOf(round, submitted_at),
    skipped_count: stops.filter((stop) => stop.skip_reason).length,
    carried_count: stops.flatMap(answersOf).filter((answer) => answer.carried_from).length,
    answers: Object.fromEntries(stops.map((stop) => [stop.stop_id, valuesAt(stop)])),
    deleted_at: null,
  };
}
