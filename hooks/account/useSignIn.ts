import { useMutation } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';

import type { SignInOutcome } from '../../services/account/signIn';
import type { FirebaseClient } from '../../services/firebase';
import { useServices } from '../useServices';
import { useLeaveSignIn } from './useLeaveSignIn';

export type SignInAction = (firebase: FirebaseClient) => Promise<SignInOutcome>;

export interface SignInAttempt {
  isPending: boolean;
  error: Error | null;
  /** Runs action. Unless its screen was closed meanwhile, success continues to the next screen. */
  start(action: SignInAction): void;
  clearError(): void;
}

export function useSignIn(): SignInAttempt {
  const { firebase, haptics } = useServices();
  const navigation = useNavigation();
  const leaveSignIn = useLeaveSignIn();
  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: (action: SignInAction) => action(firebase),
  });

  function handleOutcome(outcome: SignInOutcome): void {
    if (outcome === 'cancelled') return;
    haptics.playSuccess();
    if (outcome === 'signedIn') leaveSignIn();
    else navigation.dispatch({ type: 'RESET', payload: { routes: [{ name: 'choose-name' }] } });
  }

  return {
    isPending,
    error,
    start(action) {
      if (!isPending) mutate(action, { onSuccess: handleOutcome });
    },
    clearError() {
      if (error) reset();
    },
  };
}
