import { isLive } from '@icm/domain/api/collection';
import { formTemplates } from '@icm/domain/forms/form-template';
import { formInUse } from '@icm/domain/problems/rounds';
import type { RecordedStop } from '@icm/domain/submissions/submission';
import { sql } from 'kysely';
import { observe } from '../../db/observer';
import type { SiteWriter } from '../../db/site-writer';

export function noteFormsUsed(site: SiteWriter, stops: RecordedStop[]) {
  const formIds = [...new Set(stops.map((stop) => stop.form_template_id))];
  site.send(sql`
    insert into submitted_forms (site_id, form_template_id)
    select ${site.id}, unnest(${formIds}::uuid[]) on conflict do nothing`);
}

export const usedFormsStay = observe(formTemplates, async (site, changes) => {
  for (const { after } of changes.filter((change) => !isLive(change.after))) {
    const used = await site
      .selectFrom('submitted_forms')
      .selectAll()
      .where('form_template_id', '=', after.id)
      .executeTakeFirst();
    if (used) throw formInUse('submitted rounds');
  }
});
