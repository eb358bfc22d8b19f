import { siteDateOf } from '@icm/domain/time/site-time';
import { failureModeNames } from '@icm/domain/work-orders/failure-modes';
import { dueOn } from '@icm/domain/work-orders/rules';
import { formatMinutes, priorityNames } from '@icm/domain/work-orders/wording';
import type { WorkOrder } from '@icm/domain/work-orders/work-order';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { DateBox, type DateBoxProps } from '../../forms/date-boxes';
import { asField, ChoiceField, DateTimeField, PickerField } from '../../forms/fields';
import { useTimezone } from '../../session/hooks';
import type { InputProps } from '../../ui/inputs/labelled';
import { NumberBox } from '../../ui/inputs/number-box';
import { Columns, Stack } from '../../ui/layout';
import { optionsFrom, Segmented } from '../../ui/segmented';
import { PhotoInput } from '../photos/photo-input';
import { PersonField } from '../users/people';

export interface OrderDialogProps {
  order: WorkOrder;
  onClose: () => void;
}

export const priorities = optionsFrom(priorityNames);

const failureModes = optionsFrom(failureModeNames).map((mode) => ({ ...mode, hint: mode.value }));

type DayBoxProps = DateBoxProps & { momentOf: (date: string, timezone: string) => string };

/** Picks a day for a field that holds a moment. */
export function DayBox({ value, onChange, momentOf, ...labels }: DayBoxProps) {
  const timezone = useTimezone();
  return (
    <DateBox
      {...labels}
      value={value ? siteDateOf(value, timezone) : null}
      onChange={(date) => onChange(date && momentOf(date, timezone))}
    />
  );
}

const usualDowntimes = [0, 30, 60, 120, 240].map((value) => ({
  value,
  label: value ? formatMinutes(value) : 'None',
}));

const DowntimeBox = (props: InputProps<number | null>) => (
  <Stack gap="sm">
    <NumberBox {...props} keyboardType="number-pad" />
    <Segmented
      label="Usual downtimes"
      options={usualDowntimes}
      value={props.value}
      onChange={props.onChange}
    />
  </Stack>
);

export const DayField = asField(DayBox);
const DowntimeField = asField(DowntimeBox);
export const PhotosField = asField(PhotoInput);

interface Group<Values extends FieldValues> {
  form: { control: Control<Values> };
}

/** Binds a field of an order in any of the forms that have it. */
const fieldOf = <Values extends FieldValues>({ form }: Group<Values>, name: keyof WorkOrder) => ({
  form,
  name: name as FieldPath<Values>,
});

export const PlanFields = <Values extends FieldValues>(group: Group<Values>) => (
  <>
    <Columns>
      <PersonField {...fieldOf(group, 'assignee_id')} label="Assignee" noneLabel="Unassigned" />
      <DayField
        {...fieldOf(group, 'due_at')}
        label="Due date"
        noneLabel="No date"
        momentOf={dueOn}
      />
    </Columns>
    <ChoiceField {...fieldOf(group, 'priority')} label="Priority" options={priorities} />
  </>
);

export const FindingFields = <Values extends FieldValues>(group: Group<Values>) => (
  <>
    <DowntimeField {...fieldOf(group, 'downtime_min')} label="Downtime (minutes)" />
    <PickerField
      {...fieldOf(group, 'failure_mode')}
      label="Failure mode"
      noneLabel="Not given"
      options={failureModes}
    />
    <DateTimeField
      {...fieldOf(group, 'failed_at')}
      label="Failed"
      noneLabel="When the order was raised"
    />
  </>
);
