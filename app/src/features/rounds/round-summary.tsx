import { hasAlarm, isSettled, statusOf, type Step } from '@icm/domain/round-run/draft';
import { findingsOf } from '@icm/domain/round-run/entry';
import { isFreeFor } from '@icm/domain/rounds/transitions';
import { counted } from '@icm/domain/text/count';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState } from 'react';
import { useGo } from '../../navigation/go';
import { Detail } from '../../navigation/split-screen';
import { useSession } from '../../session/context';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { useConfirm } from '../../ui/confirm';
import { Columns } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress';
import { Hint } from '../../ui/text';
import { findingLooks } from '../forms/field-input/finding-note';
import { draftsOf, type Run } from './drafts';
import { FindingRow } from './finding-row';
import { FirstRows } from './first-rows';
import { useWalking, type ListedRound } from './hooks';
import { changeMode, discard, submit } from './round-actions';
import { ModeChoice, RoundFacts } from './round-facts';
import { ScanStop } from './scan-stop';
import { SkipDialog } from './skip-dialog';
import { StepRow } from './step-row';

function whatBecameOf(round: ListedRound, userId: string) {
  if (round.status === 'submitted') return 'has already been submitted';
  if (round.status === 'cancelled' || round.deleted_at) return 'was cancelled';
  return isFreeFor(round, userId) ? null : 'is assigned to someone else';
}

function DiscardButton({ run }: { run: Run }) {
  const [session, go, confirm] = [useSession(), useGo(), useConfirm()];
  async function ask() {
    const isSure = await confirm({
      title: 'Discard your entries?',
      message: 'Everything that you have entered on this round will be gone for good.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isSure) await discard(session, run).then(() => go.back());
  }
  return <Button kind="danger" label="Discard entries" onPress={ask} />;
}

/** A begun round: how far it has got, the way to any stop, and Submit. */
export function RoundSummary({ round, run }: { round: ListedRound; run: Run }) {
  const session = useSession();
  const { resume } = useWalking();
  const [dialog, setDialog] = useState<'scan' | 'skip'>();
  const { draft, steps } = run;

  const left = steps.filter((step) => !isSettled(step));
  const unfinished = left.filter((step) => statusOf(step) === 'unfinished');
  const done = steps.length - left.length;
  const findings = steps.flatMap((step) =>
    findingsOf(step.stop.fields, step.entry).map((found) => ({ step, ...found })),
  );
  const change = whatBecameOf(round, session.account.id);

  const close = () => setDialog(undefined);
  const open = (step: Step) => resume(round.id, step);
  const row = (step: Step) => <StepRow key={step.index} step={step} onOpen={open} />;
  function skipTheRest(skip_reason: string) {
    for (const { stop } of left)
      draftsOf(session).enter(draft, stop, (entry) => ({ ...entry, skip_reason }));
  }

  const actions = (
    <>
      {left.length > 0 && (
        <Button large kind="primary" label="Continue" onPress={() => resume(round.id)} />
      )}
      <Button
        large
        kind={left.length > 0 ? 'secondary' : 'primary'}
        label="Submit"
        disabled={left.length > 0}
        onPress={() => submit(session, run)}
      />
    </>
  );
  const scan = (
    <Button kind="quiet" label="Scan to jump" icon={ScanLine} onPress={() => setDialog('scan')} />
  );

  return (
    <Detail eyebrow="Summary" title={round.name} actions={actions}>
      {steps.some(hasAlarm) && <Banner tone="alarm" message={findingLooks.alarm.advice} />}
      {change && <Banner message={`This round ${change}. You can still submit your work.`} />}
      <RoundFacts round={round} headline={`${done} of ${counted(steps.length, 'stop')} done`}>
        <ProgressBar label="Stops done" fraction={done / steps.length} />
        {left.length > 0 && <Hint>Finish or skip every stop to submit.</Hint>}
      </RoundFacts>
      <FirstRows title="Needed before you submit" items={unfinished}>
        {row}
      </FirstRows>
      <FirstRows title="Out of the ordinary" items={findings}>
        {({ step, field, answer, finding }, index) => (
          <FindingRow
            key={index}
            assetName={step.stop.name}
            answer={{ ...answer, label: field.label, unit: field.point?.unit ?? null }}
            finding={finding}
            onPress={() => open(step)}
          />
        )}
      </FirstRows>
      <FirstRows givesWay title="Stops" action={scan} items={steps}>
        {row}
      </FirstRows>
      {left.length > 0 && (
        <ModeChoice value={draft.mode} onChange={(mode) => changeMode(session, run, mode)} />
      )}
      <Columns gap="sm">
        {left.length > 0 && <Button label="Skip the rest" onPress={() => setDialog('skip')} />}
        <DiscardButton run={run} />
      </Columns>
      {dialog === 'scan' && (
        <ScanStop
          draft={draft}
          onFound={(step, presence) => resume(round.id, step, { presence })}
          onClose={close}
        />
      )}
      {dialog === 'skip' && (
        <SkipDialog
          title={`Skip ${counted(left.length, 'stop')}`}
          onSkip={skipTheRest}
          onClose={close}
        />
      )}
    </Detail>
  );
}
