import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { QueryContent } from '@/components/ui/QueryContent';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { CardSkeleton } from '@/components/ui/Skeleton';
import { ThemedText } from '@/components/ui/ThemedText';
import { MOOD_SCORES } from '@/domain/moods';
import type { MoodSummary } from '@/lib/moods/moodSummary';
import { formatOverallMood } from '@/lib/moods/moodText';
import { MOOD_DAY_COUNTS, useMoodSummary, WEEK_DAY_COUNT } from '@/lib/moods/useMoodLogs';
import { SPACING } from '@/lib/theme/tokens';
import { FrequentTagsCard } from './FrequentTagsCard';
import { MoodChart } from './MoodChart';
import { MoodFace } from './MoodFace';

const HEIGHT_PER_SCORE = 28;
const PLOT_HEIGHT = HEIGHT_PER_SCORE * MOOD_SCORES.length;
const AXIS_FACE_SIZE = 24;

function MoodChartCard({ summary }: { summary: MoodSummary }): ReactNode {
  const { t } = useTranslation();
  const { days, checkInCount } = summary;
  return (
    <Card
      title={formatOverallMood(summary, t)}
      accessory={
        checkInCount > 0 && (
          <ThemedText variant="caption">{t('report.mood.checkInCount', { count: checkInCount })}</ThemedText>
        )
      }
    >
      <View style={styles.chartRow}>
        <View style={styles.axis}>
          {MOOD_SCORES.map((score) => (
            <MoodFace key={score} score={score} size={AXIS_FACE_SIZE} />
          ))}
        </View>
        <View style={[layoutStyles.fill, styles.plot]}>
          <MoodChart days={days} plotHeight={PLOT_HEIGHT} hasGridLines />
        </View>
      </View>
    </Card>
  );
}

export function MoodTrends(): ReactNode {
  const { t } = useTranslation();
  const [dayCount, setDayCount] = useState(WEEK_DAY_COUNT);
  const summaryQuery = useMoodSummary(dayCount);
  return (
    <>
      <SegmentedControl
        label={t('report.period')}
        options={MOOD_DAY_COUNTS}
        getOptionLabel={(count) => t('report.dayCount', { count })}
        value={dayCount}
        onChange={setDayCount}
      />
      <QueryContent query={summaryQuery} skeleton={<CardSkeleton height={PLOT_HEIGHT} />}>
        {(summary) => (
          <>
            <MoodChartCard summary={summary} />
            <FrequentTagsCard summary={summary} />
          </>
        )}
      </QueryContent>
    </>
  );
}

const styles = StyleSheet.create({
  chartRow: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.xs },
  axis: { flexDirection: 'column-reverse', gap: HEIGHT_PER_SCORE - AXIS_FACE_SIZE },
  // Aligns the top of a bar with the centre of its score's face.
  plot: { marginTop: AXIS_FACE_SIZE / 2 },
});
