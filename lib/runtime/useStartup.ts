import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync as loadFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { useRuntime } from './appRuntime';

/** Loads fonts, settings and the stored session without the network. A failure is thrown to the error boundary. */
export function useStartup(): { isReady: boolean } {
  const { sessionManager, settingsStore } = useRuntime();
  const [outcome, setOutcome] = useState<'loading' | 'ready' | Error>('loading');

  useEffect(() => {
    Promise.all([
      loadFonts({ Inter_400Regular, Inter_600SemiBold, Inter_700Bold }),
      Ionicons.loadFont(),
      settingsStore.load(),
      sessionManager.restoreSession(),
    ]).then(
      () => setOutcome('ready'),
      (cause: unknown) => setOutcome(new Error('Startup failed', { cause })),
    );
  }, [sessionManager, settingsStore]);

  if (outcome instanceof Error) throw outcome;
  return { isReady: outcome === 'ready' };
}
