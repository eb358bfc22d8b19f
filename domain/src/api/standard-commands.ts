import type { z } from 'zod';
import type { Roles } from './access';
import type { Collection, SiteRecord } from './collection';
import { changed, created, removed } from './effects';
import { endpoint } from './endpoint';
import { byId } from './fields';

export function createCommand<Row extends SiteRecord, Input extends z.ZodType<Partial<Row>>>(
  records: Collection<Row>,
  access: Roles,
  input: Input,
) {
  return endpoint({
    name: `${records.name}.create`,
    summary: `Add ${records.noun}`,
    method: 'POST',
    path: records.path,
    status: 201,
    access,
    input,
    output: records.schema,
    effects: (record, context) => [created(records, record, context)],
  });
}

/** The input must have no defaults: they would overwrite the fields that an edit leaves out. */
export function updateCommand<
  Row extends SiteRecord,
  Input extends z.ZodType<Partial<Row> & { id: string }>,
>(records: Collection<Row>, access: Roles, input: Input) {
  return endpoint({
    name: `${records.name}.update`,
    summary: `Edit ${records.noun}`,
    method: 'PATCH',
    path: `${records.path}/:id`,
    access,
    input,
    output: records.schema,
    effects: (edit) => [changed(records, edit.id, edit)],
  });
}

export function deleteCommand<Row extends SiteRecord>(records: Collection<Row>, access: Roles) {
  return endpoint({
    name: `${records.name}.delete`,
    summary: `Delete ${records.noun}`,
    method: 'DELETE',
    path: `${records.path}/:id`,
    access,
    input: byId,
    output: records.schema,
    effects: ({ id }, context) => [removed(records, id, context)],
  });
}
