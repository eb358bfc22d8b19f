import { conditionsOn, describeCondition, isSameCondition } from '@icm/domain/forms/conditions';
import type { FormField } from '@icm/domain/forms/field';
import { pointNameKey } from '@icm/domain/forms/resolve';
import { useState } from 'react';
import { useStoreValue } from '../../store/hooks';
import { ChoiceBox, Picker } from '../../ui/inputs/picker';
import { PointPicker } from '../points/point-picker';
import { selectPointNameOptions } from './point-names';

export interface SettingProps {
  field: FormField;
  /** The error at a path inside the field, such as `label` or `options.2`. */
  errorAt: (path: string) => string | undefined;
  onChange: (changes: Partial<FormField>) => void;
}

const pointSources = [
  { value: false, label: "Each stop's own point" },
  { value: true, label: 'One fixed point' },
];

export function PointSetting({ field, errorAt, onChange }: SettingProps) {
  const names = useStoreValue(selectPointNameOptions);
  const [isFixed, setFixed] = useState(field.point_id !== null);
  const common = {
    label: 'Measurement point',
    hint: 'The point gives the number its unit, limits, alerts and trend.',
    error: errorAt('point_name') ?? errorAt('point_id'),
  };

  function chooseSource(fixed: boolean) {
    setFixed(fixed);
    onChange(fixed ? { point_name: null } : { point_id: null });
  }

  function chooseName(key: string | null) {
    const point_name = names.find(({ value }) => value === key)?.label ?? null;
    onChange({ point_name, label: field.label || (point_name ?? '') });
  }

  return (
    <>
      <ChoiceBox
        label="Records to"
        options={pointSources}
        value={isFixed}
        onChange={chooseSource}
      />
      {isFixed ? (
        <PointPicker
          {...common}
          value={field.point_id}
          onChange={(point_id) => onChange({ point_id })}
        />
      ) : (
        <Picker
          {...common}
          noneLabel="None"
          options={names}
          value={field.point_name && pointNameKey(field.point_name)}
          onChange={chooseName}
        />
      )}
    </>
  );
}

const abnormalAnswers = [
  { value: null, label: 'Neither' },
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

export const AbnormalSetting = ({ field, onChange }: SettingProps) => (
  <ChoiceBox<string | boolean | null>
    label="Abnormal answer"
    hint="An abnormal answer needs a comment and goes to review."
    options={abnormalAnswers}
    value={field.abnormal[0] ?? null}
    onChange={(answer) => onChange({ abnormal: answer === null ? [] : [answer] })}
  />
);

export function ConditionSetting({
  field,
  earlier,
  errorAt,
  onChange,
}: SettingProps & { earlier: FormField[] }) {
  const conditions = earlier.flatMap(conditionsOn);
  const { shown_when: chosen } = field;
  if (conditions.length === 0 && !chosen) return null;
  return (
    <Picker
      label="Shown"
      noneLabel="Always"
      options={conditions.map((condition, index) => ({
        value: index,
        label: describeCondition(condition, earlier),
      }))}
      value={chosen && conditions.findIndex((condition) => isSameCondition(condition, chosen))}
      error={errorAt('shown_when')}
      onChange={(index) => onChange({ shown_when: conditions[index ?? -1] ?? null })}
    />
  );
}
