import { planProgramOrder } from '@icm/domain/programs/commands';
import { moveRound } from '@icm/domain/rounds/commands';
import { dueAtOn, type Entry } from '@icm/domain/schedule/week';
import { updateWorkOrder } from '@icm/domain/work-orders/commands';
import { useState } from 'react';
import { useSession } from '../../session/context';
import { useSiteTime, useTimezone } from '../../session/hooks';
import { useUserName } from '../users/people';
import { useEntryWords } from './entry-words';

export interface Plan {
  assignee_id: string | null;
  due_at: string | null;
}

/** Only what differs is sent, so that a move never undoes someone else's change to the rest. */
const changeBetween = (from: Plan, to: Plan): Partial<Plan> => ({
  ...(to.assignee_id !== from.assignee_id && { assignee_id: to.assignee_id }),
  ...(to.due_at !== from.due_at && { due_at: to.due_at }),
});

export const planOf = (entry: Entry, timezone: string): Plan => ({
  assignee_id: entry.assignee_id,
  due_at: entry.due_at ?? (entry.date && dueAtOn(entry, entry.date, timezone)),
});

/** Moves entries, and takes the moves back one by one. */
export function useMoves() {
  const { commands, platform } = useSession();
  const [wordsFor, nameOf, siteTime, timezone] = [
    useEntryWords(),
    useUserName(),
    useSiteTime(),
    useTimezone(),
  ];
  const [made, setMade] = useState<{ message: string; undo: () => Promise<void> }[]>([]);

  async function move(entry: Entry, to: Plan) {
    const from = planOf(entry, timezone);
    const isNewOrder = entry.kind === 'coming';
    if (!isNewOrder && Object.keys(changeBetween(from, to)).length === 0) return;

    const { title } = wordsFor(entry);
    const [id, label] = [isNewOrder ? platform.randomId() : entry.key, `Schedule: ${title}`];
    const send = (change: Partial<Plan>) =>
      entry.kind === 'round'
        ? commands.submit(moveRound, { id, ...change, due_at: change.due_at ?? undefined }, label)
        : commands.submit(updateWorkOrder, { id, ...change }, label);

    if (isNewOrder) {
      const plan = { ...to, due_at: to.due_at ?? '', id: entry.program.id, work_order_id: id };
      await commands.submit(planProgramOrder, plan, label);
    } else {
      await send(changeBetween(from, to));
    }
    const place = [nameOf(to.assignee_id) ?? 'Unassigned', to.due_at && siteTime(to.due_at, 'day')];
    const message = `${title}: ${isNewOrder ? 'order made for' : 'moved to'} ${place.filter(Boolean).join(', ')}.`;
    setMade((earlier) => [...earlier, { message, undo: () => send(changeBetween(to, from)) }]);
  }

  const last = made.at(-1);
  function undo() {
    setMade((earlier) => earlier.slice(0, -1));
    return last?.undo();
  }
  return { move, undo, lastMessage: last?.message };
}
