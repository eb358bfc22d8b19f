// Plain JavaScript, because Node 20 cannot start a thread from TypeScript source.
import pdfmake from 'pdfmake';

/** @param {import('./pdf-engine').PdfJob} job */
export default function draw({ definition, footer, fonts, fontFiles, ruledTable }) {
  pdfmake.setFonts(fonts);
  pdfmake.setUrlAccessPolicy(() => false);
  pdfmake.setLocalAccessPolicy((path) => fontFiles.has(path));
  pdfmake.setTableLayouts({
    [ruledTable.name]: {
      hLineWidth: (line) => (line === 0 ? 0 : 0.6),
      hLineColor: (line) => (line === 1 ? ruledTable.headerRule : ruledTable.rule),
      vLineWidth: () => 0,
      paddingLeft: (column) => (column === 0 ? 0 : ruledTable.gap),
      paddingRight: () => 0,
      paddingTop: () => 4,
      paddingBottom: () => 4,
    },
  });

  function numbered(page, pages) {
    const row = globalThis.structuredClone(footer);
    row.columns.push({ text: `Page ${page} of ${pages}`, alignment: 'right', width: 80 });
    return row;
  }
  return pdfmake.createPdf({ ...definition, footer: footer && numbered }).getBuffer();
}
