import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Chip } from '@/components/ui/Chip';
import { ChipLayout } from '@/components/ui/ChipGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { Slot } from '@/lib/api/generated';
import { formatTimeZone } from '@/lib/appointments/appointmentText';
import { useFormatter } from '@/lib/format/useFormatter';
import { groupSlotsByDayPeriod } from '@/lib/slots/slotDays';

interface TimePickerProps {
  /** The open slots of one day. */
  slots: Slot[];
  value: string | undefined;
  onChange: (slotId: string) => void;
}

export function TimePicker({ slots, value, onChange }: TimePickerProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [firstSlot] = slots;
  if (!firstSlot) return <Banner icon="calendar-outline" message={t('slots.dayIsFull')} />;

  return groupSlotsByDayPeriod(slots, formatter.timeZone).map((period, index) => (
    <Fragment key={period.name}>
      <SectionHeader
        title={t(`slots.dayPeriods.${period.name}`)}
        detail={index === 0 ? formatTimeZone(firstSlot.start, formatter, t) : undefined}
      />
      <ChipLayout label={t(`slots.dayPeriods.${period.name}`)} role="radiogroup">
        {period.slots.map(({ id, start }) => (
          <Chip
            key={id}
            role="radio"
            label={formatter.formatTime(start)}
            isSelected={id === value}
            onPress={() => onChange(id)}
          />
        ))}
      </ChipLayout>
    </Fragment>
  ));
}
