import { ENTRY_ICONS } from '@/components/entries/entryIcons';
import type { IconTileProps } from '@/components/ui/IconTile';
import type { ReminderType } from '@/domain/reminders';

export const REMINDER_ICONS: Record<ReminderType, IconTileProps> = {
  glucose_check: ENTRY_ICONS.glucose,
  insulin: ENTRY_ICONS.insulin,
  medication: ENTRY_ICONS.medication,
  a1c: ENTRY_ICONS.a1c,
  meal: ENTRY_ICONS.carbs,
  activity: ENTRY_ICONS.activity,
  appointment: { icon: 'calendar' },
  custom: { icon: 'alarm' },
};
