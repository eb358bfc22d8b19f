import type { Asset } from '@icm/domain/assets/asset';
import type { TreeRow } from '@icm/domain/assets/tree';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {
  memo,
  useEffect,
  useMemo,
  useRef,
  useState,
  type Dispatch,
  type SetStateAction,
} from 'react';
import { View, type FlatList, type ScrollViewProps } from 'react-native';
import { addresses } from '../../navigation/addresses';
import { useGo } from '../../navigation/go';
import { IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { SearchBox } from '../../ui/inputs/text-box';
import { LongList } from '../../ui/long-list';
import { Row } from '../../ui/row';
import { space, touch } from '../../ui/tokens';
import { useAssetTree } from './asset-tree';
import { assetRowSlot } from './slots';

/** A plant this small is shown with every branch open. */
const mostOpenAtFirst = 40;

/** The first levels are stepped in clearly, and deeper ones by less, to leave room for names. */
const indentOf = (depth: number) => Math.min(depth, 3) * space.md + Math.min(depth, 14) * space.xs;

type Toggled = Record<string, boolean>;

interface RowProps extends TreeRow {
  /** A search result stands alone, so it names its parent and is not stepped in. */
  isFound: boolean;
  isOpen: boolean;
  isSelected: boolean;
  setToggled: Dispatch<SetStateAction<Toggled>>;
  goTo: (address: string) => void;
}

const AssetRow = memo(function AssetRow(props: RowProps) {
  const { asset, depth, childCount, isFound, isOpen, isSelected, setToggled, goTo } = props;
  const parent = useAssetTree().parentOf(asset);
  const indent = indentOf(depth);
  return (
    <View style={{ justifyContent: 'center' }}>
      <Row
        title={asset.name}
        subtitle={[
          asset.tag,
          isFound ? parent?.name : asset.type,
          childCount > 0 && `${childCount} inside`,
        ]}
        trailing={<assetRowSlot.Fills asset={asset} />}
        isSelected={isSelected}
        onPress={() => goTo(addresses.asset(asset.id))}
        style={!isFound && { paddingLeft: indent + touch.normal }}
      />
      {childCount > 0 && (
        <IconButton
          label={`${isOpen ? 'Collapse' : 'Expand'} ${asset.name}`}
          icon={isOpen ? ChevronDown : ChevronRight}
          onPress={() => setToggled((toggled) => ({ ...toggled, [asset.id]: !isOpen }))}
          style={{ position: 'absolute', left: indent }}
        />
      )}
    </View>
  );
});

/**
 * A key press rewrites every row that is drawn. So each search starts at the top, where the list
 * draws hardly any row that is out of sight.
 */
function useWindowFromTop(search: string) {
  const ref = useRef<FlatList<TreeRow>>(null);
  const [isAtTop, setAtTop] = useState(true);
  useEffect(() => ref.current?.scrollToOffset({ offset: 0, animated: false }), [search]);
  const onScroll: ScrollViewProps['onScroll'] = ({ nativeEvent }) =>
    setAtTop(nativeEvent.contentOffset.y <= 0);
  return { ref, onScroll, initialNumToRender: 10, ...(isAtTop && { windowSize: 1.25 }) };
}

const Rows = memo(function Rows({ search, selected }: { search: string; selected?: Asset }) {
  const [go, tree] = [useGo(), useAssetTree()];
  const [toggled, setToggled] = useState<Toggled>({});

  const { rows, isOpen } = useMemo(() => {
    const aboveSelected = new Set(selected && tree.ancestorsOf(selected));
    const isOpen = (asset: Asset) =>
      toggled[asset.id] ?? (tree.size <= mostOpenAtFirst || aboveSelected.has(asset));
    const found = () => tree.search(search).map((asset) => ({ asset, depth: 0, childCount: 0 }));
    return { isOpen, rows: search ? found() : tree.rows(isOpen) };
  }, [tree, search, toggled, selected]);

  return (
    <Card pad="none" style={{ flexShrink: 1 }}>
      <LongList
        {...useWindowFromTop(search)}
        data={rows}
        // By place, so that a key press rewrites the rows on screen and does not rebuild them.
        keyExtractor={(_row, place) => String(place)}
        renderItem={({ item }) => (
          <AssetRow
            {...item}
            isFound={search !== ''}
            isOpen={isOpen(item.asset)}
            isSelected={item.asset.id === selected?.id}
            setToggled={setToggled}
            goTo={go.to}
          />
        )}
        ListEmptyComponent={
          <EmptyState title="No asset matches." hint="Try part of its name, tag or type." />
        }
      />
    </Card>
  );
});

export function AssetList({ selected }: { selected?: Asset }) {
  const [search, setSearch] = useState('');
  const tree = useAssetTree();
  return (
    <>
      <SearchBox
        label="Search assets and tags"
        value={search}
        onChange={setSearch}
        onFocus={() => tree.prepareSearch()}
      />
      <Rows search={search.trim()} selected={selected} />
    </>
  );
}
