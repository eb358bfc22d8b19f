import { notFound } from '@icm/domain/problems/general';
import { signOff } from '@icm/domain/review/commands';
import { rounds } from '@icm/domain/rounds/round';
import { submissions } from '@icm/domain/submissions/submission';
import { sql } from 'kysely';
import { changesBetween } from '../../db/field-changes';
import { onCommand } from '../../http/handlers';

/** Uses plain SQL, because loading the answers of 200 rounds would hold the site's lock too long. */
export const signOffRoute = onCommand(signOff, async (site, { ids, note = null }, user) => {
  const known = await site.selectFrom('submissions').select('id').where('id', 'in', ids).execute();
  if (known.length < new Set(ids).size) throw notFound(submissions.noun, 'ids');

  const signature = { reviewed_by: user.id, reviewed_at: site.actedAt, review_note: note };
  const signed = await site
    .updateTable('submissions')
    .set({ ...signature, updated_at: site.now })
    .where('id', 'in', ids)
    .where('reviewed_at', 'is', null)
    .returning(['id', 'round_id'])
    .execute();
  site.journal.touch(
    submissions,
    signed.map(({ id }) => id),
  );
  for (const { id } of signed) site.journal.audit(submissions, id, changesBetween(null, signature));

  const settled = await site.query(sql<{ id: string }>`
    update rounds set reviewed_by = ${user.id}, updated_at = ${site.now}
    where site_id = ${site.id} and id = any(${signed.map(({ round_id }) => round_id)}::uuid[])
      and not exists (
        select from submissions
        where submissions.site_id = rounds.site_id and round_id = rounds.id and reviewed_at is null)
    returning id`);
  site.journal.touch(
    rounds,
    settled.map(({ id }) => id),
  );
  return { signed: signed.length };
});
