import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmailSignInForm } from '@/components/auth/EmailSignInForm';
import { Logo } from '@/components/brand/Logo';
import { SunriseIllustration } from '@/components/brand/SunriseIllustration';
import { Banner } from '@/components/ui/Banner';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { ThemedText } from '@/components/ui/ThemedText';
import { useSessionEndReason } from '@/lib/session/useSession';
import { SPACING } from '@/lib/theme/tokens';

export default function WelcomeRoute(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const endReason = useSessionEndReason();
  return (
    <View style={[layoutStyles.fill, { paddingTop: insets.top }]}>
      <EmailSignInForm>
        <View style={styles.introduction}>
          <SunriseIllustration />
          <View style={[layoutStyles.row, styles.brand]}>
            <Logo size={40} />
            <ThemedText variant="title">{t('common.appName')}</ThemedText>
          </View>
          <ThemedText role="heading" variant="heading">
            {t('auth.tagline')}
          </ThemedText>
          <ThemedText color="textSecondary">{t('auth.introduction')}</ThemedText>
        </View>
        {endReason && endReason !== 'signed_out' && (
          <Banner tone="primary" icon="information-circle" message={t(`errors.${endReason}`)} />
        )}
      </EmailSignInForm>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, gap: SPACING.gap, paddingTop: SPACING.section },
  brand: { marginTop: SPACING.gap },
});
