import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { SubscriptionState } from '../../domain/subscription';
import { AccountError, getAccountErrorReason } from '../../services/account/accountErrors';
import type { Billing } from '../../services/billing';
import { useServices } from '../useServices';
import { useBillingStatus } from './useBillingStatus';
import { useSubmitReceipt } from './useSubmitReceipt';

export type PurchaseOutcome = SubscriptionState | 'cancelled' | 'nothingToRestore';
export type PurchaseMutation = UseMutationResult<PurchaseOutcome, Error, 'purchase' | 'restore'>;

export function usePurchase(): PurchaseMutation {
  const { billing, firebase, haptics } = useServices();
  const submitReceipt = useSubmitReceipt();
  const { refetch: refetchStatus } = useBillingStatus();

  async function purchasePro(store: Billing): Promise<PurchaseOutcome> {
    const result = await store.purchase(await firebase.callFunction<string>('getAccountToken'));
    if (result.outcome !== 'purchased') return result.outcome;
    return submitReceipt(result.receipt).catch((error: unknown) => {
      const isTemporary = getAccountErrorReason(error) === 'network';
      throw isTemporary ? new AccountError('purchaseUnconfirmed', error) : error;
    });
  }

  async function restorePro(store: Billing): Promise<PurchaseOutcome> {
    const receipt = await store.restore();
    return receipt ? submitReceipt(receipt) : 'nothingToRestore';
  }

  return useMutation({
    mutationFn(action) {
      if (!billing) throw new Error(`Cannot ${action}: billing is null`);
      return action === 'purchase' ? purchasePro(billing) : restorePro(billing);
    },
    onSuccess(outcome) {
      if (outcome === 'active') haptics.playSuccess();
    },
    onSettled: () => refetchStatus(),
  });
}
