import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Logo } from '@/components/brand/Logo';
import { Button } from '@/components/ui/Button';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { ScreenBody } from '@/components/ui/Screen';
import { ThemedText } from '@/components/ui/ThemedText';
import { SPACING } from '@/lib/theme/tokens';

export const LOCK_LOGO_SIZE = 96;

export function LockScreen({ onUnlock }: { onUnlock: () => void }): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  // The keyboard and Android's back button would otherwise still operate the covered screen.
  useEffect(() => {
    Keyboard.dismiss();
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => Keyboard.dismiss()),
      BackHandler.addEventListener('hardwareBackPress', () => true),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return (
    <ScreenBody
      bottomInset={insets.bottom}
      footer={<Button label={t('appLock.unlock')} icon="lock-open-outline" onPress={onUnlock} />}
    >
      <View style={[layoutStyles.centered, styles.content, { paddingTop: insets.top }]}>
        <Logo size={LOCK_LOGO_SIZE} />
        <ThemedText role="heading" variant="title" align="center" style={styles.title}>
          {t('appLock.lockedTitle')}
        </ThemedText>
        <ThemedText color="textSecondary" align="center">
          {t('appLock.lockedMessage')}
        </ThemedText>
      </View>
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SPACING.page },
  title: { marginTop: SPACING.card },
});
