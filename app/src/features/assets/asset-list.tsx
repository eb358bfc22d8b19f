import type { Asset } from '@icm/domain/assets/asset';
import type { TreeRow } from '@icm/domain/assets/tree';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, useDeferredValue, useMemo, useState } from 'react';
import { View } from 'react-native';
import { addresses } from '../../navigation/addresses';
import { useGo } from '../../navigation/go';
import { IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { LongList } from '../../ui/data-list';
import { EmptyState } from '../../ui/empty-state';
import { SearchBox } from '../../ui/inputs/text-box';
import { Row } from '../../ui/row';
import { space, touch } from '../../ui/tokens';
import { useAssetTree } from './asset-tree';
import { assetRowSlot } from './slots';

/** A plant this small is shown with every branch open. */
const mostOpenAtFirst = 40;

/** The first levels are stepped in clearly, and deeper ones by less, to leave room for names. */
const indentOf = (depth: number) => Math.min(depth, 3) * space.md + Math.min(depth, 14) * space.xs;

const Rows = memo(function Rows({ search, selected }: { search: string; selected?: Asset }) {
  const [go, tree] = [useGo(), useAssetTree()];
  const [toggled, setToggled] = useState<Record<string, boolean>>({});

  const { rows, isOpen } = useMemo(() => {
    const aboveSelected = new Set(selected && tree.ancestorsOf(selected));
    const isOpen = (asset: Asset) =>
      toggled[asset.id] ?? (tree.size <= mostOpenAtFirst || aboveSelected.has(asset));
    const found = () => tree.search(search).map((asset) => ({ asset, depth: 0, childCount: 0 }));
    return { isOpen, rows: search ? found() : tree.rows(isOpen) };
  }, [tree, search, toggled, selected]);

  function renderRow({ item: { asset, depth, childCount } }: { item: TreeRow }) {
    const indent = indentOf(depth);
    return (
      <View style={{ justifyContent: 'center' }}>
        <Row
          title={asset.name}
          subtitle={[
            asset.tag,
            search ? tree.parentOf(asset)?.name : asset.type,
            childCount > 0 && `${childCount} inside`,
          ]}
          trailing={<assetRowSlot.Fills asset={asset} />}
          isSelected={asset.id === selected?.id}
          onPress={() => go.to(addresses.asset(asset.id))}
          style={!search && { paddingLeft: indent + touch.normal }}
        />
        {childCount > 0 && (
          <IconButton
            label={`${isOpen(asset) ? 'Collapse' : 'Expand'} ${asset.name}`}
            icon={isOpen(asset) ? ChevronDown : ChevronRight}
            onPress={() => setToggled({ ...toggled, [asset.id]: !isOpen(asset) })}
            style={{ position: 'absolute', left: indent }}
          />
        )}
      </View>
    );
  }

  return (
    <Card pad="none" style={{ flexShrink: 1 }}>
      <LongList
        data={rows}
        keyExtractor={({ asset }) => asset.id}
        renderItem={renderRow}
        ListEmptyComponent={
          <EmptyState title="No asset matches." hint="Try part of its name, tag or type." />
        }
      />
    </Card>
  );
});

export function AssetList({ selected }: { selected?: Asset }) {
  const [search, setSearch] = useState('');
  return (
    <>
      <SearchBox label="Search assets and tags" value={search} onChange={setSearch} />
      <Rows search={useDeferredValue(search.trim())} selected={selected} />
    </>
  );
}
