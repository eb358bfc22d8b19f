import { memo } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { themedStyles } from './theme';
import { radius } from './tokens';

const initialsOf = (name: string) =>
  name
    .split(/\s+/, 2)
    .map(([first = '']) => first.toUpperCase())
    .join('');

export const Avatar = memo(function Avatar({ name, size = 36 }: { name: string; size?: number }) {
  return (
    <View aria-hidden style={[useStyles().circle, { width: size, height: size }]}>
      <Text variant="label" allowFontScaling={false} style={{ fontSize: size * 0.38 }}>
        {initialsOf(name)}
      </Text>
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  circle: {
    borderRadius: radius.full,
    backgroundColor: colors.line,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
