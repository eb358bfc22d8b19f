import { tooManyGuesses } from '@icm/domain/problems/accounts';
import { day, minute, second, toInstant } from '@icm/domain/time/durations';
import { sql, type Kysely } from 'kysely';
import { KeyedQueue } from '../../db/keyed-queue';
import type { GlobalTables } from '../../db/tables';
import type { Services } from '../../services';

const freeGuesses = 10;
const firstWaitMs = 15 * second;
const longestWaitMs = 15 * minute;
const forgottenAfterMs = day;

// Guesses at one subject take turns, so a burst cannot all pass before the first is counted.
const turns = new KeyedQueue();

const waitAfter = (wrongGuesses: number) =>
  wrongGuesses < freeGuesses
    ? 0
    : Math.min(firstWaitMs * 2 ** (wrongGuesses - freeGuesses), longestWaitMs);

export async function forgetGuesses(db: Kysely<GlobalTables>, subject: string) {
  await db.deleteFrom('wrong_guesses').where('subject', '=', subject).execute();
}

async function countWrongGuess(db: Kysely<GlobalTables>, subject: string, now: number) {
  await db
    .deleteFrom('wrong_guesses')
    .where('last_at', '<', toInstant(now - forgottenAfterMs))
    .execute();
  const last_at = toInstant(now);
  await db
    .insertInto('wrong_guesses')
    .values({ subject, count: 1, last_at })
    .onConflict((row) =>
      row.column('subject').doUpdateSet({ count: sql`wrong_guesses.count + 1`, last_at }),
    )
    .execute();
}

/**
 * Slows guessing by subject, not by network address, because a whole plant shares one address.
 * The `guess` resolves to undefined when it was wrong.
 */
export function limitGuesses<Found>(
  { database, clock }: Services,
  subject: string,
  guess: () => Promise<Found | undefined>,
): Promise<Found | undefined> {
  const db = database.global;
  return turns.run(subject, async () => {
    const past = await db
      .selectFrom('wrong_guesses')
      .selectAll()
      .where('subject', '=', subject)
      .executeTakeFirst();
    const pauseMs = waitAfter(past?.count ?? 0);
    const remainingMs = past && pauseMs ? Date.parse(past.last_at) + pauseMs - clock.now() : 0;
    if (remainingMs > 0) throw tooManyGuesses(Math.ceil(remainingMs / second));

    const found = await guess();
    if (found === undefined) await countWrongGuess(db, subject, clock.now());
    else if (past) await forgetGuesses(db, subject);
    return found;
  });
}
