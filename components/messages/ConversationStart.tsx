import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { ThemedText } from '@/components/ui/ThemedText';
import type { Thread } from '@/lib/api/generated';
import { formatClinicianRole } from '@/lib/careLinks/clinicianText';
import { SPACING } from '@/lib/theme/tokens';

/** Introduces the other member above the first message. */
export function ConversationStart({ participant }: Pick<Thread, 'participant'>): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.introduction}>
      <Avatar name={participant.displayName} size={72} />
      <ThemedText weight="semibold" align="center">
        {participant.specialty ? formatClinicianRole(participant, t) : t('patients.patient')}
      </ThemedText>
      <ThemedText variant="caption" align="center">
        {`${t('messages.conversationStart')}\n${t('messages.emergencyAdvice')}`}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.page },
});
