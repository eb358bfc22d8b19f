import { partUseSchema } from '@icm/domain/parts/part';
import type { PartLine } from '@icm/domain/work-orders/work-order';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { asField } from '../../forms/fields';
import { usePlatform } from '../../session/context';
import { Button, IconButton } from '../../ui/button';
import { FieldError, type InputProps } from '../../ui/inputs/labelled';
import { NumberBox } from '../../ui/inputs/number-box';
import { TextBox } from '../../ui/inputs/text-box';
import { Inline, Stack } from '../../ui/layout';
import { useTextScale } from '../../ui/room';
import { PartPicker } from '../parts/part-picker';

type Line = Omit<PartLine, 'id'> & { id?: string };
type WrittenStep = { id?: string; text: string };

export const blankPart: Line = { part: '', part_id: null, qty: 1 };

const replacing = <Item,>(items: Item[], index: number, ...replacement: Item[]) =>
  items.flatMap((item, at) => (at === index ? replacement : [item]));

const raising = <Item,>(items: Item[], index: number) => [
  ...items.slice(0, index - 1),
  ...items.slice(index - 1, index + 1).reverse(),
  ...items.slice(index + 1),
];

/** A box that takes the spare room of its row, or a row of its own if less than `width` is left. */
const useFlexible = (width: number) => ({
  flexGrow: width,
  flexShrink: 1,
  flexBasis: width * useTextScale(),
});

function StepsBox({ label, value, error, onChange }: InputProps<WrittenStep[]>) {
  const { randomId } = usePlatform();
  const textBox = useFlexible(150);
  const steps = value ?? [];
  const add = () => onChange([...steps, { id: randomId(), text: '' }]);
  const isBlank = ({ text }: WrittenStep) => text.trim() === '';
  return (
    <Stack>
      {steps.map((step, index) => (
        <Inline key={index} wrap align="flex-end" justify="flex-end" gap="none">
          <Stack style={textBox}>
            <TextBox
              label={`${label} ${index + 1}`}
              value={step.text}
              error={isBlank(step) ? error : undefined}
              maxLength={500}
              autoFocus={isBlank(step)}
              onChange={(text) => onChange(replacing(steps, index, { ...step, text }))}
            />
          </Stack>
          <IconButton
            label={`Move step ${index + 1} up`}
            icon={ArrowUp}
            disabled={index === 0}
            onPress={() => onChange(raising(steps, index))}
          />
          <IconButton
            label={`Remove step ${index + 1}`}
            icon={X}
            onPress={() => onChange(replacing(steps, index))}
          />
        </Inline>
      ))}
      {error !== undefined && !steps.some(isBlank) && <FieldError message={error} />}
      <Button label="Add step" icon={Plus} onPress={add} />
    </Stack>
  );
}

const StepTextsBox = ({ value, onChange, ...labels }: InputProps<string[]>) => (
  <StepsBox
    {...labels}
    value={value?.map((text) => ({ text }))}
    onChange={(steps) => onChange(steps.map(({ text }) => text))}
  />
);

/** The error is the part's while none is chosen, and after that the quantity's. */
function PartLineBox({ label, value, error, onChange }: InputProps<Line>) {
  const line = value ?? blankPart;
  const [partBox, quantityBox] = [useFlexible(160), useFlexible(70)];
  return (
    <Inline wrap align="flex-start">
      <Stack style={partBox}>
        <PartPicker
          label={label}
          value={line}
          error={line.part ? undefined : error}
          onChange={(choice) => onChange({ ...line, ...choice })}
        />
      </Stack>
      <Stack style={quantityBox}>
        <NumberBox
          label="Quantity"
          value={line.qty}
          error={line.part ? error : undefined}
          onChange={(qty) => onChange({ ...line, qty: qty ?? NaN })}
        />
      </Stack>
    </Inline>
  );
}

function PartsBox({ label, value, error, onChange }: InputProps<Line[]>) {
  const { randomId } = usePlatform();
  const lines = value ?? [];
  const firstWrong = lines.findIndex((line) => !partUseSchema.safeParse(line).success);
  return (
    <Stack>
      {lines.map((line, index) => (
        <Inline key={index} align="flex-end" gap="none">
          <Stack grow>
            <PartLineBox
              label={`${label} ${index + 1}`}
              value={line}
              error={index === firstWrong ? error : undefined}
              onChange={(changed) => onChange(replacing(lines, index, changed))}
            />
          </Stack>
          <IconButton
            label={`Remove part ${index + 1}`}
            icon={X}
            onPress={() => onChange(replacing(lines, index))}
          />
        </Inline>
      ))}
      {error !== undefined && firstWrong < 0 && <FieldError message={error} />}
      <Button
        label="Add part"
        icon={Plus}
        onPress={() => onChange([...lines, { ...blankPart, id: randomId() }])}
      />
    </Stack>
  );
}

export const StepsField = asField(StepsBox);
export const StepTextsField = asField(StepTextsBox);
export const PartLineField = asField(PartLineBox);
export const PartsField = asField(PartsBox);
