import { createProgram, generateOrders } from '@icm/domain/programs/commands';
import { describeInterval } from '@icm/domain/programs/next-due';
import { programs } from '@icm/domain/programs/program';
import { counted } from '@icm/domain/text/count';
import { matcherFor } from '@icm/domain/text/search';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import { useDeferredValue, useState } from 'react';
import { addresses } from '../../navigation/addresses';
import { useGo, useParams } from '../../navigation/go';
import { SplitScreen } from '../../navigation/split-screen';
import { NotFound } from '../../navigation/unavailable';
import { useSession } from '../../session/context';
import { useCan, useSiteTime } from '../../session/hooks';
import { useRecord, useRecords } from '../../store/hooks';
import { Button } from '../../ui/button';
import { DataList, type Column } from '../../ui/data-list';
import { EmptyState } from '../../ui/empty-state';
import { SearchBox } from '../../ui/inputs/text-box';
import { Text } from '../../ui/text';
import { TwoLines } from '../../ui/two-lines';
import { ProgramDetail } from './program-detail';
import { newProgramAddress } from './program-form';
import { useStandings, programRow, type Standing } from './standing';

const noneYet = {
  title: 'No programs yet.',
  hint: 'A program makes a work order every so many days or run hours. Planners add them.',
};

function ProgramList({ selectedId }: { selectedId: string | undefined }) {
  const [go, siteTime] = [useGo(), useSiteTime()];
  const all = useStandings(useRecords(programs));
  const [search, setSearch] = useState('');
  const matches = matcherFor(useDeferredValue(search));

  const columns: Column<Standing>[] = [
    {
      title: 'Program',
      flex: 1.6,
      value: ({ title }) => title,
      cell: ({ title, asset }) => <TwoLines title={title} subtitle={asset?.name} />,
    },
    { title: 'Interval', flex: 1.3, value: describeInterval },
    {
      title: 'Last done',
      flex: 0.7,
      value: ({ last_done_at }) => last_done_at,
      cell: ({ last_done_at }) => siteTime(last_done_at, 'date'),
    },
    {
      title: 'Next',
      flex: 1.5,
      value: ({ daysAhead }) => daysAhead,
      cell: ({ next, isLate }) => <Text color={isLate ? 'warning' : 'ink'}>{next()}</Text>,
    },
  ];
  return (
    <>
      {all.length > 0 && <SearchBox label="Search programs" value={search} onChange={setSearch} />}
      <DataList
        items={all.filter(({ title, asset }) =>
          matches(`${title} ${asset?.name} ${asset?.tag}`.toLowerCase()),
        )}
        row={programRow}
        columns={selectedId ? undefined : columns}
        selectedId={selectedId}
        onPress={({ id }) => go.to(addresses.program(id))}
        empty={
          <EmptyState
            icon={Repeat}
            {...(all.length > 0 ? { title: 'Nothing matches.' } : noneYet)}
          />
        }
      />
    </>
  );
}

export function ProgramsScreen() {
  const go = useGo();
  const { api, platform } = useSession();
  const { id } = useParams();
  const selected = useRecord(programs, id);

  async function generate() {
    const { created } = await api.call(generateOrders, {});
    platform.toast({
      title: created > 0 ? `${counted(created, 'work order')} created` : 'No new work is due',
    });
  }

  const actions = useCan(createProgram) && (
    <>
      <Button label="Generate now" onPress={generate} />
      <Button
        kind="primary"
        label="New program"
        icon={Plus}
        onPress={() => go.to(newProgramAddress)}
      />
    </>
  );
  return (
    <SplitScreen
      title="Work"
      actions={actions}
      list={<ProgramList selectedId={id} />}
      detail={id && (selected ? <ProgramDetail key={id} program={selected} /> : <NotFound />)}
    />
  );
}
