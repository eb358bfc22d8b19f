import { chunksOf } from '@icm/domain/lists/chunks';
import type { Content, TableCell } from 'pdfmake/interfaces';

export type { Content as PdfContent };

export const pdfColors = {
  ink: '#151b24',
  muted: '#5a6472',
  rule: '#d5d9e0',
  alarm: '#c2201a',
  warning: '#9c5a00',
};

export const pageMargin = 42;
const a4Width = 595.28;
export const contentWidth = a4Width - 2 * pageMargin;
const gap = 10;

function inRowsOf(count: number, cells: Content[]): Content {
  const width = (contentWidth - gap * (count - 1)) / count;
  return chunksOf(cells, count).map((row) => ({
    columns: row.map((cell) => ({ stack: [cell], width })),
    columnGap: gap,
    marginBottom: gap,
  }));
}

export const pdfHeading = (text: string): Content => ({
  text,
  fontSize: 12,
  bold: true,
  margin: [0, 14, 0, 6],
});

export const pdfHint = (text: string): Content => ({ text, fontSize: 8, color: pdfColors.muted });

/** Labelled values, side by side. Those without a value are left out. */
export const pdfFacts = (facts: Record<string, string | null | undefined>, perRow = 3) =>
  inRowsOf(
    perRow,
    Object.entries(facts).flatMap(([label, value]) => (value ? [[pdfHint(label), value]] : [])),
  );

export interface PdfColumn {
  title: string;
  /** In points. The columns without one share the rest of the page. */
  width?: number;
  align?: 'left' | 'right';
}

export const ruledTable = { name: 'ruled', gap, headerRule: pdfColors.ink, rule: pdfColors.rule };

// pdfmake drops an unbreakable row that is taller than a page, so only short ones are kept whole.
const isShort = (row: Content[]) => {
  const content = JSON.stringify(row);
  return content.length < 600 && content.split('\\n').length < 20;
};

/** A table as wide as the page, whose header repeats on each page. */
export function pdfTable(columns: PdfColumn[], rows: Content[][]): Content {
  // Every width is fixed, because one long word would push a flexible column off the page.
  const taken = columns.reduce((sum, { width = 0 }) => sum + width + gap, -gap);
  const share = (contentWidth - taken) / columns.filter(({ width }) => !width).length;
  const header = columns.map(({ title }) => ({ stack: [pdfHint(title)], bold: true }));
  const aligned = (row: Content[]): TableCell[] =>
    columns.map(({ align = 'left' }, index) => ({ stack: [row[index] ?? ''], alignment: align }));
  return {
    layout: ruledTable.name,
    table: {
      headerRows: 1,
      dontBreakRows: rows.every(isShort),
      widths: columns.map(({ width }) => width ?? share),
      body: [header, ...rows].map(aligned),
    },
  };
}

/** JPEG pictures, side by side. */
export function pdfImages(images: Buffer[], perRow = 3): Content {
  const side = contentWidth / perRow - gap;
  return inRowsOf(
    perRow,
    images.map((bytes) => ({
      image: `data:image/jpeg;base64,${bytes.toString('base64')}`,
      fit: [side, side],
    })),
  );
}

/** A box to tick with a pen, or one that is ticked already. */
export function pdfCheckBox(isTicked: boolean): Content {
  const box = { type: 'rect', x: 0, y: 1, w: 10, h: 10, r: 2, lineWidth: 0.8 } as const;
  const points = [
    { x: 2.2, y: 6.2 },
    { x: 4.2, y: 8.4 },
    { x: 8, y: 3.6 },
  ];
  return { canvas: isTicked ? [box, { type: 'polyline', points, lineWidth: 1.2 }] : [box] };
}
