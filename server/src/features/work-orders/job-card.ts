import { assets } from '@icm/domain/assets/asset';
import { formatQuantity, parts } from '@icm/domain/parts/part';
import { sites } from '@icm/domain/sites/site';
import { formatSiteTime, type TimeStyle } from '@icm/domain/time/site-time';
import { users } from '@icm/domain/users/user';
import { describeFailureMode } from '@icm/domain/work-orders/failure-modes';
import { printJobCard } from '@icm/domain/work-orders/queries';
import {
  formatMinutes,
  priorityNames,
  workKindNames,
  workOrderCode,
  workStatusNames,
} from '@icm/domain/work-orders/wording';
import { workNotes } from '@icm/domain/work-orders/work-order';
import { sql } from 'kysely';
import type { SiteReader } from '../../db/site-reader';
import { pdfFile } from '../../files/pdf';
import {
  pdfCheckBox,
  pdfFacts,
  pdfHeading,
  pdfHint,
  pdfImages,
  pdfTable,
  type PdfContent,
} from '../../files/pdf-blocks';
import { onMemberCall } from '../../http/handlers';
import { readPhotos } from '../photos/queries';
import { getOrder } from './queries';

const mostPhotosPrinted = 24;

async function gather(site: SiteReader, id: string) {
  const order = await getOrder(site, id);
  const plant = await site.get(sites, site.id);
  const asset = await site.get(assets, order.asset_id);
  const people = await site.where(users, sql`true`);
  const notes = await site.where(
    workNotes,
    sql`work_order_id = ${order.id}`,
    sql`order by created_at`,
  );
  const photoIds = [order, ...notes].flatMap(({ photo_ids }) => photo_ids);
  const photos = await readPhotos(site, photoIds.slice(0, mostPhotosPrinted));
  const partIds = order.parts.flatMap(({ part_id }) => part_id ?? []);
  return {
    order,
    plant,
    asset,
    notes,
    place: asset.parent_id && (await site.get(assets, asset.parent_id)).name,
    stocked: await site.findMany(parts, partIds),
    photos: photoIds.flatMap((photoId) => photos.get(photoId) ?? []),
    nameOf: (userId: string | null) => people.find((user) => user.id === userId)?.display_name,
    when: (at: string | null, style: TimeStyle = 'dateAndTime') =>
      at && formatSiteTime(at, plant.timezone, style),
  };
}
type Card = Awaited<ReturnType<typeof gather>>;

const listed = (...facts: (string | null | undefined)[]) => facts.filter(Boolean).join(', ');

const summary = ({ order, asset, place, nameOf, when }: Card) =>
  pdfFacts({
    Asset: `${asset.name} (${asset.tag})`,
    Location: place,
    Status: workStatusNames[order.status],
    'Assigned to': nameOf(order.assignee_id) ?? 'Unassigned',
    Due: when(order.due_at, 'date'),
    Priority: priorityNames[order.priority],
    Kind: workKindNames[order.kind],
    Estimate: order.estimated_min ? formatMinutes(order.estimated_min) : null,
    Raised: listed(when(order.created_at, 'date'), nameOf(order.created_by)),
  });

const steps = ({ order, nameOf, when }: Card) =>
  pdfTable(
    [{ title: '', width: 12 }, { title: 'Step' }, { title: 'Done by', width: 150 }],
    order.steps.map(({ text, done_at, done_by }) => [
      pdfCheckBox(done_at !== null),
      text,
      listed(nameOf(done_by), when(done_at, 'dayAndTime')),
    ]),
  );

const partLines = ({ order, stocked }: Card) =>
  pdfTable(
    [
      { title: 'Part' },
      { title: 'Number', width: 100 },
      { title: 'Kept at', width: 100 },
      { title: 'Quantity', width: 60, align: 'right' },
    ],
    order.parts.map(({ part, part_id, qty }) => {
      const known = stocked.find(({ id }) => id === part_id);
      return [
        part,
        known?.part_number ?? '',
        known?.location ?? '',
        formatQuantity(qty, known?.unit),
      ];
    }),
  );

/** Ruled lines, for a card that is filled in with a pen. */
const blanks = (titles: string[], lines: number): PdfContent => ({
  stack: [
    pdfTable(
      titles.map((title) => ({ title })),
      Array.from({ length: lines }, () => [{ text: ' ', fontSize: 13 }]),
    ),
  ],
  marginBottom: 12,
});

function outcome({ order, nameOf, when }: Card): PdfContent {
  if (order.cancelled_at) {
    return pdfFacts({ Cancelled: when(order.cancelled_at), Reason: order.cancel_reason }, 1);
  }
  if (!order.closed_at) {
    return [blanks(['What was found and done'], 4), blanks(['Downtime', 'Date', 'Signature'], 1)];
  }
  const facts = pdfFacts({
    Closed: when(order.closed_at),
    'Closed by': nameOf(order.closed_by),
    Downtime: order.downtime_min === null ? null : formatMinutes(order.downtime_min),
    Failed: when(order.failed_at),
    'Failure mode': order.failure_mode && describeFailureMode(order.failure_mode),
  });
  return [facts, order.close_note ?? ''];
}

const notes = (card: Card) =>
  card.notes.map(({ author_id, author_name, created_at, text }) => ({
    stack: [
      pdfHint(listed(card.nameOf(author_id) ?? author_name, card.when(created_at))),
      text ?? 'Added photos.',
    ],
    marginBottom: 6,
  }));

const section = (title: string, items: unknown[], content: PdfContent) =>
  items.length > 0 ? [pdfHeading(title), content] : [];

export const jobCardRoute = onMemberCall(printJobCard, async ({ site }, { id }) => {
  const [card, printedAt] = await site.read(
    async (reader) => [await gather(reader, id), reader.now] as const,
  );
  const { order } = card;
  const code = workOrderCode(order);
  const frame = {
    kind: 'Job card',
    title: `${code} · ${order.title}`,
    site: card.plant,
    printedAt,
  };
  return pdfFile(`${code}.pdf`, frame, [
    summary(card),
    order.description ?? '',
    ...section('Steps', order.steps, steps(card)),
    ...section('Parts', order.parts, partLines(card)),
    ...section('Notes', card.notes, notes(card)),
    pdfHeading('Outcome'),
    outcome(card),
    ...section('Photos', card.photos, pdfImages(card.photos)),
  ]);
});
