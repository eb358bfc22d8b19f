import { formatQuantity, parts, type PartUse } from '@icm/domain/parts/part';
import { setPartLine } from '@icm/domain/work-orders/commands';
import { mayWorkOn } from '@icm/domain/work-orders/rules';
import type { PartLine, WorkOrder } from '@icm/domain/work-orders/work-order';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { FormDialog } from '../../forms/form-screen';
import { useCommandForm } from '../../forms/use-command-form';
import { useSession } from '../../session/context';
import { useMe } from '../../session/hooks';
import { useRecord } from '../../store/hooks';
import { Button } from '../../ui/button';
import { RowCard, Section } from '../../ui/card';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { blankPart, PartLineField } from './list-fields';
import { workOrderPartsSlot } from './slots';

function PartDialog({
  order,
  line,
  onClose,
}: {
  order: WorkOrder;
  line: PartLine;
  onClose: () => void;
}) {
  const { commands } = useSession();
  const { id, title } = order;
  const form = useCommandForm(setPartLine, { id, line }, (input) =>
    commands.queue(setPartLine, input, `Part for ${title}: ${input.line.part}`),
  );
  function remove() {
    form.setValue('line.qty', 0);
    return form.submit();
  }
  return (
    <FormDialog form={form} title={line.part ? 'Change part' : 'Add part'} onClose={onClose}>
      <PartLineField form={form} name="line" label="Part" />
      {line.part !== '' && <Button label="Remove part" kind="danger" onPress={remove} />}
    </FormDialog>
  );
}

export function PartRow({ line, onPress }: { line: PartUse; onPress?: () => void }) {
  const stocked = useRecord(parts, line.part_id);
  const stock = stocked && `${formatQuantity(stocked.stock, stocked.unit)} in stock`;
  return (
    <Row
      title={line.part}
      subtitle={stocked ? [stocked.part_number, stock, stocked.location] : 'Not from stock'}
      trailing={<Text tabular>× {formatQuantity(line.qty, stocked?.unit)}</Text>}
      onPress={onPress}
    />
  );
}

export function OrderParts({ order }: { order: WorkOrder }) {
  const { platform } = useSession();
  const [edited, setEdited] = useState<PartLine>();
  const mayChange = mayWorkOn(order, useMe()) && order.status !== 'cancelled';
  const add = () => setEdited({ ...blankPart, id: platform.randomId() });
  if (!mayChange && !edited && order.parts.length === 0) return null;

  const row = (line: PartLine) => (
    <PartRow key={line.id} line={line} onPress={mayChange ? () => setEdited(line) : undefined} />
  );
  return (
    <Section
      title={`Parts · ${order.parts.length}`}
      action={mayChange && <Button label="Add part" kind="quiet" icon={Plus} onPress={add} />}
    >
      {order.parts.length > 0 && <RowCard>{order.parts.map(row)}</RowCard>}
      <workOrderPartsSlot.Fills order={order} />
      {edited && <PartDialog order={order} line={edited} onClose={() => setEdited(undefined)} />}
    </Section>
  );
}
