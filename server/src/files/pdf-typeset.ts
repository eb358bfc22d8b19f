import { hasRightToLeft, linesInOrder, type TextBox } from './pdf-right-to-left';
import { printable, runsOf } from './pdf-text';

/** As much of pdfmake's content as the documents use. */
interface Node extends Partial<TextBox> {
  text?: string | number;
  stack?: unknown[];
  columns?: unknown[];
  table?: { widths: number[]; body: unknown[][] };
}

async function inOrder<Item>(items: Item[], map: (item: Item, index: number) => Promise<unknown>) {
  const results = [];
  for (const [index, item] of items.entries()) results.push(await map(item, index));
  return results;
}

/**
 * A copy of pdfmake content in which all text names fonts that can draw it, and reads in its own
 * direction. That takes the width of its box, so columns and tables give theirs in points.
 */
export async function typeset(content: unknown, outer: TextBox): Promise<unknown> {
  if (Array.isArray(content)) return inOrder(content, (one) => typeset(one, outer));
  if (typeof content === 'string') return typeset({ text: content }, outer);
  if (!content) return content;

  const { text, stack, columns, table, ...style } = content as Node;
  const { width = outer.width, fontSize = outer.fontSize, bold = outer.bold } = style;
  const box = { width, fontSize, bold };
  if (stack) return { ...style, stack: await typeset(stack, box) };
  if (columns) return { ...style, columns: await typeset(columns, box) };
  if (table) {
    const body = await inOrder(table.body, (row) =>
      inOrder(row, (cell, index) => typeset(cell, { ...box, width: table.widths[index] ?? width })),
    );
    return { ...style, table: { ...table, body } };
  }
  if (text === undefined) return content;

  const words = printable(String(text));
  return hasRightToLeft(words)
    ? { ...style, stack: await linesInOrder(words, box) }
    : { ...style, text: runsOf(words) };
}
