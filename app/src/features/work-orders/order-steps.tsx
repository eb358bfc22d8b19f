import { tickStep } from '@icm/domain/work-orders/commands';
import { isUnfinished, mayWorkOn, stepsLeft } from '@icm/domain/work-orders/rules';
import type { WorkOrder } from '@icm/domain/work-orders/work-order';
import { useSession } from '../../session/context';
import { useMe, useSiteTime } from '../../session/hooks';
import { Card, Section } from '../../ui/card';
import { CheckBox } from '../../ui/inputs/check-box';
import { ProgressBar } from '../../ui/progress';
import { useUserName } from '../users/people';

export function OrderSteps({ order }: { order: WorkOrder }) {
  const { commands } = useSession();
  const [me, siteTime, nameOf] = [useMe(), useSiteTime(), useUserName()];
  const { id, steps } = order;
  const ticked = steps.length - stepsLeft(order);
  if (steps.length === 0) return null;
  return (
    <Section title={`Steps · ${ticked} of ${steps.length}`}>
      <Card gap="sm">
        <ProgressBar label="Steps done" fraction={ticked / steps.length} />
        {steps.map(({ id: step_id, text, done_at, done_by }) => (
          <CheckBox
            key={step_id}
            label={text}
            hint={
              done_at ? [nameOf(done_by), siteTime(done_at)].filter(Boolean).join(' · ') : undefined
            }
            value={done_at !== null}
            disabled={!isUnfinished(order) || !mayWorkOn(order, me)}
            onChange={(done) =>
              commands.queue(
                tickStep,
                { id, step_id, done },
                `${done ? 'Tick' : 'Untick'}: ${text}`,
              )
            }
          />
        ))}
      </Card>
    </Section>
  );
}
