import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTimeZonePrompt } from '@/components/profile/useTimeZoneOffer';
import { ListItem } from '@/components/ui/ListItem';
import { ListSection } from '@/components/ui/ListSection';
import { formatTimeZoneName } from '@/lib/format/timeZoneName';
import { usePatientFormatter } from '@/lib/format/usePatientFormatter';

export function DiabetesSection(): ReactNode {
  const { t } = useTranslation();
  const { targetRange, timeZone, formatGlucose, formatGlucoseWithUnit } = usePatientFormatter();
  const showTimeZonePrompt = useTimeZonePrompt();
  return (
    <ListSection title={t('settings.diabetesSection')}>
      <ListItem
        icon="water"
        color="inRange"
        title={t('settings.glucose')}
        subtitle={`${formatGlucose(targetRange.rangeLow)}–${formatGlucoseWithUnit(targetRange.rangeHigh)}`}
        onPress={() => router.push('/settings/glucose')}
      />
      <ListItem
        icon="medical"
        color="low"
        title={t('settings.carePlan')}
        subtitle={t('settings.carePlanSubtitle')}
        onPress={() => router.push('/settings/care-plan')}
      />
      <ListItem
        icon="earth"
        color="insulin"
        title={t('settings.timeZone')}
        subtitle={formatTimeZoneName(timeZone)}
        onPress={showTimeZonePrompt && (() => void showTimeZonePrompt())}
      />
    </ListSection>
  );
}
