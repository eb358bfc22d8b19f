import { formatSiteTime } from '@icm/domain/time/site-time';
import type { Content } from 'pdfmake/interfaces';
import { FileAnswer } from '../http/route';
import { contentWidth, pageMargin, pdfColors } from './pdf-blocks';
import type { PdfDefinition } from './pdf-engine';

/** A PDF with a layout of its own, such as a sheet of labels. Make it outside any transaction. */
export async function barePdfFile(name: string, definition: PdfDefinition) {
  // The engine and its fonts load with the first PDF, not with the server.
  const { render } = await import('./pdf-engine');
  return new FileAnswer(name, 'application/pdf', await render(definition));
}

export interface PdfFrame {
  /** What the document is, such as "Purchase order". */
  kind: string;
  title: string;
  site: { name: string; timezone: string };
  printedAt: string;
}

const shortened = (text: string, length: number) =>
  [...text].length > length ? `${[...text].slice(0, length).join('')}…` : text;

/** An A4 document under the site's letterhead, with numbered pages. */
export function pdfFile(name: string, frame: PdfFrame, content: Content[]) {
  const { kind, title, site } = frame;
  const printed = formatSiteTime(frame.printedAt, site.timezone, 'dateAndTime');
  return barePdfFile(name, {
    info: { title: `${kind} ${title}`, author: site.name },
    pageSize: 'A4',
    pageMargins: [pageMargin, pageMargin, pageMargin, 56],
    defaultStyle: { fontSize: 9.5, lineHeight: 1.1, color: pdfColors.ink },
    footer: {
      columns: [`${shortened(title, 50)} · Printed ${printed} (${site.timezone})`],
      fontSize: 8,
      color: pdfColors.muted,
      margin: [pageMargin, 18, pageMargin, 0],
    },
    content: [
      {
        columns: [
          {
            text: kind.toUpperCase(),
            color: pdfColors.muted,
            characterSpacing: 0.8,
            width: 0.4 * contentWidth,
          },
          { text: site.name, alignment: 'right', width: 0.6 * contentWidth },
        ],
        bold: true,
      },
      { text: title, fontSize: 20, bold: true, margin: [0, 4, 0, 14] },
      ...content,
    ],
  });
}
