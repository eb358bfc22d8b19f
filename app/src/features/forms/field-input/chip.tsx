import { Text } from '../../../ui/text';
import { themedStyles } from '../../../ui/theme';
import { radius, touch } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';

interface Props {
  role: 'radio' | 'checkbox';
  label: string;
  isOn: boolean;
  onPress: () => void;
}

/** An answer that takes one tap of a glove. */
export function Chip({ role, label, isOn, onPress }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={isOn}
      onPress={onPress}
      style={[styles.chip, isOn && styles.on]}
    >
      <Text
        variant={role === 'radio' ? 'strong' : 'label'}
        color={isOn ? 'onFill' : 'action'}
        align="center"
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  chip: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: touch.round,
    minWidth: 68,
    maxWidth: '100%',
    paddingHorizontal: 10,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.line,
  },
  on: { backgroundColor: colors.action, borderColor: colors.action },
}));
