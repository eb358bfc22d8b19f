import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useColors } from './theme';
import { useAction, type Action } from './use-action';

export interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  onPress: Action;
  style?: StyleProp<ViewStyle>;
  children: ReactNode | ((isBusy: boolean) => ReactNode);
}

/** Anything that can be pressed. It shows the pointer's hover and the press. */
export function Touchable({ onPress, style, children, disabled, ...rest }: TouchableProps) {
  const { actionWash } = useColors();
  const { isBusy, run } = useAction(onPress);
  return (
    <Pressable
      role="button"
      aria-busy={isBusy}
      disabled={disabled}
      onPress={run}
      style={(state) => [
        'hovered' in state && state.hovered === true && { backgroundColor: actionWash },
        style,
        state.pressed && { opacity: 0.65 },
        disabled && { opacity: 0.45 },
      ]}
      {...rest}
    >
      {typeof children === 'function' ? children(isBusy) : children}
    </Pressable>
  );
}
