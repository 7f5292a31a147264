import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { ListCard } from '@/components/ui/ListCard';
import { ListItem } from '@/components/ui/ListItem';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { ScheduleSlot } from '@/lib/api/generated';
import { formatTimeSpan } from '@/lib/appointments/appointmentText';
import { useFormatter } from '@/lib/format/useFormatter';
import type { SlotDay } from '@/lib/slots/slotDays';
import { useDeleteSlots } from '@/lib/slots/useSlots';
import { SPACING } from '@/lib/theme/tokens';

interface SlotItemProps {
  slot: ScheduleSlot;
  isDeleting: boolean;
  onDelete: () => void;
}

function SlotItem({ slot, isDeleting, onDelete }: SlotItemProps): ReactNode {
  const { t } = useTranslation();
  const time = formatTimeSpan(slot, useFormatter());
  const { appointmentId, patientName } = slot;

  if (appointmentId !== null && patientName !== null) {
    return (
      <ListItem
        leading={<Avatar name={patientName} />}
        title={time}
        subtitle={t('slots.bookedBy', { name: patientName })}
        onPress={() => router.push(`/appointments/${appointmentId}`)}
      />
    );
  }
  return (
    <View style={styles.openSlot}>
      <View style={layoutStyles.fill}>
        <ListItem icon="time-outline" title={time} subtitle={t('slots.open')} />
      </View>
      <IconButton
        icon="trash-outline"
        color="textSecondary"
        label={t('slots.deleteSlot', { time })}
        isDisabled={isDeleting}
        onPress={onDelete}
      />
    </View>
  );
}

export function DaySlotList({ day: { date, slots, openSlots } }: { day: SlotDay<ScheduleSlot> }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { mutate: deleteSlots, isPending } = useDeleteSlots();
  return (
    <>
      <SectionHeader
        title={formatDate(date, 'long')}
        detail={t('slots.bookedCount', { count: slots.length - openSlots.length })}
      />
      <ListCard>
        {slots.map((slot) => (
          <SlotItem key={slot.id} slot={slot} isDeleting={isPending} onDelete={() => deleteSlots([slot])} />
        ))}
      </ListCard>
      {openSlots.length > 1 && (
        <Button
          label={t('slots.deleteOpenSlots')}
          variant="danger"
          size="small"
          isLoading={isPending}
          onPress={() => deleteSlots(openSlots)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  openSlot: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.gap },
});
