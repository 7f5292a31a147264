import { z } from 'zod';
import { defineRoute, emptyRequestSchema } from '../../http/route';
import type { ServerModule } from '../serverModule';
import { getUser } from './repository';
import { onboardingRequestSchema, profileUpdateSchema, userSchema } from './schemas';
import { completeOnboarding, updateProfile } from './service';

export const profileModule: ServerModule = {
  routes: [
    defineRoute({
      method: 'get',
      path: '/me',
      operationId: 'getCurrentUser',
      summary: 'Get the signed-in user and their profile',
      access: 'authenticated',
      request: emptyRequestSchema,
      response: userSchema,
      handle: ({ database }, _input, user) => getUser(database, user.id),
    }),
    defineRoute({
      method: 'post',
      path: '/me/onboarding',
      operationId: 'completeOnboarding',
      summary: 'Set the role and create its profile',
      access: 'authenticated',
      request: z.object({ body: onboardingRequestSchema }),
      response: userSchema,
      handle: (context, { body }, user) => completeOnboarding(context, user.id, body),
    }),
    defineRoute({
      method: 'patch',
      path: '/me',
      operationId: 'updateProfile',
      summary: 'Update the given profile fields',
      access: 'onboarded',
      request: z.object({ body: profileUpdateSchema }),
      response: userSchema,
      handle: (context, { body }, user) => updateProfile(context, user, body),
    }),
  ],
};
