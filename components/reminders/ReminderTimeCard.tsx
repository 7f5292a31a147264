import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { PressableArea } from '@/components/ui/PressableArea';
import { ThemedText } from '@/components/ui/ThemedText';
import { useDatePicker } from '@/components/ui/useDatePicker';
import { getMinuteOfDay, resolveLocalTime } from '@/domain/calendar';
import { useFormatter } from '@/lib/format/useFormatter';
import { parseReminderTime, serializeReminderTime } from '@/lib/reminders/occurrences';
import { formatReminderTime } from '@/lib/reminders/reminderText';

/** The picker needs a date. No clock change falls on this one, so it has every time of day. */
const PICKER_DATE = '2025-01-15';

interface ReminderTimeCardProps {
  time: string;
  onChange: (time: string) => void;
}

export function ReminderTimeCard({ time, onChange }: ReminderTimeCardProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const pickDate = useDatePicker();
  const timeText = formatReminderTime(time, formatter);

  async function pickTime(): Promise<void> {
    const value = new Date(resolveLocalTime(PICKER_DATE, parseReminderTime(time), formatter.timeZone));
    const date = await pickDate({ title: t('reminders.time'), mode: 'time', value });
    if (date) onChange(serializeReminderTime(getMinuteOfDay(date.getTime(), formatter.timeZone)));
  }

  return (
    <PressableArea aria-label={`${t('reminders.time')}: ${timeText}`} onPress={() => void pickTime()}>
      <Card style={layoutStyles.centered}>
        <ThemedText variant="display" maxScale={1} align="center">
          {timeText}
        </ThemedText>
        <Badge tone="primary" icon="time-outline" label={t('reminders.changeTime')} />
      </Card>
    </PressableArea>
  );
}
