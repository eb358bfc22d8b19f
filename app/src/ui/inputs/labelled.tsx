import type { ReactNode } from 'react';
import { Stack } from '../layout';
import { Hint, Text } from '../text';
import { themedStyles } from '../theme';
import { fonts, radius, space, touch } from '../tokens';

export interface LabelProps {
  label: string;
  hint?: string;
  error?: string;
}

/** What every input takes, so that a form can bind any of them. */
export interface InputProps<Value> extends LabelProps {
  value: Value | null | undefined;
  onChange: (value: Value) => unknown;
}

export function Labelled({ label, hint, error, children }: LabelProps & { children: ReactNode }) {
  return (
    <Stack gap="xs">
      <Text variant="label">{label}</Text>
      {children}
      {error ? <FieldError message={error} /> : hint !== undefined && <Hint>{hint}</Hint>}
    </Stack>
  );
}

export const FieldError = ({ message }: { message: string }) => (
  <Text role="alert" variant="label" color="alarm">
    {message}
  </Text>
);

export const useBoxStyles = themedStyles((colors) => ({
  box: {
    minHeight: touch.normal,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: colors.edge,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  // Safari zooms in on a field whose text is under 16 px.
  text: { fontFamily: fonts.regular, fontSize: 16, color: colors.ink },
  invalid: { borderColor: colors.alarm, borderWidth: 2 },
}));
