import { isWithinRange, type NumberRange } from '../../numbers';
import {
  hasTag,
  rewriteTokens,
  skipTags,
  type Match,
  type SpokenTime,
  type Token,
  type TokenReader,
} from '../tokens';
import { HOUR_MINUTES, NOON_MINUTE } from '../vocabulary/definitions';
import { hasNonGlucoseSuffix, type ParsedNumber } from './integers';

/** After "sugar at", these are more often a reading than a time from 1:00 to 4:59. */
const CLOCK_LIKE_READINGS_MGDL: NumberRange = { min: 100, max: 459 };

function getMinuteCount(token: Token | undefined): number | null {
  if (!token?.value) return null;
  if (token.tag === 'fraction') return token.value * HOUR_MINUTES;
  return token.tag === 'number' && token.value < HOUR_MINUTES && token.value % 5 === 0 ? token.value : null;
}

/** Keeps "quarter to one" on the 12-hour clock: 12:45, where 0:45 would be unambiguous. */
function subtractMinutes(clockMinute: number, minuteCount: number): number {
  const difference = clockMinute - minuteCount;
  return difference < HOUR_MINUTES ? difference + NOON_MINUTE : difference;
}

/** Reads "half past seven", "at half seven" and "at ten to eight". */
function readMinutesThenHour(getToken: TokenReader): ParsedNumber | null {
  const minuteCount = getMinuteCount(getToken(0));
  const nextClockMinute = getToken(1)?.time?.clockMinute;
  if (getToken(0)?.text === 'half' && hasTag(getToken(-1), 'at') && nextClockMinute) {
    return { value: nextClockMinute + HOUR_MINUTES / 2, endOffset: 2 };
  }

  const clockMinute = getToken(2)?.time?.clockMinute;
  if (minuteCount === null || clockMinute === undefined || hasNonGlucoseSuffix(getToken, 3)) return null;
  if (hasTag(getToken(1), 'past')) return { value: clockMinute + minuteCount, endOffset: 3 };
  const isBeforeHour =
    hasTag(getToken(1), 'to') && (hasTag(getToken(-1), 'at') || hasTag(getToken(0), 'fraction'));
  return isBeforeHour ? { value: subtractMinutes(clockMinute, minuteCount), endOffset: 3 } : null;
}

/** Reads "7:30", "siete y veinte" and "ocho menos cuarto". */
function readHourThenMinutes(getToken: TokenReader): ParsedNumber | null {
  const clockMinute = getToken(0)?.time?.clockMinute;
  if (!hasTag(getToken(0), 'number') || clockMinute === undefined) return null;
  const minuteCount = getMinuteCount(getToken(2));
  if (minuteCount !== null && !hasNonGlucoseSuffix(getToken, 3) && !hasTag(getToken(3), 'at')) {
    if (getToken(1)?.text === 'y') return { value: clockMinute + minuteCount, endOffset: 3 };
    if (hasTag(getToken(1), 'minus')) {
      return { value: subtractMinutes(clockMinute, minuteCount), endOffset: 3 };
    }
  }
  return { value: clockMinute, endOffset: 1 };
}

/** True for "sugar is at 7" and "sugar 1:20"; false for "sugar at 7" and "sugar at 1:20 was 95". */
function isGlucoseValue(getToken: TokenReader, hasColon: boolean): boolean {
  const hasPreposition = hasTag(getToken(-1), 'at', 'isAt');
  const cueOffset = hasPreposition ? -2 : -1;
  const cue = getToken(hasTag(getToken(cueOffset), 'time') ? cueOffset - 1 : cueOffset);
  const nextOffset = skipTags(getToken, 1, 'and', 'comma', 'for');
  const hasLaterValue =
    hasTag(getToken(nextOffset), 'number') && !hasNonGlucoseSuffix(getToken, nextOffset + 1);
  if (cue?.entryType !== 'glucose' || hasTag(cue, 'unit') || hasLaterValue) return false;
  // In "180 de glucosa a las 2:30", the cue already has its value.
  if (hasTag(getToken(cueOffset - 1), 'number', 'of') || (hasColon && hasTag(getToken(-1), 'at'))) {
    return false;
  }
  if (hasTag(getToken(-1), 'isAt') && !hasColon) return true;
  return isWithinRange(getToken(0)?.value ?? 0, CLOCK_LIKE_READINGS_MGDL);
}

function isClockTime(getToken: TokenReader, endOffset: number): boolean {
  if (hasTag(getToken(endOffset), 'clockSuffix')) return true;
  if (hasTag(getToken(endOffset), 'unit') || hasNonGlucoseSuffix(getToken, endOffset)) return false;
  const hasColon = getToken(0)?.text.includes(':') ?? false;
  return (hasColon || hasTag(getToken(-1), 'at', 'isAt')) && !isGlucoseValue(getToken, hasColon);
}

function matchClockTime(getToken: TokenReader): Match | null {
  const explicitTime = readMinutesThenHour(getToken);
  const clock = explicitTime ?? readHourThenMinutes(getToken);
  if (!clock || !(explicitTime ?? isClockTime(getToken, clock.endOffset))) return null;
  return { length: clock.endOffset, term: { tag: 'time', time: { clockMinute: clock.value } } };
}

/** "yesterday" and "at 5" describe one time. "at 5" and "at 7", or "at 5" and "an hour later", describe two. */
export function canCombineTimes(first: SpokenTime = {}, second: SpokenTime = {}): boolean {
  const isRelative = [first, second].some((time) => 'minutesAgo' in time || 'minutesAfterPrevious' in time);
  return !isRelative && Object.keys(first).every((field) => !(field in second));
}

/** Joins the parts of "yesterday at 7 pm". */
function matchTimePhrase(getToken: TokenReader): Match | null {
  let time: SpokenTime = {};
  let length = 0;
  let offset = skipTags(getToken, 0, 'at', 'isAt');
  while (hasTag(getToken(offset), 'time') || (length > 0 && hasTag(getToken(offset), 'clockSuffix'))) {
    const part = getToken(offset)?.time ?? {};
    if (length > 0 && !canCombineTimes(time, part)) break;
    time = { ...time, ...part };
    length = offset + 1;
    offset = skipTags(getToken, length, 'at');
  }
  return length > 0 ? { length, term: { tag: 'time', time } } : null;
}

/** Replaces each time of day, with its preposition and date words, with one `time` token. */
export function mergeClockTimes(tokens: Token[]): Token[] {
  return rewriteTokens(rewriteTokens(tokens, matchClockTime), matchTimePhrase);
}
