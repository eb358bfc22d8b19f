import { createSecretKey, type KeyObject } from 'node:crypto';
import type { Clock } from '@icm/domain/time/clock';
import { day, second } from '@icm/domain/time/durations';
import { errors, jwtVerify, SignJWT } from 'jose';

const lifetimeMs = 30 * day;
const renewAfterMs = day;

export interface VerifiedToken {
  sessionId: string;
  isDueForRenewal: boolean;
}

/** A token names a session and nothing else. Site and role are read afresh on every request. */
export class Tokens {
  private readonly key: KeyObject;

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
      .setExpirationTime(new Date(now + lifetimeMs))
      .sign(this.key);
  }

  async verify(token: string): Promise<VerifiedToken | null> {
    const now = this.clock.now();
    try {
      const { payload } = await jwtVerify<{ sub: string; iat: number }>(token, this.key, {
        algorithms: ['HS256'],
        requiredClaims: ['sub', 'iat', 'exp'],
        currentDate: new Date(now),
      });
      return { sessionId: payload.sub, isDueForRenewal: now - payload.iat * second > renewAfterMs };
    } catch (error) {
      if (error instanceof errors.JOSEError) return null;
      throw error;
    }
  }
}
