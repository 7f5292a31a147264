import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/lib/theme/useTheme';

export function Divider(): ReactNode {
  const { colors } = useTheme();
  return <View style={{ height: 1, backgroundColor: colors.divider }} />;
}
