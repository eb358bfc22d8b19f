import { z } from 'zod';
import { planners } from '../api/access';
import { changed, created } from '../api/effects';
import { endpoint } from '../api/endpoint';
import { id, name } from '../api/fields';
import { createCommand, deleteCommand, updateCommand } from '../api/standard-commands';
import { formFieldSchema } from './field';
import { faultsOf } from './field-faults';
import { formTemplates } from './form-template';

export const maxFields = 100;

const fields = z
  .array(formFieldSchema)
  .min(1, 'Add at least one field.')
  .max(maxFields, { abort: true })
  .superRefine((all, context) => {
    all.forEach((field, index) => {
      for (const [property, message] of faultsOf(field, all.slice(0, index))) {
        context.addIssue({ code: 'custom', path: [index, property], message });
      }
    });
  });

const content = z.object({ name, fields });

export const createFormTemplate = endpoint({
  ...createCommand(formTemplates, planners, content.extend({ id: id.optional() })),
  effects: (form, context) => [created(formTemplates, { ...form, version: 1 }, context)],
});

/** Any change makes the next version. */
export const updateFormTemplate = endpoint({
  ...updateCommand(formTemplates, planners, content.partial().extend({ id })),
  effects(edit, { find }) {
    const version = (find(formTemplates, edit.id)?.version ?? 0) + 1;
    return [changed(formTemplates, edit.id, { ...edit, version })];
  },
});

export const deleteFormTemplate = deleteCommand(formTemplates, planners);
