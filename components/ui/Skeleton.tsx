import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { RADIUS, SPACING } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';
import { Card } from './Card';
import { layoutStyles } from './layoutStyles';

export function SkeletonBlock({ width, height }: { width: DimensionValue; height: number }): ReactNode {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius: RADIUS.tile, backgroundColor: colors.surfaceMuted }} />;
}

/** A card with a title and one block, such as a chart. */
export function CardSkeleton({ height = 96 }: { height?: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card accessible role="progressbar" aria-label={t('common.loading')}>
      <SkeletonBlock width="45%" height={18} />
      <SkeletonBlock width="100%" height={height} />
    </Card>
  );
}

export function ListSkeleton({ rowCount = 4 }: { rowCount?: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={layoutStyles.row}>
          <SkeletonBlock width={44} height={44} />
          <View style={styles.textLines}>
            <SkeletonBlock width="55%" height={16} />
            <SkeletonBlock width="80%" height={12} />
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: 24 },
  textLines: { flex: 1, gap: SPACING.sm },
});
