import type { Asset } from '@icm/domain/assets/asset';
import { setBaseline } from '@icm/domain/early-warning/commands';
import { counted } from '@icm/domain/text/count';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { addresses } from '../../navigation/addresses';
import { useGo } from '../../navigation/go';
import { useCan } from '../../session/hooks';
import { ServerData } from '../../session/server-data';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { RowCard, Section } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Stack } from '../../ui/layout';
import { Row, RowFrame } from '../../ui/row';
import { Text } from '../../ui/text';
import { PointLearning } from './point-learning';
import { useLearnablePoints, useLearning } from './use-learning';

function LearningOfPoints({ asset }: { asset: Asset }) {
  const points = useLearnablePoints(asset.id);
  const { query, progressOf } = useLearning(asset.id);
  const [isOpen, setOpen] = useState(false);
  const watched = points.filter(({ id }) => progressOf(id)?.band).length;
  const furthest = Math.max(...points.map(({ id }) => progressOf(id)?.progress ?? 0));

  return (
    <ServerData query={query}>
      {({ running, catching_up, points: begun }) => (
        <>
          {running === false && !catching_up && (
            <Banner message="The machine is stopped, so early warning is paused." />
          )}
          <RowCard>
            <Row
              title={
                watched > 0
                  ? `Watching ${watched} of ${counted(points.length, 'point')}`
                  : `Learning what is normal, ${Math.floor(100 * furthest)}%`
              }
              subtitle={[
                catching_up && begun.length === 0 && 'Reading the history',
                watched < points.length && 'Limits apply while a point learns',
              ]}
              trailing={<Icon shape={isOpen ? ChevronUp : ChevronDown} />}
              onPress={() => setOpen(!isOpen)}
            />
            {isOpen &&
              points.map((point) => (
                <RowFrame key={point.id}>
                  <Stack gap="none" grow>
                    <Text>{point.name}</Text>
                    <PointLearning point={point} progress={progressOf(point.id)} />
                  </Stack>
                </RowFrame>
              ))}
          </RowCard>
        </>
      )}
    </ServerData>
  );
}

export function AssetLearning({ asset }: { asset: Asset }) {
  const [go, canAdjust] = [useGo(), useCan(setBaseline)];
  if (useLearnablePoints(asset.id).length === 0) return null;
  const adjust = canAdjust && (
    <Button
      kind="quiet"
      label="Adjust learning"
      icon={SlidersHorizontal}
      onPress={() => go.to(`${addresses.asset(asset.id)}/baseline`)}
    />
  );
  return (
    <Section title="Normal running" action={adjust}>
      <LearningOfPoints asset={asset} />
    </Section>
  );
}
