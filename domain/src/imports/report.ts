import { z } from 'zod';

const rowErrorSchema = z.object({
  row: z.int().nullable().describe('As a spreadsheet numbers it. Null for the file as a whole.'),
  column: z.string().nullable(),
  field: z.string(),
  message: z.string(),
});
export type RowError = z.infer<typeof rowErrorSchema>;

const questionSchema = z.object({
  parameter: z.string().describe('Send the file again with this set to the value of an option.'),
  text: z.string(),
  options: z.array(z.object({ value: z.string(), label: z.string() })),
});
export type Question = z.infer<typeof questionSchema>;

const exampleSchema = z.object({
  row: z.int(),
  name: z.string(),
  changes: z
    .array(z.object({ field: z.string(), from: z.string(), to: z.string() }))
    .nullable()
    .describe('Null for a new record.'),
});
export type Example = z.infer<typeof exampleSchema>;

const count = z.int().default(0);
const listOf = <Item extends z.ZodType>(item: Item) => z.array(item).default(() => []);
const missing = z.object({ count, examples: listOf(z.string()) }).prefault({});

/** What an import did or would do. A refusal carries as much of it as was known. */
export const importReportSchema = z.object({
  created: count,
  updated: count,
  unchanged: count,
  skipped: count.describe('Cells with a word in place of a reading, or with a time in the future.'),
  refused: count,
  errors: listOf(rowErrorSchema),
  questions: listOf(questionSchema),
  notes: listOf(z.string()),
  examples: listOf(exampleSchema),
  missing_assets: missing,
  missing_points: missing,
  sheets: listOf(z.string()),
  sheet: z.string().nullable().default(null),
  columns: listOf(z.object({ name: z.string(), example: z.string() })),
  mapping: listOf(
    z.object({
      field: z.string(),
      label: z.string(),
      required: z.boolean(),
      column: z.string().nullable(),
    }),
  ),
});
export type ImportReport = z.infer<typeof importReportSchema>;

/** "Row 7, Parent". */
export const placeOf = ({ row, column }: Pick<RowError, 'row' | 'column'>) =>
  [row && `Row ${row}`, column].filter(Boolean).join(', ');
