import { createSecretKey } from 'node:crypto';
import jwt from 'jsonwebtoken';
import { z } from 'zod';
import { SECOND_MS } from '@domain/calendar';
import { ApiError } from '../../http/errors';

type TokenKind = 'access' | 'refresh';

const ALGORITHM = 'HS256';

const tokenPayloadSchema = z.object({ userId: z.string(), sessionId: z.string(), exp: z.number() });

export interface TokenClaims {
  userId: string;
  sessionId: string;
}

export interface TokenSigner {
  /** Deterministic: equal arguments give an equal token. */
  sign: (kind: TokenKind, claims: TokenClaims & { nonce?: string }, expiresAt: Date) => string;
  /** Returns the claims of an expired token too, so that the 401 can name its cause. */
  verify: (kind: TokenKind, token: string) => TokenClaims & { isExpired: boolean };
}

export function createTokenSigner(secret: string, getNow: () => Date): TokenSigner {
  const key = createSecretKey(secret, 'utf8');
  return {
    // Sessions store the hash of a refresh token that a retry signs again, so its bytes must never change.
    sign: (kind, claims, expiresAt) =>
      jwt.sign({ ...claims, aud: kind, exp: Math.floor(expiresAt.getTime() / SECOND_MS) }, key, {
        header: { alg: ALGORITHM, typ: undefined },
        noTimestamp: true,
      }),

    verify(kind, token) {
      try {
        const { userId, sessionId, exp } = tokenPayloadSchema.parse(
          jwt.verify(token, key, { audience: kind, algorithms: [ALGORITHM], ignoreExpiration: true }),
        );
        return { userId, sessionId, isExpired: exp * SECOND_MS <= getNow().getTime() };
      } catch {
        throw new ApiError('unauthenticated', `Invalid ${kind} token`);
      }
    },
  };
}
