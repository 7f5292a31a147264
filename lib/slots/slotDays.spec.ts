import { buildSlot } from '@/test/factories/appointments';
import { groupSlotsByDay, groupSlotsByDayPeriod } from './slotDays';

const NOW_MS = Date.parse('2027-01-08T14:00:00Z');

it.each([
  ['America/New_York', '2027-01-10'],
  ['Europe/Madrid', '2027-01-11'],
])('in %s, puts a slot at 02:00 UTC on %s', (timeZone, date) => {
  expect(groupSlotsByDay([buildSlot('2027-01-11T02:00:00Z')], timeZone, NOW_MS)).toMatchObject([{ date }]);
});

it('drops a slot that has started', () => {
  expect(groupSlotsByDay([buildSlot('2027-01-08T14:00:00Z')], 'UTC', NOW_MS)).toEqual([]);
});

it.each([
  ['11:59', 'morning'],
  ['12:00', 'afternoon'],
  ['17:59', 'afternoon'],
  ['18:00', 'evening'],
])('puts %s in the %s', (time, name) => {
  expect(groupSlotsByDayPeriod([buildSlot(`2027-01-11T${time}:00Z`)], 'UTC')).toMatchObject([{ name }]);
});
