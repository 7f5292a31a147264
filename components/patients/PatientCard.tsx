import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GlucoseBandBar } from '@/components/glucose/GlucoseBandBar';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { PersonRow } from '@/components/ui/PersonRow';
import { PressableArea } from '@/components/ui/PressableArea';
import { ThemedText } from '@/components/ui/ThemedText';
import { hasEnoughReadings } from '@/domain/patientReview';
import { calculateDisplayPercentages } from '@/domain/timeInRange';
import type { PatientListItem } from '@/lib/api/generated';
import { createFormatter } from '@/lib/format/formatter';
import { formatPastDate } from '@/lib/format/pastDate';
import { useFormatOptions, useFormatter } from '@/lib/format/useFormatter';
import { ReviewFlagBadge } from './ReviewFlagBadge';

export function PatientCard({ patient, nowMs }: { patient: PatientListItem; nowMs: number }): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const formatOptions = useFormatOptions();
  const { patientId, displayName, reviewStatus, glucose } = patient;
  const isSharing = glucose !== null && reviewStatus !== 'notSharing';
  const showsTimeInRange = isSharing && hasEnoughReadings(glucose.bandCounts);

  function formatSubtitle(): string {
    if (!isSharing) return t('errors.access_not_granted');
    if (glucose.lastReadingAt === null) return t('patients.noReadings');
    const patientFormatter = createFormatter({ ...formatOptions, timeZone: glucose.timezone });
    return t('patients.lastReading', {
      date: formatPastDate(glucose.lastReadingAt, nowMs, patientFormatter, t),
    });
  }

  return (
    <PressableArea onPress={() => router.push(`/patients/${patientId}`)}>
      <Card style={styles.card}>
        <PersonRow
          name={displayName}
          subtitle={formatSubtitle()}
          avatarColor={isSharing ? undefined : 'textSecondary'}
        >
          {!isSharing && <Icon name="lock-closed" color="outline" size={20} />}
          {showsTimeInRange && (
            <View>
              <ThemedText variant="title" align="right">
                {formatPercent(calculateDisplayPercentages(glucose.bandCounts).inRange)}
              </ThemedText>
              <ThemedText variant="caption" align="right" maxScale={1.5}>
                {t('home.inRange')}
              </ThemedText>
            </View>
          )}
        </PersonRow>
        {showsTimeInRange && <GlucoseBandBar bandCounts={glucose.bandCounts} />}
        {isSharing && reviewStatus !== 'meetingTargets' && (
          <View style={layoutStyles.row}>
            <ReviewFlagBadge reviewStatus={reviewStatus} glucose={glucose} />
          </View>
        )}
      </Card>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 14, gap: 10 },
});
