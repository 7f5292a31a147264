import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AnimatedCircularProgress } from 'react-native-circular-progress';
import { useReducedMotion } from 'react-native-reanimated';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { ThemedText } from '@/components/ui/ThemedText';
import { calculateDisplayPercentages, getReadingCount, type BandCounts } from '@/domain/timeInRange';
import { useFormatter } from '@/lib/format/useFormatter';
import { useTheme } from '@/lib/theme/useTheme';

const RING_SIZE = 104;
const MAX_RING_SCALE = 1.5;

export function TimeInRangeRing({ bandCounts }: { bandCounts: BandCounts }): ReactNode {
  const { t } = useTranslation();
  const { colors, textScale, isCompact } = useTheme();
  const { formatPercent } = useFormatter();
  const isMotionReduced = useReducedMotion();
  const readingCount = getReadingCount(bandCounts);
  const { inRange } = calculateDisplayPercentages(bandCounts);
  return (
    <View accessible style={isCompact ? layoutStyles.row : styles.ring}>
      <AnimatedCircularProgress
        size={RING_SIZE * Math.min(Math.max(textScale, 1), MAX_RING_SCALE)}
        width={10}
        fill={inRange.value}
        rotation={0}
        lineCap="round"
        duration={isMotionReduced ? 0 : 500}
        tintColor={colors.inRange}
        backgroundColor={colors.surfaceMuted}
      >
        {() => (
          <>
            <ThemedText variant="title" maxScale={MAX_RING_SCALE}>
              {readingCount > 0 ? formatPercent(inRange) : '–'}
            </ThemedText>
            <ThemedText variant="caption" maxScale={MAX_RING_SCALE} style={styles.label}>
              {t('home.inRange')}
            </ThemedText>
          </>
        )}
      </AnimatedCircularProgress>
      <ThemedText variant="caption" style={isCompact && layoutStyles.fill}>
        {readingCount > 0
          ? t('home.todayCount', { inRangeCount: bandCounts.inRange, readingCount })
          : t('home.noReadingsToday')}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', gap: 2 },
  label: { marginTop: -3 },
});
