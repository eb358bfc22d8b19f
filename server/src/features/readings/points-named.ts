import { points } from '@icm/domain/points/point';
import { notFound } from '@icm/domain/problems/general';
import type { SiteReader } from '../../db/site-reader';

/** The points of a request's `point_ids`, deleted ones too, or a 404 if any is not the site's. */
export async function pointsNamed(site: SiteReader, ids: string[]) {
  const found = await site.findMany(points, ids);
  if (found.length < new Set(ids).size) throw notFound(points.noun, 'point_ids');
  return found.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
}
