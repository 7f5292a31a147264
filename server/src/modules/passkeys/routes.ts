import { z } from 'zod';
import { definePublicRoute, defineRoute, emptyRequestSchema } from '../../http/route';
import { idParamsSchema } from '../../http/schemas';
import { signInResultSchema } from '../auth/schemas';
import type { ServerModule } from '../serverModule';
import { createRegistrationOptions, deletePasskey, listPasskeys, registerPasskey } from './registration';
import { buildAssetLinks } from './relyingParty';
import {
  appleAssociationSchema,
  assetLinksSchema,
  passkeySchema,
  registrationOptionsSchema,
  registrationRequestSchema,
  signInOptionsSchema,
  signInRequestSchema,
} from './schemas';
import { createSignInOptions, signInWithPasskey } from './signIn';

export const passkeysModule: ServerModule = {
  routes: [
    defineRoute({
      method: 'post',
      path: '/auth/passkey/registration-options',
      operationId: 'createPasskeyRegistrationOptions',
      summary: 'Start registering a passkey',
      access: 'authenticated',
      request: emptyRequestSchema,
      response: registrationOptionsSchema,
      handle: (context, _input, user) => createRegistrationOptions(context, user.id),
    }),
    defineRoute({
      method: 'post',
      path: '/auth/passkey/register',
      operationId: 'registerPasskey',
      summary: 'Verify and store a new passkey',
      access: 'authenticated',
      request: z.object({ body: registrationRequestSchema }),
      response: passkeySchema,
      handle: (context, { body }, user) => registerPasskey(context, user.id, body),
    }),
    definePublicRoute({
      method: 'post',
      path: '/auth/passkey/sign-in-options',
      operationId: 'createPasskeySignInOptions',
      summary: 'Start signing in with a passkey',
      request: z.object({ ipAddress: z.string() }),
      response: signInOptionsSchema,
      handle: (context, { ipAddress }) => createSignInOptions(context, ipAddress),
    }),
    definePublicRoute({
      method: 'post',
      path: '/auth/passkey/sign-in',
      operationId: 'signInWithPasskey',
      summary: 'Exchange a passkey assertion for tokens',
      request: z.object({ body: signInRequestSchema, ipAddress: z.string() }),
      response: signInResultSchema,
      handle: (context, { body, ipAddress }) => signInWithPasskey(context, body, ipAddress),
    }),
    defineRoute({
      method: 'get',
      path: '/me/passkeys',
      operationId: 'listPasskeys',
      summary: "List the user's passkeys, newest first",
      access: 'authenticated',
      request: emptyRequestSchema,
      response: z.object({ items: z.array(passkeySchema) }),
      handle: async (context, _input, user) => ({ items: await listPasskeys(context, user.id) }),
    }),
    defineRoute({
      method: 'delete',
      path: '/me/passkeys/{id}',
      operationId: 'deletePasskey',
      summary: 'Delete a passkey',
      access: 'authenticated',
      request: z.object({ params: idParamsSchema }),
      response: z.void(),
      handle: (context, { params }, user) => deletePasskey(context, user.id, params.id),
    }),
    definePublicRoute({
      method: 'get',
      path: '/.well-known/apple-app-site-association',
      operationId: 'getAppleAppSiteAssociation',
      summary: "List the iOS apps that may use this host's passkeys",
      request: emptyRequestSchema,
      response: appleAssociationSchema,
      handle: ({ config }) => ({ webcredentials: { apps: config.APPLE_APP_IDS } }),
    }),
    definePublicRoute({
      method: 'get',
      path: '/.well-known/assetlinks.json',
      operationId: 'getAndroidAssetLinks',
      summary: "List the Android apps that may use this host's passkeys",
      request: emptyRequestSchema,
      response: assetLinksSchema,
      handle: ({ config }) => buildAssetLinks(config),
    }),
  ],
};
