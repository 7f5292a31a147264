import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { showHelpSheet } from '@/components/crisisHelp/showHelpSheet';
import { Banner } from '@/components/ui/Banner';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { SPACING } from '@/lib/theme/tokens';

/** Stays above the chat in every state. Screening can miss a crisis, so help must never depend on it. */
export function AiChatNotice(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[layoutStyles.pageMargins, styles.notice]}>
      <Banner
        tone="primary"
        icon="information-circle"
        message={t('aiChat.notice')}
        action={{ label: t('crisisHelp.open'), onPress: showHelpSheet }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingBottom: SPACING.xs },
});
