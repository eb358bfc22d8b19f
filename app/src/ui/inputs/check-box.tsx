import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { Icon } from '../icon';
import { Stack } from '../layout';
import { Hint, Text } from '../text';
import { radius, space, touch } from '../tokens';
import { Touchable } from '../touchable';
import { FieldError, type LabelProps } from './labelled';

const row = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: space.md,
  minHeight: touch.normal,
  borderRadius: radius.sm,
} as const;

export interface CheckBoxProps extends LabelProps {
  value: boolean | null | undefined;
  onChange: (isOn: boolean) => unknown;
  disabled?: boolean;
}

export function CheckBox({ label, hint, error, value, onChange, disabled }: CheckBoxProps) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={Boolean(value)}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={row}
    >
      <Icon shape={value ? SquareCheck : Square} color={value ? 'action' : 'muted'} size={26} />
      <Stack gap="none" style={{ flexShrink: 1 }}>
        <Text>{label}</Text>
        {error ? <FieldError message={error} /> : hint !== undefined && <Hint>{hint}</Hint>}
      </Stack>
    </Touchable>
  );
}
