import { severityNames, type Alert } from '@icm/domain/alerts/alert';
import { getAlertTimeline, type AlertEvent } from '@icm/domain/alerts/timeline';
import type { DisplayUnit } from '@icm/domain/units/units';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useIsPending } from '../../navigation/pending-note';
import { useSession } from '../../session/context';
import { useSiteTime } from '../../session/hooks';
import { ServerData } from '../../session/server-data';
import { ConditionMark } from '../../ui/badge';
import { Card, Section } from '../../ui/card';
import { Icon, type IconShape } from '../../ui/icon';
import { Row } from '../../ui/row';
import { formatLimit } from '../points/describe-limits';
import { useUserName } from '../users/people';

/** Those with no icon show the severity that they brought. */
const kinds: Record<AlertEvent['type'], { title: string; icon?: IconShape }> = {
  raised: { title: 'Raised' },
  escalated: { title: 'Escalated' },
  acknowledged: { title: 'Acknowledged', icon: Check },
  acknowledged_earlier: { title: 'An earlier state was acknowledged', icon: Check },
  shelved: { title: 'Shelved', icon: BellOff },
  unshelved: { title: 'Shelving ended', icon: Bell },
  cleared: { title: 'Cleared', icon: CircleCheck },
};

function EventRow({ event, unit }: { event: AlertEvent; unit: DisplayUnit }) {
  const [siteTime, nameOf] = [useSiteTime(), useUserName()];
  const { title, icon } = kinds[event.type];
  const { at, user_id, severity, value, limit, until, note } = event;
  const brought = !icon && severity;
  return (
    <Row
      title={brought ? `${title}: ${severityNames[brought].toLowerCase()}` : title}
      leading={
        brought ? <ConditionMark condition={brought} /> : <Icon shape={icon ?? Bell} size={18} />
      }
      subtitle={[
        siteTime(at),
        nameOf(user_id),
        value !== null && unit.format(value),
        limit !== null && `limit ${formatLimit(limit, unit)}`,
        until && `until ${siteTime(until)}`,
        note,
      ]}
    />
  );
}

export function Timeline({
  alert: { id, updated_at, revision },
  unit,
}: {
  alert: Alert;
  unit: DisplayUnit;
}) {
  const { api } = useSession();
  // An acknowledgement of an earlier state adds an event, but leaves the alert as it was.
  const isPending = useIsPending(id);
  // Following the whole collection would ask again for every alert of a flood.
  const query = useQuery({
    queryKey: [getAlertTimeline.name, id, updated_at, revision, isPending],
    queryFn: () => api.call(getAlertTimeline, { id }),
    placeholderData: keepPreviousData,
  });
  return (
    <Section title="Timeline">
      <Card pad="none" gap="none">
        <ServerData query={query}>
          {({ events }) =>
            events.map((event, index) => <EventRow key={index} event={event} unit={unit} />)
          }
        </ServerData>
      </Card>
    </Section>
  );
}
