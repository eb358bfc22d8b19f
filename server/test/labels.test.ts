import { expect, test } from './support/fixtures';
import { charactersDrawnIn, pageCountOf } from './support/pdf';

test('labels fill as many A4 or Letter pages as they need, whatever their text', async ({
  plant,
}) => {
  const { id } = await plant.addAsset({ tag: `Ж${'W'.repeat(99)}`, name: 'Long name '.repeat(20) });
  for (const [sheet, pages, size] of [
    ['a4', 2, '595.28 841.89'],
    ['letter', 1, '612 792'],
    ['a4-large', 4, '595.28 841.89'],
    ['letter-large', 3, '612 792'],
  ]) {
    const pdf = await plant.planner.post('/api/labels', {
      asset_ids: Array(30).fill(id),
      sheet,
      outlines: true,
    });
    expect(pageCountOf(pdf), sheet).toBe(pages);
    expect(pdf.toString('latin1')).toContain(`/MediaBox [0 0 ${size}]`);
    expect(charactersDrawnIn(pdf)).toContain('Ж');
  }
});
