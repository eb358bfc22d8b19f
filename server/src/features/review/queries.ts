import { longestQueue, queueItemSchema, type RoundRecord } from '@icm/domain/review/commands';
import { rounds } from '@icm/domain/rounds/round';
import { exceptionKindSchema, submissions } from '@icm/domain/submissions/submission';
import { sql } from 'kysely';
import type { SiteReader } from '../../db/site-reader';
import { manualFields } from '../readings/manual-store';

const worstFirst = sql.join(
  exceptionKindSchema.options.map((kind) => sql`exceptions ? ${kind} desc`),
);

const queueItems = (site: SiteReader) =>
  site.selectFrom('submissions').select(queueItemSchema.keyof().options).limit(longestQueue);

export const awaitingReview = (site: SiteReader) =>
  queueItems(site)
    .where('reviewed_at', 'is', null)
    .orderBy(worstFirst)
    .orderBy('submitted_at', 'desc')
    .execute();

export const signedOff = (site: SiteReader) =>
  queueItems(site).where('reviewed_at', 'is not', null).orderBy('submitted_at', 'desc').execute();

export async function countWaiting(site: SiteReader) {
  const { count } = await site
    .selectFrom('submissions')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('reviewed_at', 'is', null)
    .executeTakeFirstOrThrow();
  return count;
}

export async function roundRecord(site: SiteReader, roundId: string): Promise<RoundRecord> {
  const inOrder = sql`order by is_primary desc, received_at, submitted_at`;
  return {
    round: await site.get(rounds, roundId),
    submissions: await site.where(submissions, sql`round_id = ${roundId}`, inOrder),
    corrected: await site
      .selectFrom('manual_readings')
      .select(manualFields)
      .where('round_instance_id', '=', roundId)
      .where(sql<boolean>`(voided_at is not null or replaces_id is not null)`)
      .execute(),
  };
}
