import { useStore } from 'zustand';
import { showErrorToast } from '@/lib/feedback/toasts';
import { useRuntime } from '@/lib/runtime/appRuntime';
import type { Settings } from './settingsStore';

export function useSettings(): Settings {
  return useStore(useRuntime().settingsStore.state);
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { settingsStore } = useRuntime();
  return (changes) => void settingsStore.update(changes).catch(showErrorToast);
}
