import { isSettled, type Step } from '@icm/domain/round-run/draft';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { View } from 'react-native';
import { Card } from '../../ui/card';
import { LongList } from '../../ui/data-list';
import { ProgressBar } from '../../ui/progress';
import { themedStyles, useIsWide } from '../../ui/theme';
import { space } from '../../ui/tokens';
import { FieldInputs } from '../forms/field-input/field-input';
import { Keypad } from '../forms/field-input/keypad';
import { RevealingScroll } from '../forms/field-input/revealing-scroll';
import type { Run } from '../rounds/drafts';
import { ScanStop } from '../rounds/scan-stop';
import { SkipDialog } from '../rounds/skip-dialog';
import { StepRow } from '../rounds/step-row';
import { StopBar } from './stop-bar';
import { StopLinks } from './stop-links';
import { PassedOverNote, QuickNote } from './stop-notes';
import { useStop } from './use-stop';

// A key press then checks one stop's answers, not those of the whole round.
const isStillSettled = weakMapMemoize(isSettled);

/** The form with its keypad below it, or on a desk between the list of stops and the keypad. */
export function OpenStop({ run, step }: { run: Run; step: Step }) {
  const { draft, steps } = run;
  const { index, stop, entry } = step;
  const { filling, dialog, closeDialog, ...does } = useStop(run, step);
  const [styles, isWide] = [useStyles(), useIsWide()];
  const done = steps.filter((each) => isStillSettled(each)).length;
  const links = (
    <StopLinks
      roundId={draft.round.id}
      onReport={does.report}
      onPrevious={index > 0 ? does.openPrevious : undefined}
    />
  );

  return (
    <View style={isWide ? styles.onDesk : styles.onPhone}>
      {isWide && (
        <Card pad="none" style={styles.stops}>
          <LongList
            data={steps}
            keyExtractor={(item) => item.stop.planned.id}
            renderItem={({ item }) => (
              <StepRow step={item} isSelected={item === step} onOpen={does.open} />
            )}
          />
        </Card>
      )}
      <View style={styles.form}>
        <ProgressBar label="Stops done" fraction={done / steps.length} />
        <StopBar
          tag={stop.tag}
          presence={entry.presence}
          isStopped={Boolean(entry.not_running)}
          isSkipped={Boolean(entry.skip_reason)}
          onAction={does.act}
        />
        <RevealingScroll>
          <PassedOverNote step={step} />
          <FieldInputs filling={filling} />
          <QuickNote step={step} onShowAll={does.showAll} />
          {!isWide && links}
        </RevealingScroll>
      </View>
      <View style={isWide ? styles.keypadBeside : styles.keypadBelow}>
        <Keypad filling={filling} />
        {isWide && links}
      </View>
      {dialog === 'scan' && (
        <ScanStop
          steps={steps}
          expected={step}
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
