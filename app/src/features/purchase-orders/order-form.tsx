import { usualCurrency } from '@icm/domain/money/currency';
import { formatMoney, totalOf } from '@icm/domain/money/money';
import { parts, type Part } from '@icm/domain/parts/part';
import { createPurchaseOrder, updatePurchaseOrder } from '@icm/domain/purchase-orders/commands';
import {
  purchaseLineSchema,
  purchaseOrders,
  type PurchaseOrder,
} from '@icm/domain/purchase-orders/purchase-order';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { editorFor } from '../../forms/editor';
import { DateField, TextField } from '../../forms/fields';
import { FormScreen } from '../../forms/form-screen';
import { useRecordForm } from '../../forms/use-command-form';
import { addresses } from '../../navigation/addresses';
import { useGo } from '../../navigation/go';
import { useRecords } from '../../store/hooks';
import { Button } from '../../ui/button';
import { Card, RowCard } from '../../ui/card';
import { Columns, Inline } from '../../ui/layout';
import { Text } from '../../ui/text';
import { CurrencyPicker } from '../parts/money-boxes';
import { LineFields, type OrderForm } from './line-fields';

const pricedLine = purchaseLineSchema.pick({ qty: true, unit_price_minor: true });

function RunningTotal({ form, currency }: { form: OrderForm; currency: string }) {
  const lines = useWatch({ control: form.control, name: 'lines' });
  const total = totalOf(lines.filter((line) => pricedLine.safeParse(line).success));
  return (
    <Text variant="heading" tabular>
      Total {formatMoney(total, currency)}
    </Text>
  );
}

const blankLine = (currency: string) => ({ part: '', qty: 1, unit_price_minor: NaN, currency });

function PurchaseOrderForm({ record }: { record?: PurchaseOrder }) {
  const go = useGo();
  const [orders, catalogue] = [useRecords(purchaseOrders), useRecords(parts)];
  const [currency, setCurrency] = useState(
    () => record?.currency ?? usualCurrency([...orders, ...catalogue]),
  );
  const form = useRecordForm({
    create: createPurchaseOrder,
    update: updatePurchaseOrder,
    record,
    blank: {
      supplier: '',
      lines: [blankLine(currency)],
      needed_by: null,
      deliver_to: '',
      note: '',
    },
    nameOf: ({ supplier }) => record?.number ?? supplier ?? '',
  });
  const lines = useFieldArray({ control: form.control, name: 'lines' });

  function changeCurrency(code: string) {
    setCurrency(code);
    lines.fields.forEach((_, index) => form.setValue(`lines.${index}.currency`, code));
  }

  function fillFromCatalogue(index: number, part: Part) {
    const checked = { shouldValidate: true };
    if (part.supplier && !form.getValues('supplier'))
      form.setValue('supplier', part.supplier, checked);
    if (part.unit_price_minor === null || part.currency === null) return;
    // Other lines have settled the currency, and a price in another one would be wrong.
    if (lines.fields.length > 1 && part.currency !== currency) return;
    changeCurrency(part.currency);
    form.setValue(`lines.${index}.unit_price_minor`, part.unit_price_minor, checked);
  }

  return (
    <FormScreen
      form={form}
      title={record ? `Edit ${record.number ?? 'purchase order'}` : 'New purchase order'}
      onSaved={() => (record ? go.back : go.replace)(addresses.purchaseOrder(form.id))}
    >
      <Card gap="lg">
        <TextField form={form} name="supplier" label="Supplier" />
        <Columns>
          <CurrencyPicker label="Currency" value={currency} onChange={changeCurrency} />
          <DateField form={form} name="needed_by" label="Needed by" noneLabel="No date" />
        </Columns>
      </Card>
      <RowCard>
        {lines.fields.map(({ id }, index) => (
          <LineFields
            key={id}
            form={form}
            index={index}
            currency={currency}
            onPick={(part) => fillFromCatalogue(index, part)}
            onRemove={lines.fields.length > 1 ? () => lines.remove(index) : undefined}
          />
        ))}
        <Inline wrap pad="lg" justify="space-between">
          <Button label="Add line" icon={Plus} onPress={() => lines.append(blankLine(currency))} />
          <RunningTotal form={form} currency={currency} />
        </Inline>
      </RowCard>
      <Card>
        <Columns minWidth={260}>
          <TextField form={form} name="deliver_to" label="Deliver to" multiline />
          <TextField form={form} name="note" label="Note to the supplier" multiline />
        </Columns>
      </Card>
    </FormScreen>
  );
}

export const OrderEditor = editorFor(purchaseOrders, PurchaseOrderForm);
