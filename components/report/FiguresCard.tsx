import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { ThemedText } from '@/components/ui/ThemedText';
import type { Report } from '@/domain/report/buildReport';
import { usePatientFormatter } from '@/lib/format/usePatientFormatter';
import { listFigures } from '@/lib/report/figures';
import { SPACING } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';
import { ExplainedFigure } from './ExplainedFigure';

export function FiguresCard({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const { isNarrow } = useTheme();
  const figures = listFigures(report, usePatientFormatter(), t);
  if (figures.length === 0) return null;
  return (
    <Card>
      <View style={styles.grid}>
        {figures.map(({ name, value, unit, detail }) => (
          <ExplainedFigure
            key={name}
            title={t(`report.figures.${name}.title`)}
            explanation={t(`report.figures.${name}.explanation`)}
            style={isNarrow ? styles.halfWidth : styles.thirdWidth}
          >
            <View style={layoutStyles.baselineRow}>
              <ThemedText variant="title">{value}</ThemedText>
              <ThemedText variant="caption" maxScale={1.5}>
                {unit}
              </ThemedText>
            </View>
            <ThemedText variant="caption" maxScale={1.75}>
              {t(`report.figures.${name}.label`)}
            </ThemedText>
            {detail !== undefined && (
              <ThemedText variant="caption" maxScale={1.5}>
                {detail}
              </ThemedText>
            )}
          </ExplainedFigure>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.gap },
  thirdWidth: { width: '33.3%' },
  halfWidth: { width: '50%', paddingRight: SPACING.xs },
});
