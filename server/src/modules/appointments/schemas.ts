import { z } from 'zod';
import { MAX_APPOINTMENT_REASON_LENGTH } from '@domain/appointments';
import { USER_ROLES } from '@domain/profile';
import { MAX_SLOTS_PER_REQUEST } from '@domain/slots';
import { createPageSchema, pageQuerySchema } from '../../http/pagination';
import { createOptionalTextSchema, idSchema, timestampSchema } from '../../http/schemas';
import { clinicianProfileSchema } from '../profile/schemas';
import { appointmentStatusSchema } from './events';

const partyFields = { id: idSchema, displayName: z.string() };

const clinicianSchema = z
  .object({ ...partyFields, ...clinicianProfileSchema.shape })
  .meta({ id: 'AppointmentClinician' });

const slotFields = {
  id: idSchema,
  clinicianId: idSchema,
  start: z.date(),
  end: z.date(),
  booked: z.boolean(),
};

const slotSchema = z.object(slotFields).meta({ id: 'Slot' });
export type Slot = z.output<typeof slotSchema>;

const scheduleSlotSchema = z
  .object({ ...slotFields, appointmentId: idSchema.nullable(), patientName: z.string().nullable() })
  .meta({ id: 'ScheduleSlot' });
export type ScheduleSlot = z.output<typeof scheduleSlotSchema>;

export const slotsRequestSchema = z
  .object({
    slots: z
      .array(z.object({ start: timestampSchema, end: timestampSchema }))
      .min(1)
      .max(MAX_SLOTS_PER_REQUEST),
  })
  .meta({ id: 'SlotsRequest' });

export const slotQuerySchema = z.object({ from: timestampSchema.optional(), to: timestampSchema.optional() });
export type SlotQuery = z.output<typeof slotQuerySchema>;

export const slotListSchema = z.object({ items: z.array(slotSchema) }).meta({ id: 'SlotList' });

export const scheduleSchema = z.object({ items: z.array(scheduleSlotSchema) }).meta({ id: 'Schedule' });

export const availabilitySchema = z
  .object({ clinician: clinicianSchema, items: z.array(slotSchema) })
  .meta({ id: 'Availability' });
export type Availability = z.output<typeof availabilitySchema>;

export const bookingRequestSchema = z
  .object({ slotId: idSchema, reason: createOptionalTextSchema(MAX_APPOINTMENT_REASON_LENGTH) })
  .meta({ id: 'BookingRequest' });
export type BookingRequest = z.output<typeof bookingRequestSchema>;

export const appointmentSchema = z
  .object({
    id: idSchema,
    slotId: idSchema.nullable(),
    patientId: idSchema,
    clinicianId: idSchema.nullable(),
    callId: idSchema,
    status: appointmentStatusSchema,
    start: z.date(),
    end: z.date(),
    reason: z.string().nullable(),
    cancelledBy: z.enum(USER_ROLES).nullable(),
    patientJoinedAt: z.date().nullable(),
    clinicianJoinedAt: z.date().nullable(),
    closedAt: z.date().nullable(),
    patient: z.object(partyFields),
    clinician: z.union([clinicianSchema, z.null()]),
    reportConsent: z.boolean(),
  })
  .meta({ id: 'Appointment' });
export type Appointment = z.output<typeof appointmentSchema>;

export const appointmentQuerySchema = pageQuerySchema.extend({
  period: z.enum(['upcoming', 'past']).default('upcoming'),
});
export type AppointmentQuery = z.output<typeof appointmentQuerySchema>;

export const appointmentPageSchema = createPageSchema(appointmentSchema).meta({ id: 'AppointmentPage' });
