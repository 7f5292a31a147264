import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../http/pagination';
import { defineRoute, emptyRequestSchema } from '../../http/route';
import { emailSchema, idParamsSchema } from '../../http/schemas';
import { getUser } from '../profile/repository';
import type { ServerModule } from '../serverModule';
import { setReportConsent } from './consent';
import { inviteClinician, respondToInvitation } from './invitations';
import { listAccessEvents, listCareTeam, listConsentEvents, listInvitations } from './lists';
import { endCareLink } from './removal';
import {
  accessEventSchema,
  careInvitationSchema,
  careLinkChangedEvent,
  careLinkSchema,
  careTeamMemberSchema,
  consentEventSchema,
} from './schemas';

export const careLinksModule: ServerModule = {
  routes: [
    defineRoute({
      method: 'get',
      path: '/care-links',
      operationId: 'listCareTeam',
      summary: "List the patient's care team members and pending invitations",
      access: 'patient',
      request: emptyRequestSchema,
      response: z.object({ items: z.array(careTeamMemberSchema) }),
      handle: async ({ database }, _input, user) => ({ items: await listCareTeam(database, user.id) }),
    }),
    defineRoute({
      method: 'post',
      path: '/care-links',
      operationId: 'inviteClinician',
      summary: 'Invite a clinician to the care team by e-mail',
      access: 'patient',
      request: z.object({ body: z.object({ inviteEmail: emailSchema }) }),
      response: careLinkSchema,
      handle: (context, { body }, user) => inviteClinician(context, user.id, body.inviteEmail),
    }),
    defineRoute({
      method: 'put',
      path: '/care-links/{id}/consent',
      operationId: 'setReportConsent',
      summary: "Grant or revoke a member's access to the patient's health data",
      access: 'patient',
      request: z.object({ params: idParamsSchema, body: z.object({ reportConsent: z.boolean() }) }),
      response: careLinkSchema,
      handle: (context, { params, body }, user) =>
        setReportConsent(context, user.id, params.id, body.reportConsent),
    }),
    defineRoute({
      method: 'delete',
      path: '/care-links/{id}',
      operationId: 'endCareLink',
      summary: 'Withdraw an invitation, remove a member or leave a care team',
      access: 'onboarded',
      request: z.object({ params: idParamsSchema }),
      response: z.void(),
      handle: (context, { params }, user) => endCareLink(context, user.id, params.id),
    }),
    defineRoute({
      method: 'get',
      path: '/care-invitations',
      operationId: 'listCareInvitations',
      summary: "List the pending invitations to the clinician's address, newest first",
      access: 'clinician',
      request: z.object({ query: pageQuerySchema }),
      response: createPageSchema(careInvitationSchema),
      async handle({ database }, { query }, user) {
        const { email } = await getUser(database, user.id);
        return listInvitations(database, email, query);
      },
    }),
    defineRoute({
      method: 'post',
      path: '/care-links/{id}/accept',
      operationId: 'acceptCareInvitation',
      summary: 'Accept an invitation; consent starts off',
      access: 'clinician',
      request: z.object({ params: idParamsSchema }),
      response: careLinkSchema,
      handle: (context, { params }, user) => respondToInvitation(context, user.id, params.id, 'active'),
    }),
    defineRoute({
      method: 'post',
      path: '/care-links/{id}/decline',
      operationId: 'declineCareInvitation',
      summary: 'Decline an invitation',
      access: 'clinician',
      request: z.object({ params: idParamsSchema }),
      response: careLinkSchema,
      handle: (context, { params }, user) => respondToInvitation(context, user.id, params.id, 'revoked'),
    }),
    defineRoute({
      method: 'get',
      path: '/consent-events',
      operationId: 'listConsentEvents',
      summary: "List the patient's grants and revocations, newest first",
      access: 'patient',
      request: z.object({ query: pageQuerySchema }),
      response: createPageSchema(consentEventSchema),
      handle: ({ database }, { query }, user) => listConsentEvents(database, user.id, query),
    }),
    defineRoute({
      method: 'get',
      path: '/access-events',
      operationId: 'listAccessEvents',
      summary: "List clinicians' reads of the patient's report and logbook, newest first",
      access: 'patient',
      request: z.object({ query: pageQuerySchema }),
      response: createPageSchema(accessEventSchema),
      handle: ({ database }, { query }, user) => listAccessEvents(database, user.id, query),
    }),
  ],
  serverEvents: [careLinkChangedEvent],
};
