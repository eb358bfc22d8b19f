import { isOpen } from '@icm/domain/alerts/status';
import type { Concern } from '@icm/domain/overview/condition';
import { points } from '@icm/domain/points/point';
import { formatDuration } from '@icm/domain/time/durations';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNow, useUnits } from '../../session/hooks';
import { useRecord } from '../../store/hooks';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { RowCard } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Icon } from '../../ui/icon';
import { Inline, Stack } from '../../ui/layout';
import { Row, RowFrame } from '../../ui/row';
import { Heading, Hint, Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { TwoLines } from '../../ui/two-lines';
import { ageOf, AlertSparkline, useAlertRow } from '../alerts/alert-row';
import { useLatest } from '../readings/latest';
import { conditionLooks } from './condition-marks';

const shown = { least: 3, mostAlerts: 6, more: 20 };
const sparklineWidth = 72;

function Cells({ concern: { asset, alert, pointId } }: { concern: Concern }) {
  const [point, latest] = [useRecord(points, pointId), useLatest(pointId)];
  const [now, unitOf] = [useNow(), useUnits()];
  const hasValue = point && latest && alert && alert.kind !== 'stale';
  return (
    <>
      <Inline gap="xs" style={styles.condition}>
        <Badge {...conditionLooks[alert?.severity ?? 'no_data']} />
      </Inline>
      <View style={styles.asset}>
        <TwoLines title={asset.name} subtitle={alert ? point?.name : 'No recent readings'} />
      </View>
      <View style={styles.trend}>
        {alert && <AlertSparkline alert={alert} width={sparklineWidth} />}
      </View>
      <Text variant="strong" tabular style={styles.latest}>
        {hasValue ? unitOf(point.unit).format(latest.value) : '—'}
      </Text>
      <Stack gap="none" align="flex-end" style={styles.age}>
        <Hint tabular>{alert ? ageOf(alert, now) : latest && formatDuration(now - latest.at)}</Hint>
        {alert && !isOpen(alert) && (
          <View accessible role="img" aria-label="Acknowledged">
            <Icon shape={Check} size={14} />
          </View>
        )}
      </Stack>
    </>
  );
}

function ColumnTitles() {
  const titles = {
    condition: 'Condition',
    asset: 'Asset',
    trend: '7 days',
    latest: 'Latest',
    age: 'For',
  };
  return (
    <Inline gap="sm" aria-hidden>
      {(Object.keys(titles) as (keyof typeof titles)[]).map((column) => (
        <Text
          key={column}
          variant="label"
          color="muted"
          align={column === 'age' ? 'right' : undefined}
          style={styles[column]}
        >
          {titles[column]}
        </Text>
      ))}
    </Inline>
  );
}

interface Props {
  concerns: Concern[];
  isTable: boolean;
  selectedId?: string;
  onPress: (concern: Concern) => void;
}

export function ConcernList({ concerns, isTable, selectedId, onPress }: Props) {
  const [extra, setExtra] = useState(0);
  const alertCount = concerns.slice(0, shown.mostAlerts).filter(({ alert }) => alert).length;
  const wanted = Math.max(shown.least, alertCount) + extra;
  // One last row takes no more room than the button that would show it.
  const most = concerns.length === wanted + 1 ? concerns.length : wanted;
  const alertRow = useAlertRow();

  function rowOf(concern: Concern) {
    const { id, alert, asset } = concern;
    const frame = { isSelected: id === selectedId, onPress: () => onPress(concern) };
    if (isTable) {
      return (
        <RowFrame key={id} {...frame} style={{ gap: space.sm }}>
          <Cells concern={concern} />
        </RowFrame>
      );
    }
    const { label, icon } = conditionLooks.no_data;
    const noData = { title: asset.name, subtitle: label, leading: <Icon shape={icon} size={18} /> };
    return <Row key={id} {...(alert ? alertRow(alert) : noData)} {...frame} />;
  }

  return (
    <RowCard>
      <Stack gap="sm" style={styles.heading}>
        <Heading>Needs attention</Heading>
        {isTable && concerns.length > 0 && <ColumnTitles />}
      </Stack>
      {concerns.slice(0, most).map(rowOf)}
      {concerns.length > most && (
        <Button
          kind="quiet"
          label={`Show more (${concerns.length - most})`}
          onPress={() => setExtra(extra + shown.more)}
        />
      )}
      {concerns.length === 0 && (
        <EmptyState
          title="Nothing needs attention."
          hint="Active alerts appear here, and so do assets with no recent readings."
        />
      )}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.sm },
  condition: { width: 128 },
  asset: { flex: 1 },
  trend: { width: sparklineWidth },
  latest: { width: 88, textAlign: 'right' },
  age: { width: 50 },
});
