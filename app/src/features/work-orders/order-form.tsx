import { createWorkOrder, updateWorkOrder } from '@icm/domain/work-orders/commands';
import { isUnfinished } from '@icm/domain/work-orders/rules';
import { workKindNames, workStatusNames } from '@icm/domain/work-orders/wording';
import {
  findingFields,
  workStatusSchema,
  type WorkOrder,
} from '@icm/domain/work-orders/work-order';
import { ChoiceField, NumberField, TextField } from '../../forms/fields';
import { FormScreen } from '../../forms/form-screen';
import { useRecordForm } from '../../forms/use-command-form';
import { addresses } from '../../navigation/addresses';
import { useGo, useParams } from '../../navigation/go';
import { Card, Section } from '../../ui/card';
import { Columns } from '../../ui/layout';
import { optionsFrom } from '../../ui/segmented';
import { AssetField } from '../assets/asset-picker';
import { PartsField, StepsField } from './list-fields';
import { FindingFields, PhotosField, PlanFields } from './order-fields';
import { OrderParts } from './order-parts';
import { WithOrder } from './with-order';

export const newOrderAddress = '/work-orders/new';

/** The form checks the fields that only an edit has, too. */
const everyField = createWorkOrder.input.extend({
  ...findingFields.partial().shape,
  status: workStatusSchema.optional(),
});

const progressOptions = ({ status }: WorkOrder) => [
  { value: status === 'in_progress' ? 'open' : status, label: 'Not started' },
  { value: 'in_progress', label: workStatusNames.in_progress },
];

function OrderForm({ record }: { record?: WorkOrder }) {
  const go = useGo();
  const { asset = '' } = useParams<'asset'>();
  const form = useRecordForm({
    create: { ...createWorkOrder, input: everyField },
    update: updateWorkOrder,
    record,
    blank: {
      asset_id: asset,
      title: '',
      description: '',
      kind: 'corrective',
      priority: 'medium',
      assignee_id: null,
      due_at: null,
      estimated_min: null,
      steps: [],
      parts: [],
      photo_ids: [],
    },
    nameOf: ({ title }) => title,
  });

  return (
    <FormScreen
      form={form}
      title={record ? 'Edit work order' : 'New work order'}
      onSaved={() => (record ? go.back : go.replace)(addresses.workOrder(form.id))}
    >
      <Card gap="lg">
        <TextField form={form} name="title" label="Title" placeholder="Repack leaking gland" />
        {!record?.program_id && !record?.alert_id && (
          <AssetField form={form} name="asset_id" label="Asset" />
        )}
        <TextField form={form} name="description" label="Description" multiline />
        <PlanFields form={form} />
        <Columns minWidth={200}>
          <ChoiceField form={form} name="kind" label="Kind" options={optionsFrom(workKindNames)} />
          <NumberField form={form} name="estimated_min" label="Estimate (minutes)" />
        </Columns>
        {!record && <PhotosField form={form} name="photo_ids" label="Photos" />}
        {record && isUnfinished(record) && (
          <ChoiceField form={form} name="status" label="Status" options={progressOptions(record)} />
        )}
        {record?.status === 'done' && <FindingFields form={form} />}
      </Card>
      <Section title="Steps">
        <Card>
          <StepsField form={form} name="steps" label="Step" />
        </Card>
      </Section>
      {/* An existing order's parts change line by line, so an edit never drops what an operator adds. */}
      {record ? (
        <OrderParts order={record} />
      ) : (
        <Section title="Parts">
          <Card>
            <PartsField form={form} name="parts" label="Part" />
          </Card>
        </Section>
      )}
    </FormScreen>
  );
}

export function OrderEditor() {
  const { id } = useParams();
  return id ? (
    <WithOrder id={id}>{(order) => <OrderForm record={order} />}</WithOrder>
  ) : (
    <OrderForm />
  );
}
