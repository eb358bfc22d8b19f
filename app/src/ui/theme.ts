import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { darkColors, lightColors, widths, type Colors } from './tokens';

export const useIsDark = () => useColorScheme() === 'dark';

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
