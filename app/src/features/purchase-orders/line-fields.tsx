import type { InputOf } from '@icm/domain/api/endpoint';
import type { Part } from '@icm/domain/parts/part';
import type { createPurchaseOrder } from '@icm/domain/purchase-orders/commands';
import X from 'lucide-react-native/icons/x';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { useShowsErrors } from '../../forms/field-errors';
import { NumberField } from '../../forms/fields';
import type { CommandForm } from '../../forms/use-command-form';
import { IconButton } from '../../ui/button';
import { Columns, Inline, Stack } from '../../ui/layout';
import { useTextScale } from '../../ui/room';
import { space, textStyles } from '../../ui/tokens';
import { MoneyField } from '../parts/money-boxes';
import { PartPicker } from '../parts/part-picker';

export type OrderForm = CommandForm<InputOf<typeof createPurchaseOrder>>;

interface Props {
  form: OrderForm;
  index: number;
  currency: string;
  onPick: (fromCatalogue: Part) => void;
  /** Left out for the only line. */
  onRemove?: () => void;
}

export function LineFields({ form, index, currency, onPick, onRemove }: Props) {
  const line = `lines.${index}` as const;
  const { field, fieldState } = useController({ control: form.control, name: `${line}.part` });
  useShowsErrors(form.control, `${line}.part`);
  const belowLabel = { marginTop: textStyles.label.lineHeight * useTextScale() + space.xs };
  const number = index + 1;
  return (
    <Stack pad="lg">
      <Columns minWidth={260}>
        <PartPicker
          label={`Part ${number}`}
          value={{ part: field.value, part_id: form.getValues(`${line}.part_id`) }}
          error={fieldState.error?.message}
          onChange={({ part, part_id }, fromCatalogue) => {
            form.setValue(`${line}.part_id`, part_id);
            form.setValue(`${line}.part_number`, fromCatalogue?.part_number ?? null);
            field.onChange(part);
            if (fromCatalogue) onPick(fromCatalogue);
          }}
        />
        <Inline align="flex-start">
          <Stack grow>
            <Columns minWidth={90} gap="sm">
              <NumberField form={form} name={`${line}.qty`} label={`Quantity ${number}`} />
              <MoneyField
                form={form}
                name={`${line}.unit_price_minor`}
                label={`Unit price ${number}`}
                placeholder={currency}
                currency={currency}
              />
            </Columns>
          </Stack>
          {onRemove && (
            <View style={belowLabel}>
              <IconButton label={`Remove line ${number}`} icon={X} onPress={onRemove} />
            </View>
          )}
        </Inline>
      </Columns>
    </Stack>
  );
}
