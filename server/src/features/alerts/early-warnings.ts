import { alerts, type Alert } from '@icm/domain/alerts/alert';
import { reopened } from '@icm/domain/alerts/status';
import type { SiteReader } from '../../db/site-reader';
import type { SiteWriter } from '../../db/site-writer';
import { activeAlerts, clearAlerts, newAlert, raiseAlerts, type Clearing } from './store';
import { addToTimelines, eventShowing } from './timeline';

// An early warning is raised and cleared by the readings' clock, so that what is found does not
// depend on when the analysis ran.

type Finding = Pick<Alert, 'point_id' | 'message' | 'details'> & Partial<Pick<Alert, 'value'>>;

export const activeEarlyWarnings = (site: SiteReader, assetIds: readonly string[]) =>
  activeAlerts(site, 'asset_id', assetIds, 'early_warning');

/** With `notify`, the warning is open again and people are told. */
export async function updateEarlyWarning(
  site: SiteWriter,
  id: string,
  finding: Partial<Finding>,
  { notify = false } = {},
): Promise<Alert> {
  const again = notify && reopened(await site.get(alerts, id), site.now);
  const alert = await site.update(alerts, { ...finding, ...again, id });
  if (notify) await addToTimelines(site, [eventShowing('escalated', alert)]);
  return alert;
}

/** An asset has one uncleared early warning. If it has one already, that one is updated. */
export async function raiseEarlyWarning(
  site: SiteWriter,
  { asset_id, raised_at, ...finding }: Finding & Pick<Alert, 'asset_id' | 'raised_at'>,
): Promise<Alert> {
  const [active] = await activeEarlyWarnings(site, [asset_id]);
  if (active) return updateEarlyWarning(site, active.id, finding);

  const fresh = newAlert(site, {
    ...finding,
    kind: 'early_warning',
    severity: 'early_warning',
    asset_id,
    raised_at,
    began_at: raised_at,
    taken_at: raised_at,
  });
  return (await raiseAlerts(site, [fresh]))[0] ?? fresh;
}

export async function clearEarlyWarning(
  site: SiteWriter,
  assetId: string,
  clearing: Clearing = {},
): Promise<Alert | undefined> {
  return (await clearAlerts(site, await activeEarlyWarnings(site, [assetId]), clearing))[0];
}
