import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Logo } from '@/components/brand/Logo';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { ThemedText } from '@/components/ui/ThemedText';
import { getMinuteOfDay, MINUTES_PER_HOUR } from '@/domain/calendar';
import { usePatientFormatter } from '@/lib/format/usePatientFormatter';
import { useUser } from '@/lib/session/useSession';
import { useTheme } from '@/lib/theme/useTheme';

function getDayPeriod(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour < 4 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

export function Greeting({ nowMs }: { nowMs: number }): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useTheme();
  const formatter = usePatientFormatter();
  const [name] = useUser().displayName.split(' ');
  const dayPeriod = getDayPeriod(getMinuteOfDay(nowMs, formatter.timeZone) / MINUTES_PER_HOUR);
  return (
    <View style={layoutStyles.row}>
      {!isCompact && <Logo />}
      <View style={layoutStyles.fill}>
        <ThemedText role="heading" variant="subtitle" maxScale={1.2} numberOfLines={2}>
          {t(`home.greetings.${dayPeriod}`, { name })}
        </ThemedText>
        <ThemedText variant="caption" maxScale={1.3}>
          {formatter.formatDate(formatter.getDate(nowMs), 'long')}
        </ThemedText>
      </View>
    </View>
  );
}
