import { weakMapMemoize } from '@reduxjs/toolkit';
import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';
import { useTextScale } from './room';
import { space, type Space } from './tokens';

interface Props extends ViewProps {
  gap?: Space;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  grow?: boolean;
  pad?: Space;
}

// A registered style is compiled once. A literal would be compiled again at every render.
const layoutFor = weakMapMemoize(
  (
    flexDirection: FlexStyle['flexDirection'],
    gap: Space,
    alignItems: Props['align'],
    justifyContent: Props['justify'],
    pad?: Space,
    grow?: boolean,
    wrap?: boolean,
  ) =>
    StyleSheet.create({
      layout: {
        flexDirection,
        gap: space[gap],
        alignItems,
        justifyContent,
        ...(pad && { padding: space[pad] }),
        ...(grow && { flex: 1 }),
        ...(wrap && { flexWrap: 'wrap' }),
      },
    }).layout,
);

export function Stack({ gap = 'md', align, justify, grow, pad, style, ...rest }: Props) {
  return <View style={[layoutFor('column', gap, align, justify, pad, grow), style]} {...rest} />;
}

export function Inline(props: Props & { wrap?: boolean }) {
  const { gap = 'sm', align = 'center', justify, grow, pad, wrap, style, ...rest } = props;
  return <View style={[layoutFor('row', gap, align, justify, pad, grow, wrap), style]} {...rest} />;
}

/** Equal columns that wrap once they would be narrower than `minWidth`, which grows with the text. */
export function Columns({
  minWidth = 140,
  gap = 'md',
  children,
}: {
  minWidth?: number;
  gap?: Space;
  children: ReactNode;
}) {
  const cell = { flexBasis: minWidth * useTextScale(), flexGrow: 1, flexShrink: 1 };
  return (
    <Inline wrap gap={gap} align="stretch">
      {Children.map(children, (child) => child && <View style={cell}>{child}</View>)}
    </Inline>
  );
}
