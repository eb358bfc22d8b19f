import { assets } from '@icm/domain/assets/asset';
import { formTemplates, formVersions } from '@icm/domain/forms/form-template';
import { notFound } from '@icm/domain/problems/general';
import { planOf, type PlannedStop } from '@icm/domain/rounds/plan';
import { routes, type Stop } from '@icm/domain/routes/route';
import { sql } from 'kysely';
import type { SiteReader } from '../../db/site-reader';

/** These stops, each with its form's current version. */
export async function planFor(site: SiteReader, stops: Omit<Stop, 'order'>[]) {
  const forms = await site.findMany(
    formTemplates,
    stops.map((stop) => stop.form_template_id),
  );
  return planOf(stops, (formId) => forms.find(({ id }) => id === formId));
}

function versionsUsed(site: SiteReader, plan: PlannedStop[]) {
  const formIds = plan.map((stop) => stop.form_template_id);
  const versions = plan.map((stop) => stop.form_version);
  return site.where(
    formVersions,
    sql`(form_template_id, version) in (select * from unnest(${formIds}::uuid[], ${versions}::int[]))`,
  );
}

/** Each stop with its asset and its version of the form, deleted or not. */
export async function loadPlan(site: SiteReader, plan: PlannedStop[]) {
  const visited = await site.findMany(
    assets,
    plan.map((stop) => stop.asset_id),
  );
  const forms = await versionsUsed(site, plan);
  return plan.map((stop) => {
    const asset = visited.find(({ id }) => id === stop.asset_id);
    const form = forms.find(
      (one) => one.form_template_id === stop.form_template_id && one.version === stop.form_version,
    );
    if (!asset || !form) throw notFound(asset ? formVersions.noun : assets.noun, 'plan');
    return { stop, asset, form };
  });
}

/** What the device had, or else the route and its forms as they are now. */
export async function startingPlan(site: SiteReader, routeId: string, given?: PlannedStop[]) {
  if (given) return (await loadPlan(site, given)).map(({ stop }) => stop);
  return planFor(site, (await site.get(routes, routeId, 'route_id')).stops);
}
