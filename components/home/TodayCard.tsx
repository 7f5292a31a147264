import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GlucoseBandBadge } from '@/components/glucose/GlucoseBandBadge';
import { SyncStatusBadge } from '@/components/sync/SyncStatusBadge';
import { Card } from '@/components/ui/Card';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { ThemedText } from '@/components/ui/ThemedText';
import { classifyGlucose } from '@/domain/glucose';
import { countBands } from '@/domain/timeInRange';
import type { Entry } from '@/lib/api/generated';
import { GLUCOSE_UNIT_LABELS } from '@/lib/format/patientFormatter';
import { usePatientFormatter } from '@/lib/format/usePatientFormatter';
import { useSyncStatus } from '@/lib/sync/useRecords';
import { SPACING } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';
import { TimeInRangeRing } from './TimeInRangeRing';

interface TodayCardProps {
  lastReading: Entry;
  todayValuesMgdl: number[];
  nowMs: number;
}

export function TodayCard({ lastReading, todayValuesMgdl, nowMs }: TodayCardProps): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useTheme();
  const formatter = usePatientFormatter();
  const syncStatus = useSyncStatus(lastReading.id);
  return (
    <Card style={!isCompact && layoutStyles.row}>
      <View accessible style={!isCompact && layoutStyles.fill}>
        <ThemedText variant="caption">
          {t('home.lastReading', { age: formatter.formatAge(lastReading.occurredAt, nowMs) })}
        </ThemedText>
        <View style={layoutStyles.baselineRow}>
          <ThemedText variant="display">{formatter.formatGlucose(lastReading.value)}</ThemedText>
          <ThemedText color="textSecondary">{GLUCOSE_UNIT_LABELS[formatter.glucoseUnit]}</ThemedText>
        </View>
        <View style={styles.badges}>
          <GlucoseBandBadge band={classifyGlucose(lastReading.value, formatter.targetRange)} />
          <SyncStatusBadge status={syncStatus} />
        </View>
      </View>
      <TimeInRangeRing bandCounts={countBands(todayValuesMgdl, formatter.targetRange)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, marginTop: SPACING.xs },
});
