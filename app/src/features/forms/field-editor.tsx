import type { FormField } from '@icm/domain/forms/field';
import type { FieldError as InputError } from '@icm/domain/problems/problem';
import Trash from 'lucide-react-native/icons/trash';
import { Button } from '../../ui/button';
import { Card, Divider } from '../../ui/card';
import { CheckBox } from '../../ui/inputs/check-box';
import { FieldError } from '../../ui/inputs/labelled';
import { TextBox } from '../../ui/inputs/text-box';
import { Columns, Inline, Stack } from '../../ui/layout';
import { FieldRow, labelOf } from './field-row';
import { AbnormalSetting, ConditionSetting, PointSetting } from './field-settings';
import { OptionsEditor } from './options-editor';
import { ReorderButtons } from './reorder-buttons';

interface Props {
  field: FormField;
  fields: FormField[];
  /** Of all the fields, with paths such as `2.label`. */
  errors: InputError[];
  isOpen: boolean;
  onToggle: () => void;
  onChange: (fields: FormField[]) => void;
}

/** One field of the form builder: a summary that opens into its settings. */
export function FieldEditor({ field, fields, errors, isOpen, onToggle, onChange }: Props) {
  const index = fields.indexOf(field);
  const firstError = errors.find((error) => error.field.startsWith(`${index}.`));
  const errorAt = (path: string) =>
    errors.find((error) => error.field === `${index}.${path}`)?.message;
  const change = (changes: Partial<FormField>) =>
    onChange(fields.map((other) => (other === field ? { ...field, ...changes } : other)));
  const setting = { field, errorAt, onChange: change };

  return (
    <Card pad="none" gap="none">
      <Inline gap="none">
        <Stack grow>
          <FieldRow field={field} among={fields} onPress={onToggle} />
        </Stack>
        <ReorderButtons name={labelOf(field)} items={fields} index={index} onChange={onChange} />
      </Inline>
      {(isOpen || firstError) && <Divider />}
      {!isOpen && firstError && (
        <Stack pad="md">
          <FieldError message={firstError.message} />
        </Stack>
      )}
      {isOpen && (
        <Stack pad="lg">
          <TextBox
            label="Label"
            value={field.label}
            error={errorAt('label')}
            onChange={(label) => change({ label })}
          />
          {field.kind === 'number' && <PointSetting {...setting} />}
          {field.kind === 'choice' && <OptionsEditor {...setting} />}
          {field.kind === 'checkbox' && <AbnormalSetting {...setting} />}
          <TextBox
            label="Guidance"
            placeholder="Where to look, or how to measure"
            value={field.guidance}
            error={errorAt('guidance')}
            onChange={(guidance) => change({ guidance: guidance || null })}
          />
          <ConditionSetting {...setting} earlier={fields.slice(0, index)} />
          <Columns minWidth={200} gap="none">
            <CheckBox
              label="Required"
              value={field.required}
              onChange={(required) => change({ required })}
            />
            {!field.shown_when && (
              <CheckBox
                label="Also ask when not running"
                value={field.asked_when_stopped}
                onChange={(asked_when_stopped) => change({ asked_when_stopped })}
              />
            )}
          </Columns>
          <Columns>
            <Button
              kind="danger"
              label="Remove field"
              icon={Trash}
              onPress={() => onChange(fields.filter((other) => other !== field))}
            />
            <Button label="Close field" onPress={onToggle} />
          </Columns>
        </Stack>
      )}
    </Card>
  );
}
