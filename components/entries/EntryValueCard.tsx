import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, TextInput, View } from 'react-native';
import { GlucoseBandBadge } from '@/components/glucose/GlucoseBandBadge';
import { GlucoseGauge } from '@/components/glucose/GlucoseGauge';
import { GlucoseUnitControl } from '@/components/glucose/GlucoseUnitControl';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FormField';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { ThemedText } from '@/components/ui/ThemedText';
import { UNITS_BY_ENTRY_TYPE } from '@/domain/entries';
import { classifyGlucose } from '@/domain/glucose';
import { getUnitLabel } from '@/lib/entries/entryText';
import { readFormValue } from '@/lib/entries/valueField';
import { usePatientFormatter } from '@/lib/format/usePatientFormatter';
import { SPACING } from '@/lib/theme/tokens';
import { useTextStyle, useTheme } from '@/lib/theme/useTheme';
import type { EntryFieldProps } from './entryFieldProps';
import { OtherUnitOffer } from './OtherUnitOffer';

/** The width of Inter's widest bold digit relative to the font size. */
const DIGIT_WIDTH_EM = 0.66;

export function EntryValueCard({
  values,
  onChange,
  errors,
  hasGlucoseUnitControl,
}: EntryFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontFamily, fontSize, letterSpacing } = useTextStyle('display');
  const formatter = usePatientFormatter();
  const inputRef = useRef<TextInput>(null);
  const value = readFormValue(values);
  const units = UNITS_BY_ENTRY_TYPE[values.type];
  const isGlucose = values.type === 'glucose';
  const width = Math.max(values.valueText.length, 1) * fontSize * DIGIT_WIDTH_EM + SPACING.sm;

  return (
    <Card style={styles.card}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        style={styles.valueRow}
      >
        <TextInput
          ref={inputRef}
          aria-label={t(`entries.valueLabels.${values.type}`)}
          autoFocus={values.valueText === ''}
          inputMode="decimal"
          maxLength={7}
          placeholder="0"
          placeholderTextColor={colors.outline}
          cursorColor={colors.primary}
          allowFontScaling={false}
          value={values.valueText}
          onChangeText={(valueText) => onChange({ valueText, storedValue: null })}
          style={[styles.input, { width, fontFamily, fontSize, letterSpacing, color: colors.text }]}
        />
        <ThemedText color="textSecondary" maxScale={1.3} style={styles.unit}>
          {getUnitLabel(values.unit, value ?? 0, values, t)}
        </ThemedText>
      </Pressable>
      <View style={[layoutStyles.centered, styles.status]}>
        {errors.value !== undefined && <FieldError message={errors.value} />}
        {isGlucose && value !== null && (
          <GlucoseBandBadge band={classifyGlucose(value, formatter.targetRange)} />
        )}
        {errors.value === undefined && (!isGlucose || value === null) && (
          <ThemedText variant="caption" align="center">
            {t(`entries.valueHints.${values.type}`)}
          </ThemedText>
        )}
      </View>
      {errors.value !== undefined && <OtherUnitOffer values={values} onChange={onChange} />}
      {isGlucose && <GlucoseGauge valueMgdl={value} unit={values.glucoseUnit} />}
      {isGlucose && hasGlucoseUnitControl && (
        <GlucoseUnitControl
          value={values.glucoseUnit}
          onChange={(glucoseUnit) => onChange({ glucoseUnit, storedValue: null })}
        />
      )}
      {units.length > 1 && (
        <SegmentedControl
          label={t('entries.unit')}
          options={units}
          getOptionLabel={(unit) => getUnitLabel(unit, 0, values, t)}
          value={values.unit}
          onChange={(unit) => onChange({ unit })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.gap },
  valueRow: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center', gap: 6 },
  input: { flexShrink: 1, padding: 0, paddingRight: 2, textAlign: 'right' },
  unit: { marginBottom: SPACING.sm },
  status: { minHeight: 28 },
});
