import { randomUUID } from 'node:crypto';
import type { Asset } from '@icm/domain/assets/asset';
import { assetCycle } from '@icm/domain/problems/equipment';
import { CellError, meansNothing } from '../../../tables/rows';
import type { KnownAsset } from '../directory';
import { inTurns, type Pass } from '../job';
import type { Draft, EachDraft } from '../record-kind';
import { missingAsset } from '../references';

async function idsInLoops(parents: Map<string, string | null | undefined>) {
  const visited = new Set<string>();
  const looped = new Set<string | undefined>();
  await inTurns(parents.keys(), (start) => {
    const path: string[] = [];
    let id: string | null | undefined = start;
    for (; id && !visited.has(id); id = parents.get(id)) {
      visited.add(id);
      path.push(id);
    }
    if (id && path.includes(id)) path.slice(path.indexOf(id)).forEach((one) => looped.add(one));
  });
  return looped;
}

/** Turns each row's word for its parent into an id, among the assets as they will be. */
export async function linkParents(
  each: EachDraft<Asset>,
  pass: Pass,
  { stored, drafts }: { stored: Asset[]; drafts: Draft<Asset>[] },
) {
  const { assets } = pass.directory;
  const coming = new Map<string, KnownAsset>(stored.map((asset) => [asset.id, asset]));
  // Refused rows count too, or one fault would be reported again for each of its children.
  await inTurns(drafts, ({ values, existing }) => {
    const asset = { id: randomUUID(), tag: '', name: '', ...existing, ...values };
    coming.set(asset.id, asset);
  });
  await inTurns(
    coming.values(),
    (asset) => assets.named(asset.tag, 'tag').length > 0 || assets.add(asset),
  );

  // Tags and old ids may both be small numbers, so the way that fits most rows is tried first.
  const fits = new Map(assets.ways.map((way) => [way, 0]));
  await each(({ values: { parent_id: name } }) => {
    for (const [way, count] of fits)
      if (name && assets.named(name, way).length > 0) fits.set(way, count + 1);
  });
  const ways = [...fits].sort((a, b) => b[1] - a[1]).map(([way]) => way);

  const parents = new Map<string, string | null | undefined>(
    stored.map(({ id, parent_id }) => [id, parent_id]),
  );
  const byFormerTag = new Map(stored.map((asset) => [asset.tag, asset]));
  await each(({ values }) => {
    const name = values.parent_id;
    if (!name) return;
    const parent = assets.find(name, ways) ?? byFormerTag.get(name);
    if (!parent && meansNothing(name)) return void delete values.parent_id;
    values.parent_id = parent?.id ?? missingAsset(name, pass);
    parents.set(values.id ?? '', values.parent_id);
  }, 'parent');

  const looped = await idsInLoops(parents);
  await each(({ values }) => {
    if (looped.has(values.id))
      throw new CellError(`These parents form a cycle. ${assetCycle().message}`);
  }, 'parent');
}
