import { formatQuantity, parts, type Part, type PartUse } from '@icm/domain/parts/part';
import { byName, matcherFor } from '@icm/domain/text/search';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useMemo, useState } from 'react';
import { useRecords } from '../../store/hooks';
import { EmptyState } from '../../ui/empty-state';
import { DialogBox } from '../../ui/inputs/dialog-box';
import type { LabelProps } from '../../ui/inputs/labelled';
import { SearchBox } from '../../ui/inputs/text-box';
import { LongList } from '../../ui/long-list';
import { Row } from '../../ui/row';

type OnPick = (choice: { part: string; part_id: string | null }, fromCatalogue?: Part) => unknown;

/** The catalogue by name, narrowed to the parts that match a search. */
export function useParts(search: string): Part[] {
  const all = useRecords(parts);
  const sorted = useMemo(() => [...all].sort(byName), [all]);
  return useMemo(() => {
    const matches = matcherFor(search);
    return sorted.filter(({ name, part_number, location, supplier }) =>
      matches([name, part_number, location, supplier].join(' ').toLowerCase()),
    );
  }, [sorted, search]);
}

const describe = ({ part_number, stock, unit, location }: Part) =>
  [part_number, `${formatQuantity(stock, unit)} in stock`, location].filter(Boolean).join(' · ');

function PartChoices({ freeText, onPick }: { freeText: string; onPick: OnPick }) {
  const [search, setSearch] = useState(freeText);
  const found = useParts(search);
  const typed = search.trim();
  const pick = (part?: Part) =>
    onPick({ part: part?.name ?? typed, part_id: part?.id ?? null }, part);
  return (
    <>
      <SearchBox
        label="Search, or type any part"
        value={search}
        onChange={setSearch}
        maxLength={200}
        autoFocus
        onSubmitEditing={() => typed && pick(found[0])}
      />
      <LongList
        data={found}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <Row title={item.name} subtitle={describe(item)} onPress={() => pick(item)} />
        )}
        ListEmptyComponent={typed ? null : <EmptyState title="Type the name of the part." />}
      />
      {typed !== '' && (
        <Row title={`Use “${typed}”`} subtitle="Not from stock" onPress={() => pick()} />
      )}
    </>
  );
}

interface Props extends LabelProps {
  value: Partial<Pick<PartUse, 'part' | 'part_id'>> | null | undefined;
  onChange: OnPick;
}

/** Picks a part from the catalogue, or takes any other as free text. */
export function PartPicker({ value, onChange, ...labels }: Props) {
  const chosen = value?.part || undefined;
  return (
    <DialogBox {...labels} chosen={chosen} placeholder="Choose or type" icon={ChevronDown}>
      {(close) => (
        <PartChoices
          freeText={value?.part_id ? '' : (chosen ?? '')}
          onPick={(choice, fromCatalogue) => {
            close();
            onChange(choice, fromCatalogue);
          }}
        />
      )}
    </DialogBox>
  );
}
