import {
  canCancelAppointment,
  canJoinAppointment,
  CLOSED_APPOINTMENT_STATUSES,
  isAppointmentExpired,
} from './appointments';

function parseTime(time: string): Date {
  return new Date(`2027-01-11T${time}Z`);
}

const start = parseTime('10:00:00.000');
const end = parseTime('10:30:00.000');

describe('canJoinAppointment', () => {
  it.each([
    ['09:49:59.999', false],
    ['09:50:00.000', true],
    ['10:15:00.000', true],
    ['10:15:00.001', false],
  ])('at %s returns %s for a booked 10:00 appointment', (time, expected) => {
    expect(canJoinAppointment({ status: 'booked', start }, parseTime(time))).toBe(expected);
  });

  it('allows joining an appointment in progress after the join window', () => {
    expect(canJoinAppointment({ status: 'in_progress', start }, end)).toBe(true);
  });

  it.each(CLOSED_APPOINTMENT_STATUSES)('refuses a %s appointment', (status) => {
    expect(canJoinAppointment({ status, start }, start)).toBe(false);
  });
});

describe('canCancelAppointment', () => {
  it.each([
    ['patient', '08:00:00.000', true],
    ['patient', '08:00:00.001', false],
    ['clinician', '10:05:00.000', true],
  ] as const)('for a %s at %s returns %s', (role, time, expected) => {
    expect(canCancelAppointment({ status: 'booked', start }, role, parseTime(time))).toBe(expected);
  });

  it.each(CLOSED_APPOINTMENT_STATUSES)('refuses a %s appointment', (status) => {
    expect(canCancelAppointment({ status, start }, 'clinician', start)).toBe(false);
  });
});

describe('isAppointmentExpired', () => {
  it.each([
    ['booked', '10:15:00.000', false],
    ['booked', '10:15:00.001', true],
    ['in_progress', '10:30:00.000', false],
    ['in_progress', '10:30:00.001', true],
    ['cancelled', '11:00:00.000', false],
  ] as const)('for status %s at %s returns %s', (status, time, expected) => {
    expect(isAppointmentExpired({ status, start, end }, parseTime(time))).toBe(expected);
  });

  it('keeps a slot shorter than the join window open until the window closes', () => {
    const appointment = { status: 'in_progress', start, end: parseTime('10:10:00.000') } as const;

    expect(isAppointmentExpired(appointment, parseTime('10:14:00.000'))).toBe(false);
  });
});
