import type { Question, RowError } from '@icm/domain/imports/report';
import { needsAnswer } from '@icm/domain/problems/imports';
import { quoted } from './rows';

/** The cell that is being read. Its reader moves this along. */
export type Cursor = Pick<RowError, 'row' | 'column'>;

/**
 * One of two ways to write something, such as day or month first. Cells that can be read only one
 * way show which the file follows, so a file is read once, settled, and then read for its values.
 */
export class Convention<Way extends string> {
  private readonly shown = new Set<Way>();
  private doubt?: Cursor & { text: string };

  constructor(
    private readonly question: Question,
    private readonly cursor: Cursor,
    /** The way that the person chose. */
    readonly chosen: Way | undefined,
    /** The way to take when no cell shows any. */
    private presumed?: Way,
  ) {}

  /** For a cell that can be read only in this way. */
  show(way: Way): Way {
    this.shown.add(way);
    return this.chosen ?? way;
  }

  /** For a cell that can be read in both. The answer is good only once the file is settled. */
  resolve(text: string): Way | undefined {
    this.doubt ??= { ...this.cursor, text };
    return this.chosen ?? this.shown.values().next().value ?? this.presumed;
  }

  /** For a cell that the presumed way would seldom write. */
  presumeNothing() {
    this.presumed = undefined;
  }

  /** Asks the question if some cell needs an answer that the file does not give. */
  settle() {
    const isKnown = this.shown.size === 1 || (this.shown.size === 0 && this.presumed);
    if (!this.doubt || this.chosen || isKnown) return;
    const { text, ...place } = this.doubt;
    throw needsAnswer(
      `${quoted(text)} can be read in two ways. ${this.question.text}`,
      this.question,
      place,
    );
  }
}
