import { placeOf, type ImportReport, type Question, type RowError } from '../imports/report';
import { problem } from './problem';

/** The rest of the report goes along, so that the app can show how to put the file right. */
export function fileRefused(report: Partial<ImportReport> & { errors: RowError[] }) {
  const detail = report.errors
    .slice(0, 3)
    .map((error) => [placeOf(error), error.message].filter(Boolean).join(': '))
    .join(' ');
  const refusal = problem(400, 'file-refused', detail);
  Object.assign(refusal.document, report);
  return refusal;
}

export const rowError = (message: string, place: Partial<RowError> = {}): RowError => ({
  row: null,
  column: null,
  field: '',
  ...place,
  message,
});

export const unreadableFile = (message: string, place?: Partial<RowError>) =>
  fileRefused({ errors: [rowError(message, place)] });

export const needsAnswer = (message: string, question: Question, place?: Partial<RowError>) =>
  fileRefused({ errors: [rowError(message, place)], questions: [question] });

export const overFileLimit = (limit: string) =>
  problem(413, 'too-large', `This file is over the limit of ${limit}. Split it into several.`, {
    field: 'file',
  });

export const workbookTooLarge = () =>
  problem(413, 'too-large', 'This workbook is too large to open. Save the sheet as CSV.', {
    field: 'file',
  });
