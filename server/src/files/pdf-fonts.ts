import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create as readFont, type Font } from 'fontkit';
import type { TFontDictionary } from 'pdfmake/interfaces';

const require = createRequire(import.meta.url);

/** Latin, Greek, Cyrillic and technical signs, in the app's own typeface. */
export const mainFont = 'inter';

/** Fontsource cuts each of these into slices by Unicode range. Only a slice in use is read. */
const otherFamilies = [
  'noto-sans-arabic',
  'noto-sans-hebrew',
  'noto-sans-devanagari',
  'noto-sans-bengali',
  'noto-sans-tamil',
  'noto-sans-thai',
  'noto-sans-sc',
  'noto-sans-kr',
  'noto-sans-symbols',
  'noto-emoji',
];

const inter = (weight: string) =>
  require.resolve(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`);

const regularWeight = { wght: 400 };
const opened = new Map<string, Font>();

function fontIn(file: string) {
  let font = opened.get(file);
  if (font) return font;
  font = readFont(readFileSync(file)) as Font;
  if (font.variationAxes.wght) font = font.getVariation(regularWeight);
  opened.set(file, font);
  return font;
}

function face(name: string, file: string, unicodeRange: string) {
  const ranges = unicodeRange.split(',').map((range) =>
    range
      .slice('U+'.length)
      .split('-')
      .map((hex) => parseInt(hex, 16)),
  );
  let characters: Set<number> | undefined;
  return {
    name,
    file,
    draws: (codePoint: number) =>
      ranges.some(([first = 0, last = first]) => first <= codePoint && codePoint <= last) &&
      (characters ??= new Set(fontIn(file).characterSet)).has(codePoint),
  };
}

const slices = otherFamilies.flatMap((family) => {
  const source = `@fontsource-variable/${family}`;
  const ranges = require(`${source}/unicode.json`) as Record<string, string>;
  return Object.entries(ranges).map(([slice, range]) => {
    const name = `${family}-${slice.replace(/[[\]]/g, '')}`;
    return face(name, require.resolve(`${source}/files/${name}-wght-normal.woff2`), range);
  });
});

const [regular, bold] = [inter('400Regular'), inter('600SemiBold')];
const faces = [face(mainFont, regular, 'U+0-10FFFF'), ...slices];

export const fontFiles = new Set([bold, ...faces.map(({ file }) => file)]);

// The second member chooses the variation. PDFKit caches a font by that member when it is a name,
// so "Regular" would give every slice the glyphs of the first.
const atRegularWeight = (file: string) => [file, regularWeight] as unknown as [string, string];

export const fonts: TFontDictionary = {
  [mainFont]: { normal: regular, bold },
  ...Object.fromEntries(
    slices.map(({ name, file }) => [
      name,
      { normal: atRegularWeight(file), bold: atRegularWeight(file) },
    ]),
  ),
};

/** The first font that has this character. */
export function fontFor(character: string): string | undefined {
  const codePoint = character.codePointAt(0) ?? 0;
  return faces.find(({ draws }) => draws(codePoint))?.name;
}

/** A run's width at a font size of 1. */
export function emsOf({ text, font: name }: { text: string; font: string }, isBold: boolean) {
  const font = fontIn(
    slices.find((slice) => slice.name === name)?.file ?? (isBold ? bold : regular),
  );
  return font.layout(text).advanceWidth / font.unitsPerEm;
}
