import { isLive } from '@icm/domain/api/collection';
import type { Asset } from '@icm/domain/assets/asset';
import type { StopEntry } from '@icm/domain/forms/answer';
import type { FormField } from '@icm/domain/forms/field';
import { fieldResolver } from '@icm/domain/forms/resolve';
import { points } from '@icm/domain/points/point';
import { invalidField, notFound } from '@icm/domain/problems/general';
import type { PlannedStop } from '@icm/domain/rounds/plan';
import type { Round } from '@icm/domain/rounds/round';
import type { Route } from '@icm/domain/routes/route';
import type { SubmissionInput } from '@icm/domain/submissions/commands';
import type { WalkedStop } from '@icm/domain/submissions/recording';
import type { SiteReader } from '../../db/site-reader';
import { loadPlan, planFor } from '../rounds/plans';
import { stopsEverOn } from '../routes/former-stops';
import { pointsAt } from '../routes/queries';

/** The plan, and after it any other stop of the route for which there is an entry. */
async function stopsWalked(site: SiteReader, round: Round, route: Route, input: SubmissionInput) {
  const plan = input.plan ?? round.plan ?? (await planFor(site, route.stops));
  const isOutside = (stops: PlannedStop[]) => (entry: StopEntry) =>
    !stops.some(({ id }) => id === entry.stop_id);
  const otherIds = input.stops.filter(isOutside(plan)).map((entry) => entry.stop_id);
  if (otherIds.length === 0) return plan;

  const stops = [...plan, ...(await planFor(site, await stopsEverOn(site, route, otherIds)))];
  const unknown = input.stops.findIndex(isOutside(stops));
  if (unknown >= 0) throw invalidField(`stops.${unknown}.stop_id`, 'The route has no such stop.');
  return stops;
}

/** An answer stays with the point that the operator saw, whatever has that name now. */
function pinned(field: FormField, entry: StopEntry): FormField {
  const point_id = entry.answers[field.key]?.point_id;
  return point_id && field.point_name ? { ...field, point_id } : field;
}

/** Pairs each entry with what was asked at its stop when the operator walked it. */
export async function retrace(
  site: SiteReader,
  round: Round,
  route: Route,
  input: SubmissionInput,
) {
  const stops = await stopsWalked(site, round, route, input);
  const loaded = await loadPlan(site, stops);
  const asked = loaded.flatMap(({ form }) => form.fields);
  const answers = input.stops.flatMap((entry) => Object.values(entry.answers));
  const resolve = fieldResolver(await pointsAt(site, stops, [...asked, ...answers]));

  return loaded.flatMap(({ stop, asset, form }): (WalkedStop & { asset: Asset })[] => {
    const sent = input.stops.find(({ stop_id }) => stop_id === stop.id);
    if (!sent && !isLive(asset)) return [];
    const entry = sent ?? { stop_id: stop.id, answers: {} };
    const fields = resolve(
      form.fields.map((field) => pinned(field, entry)),
      asset.id,
    );
    if (fields.some((field) => field.point_id && !field.point))
      throw notFound(points.noun, 'stops');
    return [{ stop, asset, fields, entry }];
  });
}
