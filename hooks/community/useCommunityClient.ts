import type { Firestore } from 'firebase/firestore';

import { useAccount } from '../useAccount';
import { useServices } from '../useServices';

export interface CommunityClient {
  uid: string;
  firestore: Firestore;
}

/** Starts Firestore on first use. Throws for a guest, so call it only below a SignInGate. */
export function useCommunityClient(): CommunityClient {
  const { firebase } = useServices();
  const account = useAccount();
  if (!account) throw new Error('useCommunityClient requires an account, but the user is a guest');
  return { uid: account.uid, firestore: firebase.getFirestore() };
}
