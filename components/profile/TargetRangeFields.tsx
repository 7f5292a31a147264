import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GlucoseUnitControl } from '@/components/glucose/GlucoseUnitControl';
import { Banner } from '@/components/ui/Banner';
import { FormField } from '@/components/ui/FormField';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { TextField } from '@/components/ui/TextField';
import {
  DEFAULT_TARGET_RANGE,
  GESTATIONAL_TARGET_RANGE,
  TARGET_RANGE_LIMITS_MGDL,
  type TargetRange,
} from '@/domain/glucose';
import type { DiabetesType } from '@/domain/profile';
import { formatGlucoseInUnit, GLUCOSE_UNIT_LABELS } from '@/lib/format/patientFormatter';
import { useFormatter } from '@/lib/format/useFormatter';
import {
  changeFormUnit,
  createTargetRangeForm,
  parseRangeBound,
  readTargetRangeForm,
  type TargetRangeForm,
} from '@/lib/profile/targetRangeForm';
import { useTheme } from '@/lib/theme/useTheme';

interface TargetRangeFieldsProps {
  form: TargetRangeForm;
  onChange: (form: TargetRangeForm) => void;
  diabetesType: DiabetesType | null;
  showsErrors: boolean;
}

const BOUND_NAMES = ['rangeLow', 'rangeHigh'] as const;

export function TargetRangeFields({
  form,
  onChange,
  diabetesType,
  showsErrors,
}: TargetRangeFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useTheme();
  const formatter = useFormatter();
  const unitLabel = GLUCOSE_UNIT_LABELS[form.unit];
  const formatBound = (valueMgdl: number | null): string =>
    valueMgdl === null ? '' : formatGlucoseInUnit(valueMgdl, form.unit, formatter);
  const formatRange = ({ rangeLow, rangeHigh }: TargetRange): string =>
    `${formatBound(rangeLow)}–${formatBound(rangeHigh)} ${unitLabel}`;

  function getRangeError(): string | undefined {
    if (!showsErrors || readTargetRangeForm(form)) return undefined;
    if (BOUND_NAMES.every((name) => form[name].valueMgdl !== null)) return t('profile.rangeOrderError');
    const { min, max } = TARGET_RANGE_LIMITS_MGDL;
    return t('profile.rangeLimitError', { min: formatBound(min), max: formatBound(max), unit: unitLabel });
  }

  return (
    <>
      <FormField label={t('profile.unit')} hint={t('profile.unitHint')}>
        <GlucoseUnitControl value={form.unit} onChange={(unit) => onChange(changeFormUnit(form, unit))} />
      </FormField>
      <FormField
        hint={t('profile.rangeHint', { range: formatRange(DEFAULT_TARGET_RANGE) })}
        error={getRangeError()}
      >
        <View style={isCompact ? layoutStyles.column : layoutStyles.row}>
          {BOUND_NAMES.map((name) => (
            <View key={name} style={!isCompact && layoutStyles.fill}>
              <TextField
                label={t(`profile.${name}`)}
                suffix={unitLabel}
                inputMode="decimal"
                maxLength={6}
                value={form[name].text ?? formatBound(form[name].valueMgdl)}
                onChangeText={(text) => onChange({ ...form, [name]: parseRangeBound(text, form.unit) })}
              />
            </View>
          ))}
        </View>
      </FormField>
      {diabetesType === 'gestational' && (
        <Banner
          tone="primary"
          icon="information-circle"
          message={t('profile.gestationalHint')}
          action={{
            label: t('profile.useRange', { range: formatRange(GESTATIONAL_TARGET_RANGE) }),
            onPress: () => onChange(createTargetRangeForm(form.unit, GESTATIONAL_TARGET_RANGE)),
          }}
        />
      )}
    </>
  );
}
