import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ENTRY_ICONS } from '@/components/entries/entryIcons';
import { ListItem } from '@/components/ui/ListItem';
import { ListSection } from '@/components/ui/ListSection';
import type { MedicationSummary } from '@/domain/report/medications';
import { usePatientFormatter } from '@/lib/format/usePatientFormatter';
import { describeMedication } from '@/lib/report/reportText';

export function MedicationsSection({ medications }: { medications: MedicationSummary[] }): ReactNode {
  const { t } = useTranslation();
  const formatter = usePatientFormatter();
  if (medications.length === 0) return null;
  return (
    <ListSection title={t('report.medications.title')}>
      {medications.map((medication) => {
        const text = describeMedication(medication, formatter, t);
        return <ListItem key={text.title} {...ENTRY_ICONS.medication} {...text} />;
      })}
    </ListSection>
  );
}
