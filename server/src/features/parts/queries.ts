import { parts, type PartUse } from '@icm/domain/parts/part';
import { notFound } from '@icm/domain/problems/general';
import type { SiteReader } from '../../db/site-reader';

/** Refuses a line whose part was never in this site's catalogue. Free text and deleted parts pass. */
export async function checkParts(
  site: SiteReader,
  lines: readonly PartUse[] = [],
  fieldOf = (index: number) => `parts.${index}`,
) {
  const ids = lines.flatMap(({ part_id }) => part_id ?? []);
  if (ids.length === 0) return;
  const known = new Set((await site.findMany(parts, ids)).map(({ id }) => id));
  const unknown = lines.findIndex(({ part_id }) => part_id && !known.has(part_id));
  if (unknown >= 0) throw notFound(parts.noun, `${fieldOf(unknown)}.part_id`);
}
