import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { EmptyState } from '@/components/ui/EmptyState';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { useTheme } from '@/lib/theme/useTheme';
import { LogActions } from './LogActions';

export function NoReadingsState(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const illustration = (
    <View aria-hidden style={layoutStyles.centered}>
      <Svg width={220} height={88}>
        <Rect y={20} width={220} height={56} rx={12} fill={colors.inRangeContainer} />
        <Path
          d="M18 54c26 0 30-18 54-18s34 24 58 24 26-8 42-10"
          fill="none"
          stroke={colors.inRange}
          strokeWidth={3}
          strokeLinecap="round"
          strokeDasharray="1 9"
        />
        <Circle cx={190} cy={46} r={18} fill={colors.primary} />
        <Path d="M182 46h16M190 38v16" stroke={colors.onPrimary} strokeWidth={3} strokeLinecap="round" />
      </Svg>
    </View>
  );
  return (
    <EmptyState illustration={illustration} title={t('home.emptyTitle')} message={t('home.emptyMessage')}>
      <LogActions />
    </EmptyState>
  );
}
