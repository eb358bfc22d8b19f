import { getHandoverHistory } from '@icm/domain/handover/commands';
import type { Handover } from '@icm/domain/handover/handover';
import { describeSummary } from '@icm/domain/handover/summary';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Clock from 'lucide-react-native/icons/clock';
import { useGo, useParams } from '../../navigation/go';
import { SplitScreen } from '../../navigation/split-screen';
import { useSiteTime } from '../../session/hooks';
import { useServerPages } from '../../session/server-pages';
import { useStoreValue } from '../../store/hooks';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { DataList } from '../../ui/data-list';
import { EmptyState } from '../../ui/empty-state';
import type { RowContent } from '../../ui/row';
import { Hint } from '../../ui/text';
import { useWording } from '../review/use-wording';
import { HandoverDetail } from './handover-detail';
import { mergedById, selectHandovers } from './passing';
import { handoverAddress } from './waiting';

export const shiftAddress = '/handover';

function HandoverList({ selectedId }: { selectedId?: string }) {
  const [go, { nameOf }, siteTime] = [useGo(), useWording(), useSiteTime()];
  const older = useServerPages(getHandoverHistory, { limit: 30 });
  const all = mergedById(older.data ?? [], useStoreValue(selectHandovers));

  function row({ author_id, acceptances, created_at, summary }: Handover): RowContent {
    const takers = acceptances.map(({ user_id }) => nameOf(user_id)).join(', ');
    return {
      title: takers ? `${nameOf(author_id)} to ${takers}` : nameOf(author_id),
      subtitle: [siteTime(created_at, 'dateAndTime'), describeSummary(summary)],
      trailing: takers ? undefined : <Badge label="Not accepted" icon={Clock} />,
    };
  }

  return (
    <>
      <DataList
        items={all}
        row={row}
        selectedId={selectedId}
        onPress={({ id }) => go.to(handoverAddress(id))}
        footer={
          older.loadMore && <Button kind="quiet" label="Show older" onPress={older.loadMore} />
        }
        empty={
          <EmptyState
            icon={ArrowLeftRight}
            title="No handovers to show."
            hint="Each one is kept here as it was handed over."
          >
            <Button label="See this shift" onPress={() => go.toPage(shiftAddress)} />
          </EmptyState>
        }
      />
      {older.error && <Hint>Handovers from more than a week ago need a connection.</Hint>}
    </>
  );
}

export function HistoryScreen() {
  const { id } = useParams();
  return (
    <SplitScreen
      title="Handover"
      list={<HandoverList selectedId={id} />}
      detail={id && <HandoverDetail key={id} id={id} />}
      placeholder="Choose a handover to see what was handed over."
    />
  );
}
