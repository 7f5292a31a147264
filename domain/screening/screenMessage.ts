import type { ScreeningCategory } from './categories';
import { ENGLISH_CRISIS } from './en/crisis';
import { ENGLISH_DOSE_REQUESTS } from './en/doseRequests';
import { ENGLISH_IDIOMS } from './en/idioms';
import { ENGLISH_TREATMENT_MISUSE } from './en/treatmentMisuse';
import { ENGLISH_URGENT_MEDICAL } from './en/urgentMedical';
import { SPANISH_CRISIS } from './es/crisis';
import { SPANISH_DOSE_REQUESTS } from './es/doseRequests';
import { SPANISH_IDIOMS } from './es/idioms';
import { SPANISH_TREATMENT_MISUSE } from './es/treatmentMisuse';
import { SPANISH_URGENT_MEDICAL } from './es/urgentMedical';
import { normalizeMessage } from './normalizeMessage';
import { compilePhrase, createMatcher } from './phraseTable';

const IDIOM_PATTERN = compilePhrase([...ENGLISH_IDIOMS, ...SPANISH_IDIOMS].join('|'), 'g');

const matchesCrisis = createMatcher([
  ENGLISH_CRISIS,
  ENGLISH_TREATMENT_MISUSE,
  SPANISH_CRISIS,
  SPANISH_TREATMENT_MISUSE,
]);
const matchesUrgentMedical = createMatcher([ENGLISH_URGENT_MEDICAL, SPANISH_URGENT_MEDICAL]);
const matchesDoseRequest = createMatcher([ENGLISH_DOSE_REQUESTS, SPANISH_DOSE_REQUESTS]);

/**
 * Returns the most serious category that matches in any supported language. Negation is ignored, so "I am not
 * suicidal" is a crisis: an unneeded help card costs less than a missed one. This is not a clinical instrument.
 */
export function screenMessage(message: string): ScreeningCategory {
  // Only an idiom's own words are masked, so it cannot cancel a match elsewhere in the message.
  const text = normalizeMessage(message).replace(IDIOM_PATTERN, '_');
  if (matchesCrisis(text)) return 'crisis';
  if (matchesUrgentMedical(text)) return 'urgent_medical';
  return matchesDoseRequest(text) ? 'dose_request' : 'none';
}
