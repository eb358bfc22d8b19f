import { instant, text } from '@icm/domain/api/fields';
import { answerNotNeeded, headers } from '@icm/domain/api/protocol';
import { keyReused } from '@icm/domain/problems/general';
import { toInstant } from '@icm/domain/time/durations';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { SiteAccess } from '../db/database';
import type { Author } from '../db/journal';
import type { SiteWriter } from '../db/site-writer';
import { validated } from './input';
import type { Exchange } from './route';

const commandHeaders = z.object({
  [headers.idempotencyKey]: text(255).min(1).optional(),
  [headers.actionTime]: instant.optional(),
});

export function commandHeadersOf(request: FastifyRequest) {
  const sent = validated(commandHeaders, request.headers);
  return { key: sent[headers.idempotencyKey], actionTime: sent[headers.actionTime] };
}

async function perform<Result>(site: SiteWriter, work: (site: SiteWriter) => Promise<Result>) {
  const answer = await work(site);
  if (!site.journal.hasAuditEntries) site.journal.audit(null, null);
  await site.journal.flush();
  return { answer, version: await site.version(), overruled: site.journal.overruled };
}

/**
 * Runs a command and stores its receipt in one transaction. A repeat of the key waits at the
 * site's lock for the first to finish, and then finds that receipt.
 */
export async function commitOnce<Result>(
  { request, reply, services }: Exchange,
  access: SiteAccess,
  { userId, action }: Omit<Author, 'actedAt'>,
  work: (site: SiteWriter) => Promise<Result>,
): Promise<Result> {
  const { key, actionTime } = commandHeadersOf(request);
  const actedAt = toInstant(
    Math.min(services.clock.now(), actionTime ? Date.parse(actionTime) : Infinity),
  );
  const call = `${request.method} ${request.url}`;

  const performOnce = async (site: SiteWriter) => {
    if (!key) return perform(site, work);
    const stored = await site
      .selectFrom('receipts')
      .selectAll()
      .where('user_id', '=', userId)
      .where('key', '=', key)
      .executeTakeFirst();
    if (stored && stored.call !== call) throw keyReused();
    if (stored) return stored;

    const fresh = await perform(site, work);
    const answer = JSON.stringify(
      request.headers.prefer === answerNotNeeded ? {} : (fresh.answer ?? null),
    );
    await site
      .insertInto('receipts')
      .values({
        ...fresh,
        answer,
        site_id: site.id,
        user_id: userId,
        key,
        call,
        created_at: site.now,
      })
      .execute();
    return fresh;
  };

  const { answer, version, overruled } = await access.write(performOnce, {
    userId,
    action,
    actedAt,
  });
  reply.header(headers.siteVersion, version);
  if (overruled.length > 0)
    reply.header(headers.overruled, overruled.map(encodeURIComponent).join());
  return answer as Result;
}
