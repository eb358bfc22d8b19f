import { currentStep, isSettled, type Step } from '@icm/domain/round-run/draft';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { memo } from 'react';
import { LongList } from '../../ui/long-list';
import { ProgressBar } from '../../ui/progress';
import { useRun, useRunValue } from '../rounds/hooks';
import { StepRow } from '../rounds/step-row';

// A key press then checks one stop's answers, not those of the whole round.
const isStillSettled = weakMapMemoize(isSettled);

/** The open stop counts once it is left, and not at the first digit of its last number. */
function shareDone(steps: readonly Step[]) {
  const open = currentStep(steps);
  const done = steps.filter(
    (step) => (step !== open || step.entry.is_passed) && isStillSettled(step),
  );
  return done.length / steps.length;
}

export function StopsDone({ roundId }: { roundId: string }) {
  const fraction = useRunValue(roundId, (run) => (run ? shareDone(run.steps) : 0));
  return <ProgressBar label="Stops done" fraction={fraction} />;
}

interface ListProps {
  roundId: string;
  onOpen: (step: Step) => void;
}

export const StopList = memo(function StopList({ roundId, onOpen }: ListProps) {
  const steps = useRun(roundId)?.steps ?? [];
  const open = currentStep(steps);
  return (
    <LongList
      data={steps}
      keyExtractor={({ stop }) => stop.planned.id}
      renderItem={({ item }) => <StepRow step={item} isSelected={item === open} onOpen={onOpen} />}
    />
  );
});
