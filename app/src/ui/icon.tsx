import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import { useTextScale } from './room';
import { useColors } from './theme';
import { textScales, type ColorName } from './tokens';

/** Import each from `lucide-react-native/icons/<name>`. The package's index would bundle them all. */
export type IconShape = LucideIcon;

interface Props {
  shape: IconShape;
  color?: ColorName;
  size?: number;
  filled?: boolean;
}

export const Icon = memo(function Icon({
  shape: Shape,
  color = 'muted',
  size = 20,
  filled,
}: Props) {
  const paint = useColors()[color];
  const scale = Math.min(Math.max(1, useTextScale()), textScales.icon);
  return (
    <View aria-hidden>
      <Shape color={paint} fill={filled ? paint : 'none'} size={size * scale} />
    </View>
  );
});
