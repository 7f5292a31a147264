import type { ReactNode } from 'react';
import { ListSection } from '@/components/ui/ListSection';
import { useUser } from '@/lib/session/useSession';
import { ExportItem } from './ExportItem';

/** The exports that the signed-in user's role has. */
export function ExportSection({ title }: { title: string }): ReactNode {
  const isPatient = useUser().role === 'patient';
  return (
    <ListSection title={title}>
      {isPatient && <ExportItem kind="logbook" />}
      <ExportItem kind="account" />
    </ListSection>
  );
}
