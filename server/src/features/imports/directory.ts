import type { Collection, SiteRecord } from '@icm/domain/api/collection';
import { assets, tagKey, type Asset } from '@icm/domain/assets/asset';
import { parts, type Part } from '@icm/domain/parts/part';
import { points, type Point } from '@icm/domain/points/point';
import { users, type User } from '@icm/domain/users/user';
import { sql } from 'kysely';
import { v7 as risingUuid } from 'uuid';
import type { SiteReader } from '../../db/site-reader';
import { CellError, quoted } from '../../tables/rows';
import { inTurns } from './job';

/** The form in which names are compared. A no-break space looks like any other. */
export const nameKey = (name: string) => tagKey(name).normalize().replaceAll('\u00a0', ' ');

/** Finds records by any of the names that a file may have for them. */
export class NameIndex<Item extends { id: string }> {
  private readonly items = new Map<string, Item[]>();

  constructor(
    private readonly noun: string,
    /** The members that name an item, the most telling first. */
    readonly ways: readonly (keyof Item & string)[],
  ) {}

  add(item: Item) {
    for (const way of this.ways) {
      const name = item[way];
      if (typeof name !== 'string') continue;
      const alike = this.named(name, way);
      if (alike.push(item) === 1) this.items.set(`${way} ${nameKey(name)}`, alike);
    }
  }

  named(name: string, way: keyof Item & string): Item[] {
    return this.items.get(`${way} ${nameKey(name)}`) ?? [];
  }

  get(id: string): Item | undefined {
    return this.named(id, 'id')[0];
  }

  find(name: string, ways = this.ways): Item | undefined {
    for (const way of ways) {
      const [item, other] = this.named(name, way);
      if (other) throw new CellError(`More than one ${this.noun} is known as ${quoted(name)}.`);
      if (item) return item;
    }
    return undefined;
  }
}

export type KnownAsset = Pick<Asset, 'id' | 'tag' | 'name'> & Partial<Asset>;
export type KnownPoint = Pick<Point, 'id' | 'asset_id' | 'name' | 'unit'>;

export const liveRecords = <Row extends SiteRecord>(
  site: SiteReader,
  collection: Collection<Row>,
) => site.where(collection, sql`deleted_at is null`, sql`order by created_at, id`);

/** A site has more points than anything else, so only what names them is read. */
const knownPoints = (site: SiteReader): Promise<KnownPoint[]> =>
  site
    .selectFrom('points')
    .select(['id', 'asset_id', 'name', 'unit'])
    .where('deleted_at', 'is', null)
    .execute();

/** A file's records share their time of creation, so it is their ids that keep them in its order. */
export const nextId = () => risingUuid();

/** The records that rows can refer to, with those that the import is about to add for them. */
export class Directory {
  readonly assets = new NameIndex<KnownAsset>('asset', ['tag', 'external_id', 'name', 'id']);
  readonly points = new NameIndex<KnownPoint & { onAsset: string }>('point', [
    'name',
    'id',
    'onAsset',
  ]);
  readonly parts = new NameIndex<Part>('part', ['part_number', 'name', 'id']);
  readonly people = new NameIndex<User>('person', ['username', 'display_name', 'id']);
  readonly newAssets: KnownAsset[] = [];
  readonly newPoints: KnownPoint[] = [];

  static async of(site: SiteReader, wanted: readonly Collection[]) {
    const directory = new Directory();
    const load = async <Row extends SiteRecord>(
      collection: Collection<Row>,
      add: (row: Row) => unknown,
    ) => wanted.includes(collection) && inTurns(await liveRecords(site, collection), add);
    await load(assets, (asset) => directory.assets.add(asset));
    if (wanted.includes(points))
      await inTurns(await knownPoints(site), (point) => directory.addPoint(point));
    await load(parts, (part) => directory.parts.add(part));
    await load(users, (user) => user.active && directory.people.add(user));
    return directory;
  }

  addPoint(point: KnownPoint) {
    this.points.add({ ...point, onAsset: `${point.asset_id} ${point.name}` });
  }

  /** Without an asset, the name has to be the only one of its kind on the site. */
  findPoint(name: string, assetId?: string): KnownPoint | undefined {
    if (!assetId) return this.points.find(name, ['id', 'name']);
    return this.points.find(`${assetId} ${name}`, ['onAsset']) ?? this.points.get(name);
  }

  /** What `findPoint` finds it by: its name, unless its asset has two of that name. */
  nameOfPoint({ id, asset_id, name }: KnownPoint) {
    return this.points.named(`${asset_id} ${name}`, 'onAsset').length > 1 ? id : name;
  }
}
