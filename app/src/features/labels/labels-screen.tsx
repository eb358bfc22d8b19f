import { mostLabels } from '@icm/domain/labels/commands';
import { counted } from '@icm/domain/text/count';
import Printer from 'lucide-react-native/icons/printer';
import { useDeferredValue, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useParams } from '../../navigation/go';
import { Screen } from '../../navigation/screen';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { CheckBox } from '../../ui/inputs/check-box';
import { SearchBox } from '../../ui/inputs/text-box';
import { Inline } from '../../ui/layout';
import { LongList } from '../../ui/long-list';
import { Hint } from '../../ui/text';
import { space } from '../../ui/tokens';
import { useAssetTree } from '../assets/asset-tree';
import { AssetPicker } from '../assets/asset-picker';
import { PrintDialog } from './print-dialog';

const row = { paddingHorizontal: space.lg, paddingVertical: space.xs };

export function LabelsScreen() {
  const tree = useAssetTree();
  const { asset: first } = useParams<'asset'>();
  const [chosen, setChosen] = useState(() => new Set(first ? [first] : []));
  const [placeId, setPlaceId] = useState<string | null>(null);
  const [search, setSearch] = useState('');
  const [isPrinting, setPrinting] = useState(false);

  const words = useDeferredValue(search.trim());
  const shown = useMemo(() => {
    const inPlace = new Set([
      placeId,
      ...tree.rows(() => true, placeId).map(({ asset }) => asset.id),
    ]);
    return tree.search(words).filter(({ id }) => inPlace.has(id));
  }, [tree, words, placeId]);
  const inTreeOrder = useMemo(
    () => tree.search('').flatMap(({ id }) => (chosen.has(id) ? id : [])),
    [tree, chosen],
  );

  function mark(assets: { id: string }[], isOn: boolean) {
    const next = new Set(chosen);
    for (const { id } of assets) next[isOn ? 'add' : 'delete'](id);
    setChosen(next);
  }

  const count = inTreeOrder.length;
  return (
    <Screen
      scroll={false}
      narrow
      actions={
        <Button
          kind="primary"
          icon={Printer}
          label={count > 0 ? `Print ${counted(count, 'label')}` : 'Print'}
          disabled={count === 0 || count > mostLabels}
          onPress={() => setPrinting(true)}
        />
      }
    >
      <AssetPicker
        label="Inside"
        noneLabel="The whole site"
        value={placeId}
        onChange={setPlaceId}
      />
      <SearchBox label="Search assets and tags" value={search} onChange={setSearch} />
      <Inline wrap gap="none" justify="space-between">
        <Hint color={count > mostLabels ? 'alarm' : 'muted'}>
          {count > mostLabels
            ? `Print at most ${counted(mostLabels, 'label')} at a time.`
            : counted(shown.length, 'asset')}
        </Hint>
        <Inline gap="xs">
          <Button kind="quiet" label="Tick all" onPress={() => mark(shown, true)} />
          <Button kind="quiet" label="Untick all" onPress={() => mark(shown, false)} />
        </Inline>
      </Inline>
      <Card pad="none" style={{ flexShrink: 1 }}>
        <LongList
          data={shown}
          extraData={chosen}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <View style={row}>
              <CheckBox
                label={item.name}
                hint={[item.tag, tree.parentOf(item)?.name].filter(Boolean).join(' · ')}
                value={chosen.has(item.id)}
                onChange={(isOn) => mark([item], isOn)}
              />
            </View>
          )}
          ListEmptyComponent={
            tree.size > 0 ? (
              <EmptyState title="No asset matches." hint="Try other words, or another place." />
            ) : (
              <EmptyState title="Nothing to label yet." hint="Add or import assets first." />
            )
          }
        />
      </Card>
      {isPrinting && <PrintDialog assetIds={inTreeOrder} onClose={() => setPrinting(false)} />}
    </Screen>
  );
}
