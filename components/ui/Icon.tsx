import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { ColorName } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';
import { CUSTOM_ICON_PATHS } from './customIconPaths';

type CustomIconName = keyof typeof CUSTOM_ICON_PATHS;
export type IconName = keyof typeof Ionicons.glyphMap | CustomIconName;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

function isCustomIcon(name: IconName): name is CustomIconName {
  return name in CUSTOM_ICON_PATHS;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, color = 'primary', size = 22 }: IconProps): ReactNode {
  const { colors } = useTheme();
  if (!isCustomIcon(name)) return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path
        d={CUSTOM_ICON_PATHS[name]}
        fill="none"
        stroke={colors[color]}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
