import { useTranslation } from 'react-i18next';
import type { UserRole } from '@/domain/profile';
import type { Appointment } from '@/lib/api/generated';
import { useUser } from '@/lib/session/useSession';

/** The other party of an appointment. */
export interface Peer {
  /** Null for a deleted account. */
  id: string | null;
  role: UserRole;
  name: string;
  hasSharedReport: boolean;
}

export function usePeer({ patient, clinician, clinicianId, reportConsent }: Appointment): Peer {
  const { t } = useTranslation();
  if (useUser().role === 'clinician') {
    return { id: patient.id, role: 'patient', name: patient.displayName, hasSharedReport: reportConsent };
  }
  const name = clinician?.displayName ?? t('careLinks.deletedAccount');
  return { id: clinicianId, role: 'clinician', name, hasSharedReport: false };
}
