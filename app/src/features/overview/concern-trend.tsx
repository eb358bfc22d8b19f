import type { Alert } from '@icm/domain/alerts/alert';
import type { Concern } from '@icm/domain/overview/condition';
import { points, type Point } from '@icm/domain/points/point';
import { addresses } from '../../navigation/addresses';
import { useGo } from '../../navigation/go';
import { useRecord } from '../../store/hooks';
import { Button } from '../../ui/button';
import { Inline } from '../../ui/layout';
import { Heading, Hint } from '../../ui/text';
import { AlertActions } from '../alerts/alert-actions';
import { useCause } from '../alerts/alert-summary';
import { AlertTrend } from '../alerts/alert-trend';
import { TrendCard } from '../trends/trend-card';

const chartHeight = 340;

export const addressOfConcern = ({ alert, asset }: Concern) =>
  alert ? addresses.alert(alert.id) : addresses.asset(asset.id);

const Cause = (props: { alert: Alert; point: Point }) => (
  <Hint numberOfLines={3}>{useCause(props)}</Hint>
);

export function ConcernTrend({ concern }: { concern: Concern }) {
  const [go, point] = [useGo(), useRecord(points, concern.pointId)];
  if (!point) return null;
  const { alert, asset } = concern;
  const card = {
    point,
    height: chartHeight,
    heading: (
      <>
        <Heading>{`${asset.name} · ${point.name}`}</Heading>
        {alert ? <Cause alert={alert} point={point} /> : <Hint>No recent readings.</Hint>}
      </>
    ),
    children: (
      <Inline wrap justify="space-between">
        <Button kind="quiet" label="Details" onPress={() => go.to(addressOfConcern(concern))} />
        {alert && <AlertActions alert={alert} />}
      </Inline>
    ),
  };
  return alert ? (
    <AlertTrend alert={alert} {...card} />
  ) : (
    <TrendCard initialRange="30 d" {...card} />
  );
}
