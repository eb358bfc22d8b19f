import type { ReactNode } from 'react';
import { Icon, type IconShape } from './icon';
import { Inline, Stack } from './layout';
import { Text } from './text';

interface Props {
  icon?: IconShape;
  title: string;
  /** What to do next. */
  hint?: string;
  /** The buttons for doing it. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, children }: Props) {
  return (
    <Stack align="center" pad="lg">
      {icon && <Icon shape={icon} size={28} />}
      <Stack gap="xs" style={{ maxWidth: 420 }}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        {hint !== undefined && (
          <Text color="muted" align="center">
            {hint}
          </Text>
        )}
      </Stack>
      {children && (
        <Inline wrap justify="center">
          {children}
        </Inline>
      )}
    </Stack>
  );
}
