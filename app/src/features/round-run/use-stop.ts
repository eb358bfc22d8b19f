import { stepAfter, type Step } from '@icm/domain/round-run/draft';
import type { DraftEntry } from '@icm/domain/round-run/entry';
import { useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { addresses } from '../../navigation/addresses';
import { useGo } from '../../navigation/go';
import { useSession } from '../../session/context';
import { useFilling } from '../forms/field-input/use-filling';
import { draftsOf, entryKey, type Run } from '../rounds/drafts';
import { visit } from '../rounds/round-actions';
import type { StopAction } from './stop-bar';

/** Everything that the operator can do at the stop that is open. */
export function useStop(run: Run, { index, stop, entry }: Step) {
  const [session, go] = [useSession(), useGo()];
  const [dialog, setDialog] = useState<'scan' | 'skip'>();

  const onChange = (change: (before: DraftEntry) => DraftEntry) =>
    draftsOf(session).enter(run.draft, stop, change);
  const mark = (marks: Partial<DraftEntry>) => onChange((before) => ({ ...before, ...marks }));
  const open = (step: Step | undefined, marks?: Partial<DraftEntry>) =>
    step && visit(session, run, step, marks);

  function leave() {
    mark({ is_passed: true });
    const next = stepAfter(run.steps, index);
    if (!next) return go.replace(addresses.round(run.draft.round.id));
    open(next);
    // Whoever scans one tag will scan the next, so the camera is ready without a tap.
    if (entry.presence === 'scanned' && !next.entry.presence) setDialog('scan');
  }

  const id = `${entryKey(run.draft, stop)}/${entry.not_running ? 'stopped' : 'running'}`;
  const { fields, history } = stop;
  const filling = useFilling({ id, fields, history, entry, onChange, onDone: leave });

  function act(action: StopAction) {
    if (action === 'unskip') mark({ skip_reason: null });
    else if (action === 'toggle_running') mark({ not_running: !entry.not_running });
    else setDialog(action);
  }

  function skip(reason: string) {
    mark({ skip_reason: reason });
    if (!filling.stopAtUrgent()) leave();
  }

  return {
    filling,
    dialog,
    skip,
    closeDialog: () => setDialog(undefined),
    showAll: () => mark({ tucked_away: [] }),
    act: useLatestCallback(act),
    open: useLatestCallback(open),
    openPrevious: useLatestCallback(() => open(run.steps[index - 1])),
    report: useLatestCallback(() => go.to(addresses.reportProblem(stop.planned.asset_id))),
  };
}
