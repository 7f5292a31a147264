import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { ThemedText } from '@/components/ui/ThemedText';
import { calculateSum } from '@/domain/numbers';
import type { MoodCount } from '@/domain/report/breakdowns';
import { ExplainedFigure } from './ExplainedFigure';
import { LegendRow } from './LegendRow';

export function MoodCountsCard({ moodCounts }: { moodCounts: MoodCount[] }): ReactNode {
  const { t } = useTranslation();
  const totalCount = calculateSum(moodCounts.map(({ count }) => count));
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
      <ExplainedFigure title={t('report.mood.title')} explanation={t('report.mood.explanation')}>
        {moodCounts.map(({ score, count }) => (
          <LegendRow key={score} color="primary" label={t(`moods.scores.${score}`)} value={String(count)} />
        ))}
      </ExplainedFigure>
    </Card>
  );
}
