import { currentStep, type Step } from '@icm/domain/round-run/draft';
import type { DraftEntry } from '@icm/domain/round-run/entry';
import { rounds, type Round } from '@icm/domain/rounds/round';
import { routes } from '@icm/domain/routes/route';
import { byName } from '@icm/domain/text/search';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { addresses } from '../../navigation/addresses';
import { useGo, useParams } from '../../navigation/go';
import { useSession } from '../../session/context';
import { useMe } from '../../session/hooks';
import { useLookup, useRecords, useStoreValue } from '../../store/hooks';
import type { LiveEntry } from '../forms/field-input/live-entry';
import { draftShelf, draftsOf, type Run } from './drafts';
import { entriesOf } from './entries';
import { beginRound, beginRoute, visit } from './round-actions';

const neverChanges = () => () => undefined;

/** A screen that is out of view does not follow the run, so it adds nothing to a key press. */
export function useRunValue<Value>(roundId: string, select: (run: Run | undefined) => Value) {
  const session = useSession();
  const subscribe = useIsFocused() ? entriesOf(session).subscribe : neverChanges;
  return useSyncExternalStore(subscribe, () => select(draftsOf(session).run(roundId)));
}

export const useRun = (roundId: string) => useRunValue(roundId, (run) => run);

export function useLiveEntry(key: string): LiveEntry {
  const entries = entriesOf(useSession());
  return useMemo(
    () => ({
      subscribe: entries.subscribe,
      get: () => entries.get(key),
      change: (change) => entries.change(key, change),
    }),
    [entries, key],
  );
}

export interface ListedRound extends Round {
  name: string;
  stopCount: number;
  hasDraft: boolean;
}

/** Gives a function that finds a round, through its draft if the site no longer has it. */
export function useRoundLookup() {
  const [roundOf, routeOf] = [useLookup(rounds), useLookup(routes)];
  const drafts = useStoreValue(draftShelf.select);
  return useCallback(
    (id: string): ListedRound | undefined => {
      const draft = drafts[id];
      const round = roundOf(id) ?? draft?.round;
      if (!round) return undefined;
      const route = routeOf(round.route_id);
      return {
        ...round,
        name: route?.name ?? draft?.route_name ?? 'Round',
        stopCount: (draft?.stops ?? round.plan ?? route?.stops ?? []).length,
        hasDraft: draft !== undefined,
      };
    },
    [roundOf, routeOf, drafts],
  );
}

const soonestFirst = (a: ListedRound, b: ListedRound) =>
  a.due_at === b.due_at ? byName(a, b) : a.due_at < b.due_at ? -1 : 1;

/** The wanted ones among the live rounds and any others that have a draft, soonest first. */
export function useListedRounds(isWanted: (round: Round, hasDraft: boolean) => boolean) {
  const [live, drafts] = [useRecords(rounds), useStoreValue(draftShelf.select)];
  const lookUp = useRoundLookup();
  const begun = Object.keys(drafts).flatMap((id) => lookUp(id) ?? []);
  const others = live
    .filter((round) => !drafts[round.id] && isWanted(round, false))
    .flatMap(({ id }) => lookUp(id) ?? []);
  return [...begun.filter((round) => isWanted(round, true)), ...others].sort(soonestFirst);
}

/** Opens Round run. It takes the place of the round's own page, so that Back leaves the round. */
export function useWalking() {
  const session = useSession();
  const go = useGo();
  const open = useParams().id ? go.replace : go.to;
  const usualMode = useMe().settings.default_form_mode;

  function resume(roundId: string, at?: Step, mark?: Partial<DraftEntry>) {
    const run = draftsOf(session).run(roundId);
    const step = at ?? (run && currentStep(run.steps));
    if (run && step) visit(session, run, step, mark);
    open(`${addresses.round(roundId)}/run`);
  }

  return {
    resume,
    start: (round: Round, mode = usualMode) =>
      beginRound(session, round, mode).then(() => resume(round.id)),
    startRoute: (routeId: string) => beginRoute(session, routeId, usualMode).then(resume),
  };
}
