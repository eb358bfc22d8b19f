import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Diamond from 'lucide-react-native/icons/diamond';
import Octagon from 'lucide-react-native/icons/octagon';
import Triangle from 'lucide-react-native/icons/triangle';
import { memo } from 'react';
import { Icon, type IconShape } from './icon';
import { Inline } from './layout';
import { Text } from './text';
import { useColors } from './theme';
import { radius, space } from './tokens';

export type Tone = 'neutral' | 'alarm' | 'warning' | 'early' | 'stale';

export const toneColors = (tone: Tone) =>
  tone === 'neutral'
    ? ({ color: 'muted', wash: 'sunken' } as const)
    : ({ color: tone, wash: `${tone}Wash` } as const);

/** Each abnormal condition has its own shape and word, so none relies on colour alone. */
export const conditions = {
  alarm: { label: 'Alarm', tone: 'alarm', icon: Octagon, filled: true },
  warning: { label: 'Warning', tone: 'warning', icon: Triangle, filled: true },
  early_warning: { label: 'Early warning', tone: 'early', icon: Diamond, filled: true },
  stale: { label: 'Stale', tone: 'stale', icon: CircleDashed, filled: false },
} as const;
export type Condition = keyof typeof conditions;

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconShape;
  filled?: boolean;
}

const pill = {
  flexShrink: 1,
  minHeight: 26,
  borderRadius: radius.full,
  paddingHorizontal: 10,
  paddingVertical: space.xs,
  gap: 6,
};

export const Badge = memo(function Badge({ label, tone = 'neutral', icon, filled }: BadgeProps) {
  const { color, wash } = toneColors(tone);
  return (
    <Inline style={[pill, { backgroundColor: useColors()[wash] }]}>
      {icon && <Icon shape={icon} color={color} size={13} filled={filled} />}
      {label !== '' && (
        <Text variant="label" color={color}>
          {label}
        </Text>
      )}
    </Inline>
  );
});

export const ConditionBadge = ({ condition }: { condition: Condition }) => (
  <Badge {...conditions[condition]} />
);

/** The shape alone. Put the condition's word in the text beside it. */
export function ConditionMark({ condition, size = 18 }: { condition: Condition; size?: number }) {
  const { icon, tone, filled } = conditions[condition];
  return <Icon shape={icon} color={tone} filled={filled} size={size} />;
}
