import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getAccountErrorReason } from '../../services/account/accountErrors';
import { reportError } from '../../services/reportError';
import { useIsOnline } from '../useIsOnline';
import { useBillingStatus } from './useBillingStatus';
import { useIsPro } from './useIsPro';
import { useProfile } from './useProfile';
import { useSubmitReceipt } from './useSubmitReceipt';

const RETRY_COUNT = 3;

/** Submits a subscription that was paid for but not granted: approved late, or bought on a bad signal. */
export function useReceiptSync(): void {
  const receipt = useBillingStatus().data?.receipt;
  const hasProfile = useProfile() !== null;
  const isPro = useIsPro();
  const isOnline = useIsOnline();
  const { mutate: submitReceipt } = useMutation({
    mutationFn: useSubmitReceipt(),
    retry: (failureCount, error) =>
      failureCount < RETRY_COUNT && getAccountErrorReason(error) === 'network',
    onError: reportError,
  });

  useEffect(() => {
    if (receipt && hasProfile && !isPro && isOnline) submitReceipt(receipt);
  }, [receipt, hasProfile, isPro, isOnline, submitReceipt]);
}
