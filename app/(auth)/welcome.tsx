import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmailSignInForm } from '@/components/auth/EmailSignInForm';
import { Logo } from '@/components/brand/Logo';
import { SunriseIllustration } from '@/components/brand/SunriseIllustration';
import { Banner } from '@/components/ui/Banner';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { ThemedText } from '@/components/ui/ThemedText';
import { useSessionEndReason } from '@/lib/session/useSession';
import { SPACING } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';

/** In a shorter window the illustration would push the e-mail field out of view. */
const MIN_ILLUSTRATED_HEIGHT = 740;

export default function WelcomeRoute(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { isCompact } = useTheme();
  const endReason = useSessionEndReason();
  return (
    <View style={[layoutStyles.fill, { paddingTop: insets.top }]}>
      <EmailSignInForm>
        <View style={styles.introduction}>
          {!isCompact && height >= MIN_ILLUSTRATED_HEIGHT && <SunriseIllustration />}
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
