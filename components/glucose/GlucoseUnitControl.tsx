import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { GLUCOSE_UNITS, type GlucoseUnit } from '@/domain/glucose';
import { GLUCOSE_UNIT_LABELS } from '@/lib/format/patientFormatter';

interface GlucoseUnitControlProps {
  value: GlucoseUnit;
  onChange: (unit: GlucoseUnit) => void;
}

export function GlucoseUnitControl({ value, onChange }: GlucoseUnitControlProps): ReactNode {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('profile.unit')}
      options={GLUCOSE_UNITS}
      getOptionLabel={(unit) => GLUCOSE_UNIT_LABELS[unit]}
      value={value}
      onChange={(unit) => {
        if (unit !== value) onChange(unit);
      }}
    />
  );
}
