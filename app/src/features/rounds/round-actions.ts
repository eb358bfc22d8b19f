import { created } from '@icm/domain/api/effects';
import { lastVisit, planIn, submissionOf, type Step } from '@icm/domain/round-run/draft';
import type { DraftEntry, FormMode } from '@icm/domain/round-run/entry';
import { openedIn } from '@icm/domain/round-run/quick';
import { discardRound, startRound, startRouteNow } from '@icm/domain/rounds/commands';
import { rounds, type Round } from '@icm/domain/rounds/round';
import { startingOnDemand } from '@icm/domain/rounds/transitions';
import { submitRound } from '@icm/domain/submissions/commands';
import { toInstant } from '@icm/domain/time/durations';
import type { Session } from '../../session/session';
import { lastAnswerTo } from '../forms/field-input/last-answer';
import { draftShelf, draftsOf, type Run } from './drafts';
import { writeAlone } from './entries';
import { newDraft } from './new-draft';

async function begin(
  session: Session,
  command: typeof startRound | typeof startRouteNow,
  round: Round,
  mode: FormMode,
) {
  const { store, platform, commands } = session;
  if (draftsOf(session).run(round.id)) return;
  const draft = newDraft(store.getState(), round, mode, platform.randomId());
  const input = { id: round.id, route_id: round.route_id, plan: planIn(draft) };
  await draftsOf(session).add(draft, (changes) =>
    commands.queue(command, input, `Start ${draft.route_name}`, changes),
  );
}

export const beginRound = (session: Session, round: Round, mode: FormMode) =>
  begin(session, startRound, round, mode);

/** Starts a route that no schedule calls for. Resolves to the new round's id. */
export async function beginRoute(session: Session, route_id: string, mode: FormMode) {
  const { account, link, platform } = session;
  const id = platform.randomId();
  const context = {
    now: toInstant(link.stamp()),
    userId: account.id,
    siteId: account.site_id ?? '',
    find: () => undefined,
  };
  const { fields } = created(rounds, { id, route_id, ...startingOnDemand(context) }, context);
  await begin(session, startRouteNow, fields as Round, mode);
  return id;
}

/** Makes this the stop at which the round resumes, and prepares its form for the round's mode. */
export function visit(session: Session, run: Run, { stop }: Step, mark?: Partial<DraftEntry>) {
  const { draft, steps } = run;
  const history = Object.fromEntries(
    stop.fields.map((field) => [field.key, lastAnswerTo(session, field, stop.history)]),
  );
  draftsOf(session).enter(draft, stop, (entry) => ({
    ...openedIn(draft.mode, entry, stop.fields, history),
    ...mark,
    visit: lastVisit(steps) + 1,
  }));
}

/** Applies to the stops at which nothing has been entered yet. */
export const changeMode = ({ shelves }: Session, { draft }: Run, mode: FormMode) =>
  shelves.save(draftShelf, { [draft.round.id]: { ...draft, mode } });

export const submit = (session: Session, { draft, steps }: Run) =>
  draftsOf(session).remove(draft, (changes) =>
    session.commands.queue(
      submitRound,
      submissionOf(draft, steps),
      `Submit ${draft.route_name}`,
      changes,
    ),
  );

/** A scheduled round is still due afterwards. One that this person started on demand is given up. */
export function discard(session: Session, { draft }: Run) {
  const { id, schedule_id, assignee_id } = draft.round;
  return draftsOf(session).remove(draft, (changes) =>
    schedule_id === null && assignee_id === session.account.id
      ? session.commands.queue(discardRound, { id }, `Discard ${draft.route_name}`, changes)
      : writeAlone(session)(changes),
  );
}
