import { isFinished } from '@icm/domain/rounds/timing';
import { isFreeFor } from '@icm/domain/rounds/transitions';
import { createRoute } from '@icm/domain/routes/commands';
import { routes } from '@icm/domain/routes/route';
import { addresses } from '../../navigation/addresses';
import { useGo } from '../../navigation/go';
import { useCan, useMe } from '../../session/hooks';
import { useHasRecords } from '../../store/hooks';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { useUserName } from '../users/people';
import { useListedRounds } from './hooks';
import { useDueWords } from './round-status';

function NoneScheduled() {
  const go = useGo();
  const [isPlanner, hasRoutes] = [useCan(createRoute), useHasRecords(routes)];
  const hint = isPlanner
    ? 'A round is a route on a schedule.'
    : 'Rounds appear here when a planner schedules them.';
  return (
    <EmptyState title="No rounds scheduled." hint={hint}>
      {isPlanner && hasRoutes && (
        <Button label="Schedule a round" onPress={() => go.to('/round-schedules')} />
      )}
    </EmptyState>
  );
}

/** Names the next round, so that an empty day is not taken for a schedule that failed to save. */
export function NoRounds() {
  const [go, me, nameOf, { now, when }] = [useGo(), useMe(), useUserName(), useDueWords()];
  const coming = useListedRounds((round) => !isFinished(round) && Date.parse(round.due_at) > now);
  const next = coming.find((round) => isFreeFor(round, me.id)) ?? coming[0];
  if (!next) return <NoneScheduled />;
  const whose = isFreeFor(next, me.id) ? 'Your next' : `The next, for ${nameOf(next.assignee_id)},`;
  return (
    <EmptyState
      title="No rounds for you today."
      hint={`${whose} is ${next.name}, ${when(next.due_at)}.`}
    >
      <Button label="See that round" onPress={() => go.to(addresses.round(next.id))} />
    </EmptyState>
  );
}
