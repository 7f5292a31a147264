import type { ReactNode } from 'react';
import { Image } from 'react-native';
import logoImage from '@/assets/logo.png';

export function Logo({ size = 44 }: { size?: number }): ReactNode {
  return <Image source={logoImage} aria-hidden style={{ width: size, height: size }} />;
}
