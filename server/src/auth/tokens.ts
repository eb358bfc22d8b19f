import { createSecretKey, type KeyObject } from 'node:crypto';
import type { Clock } from '@icm/domain/time/clock';
import { day, second } from '@icm/domain/time/durations';
import { errors, jwtVerify, SignJWT } from 'jose';
import { LruMap } from 'toad-cache';

export const tokenLifetimeMs = 30 * day;
export const renewAfterMs = day;
const mostRemembered = 10_000;

interface Claims {
  sub: string;
  iat: number;
  exp: number;
}

export interface VerifiedToken {
  sessionId: string;
  isDueForRenewal: boolean;
}

/** A token names a session and nothing else. Site and role are read afresh on every request. */
export class Tokens {
  private readonly key: KeyObject;
  /** Checking a signature costs as much as the rest of a small request. */
  private readonly genuine = new LruMap<Claims>(mostRemembered);

  constructor(
    secret: string,
    private readonly clock: Clock,
  ) {
    this.key = createSecretKey(secret, 'utf8');
  }

  issue(sessionId: string): Promise<string> {
    const now = this.clock.now();
    return new SignJWT()
      .setProtectedHeader({ alg: 'HS256' })
      .setSubject(sessionId)
      .setIssuedAt(new Date(now))
      .setExpirationTime(new Date(now + tokenLifetimeMs))
      .sign(this.key);
  }

  async verify(token: string): Promise<VerifiedToken | null> {
    const now = this.clock.now();
    const claims = this.genuine.get(token) ?? (await this.check(token, now));
    if (!claims || claims.exp * second <= now) return null;
    return { sessionId: claims.sub, isDueForRenewal: now - claims.iat * second > renewAfterMs };
  }

  private async check(token: string, now: number): Promise<Claims | null> {
    try {
      const { payload } = await jwtVerify<Claims>(token, this.key, {
        algorithms: ['HS256'],
        requiredClaims: ['sub', 'iat', 'exp'],
        currentDate: new Date(now),
      });
      this.genuine.set(token, payload);
      return payload;
    } catch (error) {
      if (error instanceof errors.JOSEError) return null;
      throw error;
    }
  }
}
