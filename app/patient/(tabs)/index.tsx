import type { ReactNode } from 'react';
import { AgendaCard } from '@/components/home/AgendaCard';
import { GetStartedSection } from '@/components/home/GetStartedSection';
import { Greeting } from '@/components/home/Greeting';
import { LogActions } from '@/components/home/LogActions';
import { NoReadingsState } from '@/components/home/NoReadingsState';
import { SupportLinks } from '@/components/home/SupportLinks';
import { TimelineCard } from '@/components/home/TimelineCard';
import { TodayCard } from '@/components/home/TodayCard';
import { MoodCheckInCard } from '@/components/moods/MoodCheckInCard';
import { PasskeyOfferCard } from '@/components/passkeys/PasskeyOfferCard';
import { HistoryPendingState } from '@/components/sync/HistoryPendingState';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { QueryContent } from '@/components/ui/QueryContent';
import { CardSkeleton } from '@/components/ui/Skeleton';
import { TabScreen } from '@/components/ui/TabScreen';
import { useNow } from '@/lib/format/useNow';
import { useHomeData } from '@/lib/home/useHomeData';
import { useUser } from '@/lib/session/useSession';
import { useRecordStore } from '@/lib/sync/useRecords';

export default function HomeRoute(): ReactNode {
  const nowMs = useNow();
  const recordStore = useRecordStore();
  const homeQuery = useHomeData(nowMs, useUser().timezone);

  return (
    <TabScreen header={<Greeting nowMs={nowMs} />} onRefresh={recordStore.sync}>
      <SyncBanner />
      <QueryContent query={homeQuery} skeleton={<CardSkeleton />}>
        {({ isComplete, lastReading, lastDose, todayValuesMgdl, recentEntries }) => (
          <>
            {!lastReading && (isComplete ? <NoReadingsState /> : <HistoryPendingState />)}
            {lastReading && (
              <>
                <TodayCard lastReading={lastReading} todayValuesMgdl={todayValuesMgdl} nowMs={nowMs} />
                <LogActions />
                <TimelineCard entries={recentEntries} nowMs={nowMs} />
              </>
            )}
            <AgendaCard lastDose={lastDose} nowMs={nowMs} />
            {!lastReading && isComplete && <GetStartedSection />}
            <PasskeyOfferCard />
          </>
        )}
      </QueryContent>
      <MoodCheckInCard />
      <SupportLinks />
    </TabScreen>
  );
}
