import { z } from 'zod';
import { CALL_PRESENCES } from '../../database/schema/appointments';
import { idSchema } from '../../http/schemas';
import { appointmentStatusSchema } from '../appointments/events';

const MAX_SDP_LENGTH = 64 * 1024;
const MAX_ICE_FIELD_LENGTH = 1024;

export const callReferenceSchema = z.object({ callId: idSchema }).meta({ id: 'CallReference' });

export const callMediaSchema = z
  .object({ callId: idSchema, isMuted: z.boolean().default(false), isCameraOff: z.boolean().default(false) })
  .meta({ id: 'CallMedia' });
export type CallMedia = z.output<typeof callMediaSchema>;

export const callEndResultSchema = z
  .object({ status: appointmentStatusSchema })
  .meta({ id: 'CallEndResult' });

const callSignalSchema = z.object({ callId: idSchema, negotiationId: idSchema });
export type CallSignal = z.output<typeof callSignalSchema>;

export const callDescriptionSchema = callSignalSchema
  .extend({ sdp: z.string().min(1).max(MAX_SDP_LENGTH) })
  .meta({ id: 'CallDescription' });

const iceFieldSchema = z.string().max(MAX_ICE_FIELD_LENGTH);

export const callCandidateSchema = callSignalSchema
  .extend({
    candidate: z.object({
      candidate: iceFieldSchema,
      sdpMid: iceFieldSchema.nullish(),
      sdpMLineIndex: z.int().min(0).nullish(),
      usernameFragment: iceFieldSchema.nullish(),
    }),
  })
  .meta({ id: 'CallCandidate' });

const iceServerSchema = z
  .object({ urls: z.array(z.string()), username: z.string().optional(), credential: z.string().optional() })
  .meta({ id: 'IceServer' });
export type IceServer = z.output<typeof iceServerSchema>;

const callPeerSchema = z
  .object({ presence: z.enum(CALL_PRESENCES), isMuted: z.boolean(), isCameraOff: z.boolean() })
  .meta({ id: 'CallPeer' });

/** A complete snapshot. A client keeps the one with the highest `revision`. */
export const callStateEvent = {
  name: 'call:state',
  payload: z
    .object({
      callId: idSchema,
      revision: z.int(),
      negotiationId: idSchema.nullable(),
      isOfferer: z.boolean(),
      iceServers: z.array(iceServerSchema),
      peer: z.union([callPeerSchema, z.null()]),
      startedAt: z.iso.datetime().nullable(),
    })
    .meta({ id: 'CallState' }),
};

export const callReplacedEvent = { name: 'call:replaced', payload: callReferenceSchema };
