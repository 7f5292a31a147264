import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OtherUnitOffer } from '@/components/entries/OtherUnitOffer';
import { GlucoseBandBadge } from '@/components/glucose/GlucoseBandBadge';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FormField';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { ThemedText } from '@/components/ui/ThemedText';
import { isActivityKind } from '@/domain/entries';
import { classifyGlucose } from '@/domain/glucose';
import { formatEntryValue, getUnitLabel } from '@/lib/entries/entryText';
import { readFormValue } from '@/lib/entries/valueField';
import { useNow } from '@/lib/format/useNow';
import { usePatientFormatter } from '@/lib/format/usePatientFormatter';
import { SPACING } from '@/lib/theme/tokens';
import { DraftHeader } from './DraftHeader';
import type { DraftProps } from './draftProps';

export function DraftCard({
  draft: { parsed, values },
  errors,
  onChange,
  onEdit,
  onRemove,
}: DraftProps): ReactNode {
  const { t } = useTranslation();
  const formatter = usePatientFormatter();
  const { type, unit, name, note, activityKind, glucoseContext, occurredAt } = values;
  const value = readFormValue(values);
  // A valid reading is shown in the profile's unit, and an invalid one as it was said.
  const unitLabel = getUnitLabel(unit, value ?? 0, value === null ? values : formatter, t);
  const time = formatter.formatDateTime(occurredAt ?? parsed.occurredAt, useNow());
  const isTimeApproximate = parsed.isTimeApproximate && occurredAt === parsed.occurredAt;

  return (
    <Card>
      <DraftHeader values={values} onEdit={onEdit} onRemove={onRemove}>
        <ThemedText variant="caption">{t(`entries.types.${type}`)}</ThemedText>
        <View style={layoutStyles.baselineRow}>
          <ThemedText variant="title" color={value === null ? 'lowText' : 'text'} style={layoutStyles.shrink}>
            {value === null ? values.valueText : formatEntryValue(value, unit, formatter)}
          </ThemedText>
          <ThemedText variant="caption">{unitLabel}</ThemedText>
        </View>
      </DraftHeader>
      <View style={[layoutStyles.wrappingRow, styles.badges]}>
        <Badge
          icon="time-outline"
          tone={isTimeApproximate ? 'warning' : 'neutral'}
          label={isTimeApproximate ? t('voice.approximateTime', { time }) : time}
        />
        {type === 'glucose' && value !== null && (
          <GlucoseBandBadge band={classifyGlucose(value, formatter.targetRange)} />
        )}
        {glucoseContext && <Badge label={t(`entries.contexts.${glucoseContext}`)} />}
        {isActivityKind(activityKind) && <Badge label={t(`entries.activityKinds.${activityKind}`)} />}
        {name.trim() !== '' && <Badge label={name} />}
      </View>
      {note.trim() !== '' && <ThemedText variant="caption">{note}</ThemedText>}
      {Object.values(errors).map((message) => (
        <FieldError key={message} message={message} />
      ))}
      <OtherUnitOffer values={values} onChange={onChange} />
    </Card>
  );
}

const styles = StyleSheet.create({
  badges: { gap: SPACING.sm },
});
