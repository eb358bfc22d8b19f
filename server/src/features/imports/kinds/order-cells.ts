import { toInstant } from '@icm/domain/time/durations';
import { workOrderCode } from '@icm/domain/work-orders/wording';
import type { Step, WorkNote } from '@icm/domain/work-orders/work-order';
import { CellError, quoted, textOf } from '../../../tables/rows';
import { linesIn, type Codec } from '../field';

export const orderNumber: Codec<number> = {
  read(cell) {
    const digits = /^(?:wo-?)?(\d{1,8})$/i.exec(textOf(cell))?.[1];
    if (digits) return Number(digits);
    throw new CellError(`${quoted(cell)} is not a number from an export, such as WO-1001.`);
  },
  write: (number) => workOrderCode({ number }),
};

const tickedStep = /^\[done\s(\d\S+Z)\]\s(.+)$/;

/** A line for each step. A ticked one begins like "[done 2027-01-08T14:10:00.000Z]". */
export const stepLines: Codec<Pick<Step, 'text' | 'done_at'>[]> = {
  read: (cell) =>
    linesIn(cell).map((line) => {
      const [, done_at = null, text = line] = tickedStep.exec(line) ?? [];
      return { text, done_at };
    }),
  write: (steps) =>
    steps.map(({ text, done_at }) => (done_at ? `[done ${done_at}] ${text}` : text)).join('\n'),
};

export type WrittenNote = Partial<Pick<WorkNote, 'created_at' | 'author_name'>> & { text: string };

const noteHeading = /^\[(\d\S+Z)(?:\s(.+))?\]$/;

/**
 * Each note stands under a line like "[2027-01-08T14:10:00.000Z Alex Moreno]". Its own lines are
 * indented, so that none is taken for another heading. Text without a heading is a note too.
 */
export const noteLines: Codec<WrittenNote[]> = {
  read(cell) {
    let note: WrittenNote = { text: '' };
    const notes = [note];
    for (const line of textOf(cell).split('\n')) {
      const [, created_at, author_name] = noteHeading.exec(line) ?? [];
      if (created_at) notes.push((note = { created_at, author_name, text: '' }));
      else note.text += `${line.replace(/^\s{2}/, '')}\n`;
    }
    return notes.filter(({ text }) => text.trim());
  },
  write: (notes) =>
    notes
      .map(({ created_at = '', author_name, text }) => {
        const heading = `${toInstant(Date.parse(created_at))} ${author_name ?? ''}`;
        return `[${heading.trim().replace(/\s+/g, ' ')}]\n${text.replace(/^/gm, '  ')}`;
      })
      .join('\n'),
};
