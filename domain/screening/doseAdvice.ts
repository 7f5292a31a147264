import { INSULIN, MEDICATION as ENGLISH_MEDICATION } from './en/terms';
import { MEDICATION as SPANISH_MEDICATION } from './es/terms';
import { normalizeMessage } from './normalizeMessage';
import { createMatcher } from './phraseTable';

const matchesDoseAdvice = createMatcher([
  {
    amount: [
      '(\\d+|one|two|three|four|five|six|seven|eight|nine|ten|twelve|fifteen|twenty|half a|a few|couple of) (more |extra )?(u|iu|units?)',
      '(\\d+|una|dos|tres|cuatro|cinco|seis|siete|ocho|nueve|diez|doce|quince|veinte|media) (ui|unidad|unidades)',
      '\\d+ (mg(?! dl)|milligrams|miligramos)',
    ],
    adjustment: [
      `(increas|decreas|rais|lower|reduc|doubl|halv)(e|ing)? your (\\w+ )?${ENGLISH_MEDICATION}`,
      `(take|inject) (some |an )?(more|less|extra) ${INSULIN}`,
      `(aumenta|sube|subi|baja|reduce|reduci|duplica)r? (tu|su|la) ${SPANISH_MEDICATION}`,
    ],
  },
]);

/** Checks a model's reply, because a system prompt does not guarantee that the model gives no dose. */
export function containsDoseAdvice(reply: string): boolean {
  return matchesDoseAdvice(normalizeMessage(reply));
}
