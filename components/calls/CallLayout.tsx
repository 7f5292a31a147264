import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { ThemedText } from '@/components/ui/ThemedText';
import { COLOR_SCHEMES, CONTROL_HEIGHT, SPACING } from '@/lib/theme/tokens';
import { ThemeContext, useTheme } from '@/lib/theme/useTheme';

interface CallLayoutProps extends PropsWithChildren {
  title: string;
  subtitle?: ReactNode;
  onClose?: () => void;
  footer?: ReactNode;
}

/** Every step of a video visit is dark, whatever the app's appearance. */
export function CallLayout({ title, subtitle, onClose, footer, children }: CallLayoutProps): ReactNode {
  const { t } = useTranslation();
  const theme = { ...useTheme(), colors: COLOR_SCHEMES.dark, isDark: true };
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <ThemeContext value={theme}>
      {isFocused && <StatusBar style="light" />}
      <View
        style={[
          layoutStyles.fill,
          { backgroundColor: theme.colors.background, paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}
      >
        <View style={styles.header}>
          {onClose && <IconButton icon="close" label={t('common.close')} color="text" onPress={onClose} />}
          <View style={[layoutStyles.fill, onClose && styles.titleBesideButton]}>
            <ThemedText role="heading" variant="subtitle" align="center" numberOfLines={2}>
              {title}
            </ThemedText>
            {subtitle !== undefined && (
              <ThemedText variant="caption" align="center" style={styles.subtitle}>
                {subtitle}
              </ThemedText>
            )}
          </View>
        </View>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        <View style={styles.footer}>{footer}</View>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: SPACING.gap },
  titleBesideButton: { marginRight: CONTROL_HEIGHT.minimum },
  subtitle: { fontVariant: ['tabular-nums'] },
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.gap, paddingHorizontal: SPACING.page },
  footer: { gap: SPACING.card, padding: SPACING.page },
});
