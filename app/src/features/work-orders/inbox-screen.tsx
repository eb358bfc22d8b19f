import { counted } from '@icm/domain/text/count';
import { formatAge } from '@icm/domain/time/durations';
import Inbox from 'lucide-react-native/icons/inbox';
import { useGo, useParams } from '../../navigation/go';
import { SplitScreen } from '../../navigation/split-screen';
import { useNow } from '../../session/hooks';
import { DataList } from '../../ui/data-list';
import { EmptyState } from '../../ui/empty-state';
import { useUserName } from '../users/people';
import { OrderDetail } from './order-detail';
import { useOrderWords } from './order-row';
import { useInbox } from './orders';

export const inboxAddress = '/inbox/work-orders';

export function InboxScreen() {
  const [go, now, words, nameOf] = [useGo(), useNow(), useOrderWords(), useUserName()];
  const { id } = useParams();
  const requests = useInbox();
  const list = (
    <DataList
      items={requests}
      selectedId={id}
      onPress={(request) => go.to(`${inboxAddress}/${request.id}`)}
      row={(request) => ({
        ...words.row(request),
        subtitle: [
          words.assetName(request),
          nameOf(request.created_by),
          formatAge(request.created_at, now),
          request.photo_ids.length > 0 && counted(request.photo_ids.length, 'photo'),
        ],
      })}
      empty={
        <EmptyState
          icon={Inbox}
          title="No requests are waiting."
          hint="A reported problem waits here until you plan it or decline it."
        />
      }
    />
  );
  return (
    <SplitScreen
      title="Work"
      list={list}
      detail={id && <OrderDetail key={id} id={id} />}
      placeholder={requests.length > 0 ? 'Choose a request to plan or decline it.' : undefined}
    />
  );
}
