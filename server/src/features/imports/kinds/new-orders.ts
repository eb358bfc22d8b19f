import { randomUUID } from 'node:crypto';
import { instant, text } from '@icm/domain/api/fields';
import { counted } from '@icm/domain/text/count';
import { listFields } from '@icm/domain/work-orders/lists';
import { isUnfinished, withDefaults } from '@icm/domain/work-orders/rules';
import {
  mostSteps,
  stepSchema,
  workNotes,
  workNoteSchema,
  workOrders,
  workOrderSchema,
  type WorkNote,
} from '@icm/domain/work-orders/work-order';
import { sql } from 'kysely';
import { z } from 'zod';
import type { SiteReader } from '../../../db/site-reader';
import type { NewRecord } from '../../../db/site-writer';
import { nextOrderNumber } from '../../work-orders/issue-orders';
import { isUnfinishedSql } from '../../work-orders/queries';
import { nextId } from '../directory';
import { mapInTurns, type Pass } from '../job';
import { newRecords } from '../record-kind';

const mostNotes = 1000;

const noteSchema = workNoteSchema
  .pick({ author_name: true, text: true })
  .extend({ created_at: instant })
  .partial();

export const newOrderSchema = workOrderSchema
  .extend({
    steps: z.array(stepSchema.pick({ text: true, done_at: true })).max(mostSteps),
    parts: listFields.shape.parts,
    work_notes: z.array(noteSchema).max(mostNotes),
    // Another system's ids of programs are passed over, like any that the site lacks.
    program_id: text(200).nullable(),
  })
  .partial()
  .required({ id: true, asset_id: true, title: true, status: true });
type NewOrder = z.output<typeof newOrderSchema>;

/** An order keeps its number unless another has it. The rest are numbered after all of those. */
async function numbering(orders: NewOrder[], { findings }: Pass, site: SiteReader) {
  const wanted = orders.flatMap(({ number }) => number ?? []);
  const taken = await site.query(sql<{ number: number }>`
    select number from work_orders where site_id = ${site.id} and number = any(${wanted}::int[])`);
  const free = new Set(wanted);
  for (const { number } of taken) free.delete(number);
  if (free.size < wanted.length) {
    const clashes = counted(wanted.length - free.size, 'order gets', 'orders get');
    findings.note(`${clashes} a new number, because the one in the file is taken.`);
  }

  let next = await nextOrderNumber(site);
  for (const number of free) next = Math.max(next, number + 1);
  return ({ number }: NewOrder) => (number && free.delete(number) ? number : next++);
}

/** An order stays with its program, unless that would give the program two unfinished orders. */
async function linking(orders: NewOrder[], { findings }: Pass, site: SiteReader) {
  if (!orders.some(({ program_id }) => program_id)) return () => null;
  const found = await site.query(sql<{ id: string; asset_id: string; has_order: boolean }>`
    select id, asset_id, exists (
      select from work_orders
      where site_id = programs.site_id and program_id = programs.id and ${isUnfinishedSql}
    ) as has_order
    from programs where site_id = ${site.id}`);
  const byId = new Map(found.map((program) => [program.id, program]));

  return (order: NewOrder) => {
    const program = byId.get(order.program_id ?? '');
    if (program?.asset_id !== order.asset_id) return null;
    if (isUnfinished(order) && program.has_order) {
      findings.note(
        'Where a program has an unfinished order already, another comes in without it.',
      );
      return null;
    }
    program.has_order ||= isUnfinished(order);
    return program.id;
  };
}

export async function ordersWithNotes(inputs: NewOrder[], pass: Pass, site: SiteReader) {
  const numberOf = await numbering(inputs, pass, site);
  const programOf = await linking(inputs, pass, site);
  const notes: NewRecord<WorkNote>[] = [];
  const orders = await mapInTurns(inputs, (input) => {
    const { id: work_order_id, created_at, work_notes = [] } = input;
    for (const note of work_notes) {
      notes.push({ id: nextId(), work_order_id, created_at, photo_ids: [], ...note });
    }
    const order = withDefaults({
      ...input,
      program_id: programOf(input),
      steps: input.steps?.map((step) => ({ ...step, id: randomUUID(), done_by: null })),
      parts: input.parts?.map((line) => ({ ...line, id: randomUUID() })),
    });
    return { ...order, number: numberOf(input) };
  });
  return [newRecords(workOrders, orders), newRecords(workNotes, notes)];
}
