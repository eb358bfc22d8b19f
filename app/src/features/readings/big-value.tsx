import type { Point } from '@icm/domain/points/point';
import { useUnits } from '../../session/hooks';
import { Text } from '../../ui/text';
import type { ColorName } from '../../ui/tokens';
import { colorOfValue } from '../points/limit-zones';

interface Props {
  point: Point;
  value: number;
  /** By default, the limits decide. */
  color?: ColorName;
}

export function BigValue({ point, value, color = colorOfValue(value, point) }: Props) {
  const unit = useUnits()(point.unit);
  return (
    <Text variant="figure" color={color}>
      {unit.number(value)}
      <Text color="muted" style={{ letterSpacing: 0 }}>{` ${unit.symbol}`}</Text>
    </Text>
  );
}
