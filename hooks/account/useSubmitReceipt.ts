import type { Receipt, ReceiptVerdict, SubscriptionState } from '../../domain/subscription';
import { reportError } from '../../services/reportError';
import { useServices } from '../useServices';
import { useStores } from '../useStores';

/** Returns a function that has the server verify a receipt, then stores the entitlement. */
export function useSubmitReceipt(): (receipt: Receipt) => Promise<SubscriptionState> {
  const { firebase } = useServices();
  const profileStore = useStores().profile;
  return async (receipt) => {
    const { state, entitlement } = await firebase.callFunction<ReceiptVerdict>(
      'verifyReceipt',
      receipt,
    );
    const { profile } = profileStore.getState().value;
    if (profile)
      profileStore.update({ profile: { ...profile, ...entitlement } }).catch(reportError);
    return state;
  };
}
