import { createRoute, deleteRoute, updateRoute } from '@icm/domain/routes/commands';
import { routes, type Route } from '@icm/domain/routes/route';
import { DeleteButton } from '../../forms/delete-button';
import { editorFor } from '../../forms/editor';
import { TextField } from '../../forms/fields';
import { FormScreen } from '../../forms/form-screen';
import { useRecordForm } from '../../forms/use-command-form';
import { useGo } from '../../navigation/go';
import { StopsField } from './stops-field';

function RouteBuilder({ record }: { record?: Route }) {
  const go = useGo();
  const form = useRecordForm({
    create: createRoute,
    update: updateRoute,
    record,
    blank: { name: '', stops: [] },
    nameOf: ({ name }) => name,
  });

  return (
    <FormScreen scroll={false} form={form} title={record ? 'Edit route' : 'New route'}>
      <TextField form={form} name="name" label="Name" placeholder="Intake and screens" />
      <StopsField form={form} name="stops" label="Stops, in walking order" />
      {record && (
        <DeleteButton
          command={deleteRoute}
          id={record.id}
          name={record.name}
          consequence="Operators will no longer be able to start it. Its past rounds are kept."
          onDeleted={() => go.back()}
        />
      )}
    </FormScreen>
  );
}

export const RouteEditor = editorFor(routes, RouteBuilder);
