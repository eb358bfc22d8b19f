import { createProgram, deleteProgram, updateProgram } from '@icm/domain/programs/commands';
import { programs, type Program } from '@icm/domain/programs/program';
import { toInstant } from '@icm/domain/time/durations';
import { startOfSiteDate } from '@icm/domain/time/site-time';
import { DeleteButton } from '../../forms/delete-button';
import { editorFor } from '../../forms/editor';
import { ChoiceField, NumberField, TextField } from '../../forms/fields';
import { FormScreen } from '../../forms/form-screen';
import { useRecordForm } from '../../forms/use-command-form';
import { addresses } from '../../navigation/addresses';
import { useGo, useParams } from '../../navigation/go';
import { Card, Section } from '../../ui/card';
import { Columns } from '../../ui/layout';
import { Hint } from '../../ui/text';
import { AssetField } from '../assets/asset-picker';
import { PersonField } from '../users/people';
import { PartsField, StepTextsField } from '../work-orders/list-fields';
import { DayField, priorities } from '../work-orders/order-fields';

export const newProgramAddress = '/programs/new';

const startOf = (date: string, timezone: string) => toInstant(startOfSiteDate(date, timezone));

function ProgramForm({ record }: { record?: Program }) {
  const go = useGo();
  const form = useRecordForm({
    create: createProgram,
    update: updateProgram,
    record,
    blank: {
      title: '',
      asset_id: useParams<'asset'>().asset ?? '',
      interval_days: null,
      interval_hours: null,
      last_done_at: null,
      last_done_hours: null,
      lead_days: null,
      description: '',
      assignee_id: null,
      estimated_min: null,
      priority: 'medium',
      steps: [],
      parts: [],
    },
    nameOf: ({ title }) => title,
  });

  return (
    <FormScreen
      form={form}
      title={record ? 'Edit program' : 'New program'}
      onSaved={() => (record ? go.back : go.replace)(addresses.program(form.id))}
    >
      <Card gap="lg">
        <TextField form={form} name="title" label="Title" placeholder="Grease motor bearings" />
        {!record && <AssetField form={form} name="asset_id" label="Asset" />}
      </Card>
      <Section title="When">
        <Card>
          <Columns>
            <NumberField form={form} name="interval_days" label="Every (days)" />
            <NumberField form={form} name="interval_hours" label="Every (run hours)" />
          </Columns>
          <Hint>Give either or both. With both, the first to be reached counts.</Hint>
          <Columns>
            <DayField
              form={form}
              name="last_done_at"
              label="Last done"
              noneLabel={record ? undefined : 'Today'}
              momentOf={startOf}
            />
            <NumberField
              form={form}
              name="last_done_hours"
              label="Run hours then"
              placeholder="As now"
            />
          </Columns>
          <NumberField
            form={form}
            name="lead_days"
            label="Lead days"
            hint="Makes the order this many days before its due date."
          />
        </Card>
      </Section>
      <Section title="Each work order">
        <Card gap="lg">
          <TextField form={form} name="description" label="Instructions" multiline />
          <Columns>
            <PersonField form={form} name="assignee_id" label="Assignee" noneLabel="Unassigned" />
            <NumberField form={form} name="estimated_min" label="Estimate (minutes)" />
          </Columns>
          <ChoiceField form={form} name="priority" label="Priority" options={priorities} />
          <StepTextsField form={form} name="steps" label="Step" />
          <PartsField form={form} name="parts" label="Part" />
        </Card>
      </Section>
      {record && (
        <DeleteButton
          command={deleteProgram}
          id={record.id}
          name={record.title}
          label="Delete program"
          consequence="It will make no more work orders. Those that it has made are kept."
          onDeleted={() => go.back()}
        />
      )}
    </FormScreen>
  );
}

export const ProgramEditor = editorFor(programs, ProgramForm);
