import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppointmentList } from '@/components/appointments/AppointmentList';
import { SlotsSection } from '@/components/slots/SlotsSection';
import { Button } from '@/components/ui/Button';
import { ConnectionBanner } from '@/components/ui/ConnectionBanner';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TabScreen } from '@/components/ui/TabScreen';

const SECTIONS = ['visits', 'slots'] as const;

export default function ScheduleRoute(): ReactNode {
  const { t } = useTranslation();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('visits');

  function openSlotForm(): void {
    setSection('slots');
    router.push('/slots/new');
  }

  return (
    <TabScreen
      title={t('slots.schedule')}
      layout="fixed"
      headerAction={<Button label={t('common.add')} icon="add" size="header" onPress={openSlotForm} />}
      header={
        <>
          <SegmentedControl
            label={t('slots.schedule')}
            options={SECTIONS}
            getOptionLabel={(option) => t(`slots.sections.${option}`)}
            value={section}
            onChange={setSection}
          />
          <ConnectionBanner />
        </>
      }
    >
      {section === 'visits' ? (
        <AppointmentList
          emptyMessage={t('appointments.emptyForClinician')}
          emptyAction={<Button label={t('slots.add')} icon="add" onPress={openSlotForm} />}
        />
      ) : (
        <SlotsSection />
      )}
    </TabScreen>
  );
}
