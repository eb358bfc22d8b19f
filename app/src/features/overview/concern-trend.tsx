import type { Concern } from '@icm/domain/overview/condition';
import { points } from '@icm/domain/points/point';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { addresses } from '../../navigation/addresses';
import { useGo } from '../../navigation/go';
import { useRecord } from '../../store/hooks';
import { Icon } from '../../ui/icon';
import { Inline } from '../../ui/layout';
import { Hint, Text } from '../../ui/text';
import { radius, touch } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { AlertActions } from '../alerts/alert-actions';
import { Cause } from '../alerts/alert-summary';
import { AlertTrend } from '../alerts/alert-trend';
import { alertSummarySlot } from '../alerts/slots';
import { TrendCard } from '../trends/trend-card';

const chartHeight = 320;
const headingStyle = {
  minHeight: touch.normal,
  justifyContent: 'center',
  borderRadius: radius.sm,
} as const;

export const addressOfConcern = ({ alert, asset }: Concern) =>
  alert ? addresses.alert(alert.id) : addresses.asset(asset.id);

export function ConcernTrend({ concern }: { concern: Concern }) {
  const [go, point] = [useGo(), useRecord(points, concern.pointId)];
  if (!point) return null;
  const { alert, asset } = concern;
  const card = {
    point,
    height: chartHeight,
    heading: (
      <Touchable role="link" onPress={() => go.to(addressOfConcern(concern))} style={headingStyle}>
        <Inline gap="xs">
          <Text variant="heading">{`${asset.name} · ${point.name}`}</Text>
          <Icon shape={ChevronRight} color="action" />
        </Inline>
        {alert ? (
          <Cause alert={alert} point={point} variant="small" color="muted" />
        ) : (
          <Hint>No recent readings.</Hint>
        )}
      </Touchable>
    ),
    children: alert && (
      <>
        <alertSummarySlot.Fills alert={alert} />
        <Inline justify="flex-end">
          <AlertActions alert={alert} />
        </Inline>
      </>
    ),
  };
  return alert ? (
    <AlertTrend alert={alert} {...card} />
  ) : (
    <TrendCard initialRange="30 d" {...card} />
  );
}
