import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Logo } from '@/components/brand/Logo';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { ContentHiddenContext } from '@/lib/appLock/contentHiddenContext';
import { useAppLock } from '@/lib/appLock/useAppLock';
import { useTheme } from '@/lib/theme/useTheme';
import { LOCK_LOGO_SIZE, LockScreen } from './LockScreen';

/** Covers `children` while the app is locked. They stay mounted, so that a form or a call continues. */
export function AppLockGate({ children }: PropsWithChildren): ReactNode {
  const { colors } = useTheme();
  const { isLocked, isContentHidden, requestUnlock } = useAppLock();
  return (
    <>
      <View
        aria-hidden={isContentHidden}
        collapsable={false}
        style={[layoutStyles.fill, isContentHidden && styles.inert]}
      >
        <ContentHiddenContext value={isContentHidden}>{children}</ContentHiddenContext>
      </View>
      {isContentHidden && (
        <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>
          {isLocked ? (
            <LockScreen onUnlock={requestUnlock} />
          ) : (
            <View style={[layoutStyles.fill, layoutStyles.centered]}>
              <Logo size={LOCK_LOGO_SIZE} />
            </View>
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
});
