import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from './icon';
import { Inline, Stack } from './layout';
import { useIsCramped, useTextScale } from './room';
import { Hint, Text } from './text';
import { themedStyles } from './theme';
import { space, touch } from './tokens';
import { Touchable } from './touchable';
import type { Action } from './use-action';

export interface RowContent {
  title: string;
  /** Several parts are joined with dots, leaving out the empty ones. */
  subtitle?: string | (string | null | undefined | false)[];
  leading?: ReactNode;
  /** Must not hold a control if the row itself can be pressed. */
  trailing?: ReactNode;
}

interface FrameProps {
  onPress?: Action;
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function RowFrame({
  onPress,
  isSelected,
  style,
  children,
}: FrameProps & { children: ReactNode }) {
  const styles = useStyles();
  const look = [styles.row, isSelected && styles.selected, style];
  if (!onPress) return <View style={look}>{children}</View>;
  return (
    <Touchable onPress={onPress} aria-current={isSelected} style={look}>
      {children}
    </Touchable>
  );
}

/** Where less than this would be left for the title, what trails goes under it. */
const leastTitleWidth = 115;

export function Row({ title, subtitle, leading, trailing, ...frame }: RowContent & FrameProps) {
  const [isCramped, scale] = [useIsCramped(), useTextScale()];
  const details = [subtitle].flat().filter(Boolean).join(' · ');
  const titles = (
    <>
      <Text variant="strong">{title}</Text>
      {details !== '' && <Hint>{details}</Hint>}
    </>
  );
  if (isCramped && trailing)
    return (
      <RowFrame {...frame}>
        {leading}
        <Inline wrap grow>
          <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: leastTitleWidth * scale }}>
            {titles}
          </View>
          {trailing}
        </Inline>
      </RowFrame>
    );
  return (
    <RowFrame {...frame}>
      {leading}
      <Stack gap="none" grow>
        {titles}
      </Stack>
      {trailing ?? (frame.onPress && <Icon shape={ChevronRight} />)}
    </RowFrame>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: touch.round,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm + 2,
  },
  selected: { backgroundColor: colors.actionWash },
}));
