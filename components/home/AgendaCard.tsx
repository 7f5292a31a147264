import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ENTRY_ICONS } from '@/components/entries/entryIcons';
import { ListCard } from '@/components/ui/ListCard';
import { ListItem } from '@/components/ui/ListItem';
import type { Entry } from '@/lib/api/generated';
import { formatEntryTitle } from '@/lib/entries/entryText';
import { usePatientFormatter } from '@/lib/format/usePatientFormatter';

export function AgendaCard({ lastDose, nowMs }: { lastDose: Entry | null; nowMs: number }): ReactNode {
  const { t } = useTranslation();
  const formatter = usePatientFormatter();
  return (
    <ListCard>
      {lastDose && (
        <ListItem
          {...ENTRY_ICONS.insulin}
          title={formatEntryTitle(lastDose, formatter, t)}
          subtitle={t('home.lastInsulin', { age: formatter.formatAge(lastDose.occurredAt, nowMs) })}
          onPress={() => router.push(`/entries/${lastDose.id}`)}
        />
      )}
    </ListCard>
  );
}
