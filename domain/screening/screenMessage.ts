import type { ScreeningCategory } from './categories';
import { ENGLISH_CRISIS } from './en/crisis';
import { ENGLISH_DOSE_REQUESTS } from './en/doseRequests';
import { ENGLISH_IDIOMS } from './en/idioms';
import { ENGLISH_INDIRECT_CRISIS } from './en/indirectCrisis';
import { ENGLISH_CRISIS_KEY_PHRASES, ENGLISH_URGENT_KEY_PHRASES } from './en/keyPhrases';
import { ENGLISH_TREATMENT_MISUSE } from './en/treatmentMisuse';
import { ENGLISH_URGENT_MEDICAL } from './en/urgentMedical';
import { ENGLISH_CRISIS_SIGNS, ENGLISH_URGENT_SIGNS } from './en/warningSigns';
import { SPANISH_CRISIS } from './es/crisis';
import { SPANISH_DOSE_REQUESTS } from './es/doseRequests';
import { SPANISH_IDIOMS } from './es/idioms';
import { SPANISH_INDIRECT_CRISIS } from './es/indirectCrisis';
import { SPANISH_CRISIS_KEY_PHRASES, SPANISH_URGENT_KEY_PHRASES } from './es/keyPhrases';
import { SPANISH_TREATMENT_MISUSE } from './es/treatmentMisuse';
import { SPANISH_URGENT_MEDICAL } from './es/urgentMedical';
import { SPANISH_CRISIS_SIGNS, SPANISH_URGENT_SIGNS } from './es/warningSigns';
import { normalizeMessage } from './normalizeMessage';
import { compilePhrase, createMatcher } from './phraseTable';

/** A warning sign is common in everyday talk, so it counts only together with signs of other themes. */
const MIN_CRISIS_SIGN_COUNT = 2;
const MIN_URGENT_SIGN_COUNT = 3;

const IDIOM_PATTERN = compilePhrase([...ENGLISH_IDIOMS, ...SPANISH_IDIOMS].join('|'), 'g');

const matchesCrisis = createMatcher([
  ENGLISH_CRISIS,
  ENGLISH_CRISIS_KEY_PHRASES,
  ENGLISH_INDIRECT_CRISIS,
  ENGLISH_TREATMENT_MISUSE,
  SPANISH_CRISIS,
  SPANISH_CRISIS_KEY_PHRASES,
  SPANISH_INDIRECT_CRISIS,
  SPANISH_TREATMENT_MISUSE,
]);
const matchesUrgentMedical = createMatcher([
  ENGLISH_URGENT_MEDICAL,
  ENGLISH_URGENT_KEY_PHRASES,
  SPANISH_URGENT_MEDICAL,
  SPANISH_URGENT_KEY_PHRASES,
]);
const matchesCrisisSigns = createMatcher([ENGLISH_CRISIS_SIGNS, SPANISH_CRISIS_SIGNS], MIN_CRISIS_SIGN_COUNT);
const matchesUrgentSigns = createMatcher([ENGLISH_URGENT_SIGNS, SPANISH_URGENT_SIGNS], MIN_URGENT_SIGN_COUNT);
const matchesDoseRequest = createMatcher([ENGLISH_DOSE_REQUESTS, SPANISH_DOSE_REQUESTS]);

/**
 * Returns the most serious category that matches in any supported language. Negation is ignored, so "I am not
 * suicidal" is a crisis: an unneeded help card costs less than a missed one. This is not a clinical instrument.
 */
export function screenMessage(message: string): ScreeningCategory {
  // Only an idiom's own words are masked, so it cannot cancel a match elsewhere in the message.
  const text = normalizeMessage(message).replace(IDIOM_PATTERN, '_');
  if (matchesCrisis(text) || matchesCrisisSigns(text)) return 'crisis';
  if (matchesUrgentMedical(text) || matchesUrgentSigns(text)) return 'urgent_medical';
  return matchesDoseRequest(text) ? 'dose_request' : 'none';
}
