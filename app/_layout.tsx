import { SplashScreen } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { AppLockGate } from '@/components/appLock/AppLockGate';
import { RootStack } from '@/components/navigation/RootStack';
import { AppProviders } from '@/components/runtime/AppProviders';
import { SheetHost } from '@/components/ui/SheetHost';
import { ToastHost } from '@/components/ui/ToastHost';
import { useStartup } from '@/lib/runtime/useStartup';

export { RecoveryScreen as ErrorBoundary } from '@/components/runtime/RecoveryScreen';

// A screen that a link opens directly gets the index route beneath it, and with that a back button.
export const unstable_settings = { anchor: 'index' };

void SplashScreen.preventAutoHideAsync();

export default function RootLayout(): ReactNode {
  const { isReady } = useStartup();

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return (
    <AppProviders>
      {isReady && (
        <AppLockGate>
          <SheetHost>
            <RootStack />
            <ToastHost />
          </SheetHost>
        </AppLockGate>
      )}
    </AppProviders>
  );
}
