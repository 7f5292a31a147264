import { getLocalDate, getMinuteOfDay, type LocalDate } from '@/domain/calendar';
import type { Slot } from '@/lib/api/generated';

export interface SlotDay<Item extends Slot = Slot> {
  date: LocalDate;
  slots: Item[];
  openSlots: Item[];
}

const DAY_PERIODS = [
  { name: 'morning', startHour: 0, endHour: 12 },
  { name: 'afternoon', startHour: 12, endHour: 18 },
  { name: 'evening', startHour: 18, endHour: 24 },
] as const;

interface DayPeriod {
  name: (typeof DAY_PERIODS)[number]['name'];
  slots: Slot[];
}

/** Keeps the order of `slots` and drops those that have started. */
export function groupSlotsByDay<Item extends Slot>(
  slots: Item[],
  timeZone: string,
  nowMs: number,
): SlotDay<Item>[] {
  const daysByDate = new Map<LocalDate, SlotDay<Item>>();
  for (const slot of slots.filter(({ start }) => Date.parse(start) > nowMs)) {
    const date = getLocalDate(Date.parse(slot.start), timeZone);
    const day = daysByDate.get(date) ?? { date, slots: [], openSlots: [] };
    day.slots.push(slot);
    if (!slot.booked) day.openSlots.push(slot);
    daysByDate.set(date, day);
  }
  return [...daysByDate.values()];
}

/** Omits the periods without a slot. */
export function groupSlotsByDayPeriod(slots: Slot[], timeZone: string): DayPeriod[] {
  const getHour = ({ start }: Slot): number => getMinuteOfDay(Date.parse(start), timeZone) / 60;
  return DAY_PERIODS.map(({ name, startHour, endHour }) => ({
    name,
    slots: slots.filter((slot) => getHour(slot) >= startHour && getHour(slot) < endHour),
  })).filter((period) => period.slots.length > 0);
}
