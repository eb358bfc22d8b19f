import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { toneColors, type Tone } from './badge';
import { Icon } from './icon';
import { Inline } from './layout';
import { Text } from './text';
import { useColors } from './theme';
import { radius } from './tokens';

/** A message across the screen. Its children are the buttons that deal with it. */
export function Banner({
  message,
  tone = 'neutral',
  children,
}: {
  message: string;
  tone?: Tone;
  children?: ReactNode;
}) {
  const { color, wash } = toneColors(tone);
  const look = { backgroundColor: useColors()[wash], borderRadius: radius.md };
  return (
    <Inline wrap role={tone === 'alarm' ? 'alert' : 'status'} pad="md" style={look}>
      <Icon shape={tone === 'neutral' ? Info : CircleAlert} color={color} />
      <Text style={{ flexGrow: 1, flexBasis: 200 }}>{message}</Text>
      {children}
    </Inline>
  );
}
