import { stepAfter, type Draft, type DraftStop, type Step } from '@icm/domain/round-run/draft';
import type { DraftEntry } from '@icm/domain/round-run/entry';
import { useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { addresses } from '../../navigation/addresses';
import { useGo } from '../../navigation/go';
import { useSession } from '../../session/context';
import { useEntryValue } from '../forms/field-input/live-entry';
import { useFilling } from '../forms/field-input/use-filling';
import { draftsOf, entryKey } from '../rounds/drafts';
import { useLiveEntry } from '../rounds/hooks';
import { visit } from '../rounds/round-actions';
import type { StopAction } from './stop-bar';

/** Everything that the operator can do at the stop that is open. */
export function useStop(draft: Draft, stop: DraftStop) {
  const [session, go] = [useSession(), useGo()];
  const [dialog, setDialog] = useState<'scan' | 'skip'>();
  const [index, key] = [draft.stops.indexOf(stop), entryKey(draft, stop)];
  const entry = useLiveEntry(key);

  const run = () => draftsOf(session).runOf(draft);
  const mark = (marks: Partial<DraftEntry>) => entry.change((before) => ({ ...before, ...marks }));
  const open = (step: Step | undefined, marks?: Partial<DraftEntry>) =>
    step && visit(session, run(), step, marks);

  function leave() {
    mark({ is_passed: true });
    const next = stepAfter(run().steps, index);
    if (!next) return go.replace(addresses.round(draft.round.id));
    open(next);
    // Whoever scans one tag will scan the next, so the camera is ready without a tap.
    if (entry.get().presence === 'scanned' && !next.entry.presence) setDialog('scan');
  }

  const state = useEntryValue(entry, ({ not_running }) => (not_running ? 'stopped' : 'running'));
  const { fields, history } = stop;
  const filling = useFilling({ id: `${key}/${state}`, fields, history, entry, onDone: leave });

  function act(action: StopAction) {
    if (action === 'unskip') mark({ skip_reason: null });
    else if (action === 'toggle_running') mark({ not_running: state === 'running' });
    else setDialog(action);
  }

  function skip(reason: string) {
    mark({ skip_reason: reason });
    if (!filling.stopAtUrgent()) leave();
  }

  const openPrevious = useLatestCallback(() => open(run().steps[index - 1]));
  return {
    entry,
    filling,
    dialog,
    skip,
    closeDialog: () => setDialog(undefined),
    act: useLatestCallback(act),
    open: useLatestCallback(open),
    openPrevious: index > 0 ? openPrevious : undefined,
    report: useLatestCallback(() => go.to(addresses.reportProblem(stop.planned.asset_id))),
  };
}
