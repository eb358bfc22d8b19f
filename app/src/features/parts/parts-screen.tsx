import { formatQuantity, isLow, parts } from '@icm/domain/parts/part';
import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { useGo, useParams } from '../../navigation/go';
import { SplitScreen } from '../../navigation/split-screen';
import { NotFound } from '../../navigation/unavailable';
import { useHasRecords, useRecord } from '../../store/hooks';
import { Button } from '../../ui/button';
import { DataList } from '../../ui/data-list';
import { EmptyState } from '../../ui/empty-state';
import { SearchBox } from '../../ui/inputs/text-box';
import { Inline } from '../../ui/layout';
import { Text } from '../../ui/text';
import { LowBadge, PartDetail } from './part-detail';
import { useParts } from './part-picker';
import { aboveCatalogueSlot } from './slots';

const noParts = {
  icon: Package,
  title: 'No parts yet.',
  hint: 'Add the spares that you keep. Closing work then uses stock, and deliveries add to it.',
};

function Catalogue({ selectedId }: { selectedId?: string }) {
  const go = useGo();
  const [search, setSearch] = useState('');
  const found = useParts(search);
  const lowFirst = useMemo(
    () => [...found.filter(isLow), ...found.filter((part) => !isLow(part))],
    [found],
  );
  return (
    <>
      <SearchBox label="Search parts" value={search} onChange={setSearch} />
      <aboveCatalogueSlot.Fills />
      <DataList
        items={lowFirst}
        selectedId={selectedId}
        onPress={({ id }) => go.to(`/parts/${id}`)}
        row={(part) => ({
          title: part.name,
          subtitle: [part.part_number, part.location],
          trailing: (
            <Inline gap="md">
              <LowBadge part={part} />
              <Text variant="strong" tabular>
                {formatQuantity(part.stock, part.unit)}
              </Text>
            </Inline>
          ),
        })}
        empty={<EmptyState {...(search ? { title: 'No part matches.' } : noParts)} />}
      />
    </>
  );
}

export function PartsScreen() {
  const go = useGo();
  const { id } = useParams();
  const selected = useRecord(parts, id);
  return (
    <SplitScreen
      actions={
        <Button kind="primary" label="Add part" icon={Plus} onPress={() => go.to('/parts/new')} />
      }
      list={<Catalogue selectedId={id} />}
      detail={id && (selected ? <PartDetail key={id} part={selected} /> : <NotFound />)}
      placeholder={useHasRecords(parts) ? 'Choose a part to see where its stock went.' : undefined}
    />
  );
}
