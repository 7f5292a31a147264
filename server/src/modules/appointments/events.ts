import { z } from 'zod';
import { APPOINTMENT_STATUSES, CLOSED_APPOINTMENT_STATUSES } from '@domain/appointments';
import { idSchema } from '../../http/schemas';

export const appointmentStatusSchema = z.enum(APPOINTMENT_STATUSES).meta({ id: 'AppointmentStatus' });

export const appointmentChangedEvent = {
  name: 'appointment:changed',
  payload: z.object({ id: idSchema, status: appointmentStatusSchema }).meta({ id: 'AppointmentChange' }),
};

export const callEndedEvent = {
  name: 'call:end',
  payload: z
    .object({ callId: idSchema, status: z.enum(CLOSED_APPOINTMENT_STATUSES) })
    .meta({ id: 'CallEnd' }),
};
