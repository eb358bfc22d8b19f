import type { Key } from '@icm/domain/round-run/typing';
import Delete from 'lucide-react-native/icons/delete';
import { memo, type SyntheticEvent } from 'react';
import { View } from 'react-native';
import { Button } from '../../../ui/button';
import { Icon } from '../../../ui/icon';
import { groupingMark } from '../../../ui/inputs/number-box';
import { MostTextScale } from '../../../ui/room';
import { Text } from '../../../ui/text';
import { themedStyles } from '../../../ui/theme';
import { radius, textScales, touch } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';
import type { Filling } from './use-filling';

// Never the locale's mark between thousands, so a number from the keypad has one meaning.
const decimalMark = groupingMark === '.' ? ',' : '.';

const rows: Key[][] = [
  ['7', '8', '9'],
  ['4', '5', '6'],
  ['1', '2', '3'],
  ['sign', '0', decimalMark],
];

const spoken: Partial<Record<Key, string>> = { sign: 'Minus', [decimalMark]: 'Decimal point' };

// In a browser, a key would otherwise take the focus from the number that it types into.
const leavesFocusAlone = { onMouseDown: (event: SyntheticEvent) => event.preventDefault() };

interface Props {
  actions: Filling['actions'];
  nextLabel: string;
}

const Keys = memo(function Keys({ actions: { press, next }, nextLabel }: Props) {
  const styles = useStyles();
  return (
    <View role="group" aria-label="Keypad" style={styles.row} {...leavesFocusAlone}>
      <View style={[styles.column, { flex: 3.15 }]}>
        {rows.map((keys, index) => (
          <View key={index} style={styles.row}>
            {keys.map((key) => (
              <Touchable
                key={key}
                aria-label={spoken[key]}
                onPress={() => press(key)}
                style={[styles.key, styles.fill]}
              >
                <Text variant="heading" style={styles.digit}>
                  {key === 'sign' ? '−' : key}
                </Text>
              </Touchable>
            ))}
          </View>
        ))}
      </View>
      <View style={[styles.column, styles.fill]}>
        <Touchable
          aria-label="Delete"
          onPress={() => press('delete')}
          onLongPress={() => press('clear')}
          style={styles.key}
        >
          <Icon shape={Delete} color="ink" size={24} />
        </Touchable>
        <Touchable onPress={next} style={[styles.key, styles.fill, styles.next]}>
          <Text variant="heading" color="onFill" align="center">
            {nextLabel}
          </Text>
        </Touchable>
      </View>
    </View>
  );
});

/** The large keypad while a number is being entered, and otherwise its Next key alone. */
export function Keypad({ filling, nextLabel = 'Next' }: { filling: Filling; nextLabel?: string }) {
  const { actions, wantsKeypad } = filling;
  if (!wantsKeypad) return <Button large kind="primary" label={nextLabel} onPress={actions.next} />;
  return (
    <MostTextScale value={textScales.bar}>
      <Keys actions={actions} nextLabel={nextLabel} />
    </MostTextScale>
  );
}

const gap = 6;

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', gap },
  column: { gap },
  fill: { flex: 1 },
  key: {
    minHeight: touch.round,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
    userSelect: 'none',
  },
  next: { backgroundColor: colors.action, borderColor: colors.action },
  digit: { fontSize: 24, lineHeight: 30 },
}));
