/** Colour means abnormal: normal plant is grey and ink, and one blue marks what can be pressed. */
export const lightColors = {
  page: '#f3f4f6',
  surface: '#ffffff',
  sunken: '#e9ebef',
  line: '#dfe3e8',
  /** The edge of an input, which has to stand out more than a divider. */
  edge: '#8892a0',
  ink: '#151b24',
  muted: '#5a6472',
  scrim: '#0d1117a6',
  action: '#1559c9',
  actionWash: '#e9f0fc',
  /** Text on a surface that is filled with `action`, `alarm` or `ink`. */
  onFill: '#ffffff',
  alarm: '#c2201a',
  alarmWash: '#fbe9e8',
  warning: '#9c5a00',
  warningWash: '#f9f0e3',
  early: '#6d3fc9',
  earlyWash: '#eee8fa',
  stale: '#4a5b73',
  staleWash: '#e9edf2',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  page: '#0d1117',
  surface: '#1a202a',
  sunken: '#28303c',
  line: '#2c3542',
  edge: '#6b7686',
  ink: '#eef1f5',
  muted: '#a3adbb',
  scrim: '#000000b3',
  action: '#6fa8ff',
  actionWash: '#1b2c47',
  onFill: '#0d1117',
  alarm: '#ff7b72',
  alarmWash: '#3a2124',
  warning: '#e8ad4a',
  warningWash: '#352c1d',
  early: '#b99aff',
  earlyWash: '#2d2547',
  stale: '#a9b8cc',
  staleWash: '#28313e',
};

export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export type Space = keyof typeof space;

export const radius = { sm: 8, md: 12, lg: 16, full: 999 };

/** Heights that a gloved finger can hit. */
export const touch = { normal: 48, round: 56 };

export const widths = { wideFrom: 900, sidebar: 220, form: 680, dialog: 520 };

export const fonts = {
  regular: 'Inter_400Regular',
  strong: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

/** The most that each kind of thing grows with the phone's text size. What starts large grows less. */
export const textScales = {
  content: 2,
  heading: 1.8,
  title: 1.5,
  figure: 1.4,
  icon: 1.5,
  bar: 1.25,
};

export const textStyles = {
  figure: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.5 },
  title: { fontFamily: fonts.bold, fontSize: 23, lineHeight: 29, letterSpacing: -0.4 },
  heading: { fontFamily: fonts.strong, fontSize: 17, lineHeight: 23 },
  strong: { fontFamily: fonts.strong, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fonts.strong, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  tiny: { fontFamily: fonts.regular, fontSize: 11, lineHeight: 15 },
};
