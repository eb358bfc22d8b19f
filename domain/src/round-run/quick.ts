import { isBlank, type AnswerValue } from '../forms/answer';
import type { StopField } from '../forms/resolve';
import { blockersOf, findingOf } from '../forms/rules';
import { groupBy } from '../lists/group-by';
import type { Stop } from '../routes/route';
import type { Submission } from '../submissions/submission';
import { hasOwnAnswers, type DraftAnswer, type DraftEntry, type FormMode } from './entry';

/** The last real answer to a field, and when it was given. */
export interface LastAnswer {
  value: AnswerValue;
  at: string;
}

/** By field key. */
export type History = Record<string, LastAnswer | undefined>;

export const newerOf = (a: LastAnswer | undefined, b: LastAnswer | undefined) =>
  !a || (b && b.at > a.at) ? b : a;

type Place = Pick<Stop, 'asset_id' | 'form_template_id'>;

const keyOf = (place: Place) => place.asset_id + place.form_template_id;

/**
 * Indexes earlier submissions once, and gives the history of a stop's fields. A number that the
 * server has made into a reading is left out, since its point's latest value speaks for it.
 */
export function historyIn(submissions: readonly Submission[]) {
  const visits = groupBy(
    submissions.flatMap(({ stops }) => stops),
    keyOf,
  );

  return (place: Place, fields: readonly StopField[]) => {
    const history: History = {};
    for (const stop of visits.get(keyOf(place)) ?? []) {
      for (const { key, point } of fields) {
        const answer = stop.answers[key];
        if (!answer || isBlank(answer.value) || answer.point_id !== (point?.id ?? null)) continue;
        if (point && (answer.reading_id ?? answer.carried_from)) continue;
        const at = answer.carried_from ?? answer.entered_at;
        history[key] = newerOf(history[key], { value: answer.value, at });
      }
    }
    return history;
  };
}

/** A photo never carries, nor does an answer that a revised form would no longer take. */
function carried(field: StopField, last: LastAnswer): Record<string, DraftAnswer> {
  const answers = { [field.key]: { value: last.value, carried_from: last.at } };
  return blockersOf([{ ...field, shown_when: null }], { answers }).length === 0 ? answers : {};
}

function quickStart(fields: readonly StopField[], history: History) {
  const tuckedAway: string[] = [];
  const answers: Record<string, DraftAnswer> = {};
  for (const field of fields) {
    const last = history[field.key];
    const followsFreshAnswer = field.shown_when && !tuckedAway.includes(field.shown_when.key);
    if (field.required || followsFreshAnswer || findingOf(field, last)) continue;
    tuckedAway.push(field.key);
    if (last) Object.assign(answers, carried(field, last));
  }
  return { answers, tucked_away: tuckedAway };
}

/** Prepares a form for a mode, unless work on it has begun. With no history, Quick is as Fill. */
export function openedIn(
  mode: FormMode,
  entry: DraftEntry,
  fields: readonly StopField[],
  history: History,
): DraftEntry {
  if (entry.mode === mode || entry.is_passed || hasOwnAnswers(entry)) return entry;
  const isQuick = mode === 'quick' && fields.some(({ key }) => history[key]);
  const start = isQuick ? quickStart(fields, history) : { answers: {}, tucked_away: [] };
  return { ...entry, mode, ...start };
}
