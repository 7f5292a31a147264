import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { confirmAction, requestChoice } from '@/components/ui/sheets';
import { RequestError } from '@/lib/api/errors';
import { formatClinicianRole } from '@/lib/careLinks/clinicianText';
import { isActiveMember, useCareTeam, type ActiveMember } from '@/lib/careLinks/useCareTeam';
import { showErrorToast } from '@/lib/feedback/toasts';

/** Opens the booking screen, after asking for the member if the care team has several. */
export function BookVisitButton({ label, size }: { label: string; size?: 'header' }): ReactNode {
  const { t } = useTranslation();
  const query = useCareTeam();

  function offerInvitation(): void {
    const hasPendingInvitation = Boolean(query.data?.length);
    confirmAction({
      title: t(hasPendingInvitation ? 'appointments.pendingTeamTitle' : 'appointments.noTeamTitle'),
      message: t('appointments.noTeamMessage'),
      confirmLabel: t('appointments.inviteMember'),
      cancelLabel: t('common.notNow'),
      onConfirm: () => router.push('/care-team/invite'),
    });
  }

  async function openBooking(members: ActiveMember[]): Promise<void> {
    const options = members.map(({ clinicianId, clinician }) => ({
      value: clinicianId,
      label: clinician.displayName,
      description: formatClinicianRole(clinician, t),
      leading: <Avatar name={clinician.displayName} />,
    }));
    const clinicianId =
      options.length === 1
        ? options[0]?.value
        : await requestChoice({ title: t('appointments.chooseMember') }, options);
    if (clinicianId !== undefined) router.push(`/appointments/book/${clinicianId}`);
  }

  function handlePress(): void {
    const members = query.data?.filter(isActiveMember);
    if (!members) showErrorToast(query.error ?? new RequestError('unreachable'));
    else if (members.length === 0) offerInvitation();
    else void openBooking(members);
  }

  return (
    <Button label={label} icon="calendar" size={size} isLoading={query.isLoading} onPress={handlePress} />
  );
}
