import { currentStep } from '@icm/domain/round-run/draft';
import { useParams } from '../../navigation/go';
import { Screen } from '../../navigation/screen';
import { useStoreValue } from '../../store/hooks';
import { draftShelf } from '../rounds/drafts';
import { useRunValue } from '../rounds/hooks';
import { RoundDetail } from '../rounds/rounds-screen';
import { OpenStop } from './open-stop';

export function RunScreen() {
  const { id = '' } = useParams();
  const draft = useStoreValue((state) => draftShelf.select(state)[id]);
  const index = useRunValue(id, (run) => currentStep(run?.steps ?? [])?.index ?? 0);
  const stop = draft?.stops[index];
  if (!draft || !stop) return <RoundDetail id={id} />;
  return (
    <Screen scroll={false} eyebrow={`Stop ${index + 1} of ${draft.stops.length}`} title={stop.name}>
      <OpenStop draft={draft} stop={stop} />
    </Screen>
  );
}
