import { longestNote } from '@icm/domain/handover/handover';
import { describeSummary } from '@icm/domain/handover/summary';
import { useMemo, useState } from 'react';
import { useGo } from '../../navigation/go';
import { Screen } from '../../navigation/screen';
import { useSession } from '../../session/context';
import { useNow, useSiteTime } from '../../session/hooks';
import { useStoreValue } from '../../store/hooks';
import { selectOutbox } from '../../store/outbox-items';
import type { State } from '../../store/store';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { useConfirm } from '../../ui/confirm';
import { TextBox } from '../../ui/inputs/text-box';
import { Columns, Stack } from '../../ui/layout';
import { useIsWide } from '../../ui/room';
import { TwoLines } from '../../ui/two-lines';
import { handOverShift, saveNote, selectNote, selectOfflineSince, shiftSoFar } from './outgoing';
import { copyShelf } from './passing';
import { SummarySections } from './summary-sections';
import { handoverAddress, WaitingHandovers } from './waiting';

/** What is typed shows at once and is then saved. It stays in view if the disk fails. */
function useNote() {
  const [session, saved] = [useSession(), useStoreValue(selectNote)];
  const [unsaved, setUnsaved] = useState<{ text: string }>();
  function change(text: string) {
    const typed = { text };
    setUnsaved(typed);
    saveNote(session, text).then(
      () => setUnsaved((latest) => (latest === typed ? undefined : latest)),
      () => undefined,
    );
  }
  return [unsaved?.text ?? saved, change] as const;
}

/** Saving the note changes the store at each key, which must not summarise the plant again. */
const haveSameRecords = (a: State, b: State) =>
  a.cache === b.cache &&
  selectOutbox(a) === selectOutbox(b) &&
  copyShelf.select(a) === copyShelf.select(b);

function useShift() {
  const [{ account, link }, tick] = [useSession(), useNow()];
  const state = useStoreValue((whole) => whole, {
    equalityFn: haveSameRecords,
    devModeChecks: { identityFunctionCheck: 'never' },
  });
  return useMemo(() => {
    const at = Math.max(tick, link.now());
    return { ...shiftSoFar(state, account.id, at), at };
  }, [state, account.id, link, tick]);
}

export function ShiftScreen() {
  const [session, go, confirm, siteTime] = [useSession(), useGo(), useConfirm(), useSiteTime()];
  const [note, setNote] = useNote();
  const { since, summary, at } = useShift();
  const offlineSince = useStoreValue(selectOfflineSince);
  const sections = useMemo(() => <SummarySections summary={summary} at={at} />, [summary, at]);

  async function handOver() {
    const message = [
      `${describeSummary(summary)}. ${note.trim() ? 'Your note goes with it.' : 'You have written no note.'}`,
      'A handover cannot be changed afterwards.',
    ];
    if (await confirm({ title: 'Hand over this shift?', message, confirmLabel: 'Hand over' }))
      go.to(handoverAddress(await handOverShift(session, note)));
  }

  return (
    <Screen
      title="Handover"
      actions={<Button kind="primary" label="Hand over shift" onPress={handOver} />}
    >
      <Columns minWidth={320} gap="lg">
        <Stack>
          <WaitingHandovers />
          <Card>
            <TwoLines title={`Since ${siteTime(since)}`} subtitle={describeSummary(summary)} />
            <TextBox
              label="Note for the next shift"
              hint="Saved on this device as you type."
              placeholder="What is isolated, what is running by hand, what to watch"
              multiline
              maxLength={longestNote}
              value={note}
              onChange={setNote}
              style={{ minHeight: useIsWide() ? 280 : 112 }}
            />
          </Card>
        </Stack>
        <Stack>
          {offlineSince && (
            <Banner
              tone="warning"
              message={`No connection since ${siteTime(offlineSince)}. Later alerts and other people's work are missing here.`}
            />
          )}
          {sections}
        </Stack>
      </Columns>
    </Screen>
  );
}
