import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ThemedText } from '@/components/ui/ThemedText';
import { FONT_FAMILIES, SPACING, TEXT_VARIANTS, type ColorName } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';

interface TabDefinition {
  name: string;
  title: string;
  icon: IconName;
  activeIcon: IconName;
  badgeCount?: number;
}

const TAB_BAR_HEIGHT = 62;
/** Cancels the tab's own padding, which five labels need on a narrow phone. */
const LABEL_STYLE = { marginHorizontal: -SPACING.sm, maxWidth: '150%' } as const;

const getTabColor = (isFocused: boolean): ColorName => (isFocused ? 'primary' : 'textSecondary');

export function TabNavigator({ tabs }: { tabs: TabDefinition[] }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          backgroundColor: colors.surface,
          borderTopColor: colors.divider,
        },
        tabBarBadgeStyle: {
          backgroundColor: colors.lowText,
          color: colors.surface,
          fontFamily: FONT_FAMILIES.bold,
          fontSize: TEXT_VARIANTS.caption.fontSize,
        },
      }}
    >
      {tabs.map(({ name, title, icon, activeIcon, badgeCount = 0 }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarBadge: badgeCount > 0 ? badgeCount : undefined,
            tabBarAccessibilityLabel:
              badgeCount > 0 ? `${title}, ${t('messages.unreadCount', { count: badgeCount })}` : title,
            tabBarIcon: ({ focused }) => (
              <Icon name={focused ? activeIcon : icon} color={getTabColor(focused)} size={26} />
            ),
            tabBarLabel: ({ focused }) => (
              <ThemedText
                variant="caption"
                weight="semibold"
                color={getTabColor(focused)}
                maxScale={1}
                numberOfLines={1}
                style={LABEL_STYLE}
              >
                {title}
              </ThemedText>
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
