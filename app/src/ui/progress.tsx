import { memo } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useColors } from './theme';
import { radius, space } from './tokens';

export const Loading = () => (
  <ActivityIndicator aria-label="Loading" color={useColors().muted} style={{ padding: space.xl }} />
);

export const ProgressBar = memo(function ProgressBar({
  label,
  fraction,
}: {
  label: string;
  fraction: number;
}) {
  const colors = useColors();
  const percent = Math.round(100 * Math.min(1, Math.max(0, fraction || 0)));
  const bar = { height: 6, borderRadius: radius.full };
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      style={[bar, { backgroundColor: colors.line }]}
    >
      <View style={[bar, { width: `${percent}%`, backgroundColor: colors.ink }]} />
    </View>
  );
});
