import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SignOutButton } from '@/components/session/SignOutButton';
import { ListCard } from '@/components/ui/ListCard';
import { ListItem } from '@/components/ui/ListItem';
import { SPACING } from '@/lib/theme/tokens';

export function AccountSection(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.section}>
      <SignOutButton />
      <ListCard>
        <ListItem
          icon="trash"
          color="lowText"
          titleColor="lowText"
          title={t('account.deletion.title')}
          subtitle={t('account.deletion.description')}
          onPress={() => router.push('/settings/delete-account')}
        />
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.section, marginTop: SPACING.section - SPACING.gap },
});
