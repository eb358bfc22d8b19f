import { createRoute } from '@icm/domain/routes/commands';
import { routes } from '@icm/domain/routes/route';
import { useGo } from '../../navigation/go';
import { useCan } from '../../session/hooks';
import { useHasRecords } from '../../store/hooks';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';

export function NoRounds() {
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
