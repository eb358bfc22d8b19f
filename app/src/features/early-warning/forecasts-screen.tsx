import { criticalityNames } from '@icm/domain/assets/asset';
import { describeTimeLeft, forecasts, mostPressingFirst } from '@icm/domain/early-warning/forecast';
import { limitKinds } from '@icm/domain/points/limits';
import { formatAge, minute } from '@icm/domain/time/durations';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { addresses } from '../../navigation/addresses';
import { useGo } from '../../navigation/go';
import { Screen } from '../../navigation/screen';
import { useNow, useUnits } from '../../session/hooks';
import { useRecords } from '../../store/hooks';
import { DataList } from '../../ui/data-list';
import { EmptyState } from '../../ui/empty-state';
import { TwoLines } from '../../ui/two-lines';
import { usePointLookup } from '../points/point-picker';
import { Sparkline } from '../trends/sparkline';

function useApproaches() {
  const [lookUp, unitOf, now] = [usePointLookup(), useUnits(), useNow(minute)];
  return useRecords(forecasts)
    .flatMap((forecast) => {
      const { point, asset } = lookUp(forecast.id);
      if (!point || !asset) return [];
      const unit = unitOf(point.unit);
      return {
        id: forecast.id,
        forecast,
        point,
        asset,
        criticality: asset.criticality,
        level: unit.format(forecast.level),
        age: formatAge(forecast.as_of, now),
        limit: `${limitKinds[forecast.limit_name].label} ${unit.format(forecast.limit)}`,
        timeLeft: describeTimeLeft(forecast, now),
      };
    })
    .sort(mostPressingFirst(now));
}

export function ForecastsScreen() {
  const go = useGo();
  return (
    <Screen scroll={false}>
      <DataList
        items={useApproaches()}
        row={({ asset, point, limit, timeLeft }) => ({
          title: `${asset.name} · ${point.name}`,
          subtitle: `${limit} ${timeLeft}`,
          trailing: <Sparkline point={point} />,
        })}
        columns={[
          {
            title: 'Point',
            flex: 1.4,
            value: ({ asset }) => asset.name,
            cell: ({ asset, point }) => <TwoLines title={asset.name} subtitle={point.name} />,
          },
          {
            title: 'Criticality',
            flex: 0.7,
            value: ({ criticality }) => criticality,
            cell: ({ criticality }) => criticalityNames[(criticality ?? 0) - 1],
          },
          {
            title: 'Level',
            flex: 1.4,
            value: ({ forecast }) => forecast.level,
            cell: ({ point, level, age }) => (
              <>
                <Sparkline point={point} />
                <TwoLines title={level} subtitle={age} />
              </>
            ),
          },
          { title: 'Limit', flex: 1.3, value: ({ limit }) => limit },
          {
            title: 'Gets there',
            flex: 1.4,
            value: ({ forecast }) => forecast.earliest_at,
            cell: ({ timeLeft }) => timeLeft,
          },
        ]}
        onPress={({ id }) => go.to(addresses.trend(id))}
        empty={
          <EmptyState
            icon={TrendingUp}
            title="No point has a reliable trend toward a limit."
            hint="A point with limits appears here once its sensor or round readings climb or fall steadily."
          />
        }
      />
    </Screen>
  );
}
