import { updatePurchaseOrder } from '@icm/domain/purchase-orders/commands';
import type { PurchaseOrder } from '@icm/domain/purchase-orders/purchase-order';
import { useSession } from '../../session/context';
import { Button } from '../../ui/button';
import { useConfirm } from '../../ui/confirm';
import { supplierOf } from './order-row';

const steps = {
  sent: {
    label: 'Mark as sent',
    title: 'Mark this order as sent?',
    message: 'It can no longer be edited. To pass it to the supplier, export the PDF.',
  },
  received: {
    label: 'Receive',
    title: 'Has the whole order arrived?',
    message: 'Its catalogue parts are added to stock. This cannot be undone.',
  },
  cancelled: {
    label: 'Cancel order',
    title: 'Cancel this order?',
    message: 'It cannot be reopened. If the supplier has it, tell them too.',
  },
};

/** Moves an order on to a status. No step can be taken back, so each asks first. */
export function StepButton({ order, to }: { order: PurchaseOrder; to: keyof typeof steps }) {
  const { commands } = useSession();
  const confirm = useConfirm();
  const { label, ...question } = steps[to];
  const isDestructive = to === 'cancelled';

  async function step() {
    if (!(await confirm({ ...question, confirmLabel: label, isDestructive }))) return;
    const name = order.number ?? supplierOf(order);
    await commands.submit(updatePurchaseOrder, { id: order.id, status: to }, `${label}: ${name}`);
  }

  return <Button kind={isDestructive ? 'danger' : 'primary'} label={label} onPress={step} />;
}
