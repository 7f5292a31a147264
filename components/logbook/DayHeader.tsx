import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { usePatientFormatter } from '@/lib/format/usePatientFormatter';
import { formatDayTotals } from '@/lib/logbook/dayTotals';
import type { DayHeaderRow } from '@/lib/logbook/logbookRows';
import { SPACING } from '@/lib/theme/tokens';

export function DayHeader({ row, nowMs }: { row: DayHeaderRow; nowMs: number }): ReactNode {
  const { t } = useTranslation();
  const formatter = usePatientFormatter();
  return (
    <View style={styles.header}>
      <SectionHeader
        title={formatter.formatRelativeDate(row.date, nowMs)}
        detail={formatDayTotals(row.entries, formatter, t)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.gap },
});
