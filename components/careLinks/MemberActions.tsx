import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MessageButton } from '@/components/messages/MessageButton';
import { Button } from '@/components/ui/Button';
import { layoutStyles } from '@/components/ui/layoutStyles';
import type { ActiveMember } from '@/lib/careLinks/useCareTeam';

export function MemberActions({ member: { clinicianId, clinician } }: { member: ActiveMember }): ReactNode {
  const { t } = useTranslation();
  const name = clinician.displayName;
  return (
    <View style={layoutStyles.wrappingRow}>
      <MessageButton
        recipientId={clinicianId}
        accessibilityLabel={t('careLinks.messageMember', { name })}
        size="small"
        isInRow
      />
      <Button
        label={t('appointments.book')}
        accessibilityLabel={t('careLinks.bookMember', { name })}
        icon="calendar-outline"
        variant="tonal"
        size="small"
        isInRow
        onPress={() => router.push(`/appointments/book/${clinicianId}`)}
      />
    </View>
  );
}
