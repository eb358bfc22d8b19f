import { setImmediate as letOthersRun } from 'node:timers/promises';
import { assets } from '@icm/domain/assets/asset';
import { printLabels } from '@icm/domain/labels/commands';
import { labelSheets, labelsPerPage } from '@icm/domain/labels/sheets';
import { chunksOf } from '@icm/domain/lists/chunks';
import { notFound } from '@icm/domain/problems/general';
import type { FeatureFactory } from '../../feature';
import { barePdfFile } from '../../files/pdf';
import type { PdfContent } from '../../files/pdf-blocks';
import { onMemberCall } from '../../http/handlers';
import { labelOf } from './label';

const printRoute = onMemberCall(
  printLabels,
  async ({ site }, { asset_ids, outlines, ...input }) => {
    const sheet = labelSheets[input.sheet];
    const found = await site.read((reader) => reader.findMany(assets, asset_ids));
    const byId = new Map(found.map((asset) => [asset.id, asset]));

    const pages: PdfContent[] = [];
    for (const ids of chunksOf(asset_ids, labelsPerPage(sheet))) {
      const stack: PdfContent[] = [];
      for (const [place, id] of ids.entries()) {
        const asset = byId.get(id);
        if (!asset || asset.deleted_at) throw notFound(assets.noun, 'asset_ids');
        stack.push(await labelOf(asset, sheet, place, outlines));
      }
      pages.push({ stack, pageBreak: pages.length > 0 ? 'before' : undefined });
      await letOthersRun();
    }
    return barePdfFile('labels.pdf', {
      info: { title: 'Asset labels' },
      pageSize: sheet.paper === 'A4' ? 'A4' : 'LETTER',
      pageMargins: 0,
      content: pages,
    });
  },
);

export const labelsFeature: FeatureFactory = () => ({ routes: [printRoute] });
