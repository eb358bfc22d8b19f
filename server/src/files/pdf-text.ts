import { fontFor, mainFont } from './pdf-fonts';

const invisible = /[\p{Default_Ignorable_Code_Point}\r]/gu;

const spelledOut = (character: string) =>
  `[U+${character.codePointAt(0)?.toString(16).toUpperCase()}]`;

/** Text that the fonts can draw. A character that none of them has shows as its code. */
export const printable = (text: string) =>
  text
    .normalize()
    .replace(invisible, '')
    .replaceAll('\t', ' ')
    .replace(/[^\n -~]/gu, (character) => (fontFor(character) ? character : spelledOut(character)));

/** Cuts text into runs that one font can draw. */
export function runsOf(text: string) {
  const runs: { text: string; font: string }[] = [];
  for (const character of text) {
    const font = (character !== '\n' && fontFor(character)) || mainFont;
    const last = runs.at(-1);
    if (last?.font === font) last.text += character;
    else runs.push({ text: character, font });
  }
  return runs;
}
