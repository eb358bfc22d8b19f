import type { ContentColumns, TDocumentDefinitions } from 'pdfmake/interfaces';
import { Piscina } from 'piscina';
import { ruledTable } from './pdf-blocks';
import { fontFiles, fonts, mainFont } from './pdf-fonts';
import { withFonts } from './pdf-text';

/** It is sent to another thread, so it can hold no functions. */
export interface PdfDefinition extends Omit<TDocumentDefinitions, 'header' | 'footer'> {
  /** The page's number is added as its last column. */
  footer?: ContentColumns;
}

const jobFor = ({ footer, content, defaultStyle, ...page }: PdfDefinition) => ({
  definition: {
    ...page,
    content: withFonts(content),
    defaultStyle: { font: mainFont, ...defaultStyle },
  },
  footer: withFonts(footer),
  fonts,
  fontFiles,
  ruledTable,
});
export type PdfJob = ReturnType<typeof jobFor>;

// Laying out a long document can take seconds, which alarms must not wait for.
const thread = new Piscina<PdfJob, Uint8Array>({
  filename: new URL('./pdf-worker.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 60_000,
});

export const render = async (definition: PdfDefinition) =>
  Buffer.from(await thread.run(jobFor(definition)));
