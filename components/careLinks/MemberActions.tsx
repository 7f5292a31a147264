import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { layoutStyles } from '@/components/ui/layoutStyles';
import type { ActiveMember } from '@/lib/careLinks/useCareTeam';

export function MemberActions({ member: { clinicianId, clinician } }: { member: ActiveMember }): ReactNode {
  const { t } = useTranslation();
  const name = clinician.displayName;
  return (
    <View style={layoutStyles.wrappingRow}>
      <Button
        label={t('careLinks.message')}
        accessibilityLabel={t('careLinks.messageMember', { name })}
        icon="chatbubble-outline"
        variant="tonal"
        size="small"
        isInRow
        onPress={() => router.push(`/messages/with/${clinicianId}`)}
      />
      <Button
        label={t('careLinks.book')}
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
