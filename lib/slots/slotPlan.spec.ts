import type { SlotSchedule } from '@/domain/slots';
import { buildSlot } from '@/test/factories/appointments';
import { planSlots } from './slotPlan';

const NOW_MS = Date.parse('2027-01-08T09:10:00Z');
const SCHEDULE: SlotSchedule = {
  date: '2027-01-11',
  startMinuteOfDay: 9 * 60,
  endMinuteOfDay: 10 * 60,
  durationMinutes: 30,
  weekCount: 1,
};

it('skips a slot that overlaps an existing one', () => {
  const plan = planSlots(SCHEDULE, [buildSlot('2027-01-11T08:45:00Z')], 'UTC', NOW_MS);

  expect(plan).toMatchObject({ slots: [{ start: new Date('2027-01-11T09:30:00Z') }], skippedCount: 1 });
});

it('skips a slot that has started', () => {
  const plan = planSlots({ ...SCHEDULE, date: '2027-01-08' }, [], 'UTC', NOW_MS);

  expect(plan).toMatchObject({ slots: [{ start: new Date('2027-01-08T09:30:00Z') }], skippedCount: 1 });
});

it.each<[string | null, Partial<SlotSchedule>]>([
  [null, { weekCount: 12 }],
  ['spanTooShort', { durationMinutes: 90 }],
  ['spanTooShort', { endMinuteOfDay: 8 * 60 }],
  ['noFreeTime', { date: '2027-01-07' }],
  ['tooManySlots', { endMinuteOfDay: 20 * 60, durationMinutes: 15, weekCount: 12 }],
  ['tooFarAhead', { date: '2027-02-01', weekCount: 12 }],
])('reports the error %s for %j', (expectedError, changes) => {
  expect(planSlots({ ...SCHEDULE, ...changes }, [], 'UTC', NOW_MS).error).toBe(expectedError);
});
