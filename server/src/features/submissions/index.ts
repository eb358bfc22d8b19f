import { randomUUID } from 'node:crypto';
import { commentNeeded, isComment } from '@icm/domain/forms/rules';
import { breachOf } from '@icm/domain/points/limits';
import { points } from '@icm/domain/points/point';
import { invalidField } from '@icm/domain/problems/general';
import { submitRound } from '@icm/domain/submissions/commands';
import { timeOfEntry } from '@icm/domain/submissions/recording';
import { submissions } from '@icm/domain/submissions/submission';
import { takeReading } from '@icm/domain/submissions/take-reading';
import { day, toInstant } from '@icm/domain/time/durations';
import { sql } from 'kysely';
import type { FeatureFactory } from '../../feature';
import { onCommand } from '../../http/handlers';
import { source } from '../../sync/source';
import { recordManualReadings } from '../ingest/manual-readings';
import { startOfRecentPast } from '../rounds/index';
import { submit } from './submit';
import { usedFormsStay } from './used-forms';

// Quick mode prefills from this one, however old it is.
const isNewestOfRoute = sql`not exists (
  select from submissions as later
  where later.site_id = submissions.site_id and later.route_id = submissions.route_id
    and later.submitted_at > submissions.submitted_at)`;

/** Answers are the bulk of a first sync, so routine ones go early. A handover lists only exceptions. */
const isNeededOffline = (now: number) => sql`
  submitted_at >= ${toInstant(now - day)}
  or (submitted_at >= ${startOfRecentPast(now)} and exceptions <> '{}')
  or ${isNewestOfRoute}`;

export const submissionsFeature: FeatureFactory = () => ({
  sources: [source(submissions, { isCurrent: isNeededOffline, weight: 50 })],
  observers: [usedFormsStay],
  routes: [
    onCommand(submitRound, (site, input, user) => submit(site, input, user.id)),

    onCommand(takeReading, async (site, input, user) => {
      const { id = randomUUID(), point_id, value, comment = null, limits } = input;
      const point = await site.get(points, point_id, 'point_id');
      if (breachOf(value, limits ?? point) && !isComment(comment)) {
        throw invalidField('comment', commentNeeded);
      }
      const taken_at = timeOfEntry(input, site.actedAt);
      const reading = { id, point_id, value, comment, taken_at, taken_by: user.id };
      await recordManualReadings(site, [reading]);
      return reading;
    }),
  ],
});
