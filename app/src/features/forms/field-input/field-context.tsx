import type { AnswerValue } from '@icm/domain/forms/answer';
import type { StopField } from '@icm/domain/forms/resolve';
import type { Point } from '@icm/domain/points/point';
import { formatAge } from '@icm/domain/time/durations';
import type { DisplayUnit } from '@icm/domain/units/units';
import { useNow, useUnits } from '../../../session/hooks';
import { Hint } from '../../../ui/text';
import { describeLimits } from '../../points/describe-limits';

interface CaptionProps {
  field: StopField;
  carriedFrom?: string | null;
  unit: DisplayUnit;
}

export function FieldCaption({ carriedFrom }: CaptionProps) {
  const now = useNow();
  return carriedFrom && <Hint>Prefilled from {formatAge(carriedFrom, now)}</Hint>;
}

export function PointScale({ point }: { point: Point; value?: AnswerValue }) {
  return <Hint>{describeLimits(point, useUnits()(point.unit))}</Hint>;
}
