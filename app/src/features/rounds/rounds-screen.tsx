import { routes } from '@icm/domain/routes/route';
import Gauge from 'lucide-react-native/icons/gauge';
import { useState } from 'react';
import { useGo, useParams } from '../../navigation/go';
import { SplitScreen } from '../../navigation/split-screen';
import { NotFound } from '../../navigation/unavailable';
import { useMe } from '../../session/hooks';
import { useHasRecords } from '../../store/hooks';
import { Button } from '../../ui/button';
import { useRoundLookup, useRun } from './hooks';
import { RoundList, type RoundFilter } from './round-list';
import { RoundSummary } from './round-summary';
import { StartRouteButton } from './start-route';
import { SubmittedRound } from './submitted-round';
import { WaitingRound } from './waiting-round';

export const takeReadingAddress = '/take-reading';

export function RoundDetail({ id }: { id: string }) {
  const [round, run] = [useRoundLookup()(id), useRun(id)];
  if (!round) return <NotFound />;
  if (run) return <RoundSummary round={round} run={run} />;
  return round.submission_id ? <SubmittedRound round={round} /> : <WaitingRound round={round} />;
}

export function RoundsScreen() {
  const go = useGo();
  const { id } = useParams();
  const owner = useMe().role === 'operator' ? 'mine' : 'all';
  const [filter, setFilter] = useState<RoundFilter>({ owner, period: 'today' });
  return (
    <SplitScreen
      actions={
        <>
          <Button label="Take a reading" icon={Gauge} onPress={() => go.to(takeReadingAddress)} />
          {useHasRecords(routes) && <StartRouteButton />}
        </>
      }
      list={<RoundList filter={filter} onFilter={setFilter} selectedId={id} />}
      detail={id && <RoundDetail key={id} id={id} />}
    />
  );
}
