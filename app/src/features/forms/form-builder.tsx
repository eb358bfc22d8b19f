import {
  createFormTemplate,
  deleteFormTemplate,
  updateFormTemplate,
} from '@icm/domain/forms/commands';
import {
  fieldKindNames,
  formFieldSchema,
  type FieldKind,
  type FormField,
} from '@icm/domain/forms/field';
import { formTemplates, type FormTemplate } from '@icm/domain/forms/form-template';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { DeleteButton } from '../../forms/delete-button';
import { editorFor } from '../../forms/editor';
import { listErrors, useShowsErrors } from '../../forms/field-errors';
import { TextField } from '../../forms/fields';
import { FormScreen } from '../../forms/form-screen';
import { useRecordForm } from '../../forms/use-command-form';
import { useGo } from '../../navigation/go';
import { usePlatform } from '../../session/context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Labelled } from '../../ui/inputs/labelled';
import { Inline } from '../../ui/layout';
import { optionsFrom } from '../../ui/segmented';
import { FieldEditor } from './field-editor';
import { FormPreview } from './field-input/form-preview';
import { kindIcons, labelOf } from './field-row';
import { useExampleFields } from './point-names';
import { WithPreview } from './with-preview';

function Preview({ fields }: { fields: FormField[] }) {
  const presentable = useExampleFields(fields).map((field) => ({
    ...field,
    label: labelOf(field),
    options: [...new Set(field.options.filter(Boolean))],
  }));
  if (fields.length > 0) return <FormPreview fields={presentable} />;
  return (
    <Card>
      <EmptyState title="No fields yet." hint="Add one, and try it out here." />
    </Card>
  );
}

function FormBuilder({ record }: { record?: FormTemplate }) {
  const go = useGo();
  const { randomId } = usePlatform();
  const form = useRecordForm({
    create: createFormTemplate,
    update: updateFormTemplate,
    record,
    blank: { name: '', fields: [] },
    nameOf: ({ name }) => name,
  });
  const { field: list, fieldState } = useController({ control: form.control, name: 'fields' });
  useShowsErrors(form.control, 'fields');
  // The command lets a field leave out what has a default, but the builder never does.
  const fields = list.value as FormField[];
  const errors = listErrors(fieldState.error);
  const [openKey, setOpenKey] = useState<string | null>(null);

  function add(kind: FieldKind) {
    const key = `${kind}_${randomId().slice(0, 8)}`;
    const defaults = formFieldSchema.parse({ key, kind, label: key });
    list.onChange([
      ...fields,
      { ...defaults, label: '', options: kind === 'choice' ? ['', ''] : [] },
    ]);
    setOpenKey(key);
  }

  return (
    <FormScreen
      narrow={false}
      scroll={false}
      form={form}
      title={record ? 'Edit form' : 'New form'}
      eyebrow={record && `Saving makes version ${record.version + 1}`}
      onSaved={() => (record ? go.back : go.replace)(`/form-templates/${form.id}`)}
    >
      <WithPreview title="What the operator sees" preview={<Preview fields={fields} />}>
        <Card>
          <TextField form={form} name="name" label="Name" placeholder="Pump check" />
        </Card>
        {fields.map((field) => (
          <FieldEditor
            key={field.key}
            field={field}
            fields={fields}
            errors={errors}
            isOpen={field.key === openKey}
            onToggle={() => setOpenKey(field.key === openKey ? null : field.key)}
            onChange={list.onChange}
          />
        ))}
        <Labelled label="Add a field" error={fieldState.error?.message}>
          <Inline wrap>
            {optionsFrom(fieldKindNames).map(({ value, label }) => (
              <Button
                key={value}
                label={label}
                aria-label={`Add field: ${label}`}
                icon={kindIcons[value]}
                onPress={() => add(value)}
              />
            ))}
          </Inline>
        </Labelled>
        {record && (
          <DeleteButton
            command={deleteFormTemplate}
            id={record.id}
            name={record.name}
            consequence="A form can be deleted only while no route or submitted round uses it."
            onDeleted={() => go.replace('/form-templates')}
          />
        )}
      </WithPreview>
    </FormScreen>
  );
}

export const FormEditor = editorFor(formTemplates, FormBuilder);
