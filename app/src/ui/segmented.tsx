import { View } from 'react-native';
import { useIsCramped, useTextScale } from './room';
import { Text } from './text';
import { themedStyles } from './theme';
import { radius, space, touch } from './tokens';
import { Touchable } from './touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  hint?: string;
}

/** Options from a table of labels by value. */
export const optionsFrom = <Value extends string>(labels: Record<Value, string>): Option<Value>[] =>
  Object.entries<string>(labels).map(([value, label]) => ({ value: value as Value, label }));

interface Props<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => unknown;
}

/** A few choices side by side, of which one is on. They wrap where they do not fit. */
export function Segmented<Value>({ label, options, value, onChange }: Props<Value>) {
  const styles = useStyles();
  const scale = useTextScale();
  const tight = useIsCramped() && { paddingHorizontal: 6 * scale };
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isOn = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isOn}
            onPress={() => onChange(option.value)}
            style={[styles.segment, tight, isOn && styles.on]}
          >
            <Text
              variant="label"
              color={isOn ? 'action' : 'muted'}
              align="center"
              style={styles.text}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: '100%',
    backgroundColor: colors.sunken,
    borderRadius: radius.md,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: touch.normal,
    minWidth: touch.normal,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    borderWidth: 3,
    borderColor: colors.sunken,
  },
  on: { backgroundColor: colors.surface },
  text: { fontSize: 14 },
}));
