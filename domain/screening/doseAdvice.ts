import { normalizeMessage } from './normalizeMessage';
import { matchesAnyRule, replacePhrases } from './phrases';
import { DOSE_ADVICE_TABLES } from './tables';

/** Checks a model's reply, because a system prompt does not guarantee that the model gives no dose. */
export function containsDoseAdvice(reply: string): boolean {
  // "280 mg/dL" is a reading, not a dose in milligrams.
  const text = replacePhrases(normalizeMessage(reply), 'mg dl', 'mgdl');
  return matchesAnyRule(text, DOSE_ADVICE_TABLES);
}
