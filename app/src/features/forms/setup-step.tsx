import type { Collection } from '@icm/domain/api/collection';
import { planners } from '@icm/domain/api/access';
import { useCan } from '../../session/hooks';
import { useHasRecords } from '../../store/hooks';
import { SetupStep } from '../home/setup-checklist';

/** A step of Home's checklist that a planner completes by adding a first record. */
export function planningStep(
  collection: Collection,
  step: { title: string; hint: string; address: string },
) {
  return function PlanningStep() {
    const isDone = useHasRecords(collection);
    return useCan({ access: planners }) && <SetupStep {...step} isDone={isDone} />;
  };
}
