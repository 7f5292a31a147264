import { useEffect, type ReactNode } from 'react';
import Toast from 'react-native-toast-message';
import { NotificationEffects } from '@/components/notifications/NotificationEffects';
import { useTimeZoneOffer } from '@/components/profile/useTimeZoneOffer';
import { useAppointmentUpdates } from '@/lib/appointments/useAppointmentUpdates';
import { useCareLinkUpdates } from '@/lib/careLinks/useCareLinkUpdates';
import { useCommunityUpdates } from '@/lib/community/useCommunityUpdates';
import { dismissAllSheets } from '@/lib/feedback/sheetQueue';
import { useMessageUpdates } from '@/lib/messages/useMessageUpdates';
import { useProfileRefresh } from '@/lib/profile/useProfile';
import { usePatientReminderScheduling } from '@/lib/reminders/useReminderScheduling';
import type { SessionStage } from '@/lib/session/useSession';

function dismissOverlays(): void {
  dismissAllSheets();
  Toast.hide();
}

function SignedInEffects(): ReactNode {
  useProfileRefresh();
  useCareLinkUpdates();
  useMessageUpdates();
  useCommunityUpdates();
  useAppointmentUpdates();
  // A sheet or toast must not outlive the session whose data it shows.
  useEffect(() => dismissOverlays, []);
  return <NotificationEffects />;
}

function PatientEffects(): ReactNode {
  useTimeZoneOffer();
  usePatientReminderScheduling();
  return null;
}

/** Runs the hooks that are active for a whole session, whichever screen is open. */
export function SessionEffects({ stage }: { stage: SessionStage }): ReactNode {
  return (
    <>
      {(stage === 'patient' || stage === 'clinician') && <SignedInEffects />}
      {stage === 'patient' && <PatientEffects />}
    </>
  );
}
