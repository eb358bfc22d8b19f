import type { Asset } from '@icm/domain/assets/asset';
import { breachOf } from '@icm/domain/points/limits';
import type { Point } from '@icm/domain/points/point';
import { listRecentReadings } from '@icm/domain/readings/commands';
import { latestValueOf, type PointRow } from '@icm/domain/readings/latest';
import type { Reading } from '@icm/domain/readings/reading';
import { toInstant } from '@icm/domain/time/durations';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useSession } from '../../session/context';
import { useSiteTime, useUnits } from '../../session/hooks';
import { useLiveLookup } from '../../store/live-hooks';
import { ConditionMark, conditions } from '../../ui/badge';
import { Button } from '../../ui/button';
import { RowCard, Section } from '../../ui/card';
import { Inline } from '../../ui/layout';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { usePointsOf } from '../points/point-picker';
import { useUserName } from '../users/people';
import { latestRowsOf } from './latest-rows';
import { sourceNames } from './latest-value';

const shownAtFirst = 5;

type Listed = Pick<Reading, 'point_id' | 'taken_at' | 'value' | 'source'> & Partial<Reading>;

/** With no connection: each point's newest reading, and its newest by hand. */
function knownOnDevice(rows: PointRow[]): Listed[] {
  const known = rows.flatMap((row) => {
    const { manual, ...newest } = latestValueOf(row);
    const earlier =
      manual && newest.source === 'sensor' ? [{ ...manual, source: 'manual' as const }] : [];
    return [newest, ...earlier].map((reading) => ({ ...reading, point_id: row[0] }));
  });
  return known
    .sort((a, b) => b.at - a.at)
    .map(({ at, ...reading }) => ({ ...reading, taken_at: toInstant(at) }));
}

function ReadingRow({ reading, point }: { reading: Listed; point: Point }) {
  const [siteTime, nameOf, unit] = [useSiteTime(), useUserName(), useUnits()(point.unit)];
  const { taken_at, taken_by, source, comment, value } = reading;
  const severity = breachOf(value, point)?.severity;
  return (
    <Row
      title={point.name}
      subtitle={[
        severity && conditions[severity].label,
        siteTime(taken_at),
        nameOf(taken_by) ?? sourceNames[source],
        comment,
      ]}
      trailing={
        <Inline>
          {severity && <ConditionMark condition={severity} size={13} />}
          <Text variant="strong" color={severity} tabular>
            {unit.format(value)}
          </Text>
        </Inline>
      }
    />
  );
}

export function RecentReadings({ asset }: { asset: Asset }) {
  const session = useSession();
  const [showsAll, setShowsAll] = useState(false);
  const [points, rowOf] = [usePointsOf(asset.id), useLiveLookup(latestRowsOf(session))];
  const latestRows = points.map(({ id }) => rowOf(id)).filter((row) => row !== undefined);
  const { data } = useQuery({
    // The latest values are in the key, so that a new one asks again.
    queryKey: [listRecentReadings.name, asset.id, latestRows],
    queryFn: () => session.api.call(listRecentReadings, { id: asset.id }),
    placeholderData: keepPreviousData,
    enabled: latestRows.length > 0,
    gcTime: 0,
  });

  const rows = (data?.items ?? knownOnDevice(latestRows)).flatMap((reading, index) => {
    const point = points.find(({ id }) => id === reading.point_id);
    return point ? [<ReadingRow key={index} reading={reading} point={point} />] : [];
  });
  if (rows.length === 0) return null;
  const shown = showsAll ? rows : rows.slice(0, shownAtFirst);
  return (
    <Section title="Recent readings">
      <RowCard>
        {shown}
        {shown.length < rows.length && (
          <Button kind="quiet" label="Show more readings" onPress={() => setShowsAll(true)} />
        )}
      </RowCard>
    </Section>
  );
}
