import type { Alert } from '@icm/domain/alerts/alert';
import { isActive } from '@icm/domain/alerts/status';
import { acceptAsNormal } from '@icm/domain/early-warning/commands';
import { describeDistance, explainFinding } from '@icm/domain/early-warning/explanation';
import { findingOf, outcomeNotes, type Finding } from '@icm/domain/early-warning/finding';
import { points } from '@icm/domain/points/point';
import type { StyleProp, ViewStyle } from 'react-native';
import { addresses } from '../../navigation/addresses';
import { useGo } from '../../navigation/go';
import { useSession } from '../../session/context';
import { useCan, useTimezone, useUnits } from '../../session/hooks';
import { useLookup, useRecord } from '../../store/hooks';
import { Button } from '../../ui/button';
import { RowCard, Section } from '../../ui/card';
import { useConfirm } from '../../ui/confirm';
import { Stack } from '../../ui/layout';
import { Row } from '../../ui/row';
import { Hint, Text } from '../../ui/text';
import { useLatest } from '../readings/latest';
import { Sparkline } from '../trends/sparkline';
import { TimeToLimit } from './time-to-limit';

type Deviation = Finding['points'][number];

/**
 * The detector's level is smoothed, so it lags the latest value that is shown beside these words.
 * They speak of that value while it bears the warning out, and otherwise of the peak.
 */
function asOfNow(deviation: Deviation, alert: Alert, latest = deviation.level): Deviation {
  const { level, normal, settled } = deviation;
  const bearsOut = Math.sign(latest - normal) === Math.sign(level - normal);
  return { ...deviation, level: latest, settled: settled || !isActive(alert) || !bearsOut };
}

export function Explanation({ alert }: { alert: Alert }) {
  const [point, unitOf, timezone] = [useRecord(points, alert.point_id), useUnits(), useTimezone()];
  const [finding, latest] = [findingOf(alert), useLatest(alert.point_id)];
  const leader = finding?.points[0];
  if (!point || !leader) return null;
  const wording = { name: point.name, unit: unitOf(point.unit), timezone };
  return (
    <Stack gap="xs">
      <Text>{explainFinding(asOfNow(leader, alert, latest?.value), finding, wording)}</Text>
      {isActive(alert) && <TimeToLimit point={point} />}
      {finding.outcome && <Hint>{outcomeNotes[finding.outcome]}</Hint>}
    </Stack>
  );
}

function OtherPoint({ alert, deviation }: { alert: Alert; deviation: Deviation }) {
  const [go, unitOf] = [useGo(), useUnits()];
  const [point, latest] = [useRecord(points, deviation.point_id), useLatest(deviation.point_id)];
  if (!point) return null;
  const { level, peak, normal, settled } = asOfNow(deviation, alert, latest?.value);
  const distance = describeDistance(settled ? peak : level, normal, unitOf(point.unit));
  return (
    <Row
      title={point.name}
      subtitle={`${settled ? 'Was up to ' : ''}${distance} normal`}
      trailing={<Sparkline point={point} />}
      onPress={() => go.to(addresses.trend(point.id))}
    />
  );
}

export function OtherPoints({ alert }: { alert: Alert }) {
  const others = findingOf(alert)?.points.slice(1) ?? [];
  if (others.length === 0) return null;
  return (
    <Section title="Also unusual">
      <RowCard>
        {others.map((deviation) => (
          <OtherPoint key={deviation.point_id} alert={alert} deviation={deviation} />
        ))}
      </RowCard>
    </Section>
  );
}

export function NormalNowButton({ alert, style }: { alert: Alert; style?: StyleProp<ViewStyle> }) {
  const [{ commands }, confirm, pointOf] = [useSession(), useConfirm(), useLookup(points)];
  const finding = findingOf(alert);
  if (!useCan(acceptAsNormal) || !finding || !isActive(alert)) return null;

  const names = finding.points.flatMap(({ point_id }) => pointOf(point_id)?.name ?? []).join(', ');
  async function accept() {
    const isAgreed = await confirm({
      title: 'Is this normal now?',
      message: [
        `This ends the warning, and a new normal is learned for: ${names}.`,
        'That takes 48 hours and 30 readings. Until then only their limits guard them.',
      ],
      confirmLabel: 'Learn the new normal',
    });
    if (isAgreed) await commands.queue(acceptAsNormal, { id: alert.id }, `Normal now: ${names}`);
  }
  return <Button label="This is normal now" style={style} onPress={accept} />;
}
