import { hasTag, rewriteTokens, skipTags, type Match, type Token, type TokenReader } from '../tokens';
import { DAY_MINUTES, HOUR_MINUTES } from '../vocabulary/definitions';
import { hasNonGlucoseSuffix, type ParsedNumber } from './integers';
import { readAddedFraction } from './numbers';

/** Reads what follows a count of hours: "and a half", "15 minutes" or "and ten". */
function readAddedMinutes(getToken: TokenReader, offset: number): ParsedNumber | null {
  const fraction = readAddedFraction(getToken, offset);
  if (fraction && !hasTag(getToken(fraction.endOffset), 'unit', 'timeUnit')) {
    return { value: fraction.value * HOUR_MINUTES, endOffset: fraction.endOffset };
  }

  const numberOffset = skipTags(getToken, offset, 'and');
  const [count, suffix] = [getToken(numberOffset), getToken(numberOffset + 1)];
  if (count?.tag !== 'number' || !count.value || count.value >= HOUR_MINUTES) return null;
  if (suffix?.tag === 'timeUnit' && suffix.value === 1) {
    return { value: count.value, endOffset: numberOffset + 2 };
  }
  const isBareMinuteCount =
    count.value % 5 === 0 && !hasNonGlucoseSuffix(getToken, numberOffset + 1) && !hasTag(suffix, 'unit');
  return isBareMinuteCount ? { value: count.value, endOffset: numberOffset + 1 } : null;
}

function readMinutes(getToken: TokenReader, offset: number): ParsedNumber | null {
  const hasCount = hasTag(getToken(offset), 'number');
  const unitOffset = hasCount ? offset + 1 : offset;
  const count = hasCount ? getToken(offset)?.value : 1;
  const unit = getToken(unitOffset);
  if (unit?.tag !== 'timeUnit' || !unit.value || count === undefined) return null;

  const addedMinutes = unit.value === HOUR_MINUTES ? readAddedMinutes(getToken, unitOffset + 1) : null;
  if (addedMinutes) {
    return { value: count * unit.value + addedMinutes.value, endOffset: addedMinutes.endOffset };
  }
  return hasCount ? { value: count * unit.value, endOffset: unitOffset + 1 } : null;
}

function matchDuration(getToken: TokenReader): Match | null {
  const hasAgoPrefix = hasTag(getToken(0), 'agoPrefix');
  const minutes = readMinutes(getToken, hasAgoPrefix ? 1 : 0);
  if (!minutes) return null;

  const { value, endOffset } = minutes;
  if (hasAgoPrefix) return { length: endOffset, term: { tag: 'time', time: { minutesAgo: value } } };
  if (hasTag(getToken(endOffset), 'agoSuffix')) {
    return { length: endOffset + 1, term: { tag: 'time', time: { minutesAgo: value } } };
  }
  const isActivityLength = hasTag(getToken(-1), 'for') || getToken(-1)?.entryType === 'activity';
  if (hasTag(getToken(endOffset), 'later') && !isActivityLength) {
    return { length: endOffset + 1, term: { tag: 'time', time: { minutesAfterPrevious: value } } };
  }
  if (value >= DAY_MINUTES) return { length: endOffset, term: { tag: 'otherQuantity' } };
  return { length: endOffset, term: { tag: 'quantity', entryType: 'activity', value } };
}

/** Replaces each duration with a relative time ("an hour ago") or a quantity in minutes. */
export function mergeDurations(tokens: Token[]): Token[] {
  return rewriteTokens(tokens, matchDuration);
}
