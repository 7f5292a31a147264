import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MoodFace } from '@/components/moods/MoodFace';
import { Card } from '@/components/ui/Card';
import { ThemedText } from '@/components/ui/ThemedText';
import { calculateSum } from '@/domain/numbers';
import type { MoodCount } from '@/domain/report/breakdowns';
import { SPACING } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';
import { ExplainedFigure } from './ExplainedFigure';

const MAX_BAR_HEIGHT = 56;
const MIN_BAR_HEIGHT = 2;

function MoodColumn({ score, count, maxCount }: MoodCount & { maxCount: number }): ReactNode {
  const { t } = useTranslation();
  const { colors, isCompact } = useTheme();
  const height = Math.max((count / maxCount) * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT);
  const label = t(`moods.scores.${score}`);
  return (
    <View accessible role="img" aria-label={`${label}: ${count}`} style={styles.column}>
      <View style={styles.barArea}>
        <ThemedText weight="semibold" maxScale={1.25}>
          {count}
        </ThemedText>
        <View
          style={[styles.bar, { height, backgroundColor: count > 0 ? colors.primary : colors.divider }]}
        />
      </View>
      <MoodFace score={score} size={40} />
      {!isCompact && (
        <ThemedText variant="caption" align="center" maxScale={1}>
          {label}
        </ThemedText>
      )}
    </View>
  );
}

export function MoodCountsCard({ moodCounts }: { moodCounts: MoodCount[] }): ReactNode {
  const { t } = useTranslation();
  const counts = moodCounts.map(({ count }) => count);
  const totalCount = calculateSum(counts);
  if (totalCount === 0) {
    return (
      <Card title={t('report.mood.title')}>
        <ThemedText variant="caption">{t('report.mood.empty')}</ThemedText>
      </Card>
    );
  }
  return (
    <Card
      title={t('report.mood.title')}
      accessory={
        <ThemedText variant="caption">{t('report.mood.checkInCount', { count: totalCount })}</ThemedText>
      }
    >
      <ExplainedFigure
        title={t('report.mood.title')}
        explanation={t('report.mood.explanation')}
        style={styles.columns}
      >
        {moodCounts.map(({ score, count }) => (
          <MoodColumn key={score} score={score} count={count} maxCount={Math.max(...counts)} />
        ))}
      </ExplainedFigure>
    </Card>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', gap: 6 },
  barArea: { height: MAX_BAR_HEIGHT + SPACING.section, alignItems: 'center', justifyContent: 'flex-end' },
  bar: { width: 28, borderRadius: 6 },
});
