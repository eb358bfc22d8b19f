import { createReadStream } from 'node:fs';
import { PassThrough, Readable } from 'node:stream';
import { encodingNames, fileLimits } from '@icm/domain/imports/file-options';
import { groupBy } from '@icm/domain/lists/group-by';
import { needsAnswer, unreadableFile } from '@icm/domain/problems/imports';
import Papa from 'papaparse';
import { tidyRows, type Batch, type RowSource } from './rows';

type Encoding = keyof typeof encodingNames;

/** The comma comes last, so that it loses a tie: it may be a decimal mark. */
const delimiters = ['\t', ';', '|', ','];

const wrongEncoding = (encoding: Encoding) =>
  needsAnswer(
    `This file is not ${encodingNames[encoding]} text. Choose its encoding, or save it as CSV UTF-8 or XLSX.`,
    {
      parameter: 'encoding',
      text: 'Which encoding is the file in?',
      options: Object.entries(encodingNames).map(([value, label]) => ({ value, label })),
    },
  );

/** The file's text in pieces, with every kind of line ending made a line feed. */
async function* textIn(path: string, encoding: Encoding, onBytes?: (count: number) => void) {
  const decoder = new TextDecoder(encoding, { fatal: true });
  function decode(bytes?: Buffer) {
    try {
      return decoder.decode(bytes, { stream: bytes !== undefined });
    } catch {
      throw wrongEncoding(encoding);
    }
  }
  let previous = '';
  for await (const bytes of createReadStream(path) as AsyncIterable<Buffer>) {
    const text = decode(bytes);
    if (text.includes('\0')) throw wrongEncoding(encoding);
    onBytes?.(bytes.length);
    yield (previous.endsWith('\r') ? text.replace(/^\n/, '') : text).replace(/\r\n?/g, '\n');
    previous = text;
  }
  decode();
}

/** The one that splits the most rows, and splits them most evenly. */
function delimiterOf(opening: string) {
  const scores = delimiters.map((delimiter) => {
    const { data } = Papa.parse<string[]>(opening, { delimiter, preview: 100 });
    const split = data.filter((cells) => cells.length > 1);
    const alike = [...groupBy(split, (cells) => cells.length).values()];
    return split.length + Math.max(0, ...alike.map((rows) => rows.length));
  });
  const best = Math.max(...scores);
  return best > 0 ? delimiters[scores.indexOf(best)] : ',';
}

// Inside a quoted cell, each of these is an error in the other dialect.
const backslashedQuote = /\\"[^",;|\t\n]|\\""[,;|\t\n]/;
const doubledQuote = /\\""[^,;|\t\n]/;

/** R and MySQL write a quotation mark inside a cell as \", where spreadsheets double it. */
async function dialectOf(pieces: AsyncIterable<string>) {
  let delimiter: string | undefined;
  let [text, isBackslashed, isDoubled] = ['', false, false];
  for await (const piece of pieces) {
    delimiter ??= delimiterOf(piece);
    text = text.slice(-3) + piece;
    isBackslashed ||= backslashedQuote.test(text);
    isDoubled ||= doubledQuote.test(text);
  }
  return { delimiter, escapeChar: isBackslashed && !isDoubled ? '\\' : '"' };
}

const unclosedQuote = (row: number) =>
  unreadableFile('A cell opens with a quotation mark, but does not close with one.', { row });

const endlessRow = (row: number) =>
  unreadableFile('This row is too long. Look for a quotation mark that is never closed.', { row });

export async function csvRows(
  path: string,
  size: number,
  encoding: Encoding = 'utf-8',
): Promise<RowSource> {
  const dialect = await dialectOf(textIn(path, encoding));

  function batches(): AsyncIterable<Batch> {
    const read = { bytes: 0, characters: 0, rows: 0 };
    const text = Readable.from(textIn(path, encoding, (count) => (read.bytes += count)));
    const output = new PassThrough({ objectMode: true, highWaterMark: 1 });
    output.on('drain', () => text.resume()).on('close', () => text.destroy());
    text.on('data', (piece: string) => (read.characters += piece.length));

    Papa.parse<string[]>(text, {
      ...dialect,
      newline: '\n',
      chunk({ data, errors, meta }) {
        const first = read.rows + 1;
        read.rows += data.length;
        // An error past the last row is in one that the next piece completes.
        const broken = errors.find(({ row = 0 }) => row < data.length);
        const batch = { rows: tidyRows(data, first), fraction: read.bytes / size };
        if (broken) output.destroy(unclosedQuote(first + (broken.row ?? 0)));
        else if (read.characters - meta.cursor > fileLimits.rowCharacters)
          output.destroy(endlessRow(read.rows + 1));
        else if (!output.write(batch)) text.pause();
      },
      complete: () => output.end(),
      error: (error) => output.destroy(error),
    });
    return output;
  }

  return { sheets: [], sheet: null, mayGroupWithPoints: dialect.delimiter !== ',', batches };
}
