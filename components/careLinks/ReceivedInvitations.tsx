import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { ListItem } from '@/components/ui/ListItem';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { confirmAction } from '@/components/ui/sheets';
import { fetchNextPage } from '@/lib/api/fetchNextPage';
import type { CareInvitation } from '@/lib/api/generated';
import { useRespondToInvitation } from '@/lib/careLinks/useCareInvitations';
import { formatPastDate } from '@/lib/format/pastDate';
import { useFormatter } from '@/lib/format/useFormatter';
import { useNow } from '@/lib/format/useNow';
import { SPACING } from '@/lib/theme/tokens';

function InvitationCard({ invitation }: { invitation: CareInvitation }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const nowMs = useNow();
  const mutation = useRespondToInvitation(invitation);
  const name = invitation.patientName;
  const submittedDecision = mutation.isError ? undefined : mutation.variables;

  function confirmDecline(): void {
    confirmAction({
      title: t('careLinks.received.declineTitle'),
      message: t('careLinks.received.declineMessage', { name }),
      confirmLabel: t('careLinks.received.decline'),
      isDestructive: true,
      onConfirm: () => mutation.mutate('decline'),
    });
  }

  return (
    <Card style={styles.card}>
      <ListItem
        leading={<Avatar name={name} />}
        title={name}
        subtitle={t('careLinks.received.invitedOn', {
          date: formatPastDate(invitation.createdAt, nowMs, formatter, t),
        })}
      />
      <View style={layoutStyles.wrappingRow}>
        <Button
          label={t('careLinks.received.decline')}
          accessibilityLabel={t('careLinks.received.declinePatient', { name })}
          variant="tonal"
          size="small"
          isInRow
          isLoading={submittedDecision === 'decline'}
          isDisabled={submittedDecision === 'accept'}
          onPress={confirmDecline}
        />
        <Button
          label={t('careLinks.received.accept')}
          accessibilityLabel={t('careLinks.received.acceptPatient', { name })}
          size="small"
          isInRow
          isLoading={submittedDecision === 'accept'}
          isDisabled={submittedDecision === 'decline'}
          onPress={() => mutation.mutate('accept')}
        />
      </View>
    </Card>
  );
}

export function ReceivedInvitations({
  query,
}: {
  query: UseInfiniteQueryResult<CareInvitation[]>;
}): ReactNode {
  const { t } = useTranslation();
  const invitations = query.data ?? [];
  if (invitations.length === 0 && !query.error) return null;
  return (
    <View style={[layoutStyles.column, styles.section]}>
      <SectionHeader title={t('careLinks.received.title')} />
      {invitations.map((invitation) => (
        <InvitationCard key={invitation.id} invitation={invitation} />
      ))}
      <ErrorBanner error={query.error} onRetry={() => void query.refetch()} />
      {query.hasNextPage && (
        <Button
          label={t('careLinks.received.showMore')}
          variant="plain"
          size="small"
          isLoading={query.isFetchingNextPage}
          onPress={() => void fetchNextPage(query)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingBottom: SPACING.gap },
  card: { paddingTop: SPACING.xs, gap: 0 },
});
