import { text as readText } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { csvFile, csvStream } from '../src/files/csv';
import { barePdfFile } from '../src/files/pdf';
import { pdfTable } from '../src/files/pdf-blocks';
import { printable } from '../src/files/pdf-text';
import { typeset } from '../src/files/pdf-typeset';
import { charactersDrawnIn, pageCountOf } from './support/pdf';

const pdfOf = async (content) => (await barePdfFile('test.pdf', { content })).content;

/** The words of each line of a table's cell, from the left. */
async function wordsDrawn(text, width) {
  const box = { width: 500, fontSize: 10, bold: false };
  const { table } = await typeset(pdfTable([{ title: '', width }], [[text]]), box);
  const lines = table.body[1][0].stack[0].stack;
  return lines.map((line) => line.text.flatMap((run) => run.text.split(' ')).filter(Boolean));
}

test('in a CSV file, text is never a formula and a negative number stays a number', () => {
  const row = ['=1+1', '@SUM(A1)', '-5 V', -5, { decimal: '30.00' }, 'a;=1', 'a\nb', false, null];
  expect(csvFile('a.csv', ['name'], [row]).content).toBe(
    `\uFEFFname\r\n'=1+1,'@SUM(A1),'-5 V,-5,30.00,"a;=1","a\nb",false,\r\n`,
  );
});

test('a streamed CSV file has its header without rows, and breaks off if its source fails', async () => {
  expect(await readText(csvStream('a.csv', ['name'], []).content)).toBe('name\r\n');

  function* failing() {
    yield ['first'];
    throw new Error('The database went away.');
  }
  await expect(readText(csvStream('a.csv', ['name'], failing()).content)).rejects.toThrow(
    'went away',
  );
});

test("a PDF draws the world's main scripts", async () => {
  const text = 'Vòng ρουλεμάν 軸受 ベア 베어링 محمل מיסב पंप কল மரம ลูก ⌀ 👍';
  const drawn = charactersDrawnIn(await pdfOf(text));
  expect([...text].filter((character) => !drawn.has(character))).toEqual([]);
});

test('a character that no font has is spelled out, not dropped', () => {
  expect(printable('a ᚠ')).toBe('a [U+16A0]');
});

test.for([
  ['Hebrew', 'מיסב', 'כדורי', 'משאבה', 'ראשית'],
  ['Arabic', 'محمل', 'كروي', 'مضخة', 'المياه'],
])('%s is set from the right, and wraps from the top', async ([, a, b, c, d]) => {
  expect(await wordsDrawn(`${a} ${b} ${c} ${d}`, 72)).toEqual([
    [b, a],
    [d, c],
  ]);
  expect(await wordsDrawn(`A ${a} ${b} B`, 200)).toEqual([['A', b, a, 'B']]);
  expect(await wordsDrawn(`${a} (SKF 6309) 👍 ${b}`, 200)).toEqual([[b, '👍', '(SKF', '6309)', a]]);
});

test('a table row that is taller than a page is printed whole', async () => {
  const pdf = await pdfOf(pdfTable([{ title: 'Note' }], [[`${'line\n'.repeat(80)}Z`]]));
  expect(pageCountOf(pdf)).toBe(2);
  expect(charactersDrawnIn(pdf)).toContain('Z');
});

test('a PDF reads no file of the server', async () => {
  await expect(pdfOf({ image: import.meta.filename })).rejects.toThrow('denied');
});
