import { roundNotSubmitted } from '@icm/domain/problems/rounds';
import { getReviewQueue, getRoundRecord, printRound } from '@icm/domain/review/commands';
import { sites } from '@icm/domain/sites/site';
import { photosAt, submissions } from '@icm/domain/submissions/submission';
import { siteDateOf } from '@icm/domain/time/site-time';
import { removedUserName, users } from '@icm/domain/users/user';
import { sql } from 'kysely';
import type { SiteReader } from '../../db/site-reader';
import type { FeatureFactory } from '../../feature';
import { pdfFile } from '../../files/pdf';
import { onMemberCall, onQuery } from '../../http/handlers';
import { readPhotos } from '../photos/queries';
import { awaitingReview, countWaiting, roundRecord, signedOff } from './queries';
import { roundContent, type Printout } from './round-pdf';
import { signOffRoute } from './sign-off';

/** A PDF is built in memory. */
const mostPhotosPrinted = 120;

async function preparePrint(site: SiteReader, roundId: string, readerId: string) {
  const record = await roundRecord(site, roundId);
  const [primary] = record.submissions;
  if (!primary) throw roundNotSubmitted();
  const plant = await site.get(sites, site.id);
  const people = await site.where(users, sql`true`);
  const photoIds = record.submissions.flatMap(({ stops }) => stops.flatMap(photosAt));
  const printout: Printout = {
    ...record,
    photos: await readPhotos(site, photoIds.slice(0, mostPhotosPrinted)),
    timezone: plant.timezone,
    units: (await site.get(users, readerId)).settings.units,
    nameOf: (userId) => people.find(({ id }) => id === userId)?.display_name ?? removedUserName,
  };
  return {
    printout,
    frame: { kind: 'Round', title: primary.route_name, site: plant, printedAt: site.now },
  };
}

export const reviewFeature: FeatureFactory = () => ({
  routes: [
    onQuery(getReviewQueue, async (site, { state }) => ({
      items: await (state === 'waiting' ? awaitingReview(site) : signedOff(site)),
      waiting: await countWaiting(site),
    })),

    signOffRoute,

    onQuery(getRoundRecord, async (site, { id }) =>
      roundRecord(site, (await site.get(submissions, id)).round_id),
    ),

    onMemberCall(printRound, async ({ site, user }, { id }) => {
      const { printout, frame } = await site.read((reader) => preparePrint(reader, id, user.id));
      const date = siteDateOf(printout.round.due_at, printout.timezone);
      return pdfFile(`round-${date}.pdf`, frame, roundContent(printout));
    }),
  ],
});
