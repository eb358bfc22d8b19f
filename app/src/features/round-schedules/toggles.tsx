import { View } from 'react-native';
import { useTextScale } from '../../ui/room';
import type { Option } from '../../ui/segmented';
import { Text } from '../../ui/text';
import { themedStyles } from '../../ui/theme';
import { radius, space, touch } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

interface Props<Value> {
  label: string;
  options: readonly Option<Value>[];
  chosen: readonly Value[];
  /** Decides where the rows break. */
  minWidth: number;
  onToggle: (value: Value) => void;
}

/** A grid of short options, of which several can be on. */
export function Toggles<Value>({ label, options, chosen, minWidth, onToggle }: Props<Value>) {
  const [styles, scale] = [useStyles(), useTextScale()];
  return (
    <View role="group" aria-label={label} style={styles.grid}>
      {options.map((option) => {
        const isOn = chosen.includes(option.value);
        return (
          <Touchable
            key={option.label}
            role="checkbox"
            aria-checked={isOn}
            onPress={() => onToggle(option.value)}
            style={[styles.toggle, { minWidth: minWidth * scale }, isOn && styles.on]}
          >
            <Text variant="label" color={isOn ? 'onFill' : 'ink'} tabular>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  toggle: {
    minHeight: touch.normal,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    backgroundColor: colors.sunken,
  },
  on: { backgroundColor: colors.action },
}));
