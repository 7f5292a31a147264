import { z } from 'zod';
import { defineRoute } from '../../http/route';
import { idParamsSchema, idSchema } from '../../http/schemas';
import type { ServerModule } from '../serverModule';
import { bookAppointment, cancelAppointment } from './booking';
import { appointmentChangedEvent, callEndedEvent } from './events';
import { appointmentExpiryJob } from './expiryJob';
import { getAppointment, listAppointments } from './queries';
import {
  appointmentPageSchema,
  appointmentQuerySchema,
  appointmentSchema,
  availabilitySchema,
  bookingRequestSchema,
  scheduleSchema,
  slotListSchema,
  slotQuerySchema,
  slotsRequestSchema,
} from './schemas';
import { createSlots, deleteSlot, getAvailability, listSlots } from './slots';

export const appointmentsModule: ServerModule = {
  routes: [
    defineRoute({
      method: 'post',
      path: '/slots',
      operationId: 'createSlots',
      summary: 'Publish slots; if one is refused, none is created',
      access: 'clinician',
      request: z.object({ body: slotsRequestSchema }),
      response: slotListSchema,
      handle: async (context, { body }, user) => ({ items: await createSlots(context, user.id, body.slots) }),
    }),
    defineRoute({
      method: 'get',
      path: '/slots',
      operationId: 'listSlots',
      summary: "List the clinician's own open and booked slots that start in a time window",
      access: 'clinician',
      request: z.object({ query: slotQuerySchema }),
      response: scheduleSchema,
      handle: async (context, { query }, user) => ({ items: await listSlots(context, user.id, query) }),
    }),
    defineRoute({
      method: 'delete',
      path: '/slots/{id}',
      operationId: 'deleteSlot',
      summary: 'Delete an open slot',
      access: 'clinician',
      request: z.object({ params: idParamsSchema }),
      response: z.void(),
      handle: (context, { params }, user) => deleteSlot(context, user.id, params.id),
    }),
    defineRoute({
      method: 'get',
      path: '/clinicians/{clinicianId}/slots',
      operationId: 'getAvailability',
      summary: "List a linked clinician's future slots that start in a time window",
      access: 'patient',
      request: z.object({ params: z.object({ clinicianId: idSchema }), query: slotQuerySchema }),
      response: availabilitySchema,
      handle: (context, { params, query }, user) =>
        getAvailability(context, user.id, params.clinicianId, query),
    }),
    defineRoute({
      method: 'post',
      path: '/appointments',
      operationId: 'bookAppointment',
      summary: 'Book a slot; a retry returns the same appointment',
      access: 'patient',
      request: z.object({ body: bookingRequestSchema }),
      response: appointmentSchema,
      handle: (context, { body }, user) => bookAppointment(context, user.id, body),
    }),
    defineRoute({
      method: 'get',
      path: '/appointments',
      operationId: 'listAppointments',
      summary: 'List upcoming or past appointments',
      access: 'onboarded',
      request: z.object({ query: appointmentQuerySchema }),
      response: appointmentPageSchema,
      handle: (context, { query }, user) => listAppointments(context, user.id, query),
    }),
    defineRoute({
      method: 'get',
      path: '/appointments/{id}',
      operationId: 'getAppointment',
      summary: 'Get an appointment',
      access: 'onboarded',
      request: z.object({ params: idParamsSchema }),
      response: appointmentSchema,
      handle: (context, { params }, user) => getAppointment(context, user.id, params.id),
    }),
    defineRoute({
      method: 'post',
      path: '/appointments/{id}/cancel',
      operationId: 'cancelAppointment',
      summary: 'Cancel an appointment; a patient can do so until 2 hours before the start',
      access: 'onboarded',
      request: z.object({ params: idParamsSchema }),
      response: appointmentSchema,
      handle: (context, { params }, user) => cancelAppointment(context, user.id, params.id),
    }),
  ],
  serverEvents: [appointmentChangedEvent, callEndedEvent],
  jobs: [appointmentExpiryJob],
};
