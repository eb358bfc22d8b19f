import { groupBy } from '@icm/domain/lists/group-by';
import { programs } from '@icm/domain/programs/program';
import { rounds } from '@icm/domain/rounds/round';
import {
  comingEntries,
  orderEntries,
  roundEntries,
  type Entry,
  type Week,
} from '@icm/domain/schedule/week';
import { minute } from '@icm/domain/time/durations';
import { workOrders } from '@icm/domain/work-orders/work-order';
import { useMemo } from 'react';
import { useNow } from '../../session/hooks';
import { useRecords, useRecordsWhere } from '../../store/hooks';
import { useStandings } from '../programs/standing';
import { useToday, useUnfinishedOrders } from '../work-orders/orders';

export const shownNames = { all: 'All', work: 'Work', rounds: 'Rounds' };
export type Shown = keyof typeof shownNames;

type Spot = Pick<Entry, 'assignee_id' | 'date'>;
const keyOf = ({ assignee_id, date }: Spot) => (date ? `${date} ${assignee_id}` : null);

const byDueTime = ({ due_at: a }: Entry, { due_at: b }: Entry) =>
  a === b ? 0 : (a ?? '') < (b ?? '') ? -1 : 1;

export function useEntries(week: Week, shown: Shown) {
  const [now, today] = [useNow(minute), useToday()];
  const [unfinished, done] = [useUnfinishedOrders(), useRecordsWhere(workOrders, 'status', 'done')];
  const [allRounds, standings] = [useRecords(rounds), useStandings(useRecords(programs))];

  return useMemo(() => {
    const entries = [
      ...orderEntries(week, unfinished, now),
      ...roundEntries(week, allRounds, now).sort(byDueTime),
      ...comingEntries(week, standings, unfinished, today),
      ...orderEntries(week, done, now),
    ]
      .filter(({ kind }) => shown === 'all' || (shown === 'rounds') === (kind === 'round'))
      // A full cell shows only its first few, which should be the ones still to do.
      .sort((a, b) => Number(a.state === 'finished') - Number(b.state === 'finished'));
    const cells = groupBy(entries, keyOf);
    return {
      all: entries,
      at: (spot: Spot) => cells.get(keyOf(spot)) ?? [],
      withoutDay: cells.get(null) ?? [],
    };
  }, [week, shown, now, today, unfinished, done, allRounds, standings]);
}
export type Entries = ReturnType<typeof useEntries>;
