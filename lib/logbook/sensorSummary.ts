import type { TFunction } from 'i18next';
import { calculateSum } from '@/domain/numbers';
import type { PatientFormatter } from '@/lib/format/patientFormatter';

/** "64–212 mg/dL · average 138". */
export function formatSensorSummary(
  valuesMgdl: number[],
  { formatGlucose, formatGlucoseWithUnit }: PatientFormatter,
  t: TFunction,
): string {
  return t('logbook.sensorSummary', {
    min: formatGlucose(Math.min(...valuesMgdl)),
    max: formatGlucoseWithUnit(Math.max(...valuesMgdl)),
    average: formatGlucose(calculateSum(valuesMgdl) / valuesMgdl.length),
  });
}
