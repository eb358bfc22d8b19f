import type { Alert } from '@icm/domain/alerts/alert';
import { isActive } from '@icm/domain/alerts/status';
import { acceptAsNormal } from '@icm/domain/early-warning/commands';
import { describeDistance, explainFinding } from '@icm/domain/early-warning/explanation';
import { findingOf, outcomeNotes } from '@icm/domain/early-warning/finding';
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
import { Sparkline } from '../trends/sparkline';
import { TimeToLimit } from './time-to-limit';

export function Explanation({ alert }: { alert: Alert }) {
  const [point, unitOf, timezone] = [useRecord(points, alert.point_id), useUnits(), useTimezone()];
  const finding = findingOf(alert);
  const leader = finding?.points[0];
  if (!point || !leader) return null;
  const wording = { name: point.name, unit: unitOf(point.unit), timezone };
  const settled = leader.settled || !isActive(alert);
  return (
    <Stack gap="xs">
      <Text>{explainFinding({ ...leader, settled }, finding, wording)}</Text>
      {isActive(alert) && <TimeToLimit point={point} />}
      {finding.outcome && <Hint>{outcomeNotes[finding.outcome]}</Hint>}
    </Stack>
  );
}

export function OtherPoints({ alert }: { alert: Alert }) {
  const [go, pointOf, unitOf] = [useGo(), useLookup(points), useUnits()];
  const others = findingOf(alert)?.points.slice(1) ?? [];
  if (others.length === 0) return null;
  return (
    <Section title="Also unusual">
      <RowCard>
        {others.map(({ point_id, level, peak, normal, settled }) => {
          const point = pointOf(point_id);
          if (!point) return null;
          const isPast = settled || !isActive(alert);
          const distance = describeDistance(isPast ? peak : level, normal, unitOf(point.unit));
          return (
            <Row
              key={point_id}
              title={point.name}
              subtitle={`${isPast ? 'Was up to ' : ''}${distance} normal`}
              trailing={<Sparkline point={point} />}
              onPress={() => go.to(addresses.trend(point_id))}
            />
          );
        })}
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
