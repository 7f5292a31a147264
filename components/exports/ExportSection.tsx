import type { ReactNode } from 'react';
import { ListCard } from '@/components/ui/ListCard';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useUser } from '@/lib/session/useSession';
import { ExportItem } from './ExportItem';

/** The exports that the signed-in user's role has. */
export function ExportSection({ title }: { title: string }): ReactNode {
  const isPatient = useUser().role === 'patient';
  return (
    <>
      <SectionHeader title={title} />
      <ListCard>
        {isPatient && <ExportItem kind="logbook" />}
        <ExportItem kind="account" />
      </ListCard>
    </>
  );
}
