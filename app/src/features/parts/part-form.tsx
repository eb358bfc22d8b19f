import { usualCurrency } from '@icm/domain/money/currency';
import { createPart, deletePart, updatePart } from '@icm/domain/parts/commands';
import { parts, type Part } from '@icm/domain/parts/part';
import { useWatch } from 'react-hook-form';
import { DeleteButton } from '../../forms/delete-button';
import { editorFor } from '../../forms/editor';
import { NumberField, TextField } from '../../forms/fields';
import { FormScreen } from '../../forms/form-screen';
import { useRecordForm } from '../../forms/use-command-form';
import { useGo } from '../../navigation/go';
import { useRecords } from '../../store/hooks';
import { Card, Section } from '../../ui/card';
import { verbatim } from '../../ui/inputs/text-box';
import { Columns } from '../../ui/layout';
import { CurrencyField, MoneyField } from './money-boxes';

function PartForm({ record }: { record?: Part }) {
  const go = useGo();
  const usual = usualCurrency(useRecords(parts));
  const form = useRecordForm({
    create: createPart,
    update: updatePart,
    record,
    blank: {
      name: '',
      part_number: '',
      location: '',
      unit: '',
      stock: 0,
      min_stock: null,
      supplier: '',
      order_qty: null,
      unit_price_minor: null,
      currency: usual,
    },
    nameOf: ({ name }) => name,
  });
  const currency = useWatch({ control: form.control, name: 'currency' }) ?? usual;

  return (
    <FormScreen
      form={form}
      title={record ? 'Edit part' : 'New part'}
      onSaved={() => (record ? go.back : go.replace)(`/parts/${form.id}`)}
    >
      <Card gap="lg">
        <TextField form={form} name="name" label="Name" placeholder="Ball bearing 6309" />
        <Columns>
          <TextField form={form} name="part_number" label="Part number" {...verbatim} />
          <TextField form={form} name="location" label="Kept at" placeholder="Shelf A2" />
        </Columns>
        <Columns>
          {!record && <NumberField form={form} name="stock" label="In stock" />}
          <NumberField form={form} name="min_stock" label="Minimum" hint="Below this it is low." />
          <TextField form={form} name="unit" label="Unit" hint="Blank for pieces." {...verbatim} />
        </Columns>
      </Card>
      <Section title="Buying">
        <Card gap="lg">
          <TextField form={form} name="supplier" label="Supplier" />
          <Columns>
            <MoneyField
              form={form}
              name="unit_price_minor"
              label="Unit price"
              currency={currency}
            />
            <CurrencyField form={form} name="currency" label="Currency" />
            <NumberField form={form} name="order_qty" label="Order at least" />
          </Columns>
        </Card>
      </Section>
      {record && (
        <DeleteButton
          command={deletePart}
          id={record.id}
          name={record.name}
          consequence="It leaves the catalogue. Work orders and purchase orders keep their lines."
          onDeleted={() => go.back()}
        />
      )}
    </FormScreen>
  );
}

export const PartEditor = editorFor(parts, PartForm);
