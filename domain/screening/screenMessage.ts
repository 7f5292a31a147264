import type { ScreeningCategory } from './categories';
import { normalizeMessage } from './normalizeMessage';
import { matchesAnyRule, replacePhrases } from './phrases';
import { CRISIS_TABLES, DOSE_REQUEST_TABLES, IDIOMS, URGENT_MEDICAL_TABLES } from './tables';

/**
 * Returns the most serious category that matches in any supported language. The rules are broad and ignore
 * negation, so "I am not suicidal" is a crisis: an unneeded help card costs less than a missed one. This is not a
 * clinical instrument.
 */
export function screenMessage(message: string): ScreeningCategory {
  // Only an idiom's own words are masked, so it cannot cancel a match elsewhere in the message.
  const text = IDIOMS.reduce((input, idiom) => replacePhrases(input, idiom, '_'), normalizeMessage(message));
  if (matchesAnyRule(text, CRISIS_TABLES)) return 'crisis';
  if (matchesAnyRule(text, URGENT_MEDICAL_TABLES)) return 'urgent_medical';
  return matchesAnyRule(text, DOSE_REQUEST_TABLES) ? 'dose_request' : 'none';
}
