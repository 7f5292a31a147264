import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { PressableArea } from '@/components/ui/PressableArea';
import { QueryContent } from '@/components/ui/QueryContent';
import { CardSkeleton } from '@/components/ui/Skeleton';
import { ThemedText } from '@/components/ui/ThemedText';
import { formatOverallMood } from '@/lib/moods/moodText';
import { useMoodSummary, WEEK_DAY_COUNT } from '@/lib/moods/useMoodLogs';
import { SPACING } from '@/lib/theme/tokens';
import { MoodChart } from './MoodChart';

const PLOT_HEIGHT = 66;

export function MoodWeekCard(): ReactNode {
  const { t } = useTranslation();
  const summaryQuery = useMoodSummary(WEEK_DAY_COUNT);
  return (
    <QueryContent query={summaryQuery} skeleton={<CardSkeleton />}>
      {(summary) => (
        <PressableArea accessibilityHint={t('moods.openHistory')} onPress={() => router.push('/moods')}>
          <Card
            title={t('moods.week')}
            accessory={
              <View style={[layoutStyles.row, styles.accessory]}>
                <ThemedText variant="caption">{formatOverallMood(summary, t)}</ThemedText>
                <Icon name="chevron-forward" color="textSecondary" size={20} />
              </View>
            }
          >
            {summary.checkInCount > 0 ? (
              <MoodChart days={summary.days} plotHeight={PLOT_HEIGHT} />
            ) : (
              <ThemedText variant="caption">{t('moods.emptyWeek')}</ThemedText>
            )}
          </Card>
        </PressableArea>
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  accessory: { gap: SPACING.xs },
});
