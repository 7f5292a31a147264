import { Stack, type NativeStackNavigationOptions } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SessionEffects } from '@/components/session/SessionEffects';
import { IconButton } from '@/components/ui/IconButton';
import { useSessionStage } from '@/lib/session/useSession';
import { FONT_FAMILIES, TEXT_VARIANTS } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';
import { closeScreen } from './closeScreen';
import { ROUTE_TABLE } from './routeTable';

function CloseButton(): ReactNode {
  const { t } = useTranslation();
  return <IconButton icon="close" label={t('common.close')} onPress={closeScreen} />;
}

const OPTIONS_BY_ROUTE_KIND = {
  // A native iOS modal would cover the app's sheets and toasts, so forms are cards that slide up.
  modal: { animation: 'slide_from_bottom', headerBackVisible: false, headerLeft: () => <CloseButton /> },
  headerless: { headerShown: false, animation: 'fade' },
  redirect: { animation: 'none' },
} satisfies Record<string, NativeStackNavigationOptions>;

export function RootStack(): ReactNode {
  const { colors } = useTheme();
  const stage = useSessionStage();
  return (
    <>
      <Stack
        screenOptions={{
          // iOS 26 otherwise goes back on a swipe anywhere, which includes a drag across a chart.
          fullScreenGestureEnabled: false,
          headerShadowVisible: false,
          headerBackButtonDisplayMode: 'minimal',
          headerTintColor: colors.primary,
          headerTitleStyle: {
            fontFamily: FONT_FAMILIES.bold,
            fontSize: TEXT_VARIANTS.subtitle.fontSize,
            color: colors.text,
          },
          title: '',
        }}
      >
        {Object.entries(ROUTE_TABLE).map(([name, { stages, kind }]) => (
          <Stack.Protected key={name} guard={stages.includes(stage)}>
            <Stack.Screen name={name} options={kind && OPTIONS_BY_ROUTE_KIND[kind]} />
          </Stack.Protected>
        ))}
      </Stack>
      <SessionEffects stage={stage} />
    </>
  );
}
