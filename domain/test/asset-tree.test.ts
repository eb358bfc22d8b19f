import { expect, test } from 'vitest';
import { AssetTree } from '../src/assets/tree';

const asset = (tag, name, parent_id = null) => ({ id: tag, tag, name, parent_id, type: null });
const tree = new AssetTree([
  asset('P10', 'Pump 10', 'RAW'),
  asset('P101', 'Pump 2', 'RAW'),
  asset('RAW', 'Raw water pumps', 'IN'),
  asset('IN', 'Intake'),
]);

test('a tag is found whatever its case and spaces', () => {
  expect(tree.withTag(' p101 ').name).toBe('Pump 2');
});

test('rows follow the tree, numbers in their order, and stop at what is closed', () => {
  const outline = (isOpen) => tree.rows(isOpen).map(({ asset, depth }) => `${depth} ${asset.tag}`);
  expect(outline(() => true)).toEqual(['0 IN', '1 RAW', '2 P101', '2 P10']);
  expect(outline(({ tag }) => tag === 'IN')).toEqual(['0 IN', '1 RAW']);
});

test('a search needs every word, and puts an exact tag first', () => {
  expect(tree.search('water RAW').map(({ tag }) => tag)).toEqual(['RAW']);
  expect(tree.search('p10').map(({ tag }) => tag)).toEqual(['P10', 'P101']);
});

test('an asset knows its place', () => {
  expect(tree.placeOf(tree.withTag('P10'))).toBe('Intake › Raw water pumps');
});

test('a very deep tree does not overflow the stack', () => {
  const chain = Array.from({ length: 20_000 }, (_, level) =>
    asset(`L${level}`, 'Level', `L${level - 1}`),
  );
  expect(new AssetTree(chain).rows(() => true).at(-1).depth).toBe(19_999);
});
