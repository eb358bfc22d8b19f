import { useSyncExternalStore } from 'react';
import { Appearance, StyleSheet } from 'react-native';
import { darkColors, lightColors, type Colors } from './tokens';
import { watched } from './watched';

// A browser can drop the change event if the scheme is read just before it, so it is read once.
const isDark = watched(Appearance.getColorScheme() === 'dark');
Appearance.addChangeListener(({ colorScheme }) => isDark.set(colorScheme === 'dark'));

// In a browser `useColorScheme` misses a change between a first render and its effects.
export const useIsDark = () => useSyncExternalStore(isDark.subscribe, isDark.get);

export const useColors = (): Colors => (useIsDark() ? darkColors : lightColors);

/** Builds a style sheet for each theme, and returns the hook that picks one. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
) {
  const [light, dark] = [
    StyleSheet.create(build(lightColors)),
    StyleSheet.create(build(darkColors)),
  ];
  return function useStyles(): Styles {
    return useIsDark() ? dark : light;
  };
}
