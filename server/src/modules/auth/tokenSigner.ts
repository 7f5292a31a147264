import { subtle } from 'node:crypto';
import { errors, jwtVerify, SignJWT } from 'jose';
import { z } from 'zod';
import { ApiError } from '../../http/errors';

type TokenKind = 'access' | 'refresh';

const tokenClaimsSchema = z.object({ userId: z.string(), sessionId: z.string() });

export type TokenClaims = z.output<typeof tokenClaimsSchema>;

export interface TokenSigner {
  /** Deterministic: equal arguments give an equal token. */
  sign: (kind: TokenKind, claims: TokenClaims & { nonce?: string }, expiresAt: Date) => Promise<string>;
  /** Returns the claims of an expired token too, so that the 401 can name its cause. */
  verify: (kind: TokenKind, token: string) => Promise<TokenClaims & { isExpired: boolean }>;
}

export async function createTokenSigner(secret: string, getNow: () => Date): Promise<TokenSigner> {
  const key = await subtle.importKey('raw', Buffer.from(secret), { name: 'HMAC', hash: 'SHA-256' }, false, [
    'sign',
    'verify',
  ]);
  return {
    sign: (kind, claims, expiresAt) =>
      new SignJWT(claims)
        .setProtectedHeader({ alg: 'HS256' })
        .setAudience(kind)
        .setExpirationTime(expiresAt)
        .sign(key),

    async verify(kind, token) {
      try {
        const { payload } = await jwtVerify(token, key, {
          audience: kind,
          algorithms: ['HS256'],
          currentDate: getNow(),
        });
        return { ...tokenClaimsSchema.parse(payload), isExpired: false };
      } catch (error) {
        // jose checks the signature and the audience before the expiry.
        if (error instanceof errors.JWTExpired) {
          return { ...tokenClaimsSchema.parse(error.payload), isExpired: true };
        }
        throw new ApiError('unauthenticated', `Invalid ${kind} token`);
      }
    },
  };
}
