import type { FormField } from '@icm/domain/forms/field';
import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Inline } from '../../../ui/layout';
import { useTextScale } from '../../../ui/room';
import { Text } from '../../../ui/text';
import { space } from '../../../ui/tokens';
import { NumberInput } from './number-input';
import { Gauge, PastValues, SmallTrend } from './past-values';
import { PickInput } from './pick-input';

interface Props extends Pick<FormField, 'label' | 'kind'> {
  /** Null without a point. */
  symbol: string | null;
  onPress: () => void;
}

/** A field's name, with its number and gauge or its yes and no. */
export const FieldHead = memo(function FieldHead({ label, kind, symbol, onPress }: Props) {
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={onPress}>
      <View style={styles.top}>
        <View style={[styles.titles, { flexBasis: 120 * useTextScale() }]}>
          <Text variant="strong">{label}</Text>
          <PastValues />
        </View>
        {kind === 'number' && (
          <Inline gap="xs" align="baseline" style={styles.figure}>
            <NumberInput />
            {Boolean(symbol) && <Text color="muted">{symbol}</Text>}
          </Inline>
        )}
        {kind === 'checkbox' && <PickInput />}
      </View>
      {symbol !== null && (
        <Inline gap="md" align="flex-start">
          <View style={styles.gauge}>
            <Gauge />
          </View>
          <SmallTrend />
        </Inline>
      )}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  figure: { marginLeft: 'auto', maxWidth: '100%' },
  gauge: { flex: 1, marginBottom: -4 },
  titles: { flexGrow: 1, flexShrink: 1 },
});
