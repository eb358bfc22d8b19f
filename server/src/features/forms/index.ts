import { isDeepStrictEqual } from 'node:util';
import {
  createFormTemplate,
  deleteFormTemplate,
  updateFormTemplate,
} from '@icm/domain/forms/commands';
import type { FormField } from '@icm/domain/forms/field';
import { formTemplates, formVersions, type FormTemplate } from '@icm/domain/forms/form-template';
import { points } from '@icm/domain/points/point';
import type { SiteWriter } from '../../db/site-writer';
import type { FeatureFactory } from '../../feature';
import { onCommand } from '../../http/handlers';
import { source } from '../../sync/source';

async function checkPoints(site: SiteWriter, fields: FormField[] = []) {
  for (const [index, { point_id }] of fields.entries()) {
    if (point_id) await site.getLive(points, point_id, `fields.${index}.point_id`);
  }
}

async function keepVersion(site: SiteWriter, form: FormTemplate, authorId: string) {
  const { id, name, version, fields } = form;
  await site.insert(formVersions, {
    form_template_id: id,
    name,
    version,
    fields,
    created_by: authorId,
  });
  return form;
}

export const formsFeature: FeatureFactory = () => ({
  sources: [source(formTemplates), source(formVersions)],
  routes: [
    onCommand(createFormTemplate, async (site, input, user) => {
      await checkPoints(site, input.fields);
      return keepVersion(site, await site.insert(formTemplates, { ...input, version: 1 }), user.id);
    }),

    onCommand(updateFormTemplate, async (site, edit, user) => {
      const before = await site.getLive(formTemplates, edit.id);
      await checkPoints(site, edit.fields);
      if (isDeepStrictEqual(before, await site.edit(formTemplates, edit))) return before;
      const revised = await site.update(formTemplates, {
        id: edit.id,
        version: before.version + 1,
      });
      return keepVersion(site, revised, user.id);
    }),

    // Routes and submissions each refuse this while they use the form.
    onCommand(deleteFormTemplate, (site, { id }) => site.remove(formTemplates, id)),
  ],
});
