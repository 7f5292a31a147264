import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { ListCard } from '@/components/ui/ListCard';
import { ListItem } from '@/components/ui/ListItem';
import { ScreenBody } from '@/components/ui/Screen';
import { ThemedText } from '@/components/ui/ThemedText';
import type { RefreshHandler } from '@/components/ui/useRefreshControl';
import type { SharedPatient } from '@/lib/api/generated';
import { formatTimeZoneName } from '@/lib/format/timeZoneName';
import { usePatientFormatter } from '@/lib/format/usePatientFormatter';

interface SharedCarePlanProps {
  patient: SharedPatient;
  onRefresh: RefreshHandler;
}

export function SharedCarePlan({ patient, onRefresh }: SharedCarePlanProps): ReactNode {
  const { t } = useTranslation();
  const { formatGlucose, formatGlucoseWithUnit } = usePatientFormatter();
  return (
    <ScreenBody onRefresh={onRefresh}>
      <Card title={t('settings.carePlanLabel')}>
        {patient.carePlan !== null && <ThemedText selectable>{patient.carePlan}</ThemedText>}
        <ThemedText variant="caption">
          {t(patient.carePlan === null ? 'patients.noCarePlan' : 'patients.carePlanAuthor', {
            name: patient.displayName,
          })}
        </ThemedText>
      </Card>
      <ListCard>
        <ListItem
          icon="person"
          title={t('profile.diabetesType')}
          subtitle={t(`profile.diabetesTypes.${patient.diabetesType}`)}
        />
        <ListItem
          icon="water"
          color="inRange"
          title={t('patients.targetRange')}
          subtitle={`${formatGlucose(patient.rangeLow)}–${formatGlucoseWithUnit(patient.rangeHigh)}`}
        />
        <ListItem
          icon="earth"
          color="insulin"
          title={t('settings.timeZone')}
          subtitle={formatTimeZoneName(patient.timezone)}
        />
      </ListCard>
    </ScreenBody>
  );
}
