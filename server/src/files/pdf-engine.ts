import type { Content, ContentColumns, TDocumentDefinitions } from 'pdfmake/interfaces';
import { Piscina } from 'piscina';
import { contentWidth, ruledTable } from './pdf-blocks';
import { fontFiles, fonts, mainFont } from './pdf-fonts';
import { typeset } from './pdf-typeset';

/** It is sent to another thread, so it can hold no functions. */
export interface PdfDefinition extends Omit<TDocumentDefinitions, 'header' | 'footer'> {
  /** The page's number is added as its last column. */
  footer?: ContentColumns;
}

async function jobFor({ footer, content, defaultStyle, ...page }: PdfDefinition) {
  const style = { font: mainFont, fontSize: 12, bold: false, ...defaultStyle };
  const box = { ...style, width: contentWidth };
  return {
    definition: { ...page, content: (await typeset(content, box)) as Content, defaultStyle: style },
    footer: await typeset(footer, box),
    fonts,
    fontFiles,
    ruledTable,
  };
}
export type PdfJob = Awaited<ReturnType<typeof jobFor>>;

// Laying out a long document can take seconds, which alarms must not wait for.
const thread = new Piscina<PdfJob, Uint8Array>({
  filename: new URL('./pdf-worker.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 60_000,
});

export const render = async (definition: PdfDefinition) =>
  Buffer.from(await thread.run(await jobFor(definition)));
