import { groupBy } from '../lists/group-by';
import { byName, matcherFor } from '../text/search';
import { tagKey, type Asset } from './asset';

export interface TreeRow {
  asset: Asset;
  depth: number;
  childCount: number;
}

/** The live assets of a site, indexed once so that browsing and searching stay quick. */
export class AssetTree {
  private readonly byId: Map<string, Asset>;
  private readonly byTag: Map<string, Asset>;
  private readonly byParent: Map<string | null, Asset[]>;
  private readonly sortedParents = new Set<string | null>();
  private searchable?: { asset: Asset; text: string }[];

  constructor(assets: readonly Asset[]) {
    this.byId = new Map(assets.map((asset) => [asset.id, asset]));
    this.byTag = new Map(assets.map((asset) => [tagKey(asset.tag), asset]));
    this.byParent = groupBy(assets, (asset) => this.parentOf(asset)?.id ?? null);
  }

  get size() {
    return this.byId.size;
  }

  withTag(tag: string): Asset | undefined {
    return this.byTag.get(tagKey(tag));
  }

  parentOf(asset: Asset): Asset | undefined {
    return asset.parent_id ? this.byId.get(asset.parent_id) : undefined;
  }

  /** The assets directly inside one, by name. Null gives the roots. */
  childrenOf(id: string | null): readonly Asset[] {
    const children = this.byParent.get(id) ?? [];
    if (!this.sortedParents.has(id)) children.sort(byName);
    this.sortedParents.add(id);
    return children;
  }

  /** From the root down to the asset's parent. */
  ancestorsOf(asset: Asset): Asset[] {
    // A pending move can close a loop until the server refuses it.
    const ancestors = new Set<Asset>();
    for (let up = this.parentOf(asset); up && !ancestors.has(up); up = this.parentOf(up)) {
      ancestors.add(up);
    }
    return [...ancestors].reverse();
  }

  /** Where the asset is, such as "Intake › Raw water pumps". */
  placeOf(asset: Asset): string {
    return this.ancestorsOf(asset)
      .map(({ name }) => name)
      .join(' › ');
  }

  /** The tree below `rootId` as a flat list, leaving out what is inside closed assets. */
  rows(isOpen: (asset: Asset) => boolean, rootId: string | null = null): TreeRow[] {
    const rows: TreeRow[] = [];
    const waiting = this.childrenOf(rootId)
      .map((asset) => ({ asset, depth: 0 }))
      .reverse();
    for (let next = waiting.pop(); next; next = waiting.pop()) {
      const { asset, depth } = next;
      if (asset.id === rootId) continue;
      rows.push({ asset, depth, childCount: this.byParent.get(asset.id)?.length ?? 0 });
      if (!isOpen(asset)) continue;
      for (const child of [...this.childrenOf(asset.id)].reverse()) {
        waiting.push({ asset: child, depth: depth + 1 });
      }
    }
    return rows;
  }

  /** Sorts the whole tree, once. Called ahead of a search, it spares the first key that wait. */
  prepareSearch() {
    return (this.searchable ??= this.rows(() => true).map(({ asset }) => ({
      asset,
      text: `${asset.name} ${asset.tag} ${asset.type ?? ''}`.toLowerCase(),
    })));
  }

  /** Assets whose name, tag or type has every word, in tree order, but an exact tag first. */
  search(words: string): Asset[] {
    const [matches, exact] = [matcherFor(words), this.withTag(words)];
    const found = exact ? [exact] : [];
    for (const { asset, text } of this.prepareSearch()) {
      if (asset !== exact && matches(text)) found.push(asset);
    }
    return found;
  }
}
