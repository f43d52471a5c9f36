import { MINUTE, SECOND, type Instant } from '@hct/domain/time';
import { jwtVerify, SignJWT } from 'jose';
import { createSecretKey, type KeyObject } from 'node:crypto';
import { deriveKey } from './cipher';
import type { Db } from './database/tables';
import { signedOut } from './refusal';

export const ACCESS_TOKEN_LIFETIME = 15 * MINUTE;

/** `sos` opens only the routes that ask for it, so that it can be kept outside the biometric lock. */
export type Scope = 'full' | 'sos';

export type Bearer = { userId: string; sessionId: string; scope: Scope; authenticatedAt: Instant };

export class Tokens {
  private readonly key: KeyObject;

  constructor(
    masterKey: Buffer,
    private readonly db: Db,
    private readonly now: () => Instant,
  ) {
    this.key = createSecretKey(deriveKey(masterKey, 'tokens'));
  }

  /** An SOS token lasts as long as its session. */
  sign(sessionId: string, scope: Scope = 'full'): Promise<string> {
    const token = new SignJWT({ scope }).setProtectedHeader({ alg: 'HS256' }).setSubject(sessionId);
    if (scope === 'full') token.setExpirationTime(Math.floor((this.now() + ACCESS_TOKEN_LIFETIME) / SECOND));
    return token.sign(this.key);
  }

  /** Looks the session up each time, so that signing a device out takes effect at once. */
  async verify(token: string): Promise<Bearer> {
    const options = { algorithms: ['HS256'], currentDate: new Date(this.now()) };
    const { payload } = await jwtVerify<{ scope: Scope; sub: string }>(token, this.key, options).catch(() => {
      throw signedOut();
    });
    const session = await this.db
      .selectFrom('sessions')
      .select(['user_id as userId', 'id as sessionId', 'authenticated_at as authenticatedAt'])
      .where('id', '=', payload.sub)
      .executeTakeFirstOrThrow(signedOut);
    return { ...session, scope: payload.scope };
  }
}
