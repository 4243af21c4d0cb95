import { router } from 'expo-router';

/** Goes back, or to Today when a deep link opened the current screen. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
