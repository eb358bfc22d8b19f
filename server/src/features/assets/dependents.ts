import type { SiteReader } from '../../db/site-reader';
import type { SiteWriter } from '../../db/site-writer';
import type { Dependent, Equipment } from '../../feature';

export async function describeEffects(
  site: SiteReader,
  dependents: Dependent[],
  equipment: Equipment,
) {
  const effects: (string | null)[] = [];
  for (const dependent of dependents) effects.push(await dependent.describe(site, equipment));
  return effects.filter((effect) => effect !== null);
}

export async function releaseAll(site: SiteWriter, dependents: Dependent[], equipment: Equipment) {
  for (const dependent of dependents) await dependent.release(site, equipment);
}
