import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  int,
  mysqlEnum,
  mysqlTable,
  primaryKey,
  uniqueIndex,
  varchar,
} from 'drizzle-orm/mysql-core';
import { APPOINTMENT_STATUSES, MAX_APPOINTMENT_REASON_LENGTH } from '@domain/appointments';
import { USER_ROLES } from '@domain/profile';
import { utcDateTime, uuid } from '../columns';
import { users } from './users';

/** `disconnected` is a dropped socket; `left` is a `call:end` before the peer has joined. */
export const CALL_PRESENCES = ['connected', 'disconnected', 'left'] as const;

/** A slot is booked while an active appointment references it. */
export const slots = mysqlTable(
  'slots',
  {
    id: uuid().primaryKey(),
    clinicianId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    start: utcDateTime().notNull(),
    end: utcDateTime().notNull(),
  },
  (table) => [index('slots_clinician').on(table.clinicianId, table.start, table.end)],
);

export const appointments = mysqlTable(
  'appointments',
  {
    id: uuid().primaryKey(),
    slotId: uuid().references(() => slots.id, { onDelete: 'set null' }),
    patientId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    clinicianId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** `start` and `end` are copied from the slot, which can be deleted before the appointment. */
    start: utcDateTime().notNull(),
    end: utcDateTime().notNull(),
    status: mysqlEnum(APPOINTMENT_STATUSES).notNull(),
    /** NULL for a cancelled appointment, which exempts it from the unique index on its slot. */
    isActive: boolean().generatedAlwaysAs(sql`if(status = 'cancelled', null, true)`, { mode: 'stored' }),
    reason: varchar({ length: MAX_APPOINTMENT_REASON_LENGTH }),
    cancelledBy: mysqlEnum(USER_ROLES),
    patientJoinedAt: utcDateTime(),
    clinicianJoinedAt: utcDateTime(),
    closedAt: utcDateTime(),
    /** Incremented by every change to the call, so that clients can order `call:state` events. */
    callRevision: int().notNull().default(0),
    /** Identifies the current pair of peer connections. NULL while there is none. */
    negotiationId: uuid(),
    createdAt: utcDateTime().notNull(),
  },
  (table) => [
    uniqueIndex('appointments_active_slot').on(table.slotId, table.isActive),
    index('appointments_patient').on(table.patientId, table.start),
    index('appointments_clinician').on(table.clinicianId, table.start),
    index('appointments_status').on(table.status, table.start),
  ],
);

export const callParticipants = mysqlTable(
  'call_participants',
  {
    appointmentId: uuid()
      .notNull()
      .references(() => appointments.id, { onDelete: 'cascade' }),
    role: mysqlEnum(USER_ROLES).notNull(),
    socketId: varchar({ length: 64 }).notNull(),
    presence: mysqlEnum(CALL_PRESENCES).notNull(),
    /** The last time that the socket was lost. */
    disconnectedAt: utcDateTime(),
    isMuted: boolean().notNull(),
    isCameraOff: boolean().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.appointmentId, table.role] }),
    index('call_participants_socket').on(table.socketId),
  ],
);

export type AppointmentRow = typeof appointments.$inferSelect;
export type CallParticipantRow = typeof callParticipants.$inferSelect;
