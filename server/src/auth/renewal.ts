import { toInstant } from '@icm/domain/time/durations';
import type { Services } from '../services';
import { renewAfterMs, tokenLifetimeMs } from './tokens';

/** A session whose `renewed_at` is older than this has no token that is still good. */
export const sessionLifetimeMs = tokenLifetimeMs + renewAfterMs;

/** A fresh token. A program that keeps its old one is renewed at every call, but noted once a day. */
export async function renewSession({ database, tokens, clock }: Services, sessionId: string) {
  await database.global
    .updateTable('sessions')
    .set({ renewed_at: toInstant(clock.now()) })
    .where('id', '=', sessionId)
    .where('renewed_at', '<', toInstant(clock.now() - renewAfterMs))
    .execute();
  return tokens.issue(sessionId);
}
