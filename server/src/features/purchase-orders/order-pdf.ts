import { formatAmount, formatMoney, lineTotal } from '@icm/domain/money/money';
import { formatQuantity, parts } from '@icm/domain/parts/part';
import { purchaseOrders } from '@icm/domain/purchase-orders/purchase-order';
import { sites } from '@icm/domain/sites/site';
import { formatSiteDate, formatSiteTime } from '@icm/domain/time/site-time';
import { users } from '@icm/domain/users/user';
import { workOrderCode } from '@icm/domain/work-orders/wording';
import { workOrders } from '@icm/domain/work-orders/work-order';
import type { SiteReader } from '../../db/site-reader';
import { pdfFile } from '../../files/pdf';
import { pdfColors, pdfFacts, pdfHint, pdfTable, type PdfContent } from '../../files/pdf-blocks';

export async function readForPrinting(site: SiteReader, id: string) {
  const order = await site.get(purchaseOrders, id);
  const named = await site.findMany(
    parts,
    order.lines.flatMap(({ part_id }) => part_id ?? []),
  );
  return {
    order,
    units: new Map(named.map((part) => [part.id, part.unit])),
    site: await site.get(sites, site.id),
    buyer: await site.find(users, order.created_by),
    workOrder: order.work_order_id ? await site.find(workOrders, order.work_order_id) : undefined,
    printedAt: site.now,
  };
}
type Printed = Awaited<ReturnType<typeof readForPrinting>>;

function linesTable({ order: { lines, currency }, units }: Printed) {
  return pdfTable(
    [
      { title: 'Line', width: 22 },
      { title: 'Part' },
      { title: 'Quantity', width: 62, align: 'right' },
      { title: `Unit price (${currency})`, width: 84, align: 'right' },
      { title: `Amount (${currency})`, width: 92, align: 'right' },
    ],
    lines.map((line, index) => [
      { text: index + 1, color: pdfColors.muted },
      line.part_number ? [line.part, pdfHint(line.part_number)] : line.part,
      formatQuantity(line.qty, line.part_id && units.get(line.part_id)),
      formatAmount(line.unit_price_minor, currency),
      formatAmount(lineTotal(line), currency),
    ]),
  );
}

const cancellation: PdfContent = {
  text: 'Cancelled. Do not supply.',
  bold: true,
  color: pdfColors.alarm,
  marginBottom: 12,
};

/** A draft is not marked as one, because people export an order in order to send it. */
export function orderPdf(printed: Printed) {
  const { order, site, buyer, workOrder, printedAt } = printed;
  const frame = { kind: 'Purchase order', title: order.number ?? '', site, printedAt };
  return pdfFile(`${order.number}.pdf`, frame, [
    order.status === 'cancelled' ? cancellation : [],
    pdfFacts({
      Supplier: order.supplier ?? 'To be chosen',
      'Deliver to': order.deliver_to ?? site.name,
      'Ordered by': buyer?.display_name,
      'Order date': formatSiteTime(order.sent_at ?? order.created_at, site.timezone, 'date'),
      'Needed by': order.needed_by && formatSiteDate(order.needed_by, 'date'),
      'Our reference': workOrder && workOrderCode(workOrder),
    }),
    linesTable(printed),
    {
      text: `Total   ${formatMoney(order.total_minor, order.currency)}`,
      alignment: 'right',
      bold: true,
      fontSize: 12,
      margin: [0, 10, 0, 18],
    },
    pdfFacts({ Notes: order.note }, 1),
    pdfHint(`Please quote ${order.number} on the delivery note and the invoice.`),
  ]);
}
