import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { Illustration } from '@/components/ui/Illustration';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { QueryContent } from '@/components/ui/QueryContent';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { useRefreshControl } from '@/components/ui/useRefreshControl';
import { fetchNextPage } from '@/lib/api/fetchNextPage';
import {
  APPOINTMENT_PERIODS,
  useAppointments,
  type AppointmentPeriod,
} from '@/lib/appointments/useAppointments';
import { SPACING } from '@/lib/theme/tokens';
import { AppointmentCard } from './AppointmentCard';

interface AppointmentListProps {
  /** Shown while there is no upcoming visit. */
  emptyMessage: string;
  emptyAction: ReactNode;
}

export function AppointmentList({ emptyMessage, emptyAction }: AppointmentListProps): ReactNode {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<AppointmentPeriod>('upcoming');
  const query = useAppointments(period);
  const refreshControl = useRefreshControl(query.refetch);

  const emptyState = (
    <EmptyState
      illustration={<Illustration icon="videocam-outline" />}
      title={t(`appointments.emptyTitles.${period}`)}
      message={period === 'upcoming' ? emptyMessage : t('appointments.emptyPast')}
    >
      {emptyAction}
    </EmptyState>
  );
  const footer = query.isFetchingNextPage ? (
    <ListSkeleton rowCount={1} />
  ) : (
    <ErrorBanner error={query.error} onRetry={() => void query.refetch()} />
  );

  return (
    <>
      <View style={styles.filter}>
        <ChipGroup
          label={t('slots.sections.visits')}
          options={APPOINTMENT_PERIODS}
          getOptionLabel={(option) => t(`appointments.periods.${option}`)}
          value={period}
          onChange={setPeriod}
          isScrollable
        />
      </View>
      <QueryContent query={query} isFullScreen>
        {(appointments) => (
          <FlashList
            key={period}
            data={appointments}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <AppointmentCard appointment={item} />}
            maintainVisibleContentPosition={{ disabled: true }}
            ListEmptyComponent={emptyState}
            ListFooterComponent={footer}
            onEndReached={() => void fetchNextPage(query)}
            refreshControl={refreshControl}
            contentContainerStyle={layoutStyles.listContent}
          />
        )}
      </QueryContent>
    </>
  );
}

const styles = StyleSheet.create({
  filter: {
    paddingHorizontal: SPACING.page,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.gap,
  },
});
