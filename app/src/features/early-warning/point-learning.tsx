import { parameters } from '@icm/domain/early-warning/parameters';
import type { PointProgress } from '@icm/domain/early-warning/progress';
import type { Point } from '@icm/domain/points/point';
import { counted } from '@icm/domain/text/count';
import { useSiteTime, useUnits } from '../../session/hooks';
import { Card, Section } from '../../ui/card';
import { Stack } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress';
import { Hint } from '../../ui/text';
import { TimeToLimit } from './time-to-limit';
import { useLearnablePoints, useLearning } from './use-learning';

export function PointLearning({ point, progress }: { point: Point; progress?: PointProgress }) {
  const [unit, siteTime] = [useUnits()(point.unit), useSiteTime()];
  if (!progress) return <Hint>Waiting for readings to learn from.</Hint>;

  const { band, readings, learned_from, learned_until } = progress;
  const from = siteTime(learned_from, 'dayAndMonth');
  if (band) {
    const range = `${unit.number(band.low)} to ${unit.format(band.high)}`;
    return (
      <Hint>{`Normal is ${range} · learned ${from} to ${siteTime(learned_until, 'date')}`}</Hint>
    );
  }
  const needed = parameters.learningReadings;
  const count =
    readings < needed ? `${readings} of ${needed} readings` : counted(readings, 'reading');
  return (
    <Stack gap="xs">
      <Hint>{`Learning, ${Math.floor(100 * progress.progress)}% · ${count} since ${from}`}</Hint>
      <ProgressBar label={`Learning ${point.name}`} fraction={progress.progress} />
    </Stack>
  );
}

export function PointOutlook({ point }: { point: Point }) {
  const { query, progressOf } = useLearning(point.asset_id);
  if (!useLearnablePoints(point.asset_id).some(({ id }) => id === point.id)) return null;
  return (
    <Section title="Outlook">
      <Card gap="sm">
        <TimeToLimit point={point} />
        {query.data && <PointLearning point={point} progress={progressOf(point.id)} />}
      </Card>
    </Section>
  );
}
