import { useSyncExternalStore } from 'react';
import { Appearance, StyleSheet, useWindowDimensions } from 'react-native';
import { darkColors, lightColors, widths, type Colors } from './tokens';

function onSchemeChange(listener: () => void) {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}

// A browser can drop the change event if the scheme is read just before it, so it is read once.
let scheme = Appearance.getColorScheme();
Appearance.addChangeListener(({ colorScheme }) => (scheme = colorScheme));
const isDark = () => scheme === 'dark';

// In a browser `useColorScheme` misses a change between a first render and its effects.
export const useIsDark = () => useSyncExternalStore(onSchemeChange, isDark);

export const useColors = (): Colors => (useIsDark() ? darkColors : lightColors);

export const useIsWide = () => useWindowDimensions().width >= widths.wideFrom;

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
