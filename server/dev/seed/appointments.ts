import { randomUUID } from 'node:crypto';
import { addMinutes, roundToNearestMinutes } from 'date-fns';
import { and, eq, inArray, ne } from 'drizzle-orm';
import { isAppointmentExpired } from '@domain/appointments';
import { addLocalDays, DAY_MS, getLocalDate, getWeekday, resolveLocalTime } from '@domain/calendar';
import { areSlotsOverlapping, generateSlots } from '@domain/slots';
import type { AppContext } from '../../src/context';
import { appointments, slots, type AppointmentRow } from '../../src/database/schema/appointments';
import { openAppointmentCondition } from '../../src/modules/appointments/repository';
import type { ScheduleSlot } from '../../src/modules/appointments/schemas';
import { createSlots, listSlots } from '../../src/modules/appointments/slots';
import { findActiveCareLink } from '../../src/modules/careLinks/repository';
import { createSeedId, SEED_TIME_ZONE } from './accounts';
import { DIETITIAN, PHYSICIAN, SENSOR_PATIENT } from './testLogins';

type SeedVisit = Pick<AppointmentRow, 'id' | 'start' | 'status' | 'reason'> &
  Partial<Pick<AppointmentRow, 'cancelledBy' | 'patientJoinedAt' | 'clinicianJoinedAt' | 'closedAt'>> & {
    clinicianId: string;
  };

const VISIT_DURATION_MINUTES = 30;
const SCHEDULE_DAY_COUNT = 21;
const JOINABLE_VISIT_ID = createSeedId('visit:joinable');

const OFFICE_HOURS = [
  { clinicianId: PHYSICIAN.id, weekdays: [1, 2, 4], startHour: 9, endHour: 11 },
  { clinicianId: PHYSICIAN.id, weekdays: [1, 4, 5], startHour: 14, endHour: 15.5 },
  { clinicianId: DIETITIAN.id, weekdays: [2, 3], startHour: 9.5, endHour: 11 },
  { clinicianId: DIETITIAN.id, weekdays: [3, 5], startHour: 15, endHour: 17 },
];

/** Outside OFFICE_HOURS, so that a seeded visit overlaps no seeded slot. */
const VISIT_HOUR = 11.5;

function getVisitStart(now: Date, dayOffset: number): Date {
  const date = addLocalDays(getLocalDate(now.getTime(), SEED_TIME_ZONE), dayOffset);
  return new Date(resolveLocalTime(date, VISIT_HOUR * 60, SEED_TIME_ZONE));
}

function listCurrentSlots(context: AppContext, clinicianId: string): Promise<ScheduleSlot[]> {
  return listSlots(context, clinicianId, { from: new Date(context.getNow().getTime() - DAY_MS) });
}

/** Inserts Sam's visit and a slot with the same ID, unless it exists or a tester removed the care link. */
async function insertVisit({ database, getNow }: AppContext, visit: SeedVisit): Promise<void> {
  const { id, clinicianId, start } = visit;
  const patientId = SENSOR_PATIENT.id;
  if ((await database.$count(appointments, eq(appointments.id, id))) > 0) return;
  if (!(await findActiveCareLink(database, { patientId, clinicianId }))) return;

  const end = addMinutes(start, VISIT_DURATION_MINUTES);
  await database
    .insert(slots)
    .values({ id, clinicianId, start, end })
    .onDuplicateKeyUpdate({ set: { start, end } });
  await database.insert(appointments).values({ ...visit, slotId: id, patientId, end, createdAt: getNow() });
}

function buildPastVisits(now: Date): SeedVisit[] {
  const visits = [
    { dayOffset: -62, clinicianId: PHYSICIAN.id, status: 'completed', reason: 'Quarterly check-in' },
    { dayOffset: -34, clinicianId: DIETITIAN.id, status: 'missed', reason: 'Counting carbs when eating out' },
    {
      dayOffset: -27,
      clinicianId: DIETITIAN.id,
      status: 'completed',
      reason: 'Counting carbs when eating out',
    },
    { dayOffset: -9, clinicianId: PHYSICIAN.id, status: 'cancelled', reason: null },
  ] as const;
  return visits.map(({ dayOffset, ...visit }) => {
    const start = getVisitStart(now, dayOffset);
    const isCancelled = visit.status === 'cancelled';
    return {
      ...visit,
      id: createSeedId(`visit:${dayOffset}`),
      start,
      cancelledBy: isCancelled ? 'patient' : null,
      patientJoinedAt: visit.status === 'completed' ? start : null,
      clinicianJoinedAt: isCancelled ? null : start,
      closedAt: isCancelled ? getVisitStart(now, dayOffset - 1) : addMinutes(start, VISIT_DURATION_MINUTES),
    };
  });
}

async function seedUpcomingVisit(context: AppContext): Promise<void> {
  const upcomingVisitCondition = and(
    eq(appointments.patientId, SENSOR_PATIENT.id),
    openAppointmentCondition,
    ne(appointments.id, JOINABLE_VISIT_ID),
  );
  if ((await context.database.$count(appointments, upcomingVisitCondition)) > 0) return;
  const start = getVisitStart(context.getNow(), 4);
  await insertVisit(context, {
    id: randomUUID(),
    clinicianId: DIETITIAN.id,
    start,
    status: 'booked',
    reason: 'Snacks before a long run',
  });
}

/** Replaces the previous start's visit, unless its call is in progress. */
async function seedJoinableVisit(context: AppContext): Promise<void> {
  const { database } = context;
  const now = context.getNow();
  const [previousVisit] = await database
    .select()
    .from(appointments)
    .where(eq(appointments.id, JOINABLE_VISIT_ID));
  if (previousVisit?.status === 'in_progress' && !isAppointmentExpired(previousVisit, now)) return;
  await database.delete(appointments).where(eq(appointments.id, JOINABLE_VISIT_ID));

  const start = roundToNearestMinutes(addMinutes(now, 10), { nearestTo: 5, roundingMethod: 'floor' });
  const interval = { start, end: addMinutes(start, VISIT_DURATION_MINUTES) };
  const overlappingSlotIds = (await listCurrentSlots(context, PHYSICIAN.id))
    .filter((slot) => !slot.booked && areSlotsOverlapping(slot, interval))
    .map(({ id }) => id);
  await database.delete(slots).where(inArray(slots.id, [JOINABLE_VISIT_ID, ...overlappingSlotIds]));
  await insertVisit(context, {
    id: JOINABLE_VISIT_ID,
    clinicianId: PHYSICIAN.id,
    start,
    status: 'booked',
    reason: 'Night-time lows',
  });
}

async function seedOpenSlots(context: AppContext): Promise<void> {
  const today = getLocalDate(context.getNow().getTime(), SEED_TIME_ZONE);
  const dates = Array.from({ length: SCHEDULE_DAY_COUNT }, (_, index) => addLocalDays(today, index + 1));
  for (const { clinicianId, weekdays, startHour, endHour } of OFFICE_HOURS) {
    const existingSlots = await listCurrentSlots(context, clinicianId);
    const schedule = {
      startMinuteOfDay: startHour * 60,
      endMinuteOfDay: endHour * 60,
      durationMinutes: VISIT_DURATION_MINUTES,
      weekCount: 1,
    };
    const newSlots = dates
      .filter((date) => weekdays.includes(getWeekday(date)))
      .flatMap((date) => generateSlots({ ...schedule, date }, SEED_TIME_ZONE))
      .filter((slot) => !existingSlots.some((existingSlot) => areSlotsOverlapping(slot, existingSlot)));
    if (newSlots.length > 0) await createSlots(context, clinicianId, newSlots);
  }
}

/** Requires the seeded care links. */
export async function seedAppointments(context: AppContext): Promise<void> {
  for (const visit of buildPastVisits(context.getNow())) await insertVisit(context, visit);
  await seedUpcomingVisit(context);
  await seedJoinableVisit(context);
  await seedOpenSlots(context);
}
