import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormExit } from '@/components/navigation/useFormExit';
import { SlotTimeFields } from '@/components/slots/SlotTimeFields';
import { Banner } from '@/components/ui/Banner';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { FieldError, FormField } from '@/components/ui/FormField';
import { FormScreen } from '@/components/ui/FormScreen';
import { addLocalDays } from '@/domain/calendar';
import { MAX_SLOTS_PER_REQUEST, type SlotSchedule } from '@/domain/slots';
import { useFormatter } from '@/lib/format/useFormatter';
import { useNow } from '@/lib/format/useNow';
import { planSlots } from '@/lib/slots/slotPlan';
import { useCreateSlots, useSchedule } from '@/lib/slots/useSlots';

const DURATION_OPTIONS_MINUTES = [15, 20, 30, 45, 60];
const WEEK_COUNT_OPTIONS = [1, 2, 4, 8, 12];
const DEFAULT_SCHEDULE = {
  startMinuteOfDay: 9 * 60,
  endMinuteOfDay: 12 * 60,
  durationMinutes: 30,
  weekCount: 1,
};

export default function NewSlotsRoute(): ReactNode {
  const { t } = useTranslation();
  const { timeZone, getDate, formatDate } = useFormatter();
  const nowMs = useNow();
  const [initialSchedule] = useState<SlotSchedule>({
    ...DEFAULT_SCHEDULE,
    date: addLocalDays(getDate(nowMs), 1),
  });
  const [schedule, setSchedule] = useState(initialSchedule);
  const existingSlots = useSchedule().data ?? [];
  const { slots, skippedCount, error } = planSlots(schedule, existingSlots, timeZone, nowMs);
  const lastSlot = slots.at(-1);
  const mutation = useCreateSlots();
  useFormExit({ hasChanges: schedule !== initialSchedule, isFinished: mutation.isSuccess });

  const updateSchedule = (changes: Partial<SlotSchedule>): void => setSchedule({ ...schedule, ...changes });
  const repeatHint =
    lastSlot && schedule.weekCount > 1
      ? t('slots.repeatsUntil', { date: formatDate(getDate(lastSlot.start.getTime()), 'long') })
      : undefined;

  return (
    <FormScreen
      title={t('slots.add')}
      submitLabel={error ? t('slots.add') : t('slots.addCount', { count: slots.length })}
      input={error ? null : slots}
      mutation={mutation}
    >
      {() => (
        <>
          <SlotTimeFields schedule={schedule} onChange={updateSchedule} />
          {error && !mutation.isSuccess && (
            <FieldError message={t(`slots.errors.${error}`, { limit: MAX_SLOTS_PER_REQUEST })} />
          )}
          {!error && skippedCount > 0 && (
            <Banner icon="information-circle-outline" message={t('slots.skipped', { count: skippedCount })} />
          )}
          <FormField label={t('slots.duration')}>
            <ChipGroup
              label={t('slots.duration')}
              options={DURATION_OPTIONS_MINUTES}
              getOptionLabel={(minutes) => t('slots.minutes', { minutes })}
              value={schedule.durationMinutes}
              onChange={(durationMinutes) => updateSchedule({ durationMinutes })}
            />
          </FormField>
          <FormField label={t('slots.repeat')} hint={repeatHint}>
            <ChipGroup
              label={t('slots.repeat')}
              options={WEEK_COUNT_OPTIONS}
              getOptionLabel={(count) => t('slots.weekCount', { count })}
              value={schedule.weekCount}
              onChange={(weekCount) => updateSchedule({ weekCount })}
            />
          </FormField>
        </>
      )}
    </FormScreen>
  );
}
