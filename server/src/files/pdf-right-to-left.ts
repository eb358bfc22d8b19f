import { setImmediate as letOthersRun } from 'node:timers/promises';
import bidiFactory from 'bidi-js';
import { emsOf } from './pdf-fonts';
import { runsOf } from './pdf-text';

// pdfmake sets all words from left to right. They can be put in order only within a line, so
// Arabic and Hebrew are broken into lines here, and pdfmake is kept from breaking them again.

export interface TextBox {
  width: number;
  fontSize: number;
  bold: boolean;
}

const bidi = bidiFactory();

export const hasRightToLeft = (text: string) => /[\p{sc=Arab}\p{sc=Hebr}]/u.test(text);

function* linesOf(paragraph: string, { width, fontSize, bold }: TextBox) {
  const widthOf = (text: string) =>
    runsOf(text).reduce((sum, run) => sum + emsOf(run, bold) * fontSize, 0);
  let line = { text: '', width: 0 };
  for (const word of paragraph.split(/(?<= )/)) {
    for (const piece of widthOf(word) > width ? word : [word]) {
      const needed = widthOf(piece);
      if (line.text && line.width + needed > width) {
        yield line.text.trim();
        line = { text: '', width: 0 };
      }
      line = { text: line.text + piece, width: line.width + needed };
    }
  }
  yield line.text.trim() || ' ';
}

const reversed = (text: string) => [...text].reverse().join('');

/** The font engine joins the letters of an Arabic or Hebrew word, and turns it round, by itself. */
function runsFromTheLeft(line: string, direction: 'ltr' | 'rtl') {
  // The reordering counts UTF-16 units, so it leaves the two halves of an emoji swapped.
  const asSeen = bidi
    .getReorderedString(line, bidi.getEmbeddingLevels(line, direction))
    .replace(/([\ud800-\udbff][\udc00-\udfff])|([\udc00-\udfff])([\ud800-\udbff])/g, '$1$3$2');
  return runsOf(asSeen).map((run) =>
    hasRightToLeft(run.text) ? { ...run, text: reversed(run.text) } : run,
  );
}

/** A node for each line. A passage of several lines that begins on the right is ranged right. */
export async function linesInOrder(text: string, box: TextBox) {
  const lines = [];
  for (const paragraph of text.split('\n')) {
    const isFromRight = bidi.getEmbeddingLevels(paragraph).paragraphs[0]?.level === 1;
    for (const line of linesOf(paragraph, box)) {
      lines.push({ runs: runsFromTheLeft(line, isFromRight ? 'rtl' : 'ltr'), isFromRight });
      await letOthersRun();
    }
  }
  const isPassage = lines.length > 1;
  return lines.map(({ runs, isFromRight }) => ({
    text: runs,
    noWrap: true,
    // The Arabic font's own lines are twice as high as its letters, which no label has room for.
    lineHeight: 1.35,
    lineHeightMode: 'css',
    ...(isPassage && isFromRight && { alignment: 'right' }),
  }));
}
