import { router } from 'expo-router';

/** Goes back, or to the forecast when a link opened the screen directly. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
