// Plain JavaScript, because Node 20 cannot start a thread from TypeScript source.
import { buffer } from 'node:stream/consumers';
import readWorkbook from 'read-excel-file/node';
import yauzl from 'yauzl';
import yazl from 'yazl';

/**
 * The workbook's XML parts, stored without compression, or null if they are too large. The reader
 * would unpack anything, whereas yauzl stops at a part that outgrows its declared size.
 */
async function unpacked(path, mostBytes) {
  const parts = new yazl.ZipFile();
  let bytes = 0;
  const zip = await yauzl.openPromise(path);
  for await (const entry of zip.eachEntry()) {
    if (!/\.(xml|rels)$/.test(entry.fileName)) continue;
    if ((bytes += entry.uncompressedSize) > mostBytes) return null;
    const content = await buffer(await zip.openReadStreamPromise(entry));
    parts.addBuffer(content, entry.fileName, { compress: false });
  }
  parts.end();
  return buffer(parts.outputStream);
}

function cellOf(value) {
  // A workbook's times have no zone, and its fractions of a day can fall just short of a second.
  if (value instanceof Date)
    return new Date(Math.round(value / 10) * 10).toJSON()?.slice(0, -1) ?? '#DATE';
  // A spreadsheet shows 15 digits, so its 0.1 + 0.2 is 0.3.
  return typeof value === 'number' ? Number(value.toPrecision(15)) : String(value ?? '');
}

/** @param {import('./workbook-rows').WorkbookJob} job */
export default async function read({ path, sheet, mostBytes, cellsPerBatch }) {
  const parts = await unpacked(path, mostBytes);
  if (!parts) return null;
  const sheets = await readWorkbook(parts);
  const holdsTable = ({ data }) => data.length > 1 && data[0].length > 1;
  const chosen = sheet
    ? sheets.find((one) => one.sheet === sheet)
    : (sheets.find(holdsTable) ?? sheets[0]);

  const rows = chosen?.data ?? [];
  const step = Math.ceil(cellsPerBatch / (rows[0]?.length || 1));
  const batches = [];
  for (let first = 0; first < rows.length; first += step) {
    batches.push(JSON.stringify(rows.slice(first, first + step).map((row) => row.map(cellOf))));
  }
  return { sheets: sheets.map((one) => one.sheet), sheet: chosen?.sheet ?? null, batches };
}
