import {
  everyMorning,
  hoursEvery,
  hoursOfDay,
  lastDayOfMonth,
  periodNames,
  recurrenceOf,
  ruleOf,
  stepOf,
  twoDigits,
  weekdayNames,
  weekdays,
  type Recurrence,
} from '@icm/domain/round-schedules/recurrence';
import { counted } from '@icm/domain/text/count';
import { useState } from 'react';
import { asField } from '../../forms/fields';
import { Button } from '../../ui/button';
import { FieldError, Labelled, type InputProps } from '../../ui/inputs/labelled';
import { ChoiceBox, Picker } from '../../ui/inputs/picker';
import { Columns, Stack } from '../../ui/layout';
import { optionsFrom } from '../../ui/segmented';
import { Text } from '../../ui/text';
import { NumberPicker, oneTo } from './number-picker';
import { Toggles } from './toggles';

const frequencies = optionsFrom({ DAILY: 'Daily', WEEKLY: 'Weekly', MONTHLY: 'Monthly' });
const steps = [
  { value: 24, label: 'Once a day' },
  ...[12, 8, 6, 4, 3, 2].map((step) => ({ value: step, label: `Every ${step} hours` })),
  { value: 1, label: 'Every hour' },
];

/** The last one stays on, since a rule needs a day and a time. */
function toggled<Value>(all: Value[], chosen: Value[], value: Value) {
  const next = all.filter((one) => chosen.includes(one) !== (one === value));
  return next.length > 0 ? next : chosen;
}

interface PartProps {
  recurrence: Recurrence;
  onChange: (changes: Partial<Recurrence>) => void;
}

function Days({ recurrence, onChange }: PartProps) {
  const { frequency, interval, monthDay, weekdays: chosen } = recurrence;
  return (
    <>
      <Columns>
        <NumberPicker
          label="Every"
          numbers={oneTo(12)}
          describe={(count) => counted(count, periodNames[frequency])}
          value={interval}
          onChange={(count) => onChange({ interval: count })}
        />
        {frequency === 'MONTHLY' && (
          <NumberPicker
            label="On"
            numbers={[lastDayOfMonth, ...oneTo(28)]}
            describe={(day) => (day === lastDayOfMonth ? 'The last day' : `Day ${day}`)}
            value={monthDay}
            onChange={(day) => onChange({ monthDay: day })}
          />
        )}
      </Columns>
      {frequency === 'WEEKLY' && (
        <Toggles
          label="Days"
          minWidth={76}
          options={optionsFrom(weekdayNames)}
          chosen={chosen}
          onToggle={(day) => onChange({ weekdays: toggled(weekdays, chosen, day) })}
        />
      )}
    </>
  );
}

function Times({ recurrence: { hours, minute }, onChange }: PartProps) {
  const [step, setStep] = useState(stepOf(hours));

  function chooseStep(chosen: number | null) {
    setStep(chosen);
    if (chosen) onChange({ hours: hoursEvery(chosen, hours[0] ?? 0) });
  }

  return (
    <>
      <Columns minWidth={170}>
        <Picker
          label="Times"
          noneLabel="Any hours"
          options={steps}
          value={step}
          onChange={chooseStep}
        />
        <NumberPicker
          label="Minutes past"
          numbers={[0, 15, 30, 45]}
          describe={twoDigits}
          value={minute}
          onChange={(past) => onChange({ minute: past })}
        />
      </Columns>
      <Toggles
        label="Hours"
        minWidth={50}
        options={hoursOfDay.map((hour) => ({
          value: hour,
          label: `${twoDigits(hour)}:${twoDigits(minute)}`,
        }))}
        chosen={hours}
        onToggle={(hour) =>
          onChange({ hours: step ? hoursEvery(step, hour) : toggled(hoursOfDay, hours, hour) })
        }
      />
    </>
  );
}

function RecurrenceBox({ label, value, error, onChange }: InputProps<string>) {
  const recurrence = recurrenceOf(value ?? '');
  if (!recurrence) {
    return (
      <Labelled
        label={label}
        error={error}
        hint="Another program set this rule, and it stays unless you replace it."
      >
        <Text selectable>{value}</Text>
        <Button label="Replace rule" onPress={() => onChange(ruleOf(everyMorning))} />
      </Labelled>
    );
  }
  const change = (changes: Partial<Recurrence>) => onChange(ruleOf({ ...recurrence, ...changes }));
  return (
    <Stack>
      <ChoiceBox
        label={label}
        options={frequencies}
        value={recurrence.frequency}
        onChange={(frequency) => change({ frequency })}
      />
      <Days recurrence={recurrence} onChange={change} />
      <Times recurrence={recurrence} onChange={change} />
      {error !== undefined && <FieldError message={error} />}
    </Stack>
  );
}

export const RecurrenceField = asField(RecurrenceBox);
