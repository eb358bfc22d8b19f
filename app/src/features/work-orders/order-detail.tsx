import { reopenWorkOrder, startWorkOrder, updateWorkOrder } from '@icm/domain/work-orders/commands';
import { printJobCard } from '@icm/domain/work-orders/queries';
import { isInInbox, isUnfinished, mayWorkOn } from '@icm/domain/work-orders/rules';
import { workKindNames, workOrderCode } from '@icm/domain/work-orders/wording';
import type { WorkOrder } from '@icm/domain/work-orders/work-order';
import Ban from 'lucide-react-native/icons/ban';
import History from 'lucide-react-native/icons/history';
import Pencil from 'lucide-react-native/icons/pencil';
import Printer from 'lucide-react-native/icons/printer';
import { useState } from 'react';
import { addresses } from '../../navigation/addresses';
import { useGo } from '../../navigation/go';
import { PendingNote } from '../../navigation/pending-note';
import { Detail } from '../../navigation/split-screen';
import { useSession } from '../../session/context';
import { useCan, useMe } from '../../session/hooks';
import { useShareFile } from '../../session/server-data';
import { Button } from '../../ui/button';
import { Columns } from '../../ui/layout';
import { useIsWide } from '../../ui/room';
import { CloseDialog } from './close-dialog';
import { HistoryDialog } from './history-dialog';
import { OrderAlert } from './order-alert';
import { OrderNotes } from './order-notes';
import { OrderParts } from './order-parts';
import { OrderSteps } from './order-steps';
import { OrderOutcome, OrderSummary } from './order-summary';
import { CancelDialog, PlanDialog } from './plan-dialogs';
import { workOrderSlot } from './slots';
import { WithOrder } from './with-order';

const dialogs = {
  plan: PlanDialog,
  close: CloseDialog,
  cancel: CancelDialog,
  history: HistoryDialog,
};
type OpenDialog = (name: keyof typeof dialogs) => void;

/** The one or two things that this person is most likely to do next. */
function useMainActions(order: WorkOrder, open: OpenDialog) {
  const { commands } = useSession();
  const [me, isPlanner] = [useMe(), useCan(updateWorkOrder)];
  const { id, title } = order;

  if (!isUnfinished(order)) {
    const reopen = () => commands.submit(reopenWorkOrder, { id }, `Reopen: ${title}`);
    return isPlanner && <Button label="Reopen" onPress={reopen} />;
  }
  if (isPlanner && isInInbox(order)) {
    return (
      <>
        <Button label="Decline" onPress={() => open('cancel')} />
        <Button label="Plan work" kind="primary" onPress={() => open('plan')} />
      </>
    );
  }
  const start = () => commands.queue(startWorkOrder, { id }, `Start: ${title}`);
  return (
    mayWorkOn(order, me) && (
      <>
        {isPlanner && <Button label="Assign" onPress={() => open('plan')} />}
        {!isPlanner && order.status !== 'in_progress' && (
          <Button label="Start work" onPress={start} />
        )}
        <Button label="Close order" kind="primary" onPress={() => open('close')} />
      </>
    )
  );
}

function OtherActions({ order, open }: { order: WorkOrder; open: OpenDialog }) {
  const [go, share, isPlanner] = [useGo(), useShareFile(), useCan(updateWorkOrder)];
  const isWide = useIsWide();
  const { id } = order;
  return (
    <Columns gap="sm" minWidth={isWide ? 200 : 160}>
      <Button label="Job card" icon={Printer} onPress={() => share(printJobCard, { id })} />
      <Button label="History" icon={History} onPress={() => open('history')} />
      {isPlanner && (
        <Button
          label="Edit"
          icon={Pencil}
          onPress={() => go.to(`${addresses.workOrder(id)}/edit`)}
        />
      )}
      {isPlanner && isUnfinished(order) && !isInInbox(order) && (
        <Button label="Cancel order" kind="danger" icon={Ban} onPress={() => open('cancel')} />
      )}
    </Columns>
  );
}

function Order({ order }: { order: WorkOrder }) {
  const [dialog, setDialog] = useState<keyof typeof dialogs>();
  const Shown = dialog && dialogs[dialog];
  return (
    <Detail
      title={order.title}
      eyebrow={`${workOrderCode(order)} · ${workKindNames[order.kind]}`}
      actions={useMainActions(order, setDialog)}
    >
      <PendingNote recordId={order.id} />
      <OrderSummary order={order} />
      <OrderOutcome order={order} />
      <workOrderSlot.Fills order={order} />
      <OrderSteps order={order} />
      {order.alert_id !== null && <OrderAlert id={order.alert_id} />}
      <OrderParts order={order} />
      <OrderNotes order={order} />
      <OtherActions order={order} open={setDialog} />
      {Shown && <Shown order={order} onClose={() => setDialog(undefined)} />}
    </Detail>
  );
}

export const OrderDetail = ({ id }: { id: string }) => (
  <WithOrder id={id}>{(order) => <Order order={order} />}</WithOrder>
);
