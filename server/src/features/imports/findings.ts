import {
  importReportSchema,
  type ImportReport,
  type Question,
  type RowError,
} from '@icm/domain/imports/report';
import { rowError } from '@icm/domain/problems/imports';
import { CellError } from '../../tables/rows';

export const mostErrors = 100;
const mostQuestions = 12;
const mostNamed = 20;

const summaryOf = (names: Map<string, string>) => ({
  count: names.size,
  examples: [...names.values()].slice(0, mostNamed),
});

/** What there is to tell of a file, kept to a length that a person can read. */
export class Findings {
  /** Names as first written, by the form in which they are compared. */
  readonly missingAssets = new Map<string, string>();
  readonly missingPoints = new Map<string, string>();
  private readonly errors: RowError[] = [];
  private readonly questions = new Map<string, Question>();
  private readonly notes = new Set<string>();
  private refused = 0;
  private lastRefusedRow?: number | null;

  get isFull() {
    return this.errors.length >= mostErrors;
  }

  refuse(message: string, place: Partial<RowError>) {
    if (place.row !== this.lastRefusedRow) this.refused += 1;
    this.lastRefusedRow = place.row;
    if (!this.isFull) this.errors.push(rowError(message, place));
  }

  /** Does the work, and says whether it passed. A fault that it finds is put down at `placeOf`. */
  attempt(work: () => unknown, placeOf: (field?: string) => Partial<RowError>): boolean {
    try {
      work();
      return true;
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      this.refuse(error.message, placeOf(error.field));
      return false;
    }
  }

  ask(question: Question) {
    if (this.questions.size < mostQuestions) this.questions.set(question.parameter, question);
  }

  note(sentence: string) {
    if (this.notes.size < mostNamed) this.notes.add(sentence);
  }

  report(outcome: Partial<ImportReport>): ImportReport {
    return importReportSchema.parse({
      ...outcome,
      refused: this.refused,
      errors: this.errors.toSorted((a, b) => (a.row ?? 0) - (b.row ?? 0)),
      questions: [...this.questions.values()],
      notes: [...this.notes],
      missing_assets: summaryOf(this.missingAssets),
      missing_points: summaryOf(this.missingPoints),
    });
  }
}
