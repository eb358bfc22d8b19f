import { isLive } from '@icm/domain/api/collection';
import { assets } from '@icm/domain/assets/asset';
import type { FormField } from '@icm/domain/forms/field';
import { formTemplates, formVersions } from '@icm/domain/forms/form-template';
import { fieldResolver } from '@icm/domain/forms/resolve';
import { points } from '@icm/domain/points/point';
import type { Draft } from '@icm/domain/round-run/draft';
import type { FormMode } from '@icm/domain/round-run/entry';
import { historyIn } from '@icm/domain/round-run/quick';
import { planOf, type PlannedStop } from '@icm/domain/rounds/plan';
import type { Round } from '@icm/domain/rounds/round';
import { routes } from '@icm/domain/routes/route';
import { submissions } from '@icm/domain/submissions/submission';
import { selectRecord, selectRecordsWhere } from '../../store/records';
import type { State } from '../../store/store';

function needed<Found>(found: Found | undefined): Found {
  if (found) return found;
  throw new Error('Part of this round has not reached the device yet. Connect and try again.');
}

export function resolvedAt(state: State, assetId: string, fields: readonly FormField[]) {
  const named = fields.flatMap(({ point_id }) => selectRecord(state, points, point_id) ?? []);
  const own = selectRecordsWhere(state, points, 'asset_id', assetId);
  return fieldResolver([...own, ...named])(fields, assetId);
}

const versionsOf = (state: State, formId: string) =>
  selectRecordsWhere(state, formVersions, 'form_template_id', formId);

/** An edit that is not sent yet does not count: the server may refuse it, or number it otherwise. */
const newestVersion = (state: State, formId: string) => ({
  version: Math.max(1, ...versionsOf(state, formId).map(({ version }) => version)),
});

function fieldsAt(state: State, { asset_id, form_template_id, form_version }: PlannedStop) {
  const versions = versionsOf(state, form_template_id);
  const { fields } = needed(
    versions.find(({ version }) => version === form_version) ??
      selectRecord(state, formTemplates, form_template_id),
  );
  return resolvedAt(state, asset_id, fields);
}

/** Copies everything that a round needs out of the cache. */
export function newDraft(state: State, round: Round, mode: FormMode, submissionId: string): Draft {
  const route = needed(selectRecord(state, routes, round.route_id));
  const plan = round.plan ?? planOf(route.stops, (id) => newestVersion(state, id));
  const historyAt = historyIn(selectRecordsWhere(state, submissions, 'route_id', route.id));

  const stops = plan.flatMap((planned) => {
    const asset = needed(selectRecord(state, assets, planned.asset_id));
    if (!isLive(asset)) return [];
    const fields = fieldsAt(state, planned);
    const history = historyAt(planned, fields);
    return { planned, name: asset.name, tag: asset.tag, fields, history };
  });
  if (stops.length === 0) throw new Error('This route has no stops left. Tell a planner.');
  return { round, route_name: route.name, submission_id: submissionId, mode, stops };
}
