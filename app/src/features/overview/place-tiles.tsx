import type { Asset } from '@icm/domain/assets/asset';
import type { AssetTree } from '@icm/domain/assets/tree';
import { describeRollup, mostPressingFirst, type Rollup } from '@icm/domain/overview/condition';
import { addresses } from '../../navigation/addresses';
import { useGo } from '../../navigation/go';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Columns, Inline } from '../../ui/layout';
import { Hint, Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useAssetTree } from '../assets/asset-tree';
import { ConditionMarks } from './condition-marks';
import { usePlantCondition } from './plant-condition';

const mostTiles = 11;

interface Tile {
  asset: Asset;
  rollup: Rollup;
}

/** What is watched directly inside a place. A level with a single branch is passed over. */
function tilesIn(id: string | null, tree: AssetTree, rollups: Map<string, Rollup>): Tile[] {
  const tiles = tree.childrenOf(id).flatMap((asset) => {
    const rollup = rollups.get(asset.id);
    return rollup ? [{ asset, rollup }] : [];
  });
  const below = tiles[0] && tiles.length === 1 ? tilesIn(tiles[0].asset.id, tree, rollups) : [];
  return below.length > 0 ? below : tiles.sort((a, b) => mostPressingFirst(a.rollup, b.rollup));
}

const padding = { flexGrow: 1, paddingHorizontal: space.lg - 2, paddingVertical: space.md };

interface Props {
  place: Asset | undefined;
  onEnter: (id: string) => void;
}

export function PlaceTiles({ place, onEnter }: Props) {
  const [go, tree] = [useGo(), useAssetTree()];
  const tiles = tilesIn(place?.id ?? null, tree, usePlantCondition().rollups);
  const open = ({ asset, rollup }: Tile) =>
    rollup.total > 1 ? onEnter(asset.id) : go.to(addresses.asset(asset.id));

  return (
    <Columns minWidth={158}>
      {tiles.slice(0, mostTiles).map((tile) => (
        <Card key={tile.asset.id} pad="none" style={{ flexGrow: 1 }}>
          <Touchable onPress={() => open(tile)} style={padding}>
            <Inline justify="space-between">
              <Text variant="strong">{tile.asset.name}</Text>
              <ConditionMarks rollup={tile.rollup} />
            </Inline>
            <Hint>{describeRollup(tile.rollup)}</Hint>
          </Touchable>
        </Card>
      ))}
      {tiles.length > mostTiles && (
        <Button
          label={`${tiles.length - mostTiles} more`}
          onPress={() => go.to(place ? addresses.asset(place.id) : '/assets')}
          style={{ flexGrow: 1 }}
        />
      )}
    </Columns>
  );
}
