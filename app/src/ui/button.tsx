import { ActivityIndicator } from 'react-native';
import { Icon, type IconShape } from './icon';
import { Text } from './text';
import { themedStyles, useColors } from './theme';
import { radius, space, touch, type ColorName } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

const textColors = {
  primary: 'onFill',
  secondary: 'action',
  quiet: 'action',
  danger: 'alarm',
} satisfies Record<string, ColorName>;

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconShape;
  kind?: keyof typeof textColors;
  /** The size for use on a round. */
  large?: boolean;
}

export function Button({ label, icon, kind = 'secondary', large, style, ...rest }: Props) {
  const styles = useStyles();
  const color = textColors[kind];
  const paint = useColors()[color];
  return (
    <Touchable style={[styles.button, styles[kind], large && styles.large, style]} {...rest}>
      {(isBusy) => (
        <>
          {isBusy ? (
            <ActivityIndicator aria-hidden color={paint} />
          ) : (
            icon && <Icon shape={icon} color={color} />
          )}
          <Text variant={large ? 'heading' : 'strong'} color={color} align="center">
            {label}
          </Text>
        </>
      )}
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon: IconShape;
  color?: ColorName;
}

export function IconButton({ label, icon, color = 'action', style, ...rest }: IconButtonProps) {
  return (
    <Touchable aria-label={label} style={[useStyles().icon, style]} {...rest}>
      <Icon shape={icon} color={color} size={22} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => {
  const centred = {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  } as const;
  const outlined = { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.line };
  return {
    button: {
      ...centred,
      flexDirection: 'row',
      gap: space.sm,
      minHeight: touch.normal,
      maxWidth: '100%',
      paddingHorizontal: space.lg,
      paddingVertical: space.xs,
    },
    large: { minHeight: touch.round },
    primary: { backgroundColor: colors.action },
    secondary: outlined,
    danger: outlined,
    quiet: { paddingHorizontal: space.md },
    icon: { ...centred, width: touch.normal, height: touch.normal },
  };
});
