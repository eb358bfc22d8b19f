import type { Asset } from '@icm/domain/assets/asset';
import { createPoint } from '@icm/domain/points/commands';
import type { Point } from '@icm/domain/points/point';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useGo } from '../../navigation/go';
import { useCan, useUnits } from '../../session/hooks';
import { Button, IconButton } from '../../ui/button';
import { Card, Section } from '../../ui/card';
import { Inline } from '../../ui/layout';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { TwoLines } from '../../ui/two-lines';
import { describeLimits } from './describe-limits';
import { usePointsOf } from './point-picker';
import { pointActionSlot, pointCardSlot } from './slots';

function PointCard({ point }: { point: Point }) {
  const go = useGo();
  const canEdit = useCan(createPoint);
  return (
    <Card gap="sm">
      <Inline justify="space-between">
        <TwoLines title={point.name} subtitle={describeLimits(point, useUnits()(point.unit))} />
        {canEdit && (
          <IconButton
            label={`Edit ${point.name}`}
            icon={Pencil}
            onPress={() => go.to(`/points/${point.id}/edit`)}
            style={{ margin: -space.sm }}
          />
        )}
      </Inline>
      <pointCardSlot.Fills point={point} />
      <Inline wrap>
        <pointActionSlot.Fills point={point} style={{ flexGrow: 1 }} />
      </Inline>
    </Card>
  );
}

export function AssetPoints({ asset }: { asset: Asset }) {
  const go = useGo();
  const points = usePointsOf(asset.id);
  const canAdd = useCan(createPoint) && !asset.deleted_at;
  if (points.length === 0 && !canAdd) return null;

  const add = canAdd && (
    <Button
      kind="quiet"
      label="Add point"
      icon={Plus}
      onPress={() => go.to(`/assets/${asset.id}/points/new`)}
    />
  );
  return (
    <Section title="Measurement points" action={add}>
      {points.map((point) => (
        <PointCard key={point.id} point={point} />
      ))}
      {points.length === 0 && (
        <Card>
          <Text color="muted">
            Add a point for each thing measured here, such as a pressure or a bearing temperature.
          </Text>
        </Card>
      )}
    </Section>
  );
}
