import { z } from 'zod';
import { text } from '../api/fields';

const megabyte = 2 ** 20;

export const fileLimits = {
  recordBytes: 50 * megabyte,
  recordRows: 200_000,
  recordCells: 10_000_000,
  readingBytes: 2000 * megabyte,
  workbookBytes: 50 * megabyte,
  unpackedBytes: 200 * megabyte,
  columns: 2000,
  missingPoints: 10_000,
  rowCharacters: 1_000_000,
};

export const encodingNames = {
  'utf-8': 'UTF-8',
  'windows-1252': 'Western European (Windows-1252)',
  'windows-1250': 'Central European (Windows-1250)',
  'windows-1251': 'Cyrillic (Windows-1251)',
  'windows-1253': 'Greek (Windows-1253)',
  'windows-1254': 'Turkish (Windows-1254)',
  'windows-1255': 'Hebrew (Windows-1255)',
  'windows-1256': 'Arabic (Windows-1256)',
  'windows-1257': 'Baltic (Windows-1257)',
  'windows-874': 'Thai (Windows-874)',
  'utf-16le': 'Unicode text from Excel (UTF-16)',
  gb18030: 'Simplified Chinese (GB 18030)',
  big5: 'Traditional Chinese (Big5)',
  shift_jis: 'Japanese (Shift JIS)',
  'euc-kr': 'Korean (EUC-KR)',
};

/** How to read a file. Each is needed only where the file itself leaves it open. */
export const fileOptions = z
  .object({
    encoding: z.enum(Object.keys(encodingNames) as (keyof typeof encodingNames)[]),
    sheet: text(100).describe('By default, the first sheet of a workbook that holds a table.'),
    date_order: z.enum(['day-first', 'month-first']),
    decimal_mark: z.enum(['point', 'comma']),
  })
  .partial();
export type FileOptions = z.infer<typeof fileOptions>;
