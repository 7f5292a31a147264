import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { ThemedText } from '@/components/ui/ThemedText';
import type { MoodSummary } from '@/lib/moods/moodSummary';
import { formatMoodTag } from '@/lib/moods/moodTags';
import { SPACING } from '@/lib/theme/tokens';

/** Each bar is the share of check-ins that have the tag. */
export function FrequentTagsCard({ summary }: { summary: MoodSummary }): ReactNode {
  const { t } = useTranslation();
  if (summary.frequentTags.length === 0) return null;
  return (
    <Card title={t('moods.frequentTags')}>
      {summary.frequentTags.map(({ tag, count }) => (
        <View key={tag} style={styles.tag}>
          <View accessible style={layoutStyles.spacedRow}>
            <ThemedText style={layoutStyles.shrink}>{formatMoodTag(tag, t)}</ThemedText>
            <ThemedText variant="caption">{t('moods.tagCount', { count })}</ThemedText>
          </View>
          <ProgressBar label={formatMoodTag(tag, t)} fraction={count / summary.checkInCount} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  tag: { gap: SPACING.xs },
});
