import type { ReactNode } from 'react';
import { Section } from '../../ui/card';
import { Inline, Stack } from '../../ui/layout';
import { widths } from '../../ui/tokens';

const settingsColumn = { flexBasis: 400, flexGrow: 4, flexShrink: 1, maxWidth: widths.form };
const previewColumn = { flexBasis: 320, flexGrow: 1, flexShrink: 1, maxWidth: widths.dialog };

interface Props {
  title: string;
  preview: ReactNode;
  children: ReactNode;
}

/** Settings with their outcome beside them, or below them where there is no room. */
export const WithPreview = ({ title, preview, children }: Props) => (
  <Inline wrap gap="xl" align="flex-start">
    <Stack style={settingsColumn}>{children}</Stack>
    <Stack role="group" aria-label={title} style={previewColumn}>
      <Section title={title}>{preview}</Section>
    </Stack>
  </Inline>
);
