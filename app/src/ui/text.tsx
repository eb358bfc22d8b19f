import { memo, useContext } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { MostTextScale } from './room';
import { useColors } from './theme';
import { textScales, textStyles, type ColorName } from './tokens';

export interface Props extends TextProps {
  variant?: keyof typeof textStyles;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Gives every digit one width, for numbers that change or stand in a column. */
  tabular?: boolean;
}

const styles = StyleSheet.create({
  ...textStyles,
  base: { flexShrink: 1 },
  tabular: { fontVariant: ['tabular-nums'] },
});

const mostScaleOf: Partial<Record<keyof typeof textStyles, number>> = textScales;

export const Text = memo(function Text({
  variant = 'body',
  color = 'ink',
  align,
  tabular,
  style,
  ...rest
}: Props) {
  const look = { color: useColors()[color], textAlign: align };
  const hasFigures = tabular ?? variant === 'figure';
  const mostScale = Math.min(useContext(MostTextScale), mostScaleOf[variant] ?? Infinity);
  return (
    <NativeText
      maxFontSizeMultiplier={mostScale}
      style={[styles.base, styles[variant], hasFigures && styles.tabular, look, style]}
      {...rest}
    />
  );
});

/** Small grey text that supports the line above it. */
export const Hint = (props: Props) => <Text variant="small" color="muted" {...props} />;

export const Heading = ({ level = 2, ...props }: Props & { level?: number }) => (
  <Text variant="heading" role="heading" aria-level={level} {...props} />
);
