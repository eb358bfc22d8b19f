import { Children, type ReactNode } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';
import { space, type Space } from './tokens';

interface Props extends ViewProps {
  gap?: Space;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  grow?: boolean;
  pad?: Space;
}

export function Stack({ gap = 'md', align, justify, grow, pad, style, ...rest }: Props) {
  const layout = {
    gap: space[gap],
    padding: pad && space[pad],
    alignItems: align,
    justifyContent: justify,
  };
  return <View style={[layout, grow && { flex: 1 }, style]} {...rest} />;
}

export function Inline({ wrap, style, ...rest }: Props & { wrap?: boolean }) {
  const row = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' } as const;
  return <Stack gap="sm" align="center" style={[row, style]} {...rest} />;
}

/** Equal columns that wrap onto more lines once they would be narrower than `minWidth`. */
export function Columns({
  minWidth = 140,
  gap = 'md',
  children,
}: {
  minWidth?: number;
  gap?: Space;
  children: ReactNode;
}) {
  const cell = { flexBasis: minWidth, flexGrow: 1, flexShrink: 1 };
  return (
    <Inline wrap gap={gap} align="stretch">
      {Children.map(children, (child) => child && <View style={cell}>{child}</View>)}
    </Inline>
  );
}
