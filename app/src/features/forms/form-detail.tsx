import { updateFormTemplate } from '@icm/domain/forms/commands';
import { formVersions, type FormTemplate } from '@icm/domain/forms/form-template';
import { routes } from '@icm/domain/routes/route';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useGo } from '../../navigation/go';
import { Detail } from '../../navigation/split-screen';
import { useCan, useSiteTime } from '../../session/hooks';
import { useRecords, useRecordsWhere } from '../../store/hooks';
import { Button } from '../../ui/button';
import { Card, RowCard, Section } from '../../ui/card';
import { Facts } from '../../ui/facts';
import { Picker } from '../../ui/inputs/picker';
import { useUserName } from '../users/people';
import { FieldRow } from './field-row';

export function FormDetail({ form }: { form: FormTemplate }) {
  const [go, siteTime, nameOf] = [useGo(), useSiteTime(), useUserName()];
  const versions = useRecordsWhere(formVersions, 'form_template_id', form.id);
  const [picked, setPicked] = useState<number | null>(null);
  const saved = versions.find(({ version }) => version === (picked ?? form.version));
  const { name, version, fields } = saved ?? form;
  const usedOn = useRecords(routes).filter(({ stops }) =>
    stops.some((stop) => stop.form_template_id === form.id),
  );
  const earlier = versions
    .filter((one) => one.version < form.version)
    .map((one) => ({
      value: one.version,
      label: `Version ${one.version}`,
      hint: siteTime(one.created_at, 'date'),
    }))
    .sort((a, b) => b.value - a.value);

  const editButton = useCan(updateFormTemplate) && (
    <Button
      label="Edit form"
      icon={Pencil}
      onPress={() => go.to(`/form-templates/${form.id}/edit`)}
    />
  );
  return (
    <Detail title={name} eyebrow={`Version ${version}`} actions={editButton}>
      <Card>
        {earlier.length > 0 && (
          <Picker
            label="Version"
            noneLabel="Current"
            options={earlier}
            value={picked}
            onChange={setPicked}
          />
        )}
        <Facts
          facts={[
            ['Saved', saved ? siteTime(saved.created_at, 'dateAndTime') : 'Pending sync'],
            ['Saved by', nameOf(saved?.created_by)],
            ['Used on', usedOn.map((route) => route.name).join(', ') || 'No route yet'],
          ]}
        />
      </Card>
      <Section title="Fields">
        <RowCard>
          {fields.map((field) => (
            <FieldRow key={field.key} field={field} among={fields} />
          ))}
        </RowCard>
      </Section>
    </Detail>
  );
}
