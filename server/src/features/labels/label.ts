import type { Asset } from '@icm/domain/assets/asset';
import { cornerOf, type LabelSheet } from '@icm/domain/labels/sheets';
import QRCode from 'qrcode';
import { pdfColors, type PdfContent } from '../../files/pdf-blocks';

const pointsPerMm = 72 / 25.4;
const lineHeight = 1.25;

/** A generous guess at a text's width in ems, since the fonts are in another thread. */
const emsOf = (text: string) =>
  [...text].reduce(
    (sum, letter) =>
      sum +
      (/[MWmw@%\u0530-\u{10ffff}]/u.test(letter) ? 1 : /[\p{Lu}\d]/u.test(letter) ? 0.72 : 0.58),
    0,
  );

function cutTo(ems: number, text: string) {
  const letters = [...text];
  let left = ems;
  const end = letters.findIndex((letter) => (left -= emsOf(letter)) < 0);
  return end < 0
    ? text
    : `${letters
        .slice(0, Math.max(0, end - 1))
        .join('')
        .trimEnd()}…`;
}

const onOneLine = (text: string) => text.replace(/\s+/g, ' ');

/** The tag as large as fits, then as much of the name as there is room for. */
function wordsFor(asset: Asset, width: number, height: number) {
  const [tag, name] = [onOneLine(asset.tag), onOneLine(asset.name)];
  const nameSize = Math.max(7, Math.min(11, Math.min(width, height) / 10.5));
  const wrappedSize = Math.min(nameSize + 1, Math.sqrt((width * height) / 2 / emsOf(tag)));
  const tagSize = Math.max(wrappedSize, Math.min(2 * nameSize, Math.floor(width / emsOf(tag))));
  const linesOf = (text: string, size: number) => Math.ceil((emsOf(text) * size) / width);
  const tagHeight = linesOf(tag, tagSize) * tagSize * lineHeight;

  // Lines break between words, so each is only partly filled.
  const nameLines = Math.floor((height - tagHeight) / (nameSize * lineHeight));
  const shownName =
    name === tag || nameLines < 1 ? '' : cutTo((0.75 * nameLines * width) / nameSize, name);
  const nameHeight =
    Math.min(nameLines, linesOf(shownName, nameSize / 0.75)) * nameSize * lineHeight;
  return {
    height: tagHeight + nameHeight,
    stack: [
      { text: tag, fontSize: tagSize, bold: true },
      { text: shownName, fontSize: nameSize },
    ],
  };
}

/** One label at its place on a page. The code holds the tag alone, which is what the app looks up. */
export async function labelOf(
  asset: Asset,
  sheet: LabelSheet,
  place: number,
  isOutlined: boolean,
): Promise<PdfContent[]> {
  const corner = cornerOf(sheet, place);
  const [x, y] = [corner.x * pointsPerMm, corner.y * pointsPerMm];
  const [width, height] = [sheet.width * pointsPerMm, sheet.height * pointsPerMm];
  const margin = 2 * pointsPerMm;
  // The picture includes the blank border that scanners need.
  const side = Math.min(height, width / 2);
  const svg = await QRCode.toString(asset.tag, {
    type: 'svg',
    errorCorrectionLevel: 'Q',
    color: { light: '#0000' },
  });
  const textWidth = width - side - margin;
  const words = wordsFor(asset, textWidth, height - 2 * margin);
  const outline = {
    type: 'rect',
    x: 0,
    y: 0,
    w: width,
    h: height,
    r: 4,
    lineWidth: 0.5,
    lineColor: pdfColors.rule,
  } as const;

  return [
    { svg, width: side, height: side, absolutePosition: { x, y: y + (height - side) / 2 } },
    {
      columns: [{ width: textWidth, stack: words.stack }],
      absolutePosition: { x: x + side, y: y + (height - words.height) / 2 },
    },
    isOutlined ? { canvas: [outline], absolutePosition: { x, y } } : [],
  ];
}
