import type { ReactNode } from 'react';
import { ScrollView, type ViewStyle } from 'react-native';
import { Section } from '../../ui/card';
import { Inline, Stack } from '../../ui/layout';
import { useIsWide } from '../../ui/room';
import { space, widths } from '../../ui/tokens';

const Pane = ({ style, children }: { style: ViewStyle; children: ReactNode }) => (
  <Stack style={style}>
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ gap: space.md }}
    >
      {children}
    </ScrollView>
  </Stack>
);

interface Props {
  title: string;
  preview: ReactNode;
  children: ReactNode;
}

/**
 * Settings with their outcome below them on a phone, and always in view beside them on a desk.
 * It scrolls by itself, so give its screen `scroll={false}`.
 */
export function WithPreview({ title, preview, children }: Props) {
  const isWide = useIsWide();
  const outcome = (
    <Stack role="group" aria-label={title}>
      <Section title={title}>{preview}</Section>
    </Stack>
  );
  return (
    <Inline grow gap="xl" align="stretch">
      <Pane style={{ flex: 3, maxWidth: widths.form }}>
        {children}
        {!isWide && outcome}
      </Pane>
      {isWide && <Pane style={{ flex: 2, maxWidth: widths.dialog }}>{outcome}</Pane>}
    </Inline>
  );
}
