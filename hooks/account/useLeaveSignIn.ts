import { router, useNavigation } from 'expo-router';

/** Returns a function that closes every sign-in screen, showing the screen that opened them. */
export function useLeaveSignIn(): () => void {
  const rootNavigation = useNavigation().getParent();
  return () => (rootNavigation?.canGoBack() ? rootNavigation.goBack() : router.replace('/'));
}
