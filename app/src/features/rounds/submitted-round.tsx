import { findingsIn } from '@icm/domain/review/exceptions';
import { submissions } from '@icm/domain/submissions/submission';
import { counted } from '@icm/domain/text/count';
import { addresses } from '../../navigation/addresses';
import { useGo } from '../../navigation/go';
import { useIsPending } from '../../navigation/pending-note';
import { Detail } from '../../navigation/split-screen';
import { useRecordsWhere } from '../../store/hooks';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { useIsWide } from '../../ui/room';
import { findingLooks } from '../forms/field-input/finding-note';
import { FindingRow } from './finding-row';
import { FirstRows } from './first-rows';
import type { ListedRound } from './hooks';
import { RoundFacts } from './round-facts';

export function SubmittedRound({ round }: { round: ListedRound }) {
  const go = useGo();
  const [isPending, isWide] = [useIsPending(round.id), useIsWide()];
  const sent = useRecordsWhere(submissions, 'round_id', round.id);
  const findings = sent.flatMap(findingsIn);
  const skipped = round.skipped_count > 0 ? `, ${round.skipped_count} skipped` : '';

  const actions = (
    <>
      <Button
        label="See all answers"
        onPress={() => go.to(addresses.submission(round.submission_id ?? ''))}
      />
      {!isWide && <Button kind="primary" label="Done" onPress={() => go.back()} />}
    </>
  );
  return (
    <Detail title={round.name} actions={actions}>
      {isPending && findings.some(({ finding }) => finding === 'alarm') && (
        <Banner tone="alarm" message={findingLooks.alarm.advice} />
      )}
      {sent.some(({ is_primary }) => !is_primary) && (
        <Banner message="This round was submitted more than once. Each is kept for review." />
      )}
      <RoundFacts round={round} headline={counted(round.stopCount, 'stop') + skipped} />
      <FirstRows title="Out of the ordinary" items={findings}>
        {(found, index) => <FindingRow key={index} {...found} />}
      </FirstRows>
    </Detail>
  );
}
