import { priorityNames, workKindNames } from '@icm/domain/work-orders/wording';
import type { Priority, WorkKind } from '@icm/domain/work-orders/work-order';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { useState } from 'react';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { Picker } from '../../ui/inputs/picker';
import { Columns } from '../../ui/layout';
import { optionsFrom } from '../../ui/segmented';
import { AssetPicker } from '../assets/asset-picker';
import { PersonPicker } from '../users/people';

export interface OrderFilters {
  asset_id?: string;
  assignee_id?: string;
  priority?: Priority;
  kind?: WorkKind;
}

export const setFiltersOf = (filters: OrderFilters) =>
  (Object.keys(filters) as (keyof OrderFilters)[]).filter((field) => filters[field]);

interface Props {
  filters: OrderFilters;
  onChange: (filters: OrderFilters) => void;
}

export function FilterButton({ filters, onChange }: Props) {
  const [isOpen, setOpen] = useState(false);
  const { length } = setFiltersOf(filters);
  const bound = <Field extends keyof OrderFilters>(field: Field) => ({
    noneLabel: 'Any',
    value: filters[field],
    onChange: (value: string | null) => onChange({ ...filters, [field]: value ?? undefined }),
  });
  return (
    <>
      <Button
        label={length > 0 ? `Filter · ${length}` : 'Filter'}
        kind={length > 0 ? 'primary' : 'secondary'}
        icon={ListFilter}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Dialog title="Filter work orders" onClose={() => setOpen(false)}>
          <AssetPicker label="Asset" {...bound('asset_id')} />
          <PersonPicker label="Assignee" {...bound('assignee_id')} />
          <Columns>
            <Picker label="Priority" options={optionsFrom(priorityNames)} {...bound('priority')} />
            <Picker label="Kind" options={optionsFrom(workKindNames)} {...bound('kind')} />
          </Columns>
          <Columns>
            <Button label="Clear" onPress={() => onChange({})} />
            <Button label="Show" kind="primary" onPress={() => setOpen(false)} />
          </Columns>
        </Dialog>
      )}
    </>
  );
}
