import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppointmentList } from './AppointmentList';
import { BookVisitButton } from './BookVisitButton';

export function VisitsSection(): ReactNode {
  const { t } = useTranslation();
  return (
    <AppointmentList
      emptyMessage={t('appointments.emptyForPatient')}
      emptyAction={<BookVisitButton label={t('appointments.bookVisit')} />}
    />
  );
}
