import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { suggestOtherGlucoseUnit } from '@/lib/entries/valueField';
import { GLUCOSE_UNIT_LABELS } from '@/lib/format/patientFormatter';
import { usePatientFormatter } from '@/lib/format/usePatientFormatter';
import type { EntryFieldProps } from './entryFieldProps';

/** Offers to convert a reading that is valid only in the unit that the profile does not use. */
export function OtherUnitOffer({ values, onChange }: Omit<EntryFieldProps, 'errors'>): ReactNode {
  const { t } = useTranslation();
  const formatter = usePatientFormatter();
  const suggestion = suggestOtherGlucoseUnit(values);
  if (!suggestion || suggestion.unit === formatter.glucoseUnit) return null;

  const { unit, valueMgdl } = suggestion;
  return (
    <Button
      variant="tonal"
      size="small"
      label={t('entries.useOtherUnit', {
        typed: `${values.valueText.trim()} ${GLUCOSE_UNIT_LABELS[unit]}`,
        converted: formatter.formatGlucoseWithUnit(valueMgdl),
      })}
      onPress={() => onChange({ valueText: formatter.formatGlucose(valueMgdl), storedValue: valueMgdl })}
    />
  );
}
