import { chunksOf } from '@icm/domain/lists/chunks';
import { rounds } from '@icm/domain/rounds/round';
import { isOverdue } from '@icm/domain/rounds/timing';
import { sql } from 'kysely';
import type { SiteReader } from '../../db/site-reader';
import type { Sweep } from '../../jobs/sweeps';

export const isOpen = sql`status in ('planned', 'in_progress') and deleted_at is null`;

const roundsPerWrite = 500;

async function overdueAmong(site: SiteReader, condition = sql`true`) {
  const due = await site.where(rounds, sql`${isOpen} and due_at < ${site.now} and ${condition}`);
  return due.filter((round) => isOverdue(round, Date.parse(site.now))).map(({ id }) => id);
}

export const missedSweep: Sweep = {
  name: 'missed rounds',
  lane: 'upkeep',
  async run(access) {
    for (const ids of chunksOf(await access.read(overdueAmong), roundsPerWrite)) {
      await access.write(async (site) => {
        // One may have been submitted or moved since it was read.
        const missed = await overdueAmong(site, sql`id = any(${ids}::uuid[])`);
        await site.updateMany(
          rounds,
          missed.map((id) => ({ id, status: 'missed' })),
        );
      });
    }
  },
};
