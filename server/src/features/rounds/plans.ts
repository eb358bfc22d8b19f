import { formTemplates } from '@icm/domain/forms/form-template';
import { planOf } from '@icm/domain/rounds/plan';
import { routes, type Stop } from '@icm/domain/routes/route';
import type { SiteReader } from '../../db/site-reader';

/** These stops, each with its form's current version. */
export async function planFor(site: SiteReader, stops: Omit<Stop, 'order'>[]) {
  const forms = await site.findMany(
    formTemplates,
    stops.map((stop) => stop.form_template_id),
  );
  return planOf(stops, (formId) => forms.find(({ id }) => id === formId));
}

export const currentPlan = async (site: SiteReader, routeId: string) =>
  planFor(site, (await site.get(routes, routeId, 'route_id')).stops);
