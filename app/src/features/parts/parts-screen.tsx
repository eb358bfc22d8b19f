import { formatMoney } from '@icm/domain/money/money';
import { formatQuantity, isLow, parts, type Part } from '@icm/domain/parts/part';
import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { useGo, useParams } from '../../navigation/go';
import { SplitScreen } from '../../navigation/split-screen';
import { NotFound } from '../../navigation/unavailable';
import { useRecord } from '../../store/hooks';
import { Button } from '../../ui/button';
import { DataList, type Column } from '../../ui/data-list';
import { EmptyState } from '../../ui/empty-state';
import { SearchBox } from '../../ui/inputs/text-box';
import { Inline } from '../../ui/layout';
import { Text } from '../../ui/text';
import { TwoLines } from '../../ui/two-lines';
import { LowBadge, PartDetail } from './part-detail';
import { useParts } from './part-picker';
import { aboveCatalogueSlot } from './slots';

const noParts = {
  icon: Package,
  title: 'No parts yet.',
  hint: 'Add the spares that you keep. Closing work then uses stock, and deliveries add to it.',
};

const Stock = ({ part }: { part: Part }) => (
  <Inline gap="md">
    <LowBadge part={part} />
    <Text variant="strong" tabular>
      {formatQuantity(part.stock, part.unit)}
    </Text>
  </Inline>
);

const columns: Column<Part>[] = [
  {
    title: 'Part',
    flex: 2.2,
    value: ({ name }) => name,
    cell: ({ name, part_number }) => <TwoLines title={name} subtitle={part_number ?? undefined} />,
  },
  { title: 'Kept at', flex: 1.2, value: ({ location }) => location },
  { title: 'Supplier', flex: 1.9, value: ({ supplier }) => supplier },
  {
    title: 'Unit price',
    alignRight: true,
    value: ({ unit_price_minor }) => unit_price_minor,
    cell: ({ unit_price_minor: price, currency }) =>
      price !== null && currency ? formatMoney(price, currency) : '—',
  },
  {
    title: 'Minimum',
    flex: 0.8,
    alignRight: true,
    value: ({ min_stock }) => min_stock,
    cell: ({ min_stock, unit }) => (min_stock === null ? '—' : formatQuantity(min_stock, unit)),
  },
  {
    title: 'In stock',
    flex: 1.1,
    alignRight: true,
    value: ({ stock }) => stock,
    cell: (part) => <Stock part={part} />,
  },
];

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
          trailing: <Stock part={part} />,
        })}
        columns={selectedId ? undefined : columns}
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
    />
  );
}
