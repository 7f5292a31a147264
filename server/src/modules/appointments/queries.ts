import { and, eq, not, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/mysql-core';
import type { AppContext } from '../../context';
import type { Database } from '../../database/client';
import { appointments } from '../../database/schema/appointments';
import { careLinks } from '../../database/schema/careLinks';
import { clinicianProfiles, users } from '../../database/schema/users';
import { buildKeyset, createPage, type Page } from '../../http/pagination';
import { createMissingAppointmentError, matchParty, openAppointmentCondition } from './repository';
import type { Appointment, AppointmentQuery } from './schemas';

const patients = alias(users, 'patients');
const clinicians = alias(users, 'clinicians');

const consentingCareLinkCondition = and(
  eq(careLinks.clinicianId, appointments.clinicianId),
  eq(careLinks.patientId, appointments.patientId),
  eq(careLinks.status, 'active'),
  eq(careLinks.reportConsent, true),
);

async function selectAppointments(
  database: Database,
  condition: SQL | undefined,
  orderBy: SQL[],
  limit: number,
): Promise<Appointment[]> {
  const rows = await database
    .select({
      appointment: appointments,
      patient: { id: patients.id, displayName: patients.displayName },
      clinician: { id: clinicians.id, displayName: clinicians.displayName },
      clinicianProfile: clinicianProfiles,
      consentingCareLinkId: careLinks.id,
    })
    .from(appointments)
    .innerJoin(patients, eq(patients.id, appointments.patientId))
    .leftJoin(clinicians, eq(clinicians.id, appointments.clinicianId))
    .leftJoin(clinicianProfiles, eq(clinicianProfiles.userId, appointments.clinicianId))
    .leftJoin(careLinks, consentingCareLinkCondition)
    .where(condition)
    .orderBy(...orderBy)
    .limit(limit);
  return rows.map(({ appointment, patient, clinician, clinicianProfile, consentingCareLinkId }) => ({
    ...appointment,
    // An appointment has exactly one call, so they share an ID.
    callId: appointment.id,
    patient,
    clinician: clinician && clinicianProfile && { ...clinician, ...clinicianProfile },
    reportConsent: consentingCareLinkId !== null,
  }));
}

export async function getAppointment(
  { database }: AppContext,
  userId: string,
  id: string,
): Promise<Appointment> {
  const [appointment] = await selectAppointments(
    database,
    and(eq(appointments.id, id), matchParty(userId)),
    [],
    1,
  );
  if (!appointment) throw createMissingAppointmentError(id);
  return appointment;
}

/** `upcoming` holds the open appointments, earliest first; `past` holds the closed ones, latest first. */
export async function listAppointments(
  { database }: AppContext,
  userId: string,
  query: AppointmentQuery,
): Promise<Page<Appointment>> {
  const isUpcoming = query.period === 'upcoming';
  const keyset = buildKeyset(
    { time: appointments.start, id: appointments.id },
    query,
    isUpcoming ? 'asc' : 'desc',
  );
  const condition = and(
    matchParty(userId),
    isUpcoming ? openAppointmentCondition : not(openAppointmentCondition),
    keyset.condition,
  );
  const rows = await selectAppointments(database, condition, keyset.orderBy, keyset.limit);
  return createPage(rows, query, ({ start, id }) => ({ time: start, id }));
}
