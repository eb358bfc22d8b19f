import { View } from 'react-native';
import { Card } from './card';
import { Inline, Stack } from './layout';
import { useTextScale } from './room';
import { Hint, Text } from './text';
import { Touchable } from './touchable';
import type { Action } from './use-action';

export type Fact = [label: string, value: string | number | null | undefined | false];

/** Labelled values in a grid. Those that are not set are left out. */
export function Facts({ facts }: { facts: Fact[] }) {
  const minWidth = 140 * useTextScale();
  return (
    <Inline wrap gap="md" align="flex-start">
      {facts
        .filter(([, value]) => value || value === 0)
        .map(([label, value], index) => (
          <View key={index} style={{ minWidth, maxWidth: '100%' }}>
            <Hint>{label}</Hint>
            <Text selectable>{value}</Text>
          </View>
        ))}
    </Inline>
  );
}

/** One headline figure in a card. */
export function Stat({
  label,
  value,
  hint,
  onPress,
}: {
  label: string;
  value: string;
  hint?: string;
  onPress?: Action;
}) {
  const content = (
    <Stack gap="none" pad="lg">
      <Hint>{label}</Hint>
      <Text variant="figure">{value}</Text>
      {hint !== undefined && <Hint>{hint}</Hint>}
    </Stack>
  );
  return (
    <Card pad="none" style={{ flexGrow: 1 }}>
      {onPress ? (
        <Touchable onPress={onPress} style={{ flexGrow: 1 }}>
          {content}
        </Touchable>
      ) : (
        content
      )}
    </Card>
  );
}
