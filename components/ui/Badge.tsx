import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, TONES, type Tone } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';
import { Icon, type IconName } from './Icon';
import { layoutStyles } from './layoutStyles';
import { ThemedText } from './ThemedText';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const { colors, textScale } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} color={foreground} size={16 * textScale} />}
      <ThemedText variant="caption" weight="semibold" color={foreground} style={layoutStyles.shrink}>
        {label}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
  },
});
