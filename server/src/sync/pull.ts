import { roleSchema } from '@icm/domain/api/access';
import { id } from '@icm/domain/api/fields';
import { invalidField } from '@icm/domain/problems/general';
import { pull, type PullPage } from '@icm/domain/sync/pull';
import { day } from '@icm/domain/time/durations';
import { z } from 'zod';
import { SharedReads } from '../db/shared-reads';
import type { SiteReader } from '../db/site-reader';
import { onMemberCall } from '../http/handlers';
import type { Services } from '../services';
import { changeSchema, readPage, type PageWanted } from './change-page';
import { epochReached } from './epochs';
import { opaqueText } from './opaque-text';
import type { Source } from './source';

const cursorSchema = z.object({
  epoch: id,
  role: roleSchema,
  /** The site's version when the last page was read. */
  seen: z.int(),
  /**
   * The site's version when the device last had every page. A page short of the end proves no
   * later one, because a record that changed again has moved on to a later page.
   */
  complete: z.int(),
  /** The last change sent, while more pages remain. */
  within: changeSchema.nullable(),
  /** The site's version at the device's first pull. Nothing older need be sent unless current. */
  joinedAt: z.int(),
  /** When the device was last told which of its records had grown old. */
  prunedAt: z.int().min(0),
});
type Cursor = z.infer<typeof cursorSchema>;

const cursorText = opaqueText(cursorSchema, () =>
  invalidField('cursor', 'Pass the cursor of the previous pull.'),
);

interface Question extends PageWanted {
  siteId: string;
  held: Pick<Cursor, 'epoch' | 'seen' | 'role'> | null;
}

const fromTheStart = { after: 0, joinedAt: Number.MAX_SAFE_INTEGER, pruneSince: null, held: null };

/** Leaves out what cannot change the page, so that devices which are up to date ask alike. */
const resumingAt = ({ epoch, role, seen, within, joinedAt, prunedAt }: Cursor, now: number) => ({
  after: within ?? seen,
  joinedAt: within ? joinedAt : 0,
  pruneSince: now - prunedAt > day ? prunedAt : null,
  held: { epoch, seen, role },
});

async function reasonToReset(site: SiteReader, { held, role }: Question) {
  if (!held) return null;
  if (!(await epochReached(site, held.epoch, held.seen))) return 'restored';
  return held.role === role ? null : 'role_changed';
}

async function answer(site: SiteReader, sources: Source[], question: Question) {
  const reset: PullPage['reset'] = await reasonToReset(site, question);
  const wanted = reset ? { ...question, ...fromTheStart } : question;
  return { reset, ...(await readPage(site, sources, wanted)) };
}

export function pullRoute(sources: Source[], { database, clock }: Services) {
  // Every device pulls as soon as the version moves, and nearly all of them for the same page.
  const pages = new SharedReads((question: Question) =>
    database.site(question.siteId).read((site) => answer(site, sources, question)),
  );

  return onMemberCall(pull, async ({ site, user: { role } }, input) => {
    const sent = input.cursor ? cursorText.decode(input.cursor) : null;
    const place = sent ? resumingAt(sent, clock.now()) : fromTheStart;
    const question = { siteId: site.id, role, limit: input.limit, ...place };
    const page = await pages.ask(question, JSON.stringify(question));

    const { reset, epoch, seen, within, changes } = page;
    const cursor = reset ? null : sent;
    const complete = within ? (cursor?.complete ?? 0) : seen;
    const joinedAt = cursor?.joinedAt ?? seen;
    const prunedAt = cursor && !page.isPruned ? cursor.prunedAt : page.at;
    return {
      reset,
      epoch,
      changes,
      cursor: cursorText.encode({ epoch, role, seen, complete, within, joinedAt, prunedAt }),
      more: within !== null,
      version: complete,
    };
  });
}
