import { waitingFor } from '@icm/domain/handover/rules';
import { describeSummary } from '@icm/domain/handover/summary';
import { formatAge } from '@icm/domain/time/durations';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useGo } from '../../navigation/go';
import { useMe, useNow } from '../../session/hooks';
import { useStoreValue } from '../../store/hooks';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/row';
import { useWording } from '../review/use-wording';
import { FirstRows } from '../rounds/first-rows';
import { selectHandovers } from './passing';

export const handoverAddress = (id: string) => `/handovers/${id}`;

export function WaitingHandovers() {
  const [go, now, { nameOf }] = [useGo(), useNow(), useWording()];
  const waiting = waitingFor(useStoreValue(selectHandovers), useMe().id, now);
  return (
    <FirstRows title="Waiting to be accepted" items={waiting}>
      {({ id, author_id, created_at, summary }) => (
        <Row
          key={id}
          title={`Handover from ${nameOf(author_id)}`}
          subtitle={[describeSummary(summary), formatAge(created_at, now)]}
          leading={<Icon shape={ArrowLeftRight} color="action" size={18} />}
          onPress={() => go.to(handoverAddress(id))}
        />
      )}
    </FirstRows>
  );
}
