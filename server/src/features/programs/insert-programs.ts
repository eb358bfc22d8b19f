import { isLive } from '@icm/domain/api/collection';
import { assets } from '@icm/domain/assets/asset';
import { notFound } from '@icm/domain/problems/general';
import { programWithDefaults, type NewProgram } from '@icm/domain/programs/commands';
import { programs } from '@icm/domain/programs/program';
import type { SiteWriter } from '../../db/site-writer';

/** Stores any number of programs with their defaults. The next sweep makes their orders. */
export async function insertPrograms(site: SiteWriter, inputs: NewProgram[]) {
  const found = await site.findMany(assets, [...new Set(inputs.map(({ asset_id }) => asset_id))]);
  const hoursOf = new Map(found.filter(isLive).map(({ id, run_hours }) => [id, run_hours]));
  return site.insertMany(
    programs,
    inputs.map((input) => {
      const hours = hoursOf.get(input.asset_id);
      if (hours === undefined) throw notFound(assets.noun, 'asset_id');
      return programWithDefaults(input, site.actedAt, hours);
    }),
  );
}
