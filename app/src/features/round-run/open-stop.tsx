import type { Draft, DraftStop } from '@icm/domain/round-run/draft';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/card';
import { useIsShort, useIsWide } from '../../ui/room';
import { FieldInputs } from '../forms/field-input/field-input';
import { Keypad } from '../forms/field-input/keypad';
import { RevealingScroll } from '../forms/field-input/revealing-scroll';
import { ScanStop } from '../rounds/scan-stop';
import { SkipDialog } from '../rounds/skip-dialog';
import { StopList, StopsDone } from './round-progress';
import { StopBar } from './stop-bar';
import { StopLinks } from './stop-links';
import { PassedOverNote, QuickNote } from './stop-notes';
import { useStop } from './use-stop';
import { WithKeypad } from './with-keypad';

export function OpenStop({ draft, stop }: { draft: Draft; stop: DraftStop }) {
  const { entry, filling, dialog, closeDialog, ...does } = useStop(draft, stop);
  const [isWide, isShort] = [useIsWide(), useIsShort()];
  const roundId = draft.round.id;
  const links = (
    <StopLinks roundId={roundId} onReport={does.report} onPrevious={does.openPrevious} />
  );
  const state = (
    <>
      <StopBar tag={stop.tag} entry={entry} onAction={does.act} />
      <PassedOverNote fields={stop.fields} entry={entry} />
    </>
  );

  return (
    <WithKeypad
      list={
        <Card pad="none" style={styles.stops}>
          <StopList roundId={roundId} onOpen={does.open} />
        </Card>
      }
      keypad={
        <>
          <Keypad filling={filling} />
          {isWide && links}
        </>
      }
    >
      <StopsDone roundId={roundId} />
      {!isShort && state}
      <RevealingScroll pageId={stop.planned.id}>
        {isShort && state}
        <FieldInputs filling={filling} />
        <QuickNote fields={stop.fields} entry={entry} />
        {!isWide && links}
      </RevealingScroll>
      {dialog === 'scan' && (
        <ScanStop
          draft={draft}
          expected={stop}
          onFound={(found, presence) => does.open(found, { presence })}
          onClose={closeDialog}
        />
      )}
      {dialog === 'skip' && (
        <SkipDialog title={`Skip ${stop.name}`} onSkip={does.skip} onClose={closeDialog} />
      )}
    </WithKeypad>
  );
}

const styles = StyleSheet.create({
  stops: { flex: 1, maxHeight: '100%', alignSelf: 'flex-start' },
});
