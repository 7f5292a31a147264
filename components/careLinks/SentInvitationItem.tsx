import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { ListItem } from '@/components/ui/ListItem';
import { confirmAction } from '@/components/ui/sheets';
import type { CareLink } from '@/lib/api/generated';
import { useRemoveMember } from '@/lib/careLinks/useCareTeam';
import { insertBreakOpportunities } from '@/lib/format/lineBreaks';
import { formatPastDate } from '@/lib/format/pastDate';
import { useFormatter } from '@/lib/format/useFormatter';
import { useNow } from '@/lib/format/useNow';

export function SentInvitationItem({ careLink }: { careLink: CareLink }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const nowMs = useNow();
  const mutation = useRemoveMember(careLink.id, t('careLinks.invitation.withdrawn'));

  function confirmWithdrawal(): void {
    confirmAction({
      title: t('careLinks.invitation.pendingTitle'),
      message: t('careLinks.invitation.pendingMessage', { email: careLink.inviteEmail }),
      confirmLabel: t('careLinks.invitation.withdraw'),
      cancelLabel: t('careLinks.invitation.keep'),
      isDestructive: true,
      onConfirm: () => mutation.mutate(),
    });
  }

  return (
    <ListItem
      icon="mail-outline"
      color="textSecondary"
      title={insertBreakOpportunities(careLink.inviteEmail)}
      subtitle={t('careLinks.invitation.sentOn', {
        date: formatPastDate(careLink.createdAt, nowMs, formatter, t),
      })}
      badge={<Badge label={t('careLinks.invitation.status')} />}
      trailing={null}
      isDisabled={mutation.isPending}
      onPress={confirmWithdrawal}
    />
  );
}
