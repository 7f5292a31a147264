import { z } from 'zod';
import { ACCESSED_RESOURCES, CARE_LINK_STATUSES, CONSENT_ACTIONS } from '../../database/schema/careLinks';
import { idSchema } from '../../http/schemas';
import { clinicianProfileSchema } from '../profile/schemas';

export const careLinkSchema = z
  .object({
    id: idSchema,
    patientId: idSchema,
    clinicianId: idSchema.nullable(),
    inviteEmail: z.string().describe("On an active link, the clinician's verified address."),
    status: z.enum(CARE_LINK_STATUSES),
    reportConsent: z.boolean(),
    consentChangedAt: z.date().nullable(),
    createdAt: z.date(),
  })
  .meta({ id: 'CareLink' });

export const careTeamMemberSchema = z
  .object({
    ...careLinkSchema.shape,
    clinician: z
      .object({ displayName: z.string(), ...clinicianProfileSchema.shape })
      .nullable()
      .describe('Null until the invitation is accepted.'),
    lastOpenedAt: z.date().nullable(),
  })
  .meta({ id: 'CareTeamMember' });
export type CareTeamMember = z.output<typeof careTeamMemberSchema>;

export const careInvitationSchema = z
  .object({ id: idSchema, patientName: z.string(), createdAt: z.date() })
  .meta({ id: 'CareInvitation' });
export type CareInvitation = z.output<typeof careInvitationSchema>;

const logFields = {
  id: idSchema,
  clinicianName: z.string().nullable().describe('Null when the clinician deleted their account.'),
  at: z.date(),
};

export const consentEventSchema = z
  .object({ ...logFields, careLinkId: idSchema.nullable(), action: z.enum(CONSENT_ACTIONS) })
  .meta({ id: 'ConsentEvent' });
export type ConsentEvent = z.output<typeof consentEventSchema>;

export const accessEventSchema = z
  .object({ ...logFields, resource: z.enum(ACCESSED_RESOURCES) })
  .meta({ id: 'AccessEvent' });
export type AccessEvent = z.output<typeof accessEventSchema>;

export const careLinkChangedEvent = { name: 'careLink:changed', payload: careLinkSchema };
