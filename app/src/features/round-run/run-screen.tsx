import { currentStep } from '@icm/domain/round-run/draft';
import { useParams } from '../../navigation/go';
import { Screen } from '../../navigation/screen';
import { useRun, useRunValue } from '../rounds/hooks';
import { RoundDetail } from '../rounds/rounds-screen';
import { OpenStop } from './open-stop';

function CurrentStop({ roundId }: { roundId: string }) {
  const run = useRun(roundId);
  const step = run && currentStep(run.steps);
  return step && <OpenStop run={run} step={step} />;
}

/** Follows only which stop is open, so that a key press does not draw the header again. */
export function RunScreen() {
  const { id = '' } = useParams();
  const stops = useRunValue(id, (run) => run?.draft.stops);
  const index = useRunValue(id, (run) => currentStep(run?.steps ?? [])?.index ?? 0);
  if (!stops) return <RoundDetail id={id} />;
  return (
    <Screen
      scroll={false}
      eyebrow={`Stop ${index + 1} of ${stops.length}`}
      title={stops[index]?.name}
    >
      <CurrentStop roundId={id} />
    </Screen>
  );
}
