import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScreenBody } from '@/components/ui/Screen';
import type { LocalDate } from '@/domain/calendar';
import type { ScheduleSlot } from '@/lib/api/generated';
import { useFormatter } from '@/lib/format/useFormatter';
import { useNow } from '@/lib/format/useNow';
import { groupSlotsByDay } from '@/lib/slots/slotDays';
import { useSchedule } from '@/lib/slots/useSlots';
import { DayPicker } from './DayPicker';
import { DaySlotList } from './DaySlotList';

function SlotCalendar({ slots }: { slots: ScheduleSlot[] }): ReactNode {
  const { t } = useTranslation();
  const days = groupSlotsByDay(slots, useFormatter().timeZone, useNow());
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const day = days.find(({ date }) => date === selectedDate) ?? days[0];

  if (!day) {
    return (
      <EmptyState icon="time-outline" title={t('slots.emptyTitle')} message={t('slots.emptyMessage')}>
        <Button label={t('slots.add')} icon="add" onPress={() => router.push('/slots/new')} />
      </EmptyState>
    );
  }
  return (
    <>
      <DayPicker days={days} value={day.date} onChange={setSelectedDate} />
      <DaySlotList day={day} />
    </>
  );
}

export function SlotsSection(): ReactNode {
  const query = useSchedule();
  return (
    <ScreenBody onRefresh={query.refetch}>
      <QueryContent query={query}>{(slots) => <SlotCalendar slots={slots} />}</QueryContent>
    </ScreenBody>
  );
}
