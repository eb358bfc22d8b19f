import type { Round } from '@icm/domain/rounds/round';
import { isFinished, isOverdue, todayFilter } from '@icm/domain/rounds/timing';
import { isFreeFor } from '@icm/domain/rounds/transitions';
import { counted } from '@icm/domain/text/count';
import { addresses } from '../../navigation/addresses';
import { useGo } from '../../navigation/go';
import { useMe, useTimezone } from '../../session/hooks';
import { DataList, type Column } from '../../ui/data-list';
import { EmptyState } from '../../ui/empty-state';
import { Inline, Stack } from '../../ui/layout';
import { useIsWide } from '../../ui/room';
import { optionsFrom, Segmented } from '../../ui/segmented';
import { TwoLines } from '../../ui/two-lines';
import { useUserName } from '../users/people';
import { useListedRounds, type ListedRound } from './hooks';
import { NoRounds } from './no-rounds';
import { RoundStatus, statusName, useDueWords } from './round-status';

const owners = { mine: 'Mine', all: 'All' };
const periods = { today: 'Today', overdue: 'Overdue', later: 'Later', done: 'Done' };

export interface RoundFilter {
  owner: keyof typeof owners;
  period: keyof typeof periods;
}

const whenEmpty = {
  today: <NoRounds />,
  later: <EmptyState title="No round is planned after today." />,
  overdue: <EmptyState title="Nothing is overdue." />,
  done: <EmptyState title="No round has been finished lately." />,
};

function useFiltered({ owner, period }: RoundFilter, now: number) {
  const me = useMe();
  const isToday = todayFilter(now, useTimezone());
  const tests: Record<typeof owner | typeof period, (round: Round, hasDraft: boolean) => boolean> =
    {
      all: () => true,
      mine: (round, hasDraft) =>
        hasDraft || isFreeFor(round, me.id) || round.submitted_by === me.id,
      today: (round, hasDraft) => hasDraft || isToday(round),
      overdue: (round) => isOverdue(round, now),
      later: (round) => Date.parse(round.due_at) > now && !isToday(round) && !isFinished(round),
      done: isFinished,
    };
  const shown = useListedRounds(
    (round, hasDraft) => tests[owner](round, hasDraft) && tests[period](round, hasDraft),
  );
  if (period === 'overdue' || period === 'done') return shown.reverse();
  // By evening the day's finished rounds would push those still to do off the screen.
  return shown.sort((a, b) => Number(isFinished(a)) - Number(isFinished(b)));
}

interface Props {
  filter: RoundFilter;
  onFilter: (filter: RoundFilter) => void;
  selectedId?: string;
}

export function RoundList({ filter, onFilter, selectedId }: Props) {
  const go = useGo();
  const nameOf = useUserName();
  const { now, due, when } = useDueWords();
  const person = (round: ListedRound) =>
    nameOf(round.submitted_by ?? round.assignee_id) ?? 'Unassigned';
  const status = (round: ListedRound) => <RoundStatus round={round} now={now} />;
  const stops = (round: ListedRound) => counted(round.stopCount, 'stop');

  const columns: Column<ListedRound>[] = [
    {
      title: 'Round',
      flex: 1.6,
      value: ({ name }) => name,
      cell: (round) => <TwoLines title={round.name} subtitle={stops(round)} />,
    },
    {
      title: 'Due',
      flex: 0.7,
      value: ({ due_at }) => Date.parse(due_at),
      cell: ({ due_at }) => when(due_at),
    },
    { title: 'Person', value: person },
    { title: 'Status', flex: 1.2, value: (round) => statusName(round, now), cell: status },
  ];

  const Filters = useIsWide() ? Inline : Stack;
  return (
    <>
      <Filters gap="sm">
        <Segmented
          label="Whose rounds"
          options={optionsFrom(owners)}
          value={filter.owner}
          onChange={(owner) => onFilter({ ...filter, owner })}
        />
        <Segmented
          label="Which rounds"
          options={optionsFrom(periods)}
          value={filter.period}
          onChange={(period) => onFilter({ ...filter, period })}
        />
      </Filters>
      <DataList
        items={useFiltered(filter, now)}
        columns={columns}
        row={(round) => ({
          title: round.name,
          subtitle: [due(round), filter.owner === 'all' ? person(round) : stops(round)],
          trailing: status(round),
        })}
        selectedId={selectedId}
        onPress={({ id }) => go.to(addresses.round(id))}
        empty={whenEmpty[filter.period]}
      />
    </>
  );
}
