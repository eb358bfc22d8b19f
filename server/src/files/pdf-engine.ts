import pdfmake from 'pdfmake';
import type { DynamicContent, TDocumentDefinitions } from 'pdfmake/interfaces';
import { fontFiles, fonts, mainFont } from './pdf-fonts';
import { withFonts } from './pdf-text';

pdfmake.setFonts(fonts);
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy((path) => fontFiles.has(path));

const onEachPage = (part: TDocumentDefinitions['header']) =>
  typeof part === 'function'
    ? (...page: Parameters<DynamicContent>) => withFonts(part(...page))
    : withFonts(part);

export function render(definition: TDocumentDefinitions): Promise<Buffer> {
  return pdfmake
    .createPdf({
      ...definition,
      defaultStyle: { font: mainFont, ...definition.defaultStyle },
      content: withFonts(definition.content),
      header: onEachPage(definition.header),
      footer: onEachPage(definition.footer),
    })
    .getBuffer();
}
