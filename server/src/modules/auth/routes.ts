import { z } from 'zod';
import { definePublicRoute, defineRoute, emptyRequestSchema } from '../../http/route';
import type { ServerModule } from '../serverModule';
import {
  codeRequestSchema,
  refreshRequestSchema,
  signInResultSchema,
  tokenPairSchema,
  verifyCodeRequestSchema,
} from './schemas';
import { refreshSession, revokeSession } from './sessions';
import { sendSignInCode, signInWithCode } from './signInCodes';

export const authModule: ServerModule = {
  routes: [
    definePublicRoute({
      method: 'post',
      path: '/auth/code',
      operationId: 'requestSignInCode',
      summary: 'Send a one-time sign-in code by e-mail',
      request: z.object({ body: codeRequestSchema, ipAddress: z.string() }),
      response: z.void(),
      handle: (context, { body, ipAddress }) => sendSignInCode(context, body.email, body.language, ipAddress),
    }),
    definePublicRoute({
      method: 'post',
      path: '/auth/verify',
      operationId: 'verifySignInCode',
      summary: 'Exchange a sign-in code for tokens, creating the account on first use',
      request: z.object({ body: verifyCodeRequestSchema }),
      response: signInResultSchema,
      handle: (context, { body }) => signInWithCode(context, body),
    }),
    definePublicRoute({
      method: 'post',
      path: '/auth/refresh',
      operationId: 'refreshTokens',
      summary: 'Exchange a refresh token for a new token pair',
      request: z.object({ body: refreshRequestSchema }),
      response: tokenPairSchema,
      handle: (context, { body }) => refreshSession(context, body.refreshToken),
    }),
    defineRoute({
      method: 'post',
      path: '/auth/sign-out',
      operationId: 'signOut',
      summary: 'Revoke the current session',
      access: 'authenticated',
      request: emptyRequestSchema,
      response: z.void(),
      handle: (context, _input, user) =>
        revokeSession(context, { userId: user.id, sessionId: user.sessionId }),
    }),
  ],
};
