import type { Draft, DraftStop } from '@icm/domain/round-run/draft';
import { View } from 'react-native';
import { Card } from '../../ui/card';
import { themedStyles, useIsWide } from '../../ui/theme';
import { space } from '../../ui/tokens';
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

/** The form with its keypad below it, or on a desk between the list of stops and the keypad. */
export function OpenStop({ draft, stop }: { draft: Draft; stop: DraftStop }) {
  const { entry, filling, dialog, closeDialog, ...does } = useStop(draft, stop);
  const [styles, isWide] = [useStyles(), useIsWide()];
  const roundId = draft.round.id;
  const links = (
    <StopLinks roundId={roundId} onReport={does.report} onPrevious={does.openPrevious} />
  );

  return (
    <View style={isWide ? styles.onDesk : styles.onPhone}>
      {isWide && (
        <Card pad="none" style={styles.stops}>
          <StopList roundId={roundId} onOpen={does.open} />
        </Card>
      )}
      <View style={styles.form}>
        <StopsDone roundId={roundId} />
        <StopBar tag={stop.tag} entry={entry} onAction={does.act} />
        <RevealingScroll>
          <PassedOverNote fields={stop.fields} entry={entry} />
          <FieldInputs filling={filling} />
          <QuickNote fields={stop.fields} entry={entry} />
          {!isWide && links}
        </RevealingScroll>
      </View>
      <View style={isWide ? styles.keypadBeside : styles.keypadBelow}>
        <Keypad filling={filling} />
        {isWide && links}
      </View>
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
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  onPhone: { flex: 1 },
  onDesk: { flex: 1, flexDirection: 'row', gap: space.lg, maxWidth: 1300 },
  stops: { flex: 1, maxHeight: '100%', alignSelf: 'flex-start' },
  form: { flex: 2 },
  keypadBeside: { flex: 1.1, minWidth: 250, maxWidth: 320, gap: space.lg },
  keypadBelow: {
    marginHorizontal: -space.lg,
    paddingHorizontal: space.md,
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
}));
