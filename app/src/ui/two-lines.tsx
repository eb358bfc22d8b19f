import { View } from 'react-native';
import { Hint, Text } from './text';

/** A name with a supporting line, for a table's cell. */
export function TwoLines({ title, subtitle }: { title: string; subtitle?: string | null }) {
  return (
    <View style={{ flexShrink: 1 }}>
      <Text variant="strong">{title}</Text>
      {Boolean(subtitle) && <Hint>{subtitle}</Hint>}
    </View>
  );
}
