import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ENTRY_ICONS } from '@/components/entries/entryIcons';
import { ListCard } from '@/components/ui/ListCard';
import { ListItem } from '@/components/ui/ListItem';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { MedicationSummary } from '@/domain/report/medications';
import { usePatientFormatter } from '@/lib/format/usePatientFormatter';
import { describeMedication } from '@/lib/report/reportText';

export function MedicationsSection({ medications }: { medications: MedicationSummary[] }): ReactNode {
  const { t } = useTranslation();
  const formatter = usePatientFormatter();
  if (medications.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('report.medications.title')} />
      <ListCard>
        {medications.map((medication) => {
          const text = describeMedication(medication, formatter, t);
          return <ListItem key={text.title} {...ENTRY_ICONS.medication} {...text} />;
        })}
      </ListCard>
    </>
  );
}
