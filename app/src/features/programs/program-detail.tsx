import { formatNumber } from '@icm/domain/numbers/format-number';
import { planProgramOrder, updateProgram } from '@icm/domain/programs/commands';
import { describeInterval } from '@icm/domain/programs/next-due';
import type { Program } from '@icm/domain/programs/program';
import { counted } from '@icm/domain/text/count';
import { dueOn, isUnfinished } from '@icm/domain/work-orders/rules';
import { formatMinutes, priorityNames } from '@icm/domain/work-orders/wording';
import { workOrders } from '@icm/domain/work-orders/work-order';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import { addresses } from '../../navigation/addresses';
import { useGo } from '../../navigation/go';
import { PendingNote } from '../../navigation/pending-note';
import { Detail } from '../../navigation/split-screen';
import { useSession } from '../../session/context';
import { useCan, useSiteTime, useTimezone } from '../../session/hooks';
import { useRecordsWhere } from '../../store/hooks';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card, RowCard, Section } from '../../ui/card';
import { Facts } from '../../ui/facts';
import { Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RunHoursLink } from '../run-hours/run-hours-link';
import { useUserName } from '../users/people';
import { PartRow } from '../work-orders/order-parts';
import { OrderRows, ordersAddress } from '../work-orders/order-row';
import { AssetLink } from '../work-orders/order-summary';
import { useToday } from '../work-orders/orders';
import { useStanding } from './standing';

const mostOrdersListed = 5;

function ProgramOrders({ program, mayPlan }: { program: Program; mayPlan: boolean }) {
  const { commands, platform } = useSession();
  const { id, title, asset_id } = program;
  const due_at = dueOn(useToday(), useTimezone());
  const orders = [...useRecordsWhere(workOrders, 'program_id', id)].sort(
    (a, b) => Date.parse(b.created_at) - Date.parse(a.created_at),
  );
  const make = () =>
    commands.submit(
      planProgramOrder,
      { id, work_order_id: platform.randomId(), due_at },
      `Add work order: ${title}`,
    );
  return (
    <Section
      title="Work orders"
      action={
        mayPlan &&
        !orders.some(isUnfinished) && (
          <Button label="Do it today" kind="quiet" icon={Plus} onPress={make} />
        )
      }
    >
      <OrderRows
        orders={orders.slice(0, mostOrdersListed)}
        rest={{
          title: 'Finished work on this asset',
          address: ordersAddress('finished', asset_id),
        }}
      />
    </Section>
  );
}

export function ProgramDetail({ program }: { program: Program }) {
  const { commands } = useSession();
  const [go, siteTime, nameOf] = [useGo(), useSiteTime(), useUserName()];
  const { asset, next, isLate } = useStanding(program);
  const { id, title, paused, steps, parts, last_done_hours, lead_days, estimated_min } = program;
  const mayPlan = useCan(updateProgram) && program.deleted_at === null;

  const toggle = paused ? 'Resume' : 'Pause';
  const actions = mayPlan && (
    <>
      <Button
        label={toggle}
        icon={paused ? Play : Pause}
        onPress={() =>
          commands.submit(updateProgram, { id, paused: !paused }, `${toggle}: ${title}`)
        }
      />
      <Button label="Edit" icon={Pencil} onPress={() => go.to(`${addresses.program(id)}/edit`)} />
    </>
  );

  return (
    <Detail title={title} eyebrow={describeInterval(program)} actions={actions}>
      {program.deleted_at !== null && (
        <Banner message="This program was deleted. It makes no more orders." />
      )}
      <PendingNote recordId={id} />
      <RowCard>
        <Stack pad="lg">
          {program.deleted_at === null && (
            <Text variant="heading" color={isLate ? 'warning' : 'ink'}>
              {next()}
            </Text>
          )}
          {Boolean(program.description) && <Text selectable>{program.description}</Text>}
          <Facts
            facts={[
              ['Last done', siteTime(program.last_done_at, 'date')],
              ['Run hours then', last_done_hours !== null && `${formatNumber(last_done_hours)} h`],
              ['Order is made', lead_days ? `${counted(lead_days, 'day')} ahead` : 'When due'],
              ['Assignee', nameOf(program.assignee_id) ?? 'Unassigned'],
              ['Priority', priorityNames[program.priority]],
              ['Estimate', estimated_min && formatMinutes(estimated_min)],
            ]}
          />
        </Stack>
        <AssetLink id={program.asset_id} />
        {asset && program.interval_hours !== null && <RunHoursLink asset={asset} />}
      </RowCard>
      {steps.length > 0 && (
        <Section title="Steps">
          <Card>
            {steps.map((step, index) => (
              <Text key={index}>{`${index + 1}. ${step}`}</Text>
            ))}
          </Card>
        </Section>
      )}
      {parts.length > 0 && (
        <Section title="Parts">
          <RowCard>
            {parts.map((line, index) => (
              <PartRow key={index} line={line} />
            ))}
          </RowCard>
        </Section>
      )}
      <ProgramOrders program={program} mayPlan={mayPlan} />
    </Detail>
  );
}
