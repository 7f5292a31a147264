import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EntryTypeFilter } from '@/components/logbook/EntryTypeFilter';
import { LogbookList } from '@/components/logbook/LogbookList';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { NextPageStatus } from '@/components/ui/NextPageStatus';
import { QueryContent } from '@/components/ui/QueryContent';
import { fetchNextPage } from '@/lib/api/fetchNextPage';
import { usePatientFormatter } from '@/lib/format/usePatientFormatter';
import { useSharedLogbook, type LogbookFilter } from '@/lib/patients/usePatientData';
import { SPACING } from '@/lib/theme/tokens';
import { TimeZoneNote } from './TimeZoneNote';

interface SharedLogbookProps {
  patientId: string;
  filter: LogbookFilter;
  onChangeFilter: (filter: LogbookFilter) => void;
}

export function SharedLogbook({ patientId, filter, onChangeFilter }: SharedLogbookProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, timeZone } = usePatientFormatter();
  const logbookQuery = useSharedLogbook(patientId, filter);
  const emptyState = (
    <EmptyState
      icon="book-outline"
      title={t(filter.type ? 'logbook.emptyFilterTitle' : 'patients.emptyLogbookTitle')}
      message={t('patients.emptyLogbookMessage')}
    />
  );

  return (
    <>
      <View style={[layoutStyles.pageMargins, layoutStyles.column, styles.header]}>
        <EntryTypeFilter value={filter.type} onChange={(type) => onChangeFilter({ ...filter, type })} />
        <TimeZoneNote timeZone={timeZone} />
        {filter.endDate !== undefined && (
          <Banner
            tone="primary"
            icon="calendar-outline"
            message={t('patients.logbookEndDate', { date: formatDate(filter.endDate, 'withWeekday') })}
            action={{ label: t('patients.showLatest'), onPress: () => onChangeFilter({ type: filter.type }) }}
          />
        )}
      </View>
      <QueryContent query={logbookQuery} isFullScreen>
        {(days) => (
          <LogbookList
            entries={days.flatMap((day) => day.entries)}
            emptyState={emptyState}
            footer={<NextPageStatus query={logbookQuery} />}
            onEndReached={() => void fetchNextPage(logbookQuery)}
            onRefresh={logbookQuery.refetch}
          />
        )}
      </QueryContent>
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
