import { currentStep, isSettled, type Step } from '@icm/domain/round-run/draft';
import { StyleSheet, View } from 'react-native';
import { useParams } from '../../navigation/go';
import { Screen } from '../../navigation/screen';
import { Card } from '../../ui/card';
import { LongList } from '../../ui/data-list';
import { Inline, Stack } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress';
import { useIsWide } from '../../ui/theme';
import { space } from '../../ui/tokens';
import { FieldInputs } from '../forms/field-input/field-input';
import { Keypad } from '../forms/field-input/keypad';
import { RevealingScroll } from '../forms/field-input/revealing-scroll';
import type { Run } from '../rounds/drafts';
import { useRun } from '../rounds/hooks';
import { RoundDetail } from '../rounds/rounds-screen';
import { ScanStop } from '../rounds/scan-stop';
import { SkipDialog } from '../rounds/skip-dialog';
import { StepRow } from '../rounds/step-row';
import { StopBar } from './stop-bar';
import { StopLinks } from './stop-links';
import { PassedOverNote, QuickNote } from './stop-notes';
import { useStop } from './use-stop';

function OpenStop({ run, step }: { run: Run; step: Step }) {
  const { draft, steps } = run;
  const { index, stop, entry } = step;
  const { filling, dialog, closeDialog, ...does } = useStop(run, step);
  const isWide = useIsWide();
  const keypad = <Keypad filling={filling} />;
  const links = (
    <StopLinks
      roundId={draft.round.id}
      onReport={does.report}
      onPrevious={index > 0 ? does.openPrevious : undefined}
    />
  );

  return (
    <Screen
      scroll={false}
      eyebrow={`Stop ${index + 1} of ${steps.length}`}
      title={stop.name}
      footer={!isWide && keypad}
    >
      <Inline grow gap="lg" align="stretch" style={!isWide && styles.closeToKeypad}>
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
          <ProgressBar
            label="Stops done"
            fraction={steps.filter(isSettled).length / steps.length}
          />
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
        {isWide && (
          <Stack gap="xl" style={styles.keypad}>
            {keypad}
            {links}
          </Stack>
        )}
      </Inline>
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
    </Screen>
  );
}

export function RunScreen() {
  const { id = '' } = useParams();
  const run = useRun(id);
  const step = run && currentStep(run.steps);
  return run && step ? <OpenStop run={run} step={step} /> : <RoundDetail id={id} />;
}

const styles = StyleSheet.create({
  closeToKeypad: { marginBottom: -space.md },
  stops: { flex: 1, maxWidth: 320 },
  form: { flex: 2, maxWidth: 640 },
  keypad: { flex: 1.1, minWidth: 250, maxWidth: 320 },
});
