import type { ReactNode } from 'react';
import { View } from 'react-native';
import { calculateSum } from '@/domain/numbers';
import { getTintColor, RADIUS, type ColorName } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';
import { layoutStyles } from './layoutStyles';
import { ThemedText } from './ThemedText';

interface AvatarProps {
  name: string;
  size?: number;
  /** Defaults to a colour derived from `name`. */
  color?: ColorName;
}

const AVATAR_COLORS: ColorName[] = ['primary', 'carbs', 'insulin', 'activity'];

/** Skips abbreviated titles such as "Dr.". */
function getInitials(name: string): string {
  const nameParts = name.replace(/^\S+\.\s+/, '').split(/\s+/);
  return nameParts
    .slice(0, 2)
    .map(([initial]) => initial)
    .join('')
    .toUpperCase();
}

function selectColor(name: string): ColorName {
  const checksum = calculateSum(Array.from(name, (character) => character.charCodeAt(0)));
  return AVATAR_COLORS[checksum % AVATAR_COLORS.length] ?? 'primary';
}

export function Avatar({ name, size = 44, color = selectColor(name) }: AvatarProps): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = getTintColor(colors, color);
  return (
    <View
      aria-hidden
      style={[
        layoutStyles.centered,
        { width: size, height: size, borderRadius: RADIUS.pill, backgroundColor },
      ]}
    >
      <ThemedText variant={size >= 72 ? 'heading' : 'body'} weight="bold" color={color} maxScale={1}>
        {getInitials(name)}
      </ThemedText>
    </View>
  );
}
