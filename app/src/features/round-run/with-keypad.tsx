import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsShort, useIsWide, useRoom } from '../../ui/room';
import { themedStyles } from '../../ui/theme';
import { space, widths } from '../../ui/tokens';

const leastRoomBeside = 560;

interface Props {
  keypad: ReactNode;
  /** Stands before the form, on a desk. */
  list?: ReactNode;
  children: ReactNode;
}

/** A form with its keypad below it, or beside it on a desk and on a phone held sideways. */
export function WithKeypad({ keypad, list, children }: Props) {
  const [styles, isWide, isShort, room] = [useStyles(), useIsWide(), useIsShort(), useRoom()];
  const isBeside = isWide || (isShort && room >= leastRoomBeside);
  return (
    <View style={[styles.whole, isBeside && styles.sideBySide]}>
      {isWide && list}
      <View style={[styles.form, isBeside && styles.narrow]}>{children}</View>
      <View style={isBeside ? styles.beside : Boolean(keypad) && styles.below}>{keypad}</View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  whole: { flex: 1 },
  sideBySide: { flexDirection: 'row', gap: space.lg, maxWidth: 1300 },
  form: { flex: 2 },
  narrow: { maxWidth: widths.form },
  beside: { flex: 1.1, minWidth: 250, maxWidth: 320, gap: space.lg },
  below: {
    marginHorizontal: -space.lg,
    paddingHorizontal: space.md,
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
}));
