import { z } from 'zod';
import { everyone } from '../api/access';
import { collection, siteRecord } from '../api/collection';
import { id, instant, name } from '../api/fields';
import { formFieldSchema } from './field';

const versionedContent = { name, version: z.int().min(1), fields: z.array(formFieldSchema) };

/** A form as it is now. Its id stays the same from one version to the next. */
export const formTemplateSchema = siteRecord.extend({
  ...versionedContent,
  deleted_at: instant.nullable(),
});
export type FormTemplate = z.infer<typeof formTemplateSchema>;

export const formTemplates = collection({
  name: 'form_templates',
  noun: 'form',
  schema: formTemplateSchema,
  readers: everyone,
});

/** What a form held at one version, the current one included. It never changes. */
export const formVersionSchema = siteRecord.extend({
  form_template_id: id,
  ...versionedContent,
  created_by: id,
});
export type FormVersion = z.infer<typeof formVersionSchema>;

export const formVersions = collection({
  name: 'form_versions',
  noun: 'form version',
  schema: formVersionSchema,
  readers: everyone,
  filters: ['form_template_id'],
});
