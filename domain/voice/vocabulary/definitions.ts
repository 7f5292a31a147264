import type { ActivityKind, GlucoseContext } from '../../entries';
import type { DayPart, SpokenTime, Term } from '../tokens';

/** A meaning and its phrases, separated by `|`. The longest phrase that matches the transcript applies. */
export type Definition = readonly [term: Term, phrases: string];

export const HOUR_MINUTES = 60;
export const NOON_MINUTE = 12 * HOUR_MINUTES;
export const DAY_MINUTES = 24 * HOUR_MINUTES;

function createDayPart(startHour: number, endHour: number, defaultHour: number): DayPart {
  return {
    min: startHour * HOUR_MINUTES,
    max: endHour * HOUR_MINUTES - 1,
    defaultMinute: defaultHour * HOUR_MINUTES,
  };
}

export const EARLY_MORNING = createDayPart(0, 8, 3);
export const MORNING = createDayPart(0, 12, 8);
export const AFTERNOON = createDayPart(12, 22, 15);
export const EVENING = createDayPart(16, 24, 19);
export const NIGHT = createDayPart(18, 30, 22);

/** Defines `words`, separated by spaces, as `firstValue`, `firstValue + step` and so on. */
export function defineNumberWords(firstValue: number, step: number, words: string): Definition[] {
  return words
    .split(/\s+/)
    .map((phrases, index) => [{ tag: 'numberWord', value: firstValue + index * step }, phrases]);
}

/** `names` are separated by spaces and start with Sunday. */
export function defineWeekdays(names: string): Definition[] {
  return names.split(' ').map((name, weekday) => defineTime({ weekday }, name));
}

export function defineTime(time: SpokenTime, phrases: string): Definition {
  return [{ tag: 'time', time }, phrases];
}

export function defineContext(glucoseContext: GlucoseContext, phrases: string): Definition {
  return [{ tag: 'context', attributes: { glucoseContext } }, phrases];
}

export function defineActivity(
  tag: 'noun' | 'verb',
  activityKind: ActivityKind,
  phrases: string,
): Definition {
  return [{ tag, entryType: 'activity', attributes: { activityKind } }, phrases];
}
