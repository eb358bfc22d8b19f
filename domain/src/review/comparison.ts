import { groupBy } from '../lists/group-by';
import type { ManualReading } from '../readings/reading';
import { answersOf, type RecordedStop, type Submission } from '../submissions/submission';
import { asCorrected, type CorrectedAnswer } from './corrections';

const firstOfEach = <Item>(items: Item[], keyOf: (item: Item) => string) =>
  [...groupBy(items, keyOf).values()].flatMap((group) => group.slice(0, 1));

/** Two people never read quite the same number, write the same note or take the same photo. */
function gistOf(answer: CorrectedAnswer | undefined) {
  if (!answer || answer.value === null) return null;
  const isPicked = answer.kind === 'choice' || answer.kind === 'checkbox';
  return isPicked ? answer.value : (answer.finding ?? 'answered');
}

function compareAnswers(visits: (RecordedStop | undefined)[], corrected: ManualReading[]) {
  const asked = visits.flatMap((visit) => (visit ? answersOf(visit) : []));
  return firstOfEach(asked, ({ key }) => key)
    .sort((a, b) => a.order - b.order)
    .map(({ key, label }) => {
      const answers = visits
        .map((visit) => visit?.answers[key])
        .map((answer) => answer && asCorrected(answer, corrected));
      const values = new Set(answers.map(gistOf));
      return { key, label, answers, differs: values.size > 1 };
    });
}

/** Lines up a round's submissions by stop and by field. Each list has a place for each submission. */
export function compareStops(all: readonly Submission[], corrected: ManualReading[]) {
  const stops = firstOfEach(
    all.flatMap((submission) => submission.stops),
    (stop) => stop.stop_id,
  );
  return stops.map(({ stop_id, asset_name, asset_tag }, index) => {
    const visits = all.map((submission) =>
      submission.stops.find((stop) => stop.stop_id === stop_id),
    );
    const fields = compareAnswers(visits, corrected);
    const isException =
      fields.some(({ differs }) => differs) ||
      visits.some(
        (visit) => !visit || visit.skip_reason || answersOf(visit).some(({ finding }) => finding),
      );
    return {
      id: stop_id,
      title: `${index + 1}. ${asset_name}`,
      tag: asset_tag,
      visits,
      fields,
      isException,
    };
  });
}

export type ComparedStop = ReturnType<typeof compareStops>[number];
