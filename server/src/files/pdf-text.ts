import { fontFor, mainFont } from './pdf-fonts';

const invisible = /[\p{Default_Ignorable_Code_Point}\r]/gu;
const rightToLeftWords = /[\p{scx=Arab}\p{scx=Hebr}]+(?: [\p{scx=Arab}\p{scx=Hebr}]+)*/gu;

// The font engine orders the letters of a word, but pdfmake sets all words from left to right.
const inDrawingOrder = (text: string) =>
  text.replace(rightToLeftWords, (words) => words.split(' ').reverse().join(' '));

const spelledOut = (character: string) =>
  `[U+${character.codePointAt(0)?.toString(16).toUpperCase()}]`;

/** Cuts text into runs that one font can draw. A character that none has shows as its code. */
export function runsOf(text: string) {
  const runs: { text: string; font: string }[] = [];
  const visible = text.normalize().replace(invisible, '').replaceAll('\t', ' ');
  for (const character of inDrawingOrder(visible)) {
    const found = character === '\n' ? mainFont : fontFor(character);
    const run = { text: found ? character : spelledOut(character), font: found ?? mainFont };
    const last = runs.at(-1);
    if (last?.font === run.font) last.text += run.text;
    else runs.push(run);
  }
  return runs;
}

/** A text's parts lose their style when they are nested, so each run gets a copy of it. */
function inlineRuns(text: unknown): object[] {
  if (Array.isArray(text)) return text.flatMap(inlineRuns);
  if (typeof text === 'string' || typeof text === 'number') return runsOf(String(text));
  if (!text) return [];
  const part = text as { text: unknown };
  return inlineRuns(part.text).map((run) => ({ ...part, ...run }));
}

const containers = new Set(['stack', 'columns', 'table', 'body', 'ul', 'ol']);

/** A copy of pdfmake content in which all text names fonts that can draw it. */
export function withFonts<Content>(content: Content): Content {
  if (typeof content === 'string') return withFonts({ text: content }) as Content;
  if (Array.isArray(content)) return content.map(withFonts) as Content;
  if (typeof content !== 'object' || content === null) return content;

  const members = Object.entries(content).map(([key, value]: [string, unknown]) => {
    if (key === 'text') return [key, inlineRuns(value)];
    return [key, containers.has(key) ? withFonts(value) : value];
  });
  return Object.fromEntries(members) as Content;
}
