import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { frame } from './camera';

const pointsPerMm = 72 / 25.4;

/** What a camera sees of a PDF's first page when held over this part of it, in millimetres. */
export async function pictureOfPrinted(pdf, { x, y, width }) {
  const document = await getDocument({ data: new Uint8Array(pdf) }).promise;
  const page = await document.getPage(1);
  const pixelsPerMm = frame.width / width;
  const viewport = page.getViewport({
    scale: pixelsPerMm / pointsPerMm,
    offsetX: -x * pixelsPerMm,
    offsetY: -y * pixelsPerMm,
  });
  const { context } = document.canvasFactory.create(frame.width, frame.height);
  await page.render({ canvasContext: context, viewport }).promise;
  const { data } = context.getImageData(0, 0, frame.width, frame.height);
  await document.destroy();
  return Buffer.from(data.filter((_, index) => index % 4 === 0));
}
