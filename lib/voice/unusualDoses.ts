import type { EntryFields } from '@/lib/entries/entryForm';

type Dose = Pick<EntryFields, 'value' | 'insulinActionClass'>;

export const DOSE_HISTORY_DAY_COUNT = 30;
const MIN_EXCESS_RATIO = 1.5;
/** Keeps a step between small doses, such as from 1 to 2 units, from counting. */
const MIN_EXCESS_UNITS = 2;

/**
 * Returns the largest comparable recent dose when `dose` is far above it, else null. Doses of the same action class
 * are compared when there are any, so that a basal dose does not mask a misheard bolus.
 */
export function findExceededDose(dose: Dose, recentDoses: Dose[]): number | null {
  if (recentDoses.length === 0) return null;
  const sameClassDoses = recentDoses.filter(
    ({ insulinActionClass }) => insulinActionClass === dose.insulinActionClass,
  );
  const comparableDoses = sameClassDoses.length > 0 ? sameClassDoses : recentDoses;
  const maxUnits = comparableDoses.reduce((max, { value }) => Math.max(max, value), 0);
  const thresholdUnits = Math.max(maxUnits * MIN_EXCESS_RATIO, maxUnits + MIN_EXCESS_UNITS);
  return dose.value > thresholdUnits ? maxUnits : null;
}
