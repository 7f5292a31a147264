import { router } from 'expo-router';

/** Goes back, or to the start screen when a link or notification opened this screen directly. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
