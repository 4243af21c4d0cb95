import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { BillingStatus } from '../../services/billing';
import { useServices } from '../useServices';

/** The data is null in a build that has no Billing. */
export function useBillingStatus(): UseQueryResult<BillingStatus | null> {
  const { billing } = useServices();
  return useQuery({
    queryKey: ['billingStatus'],
    queryFn: () => billing?.getStatus() ?? null,
    networkMode: 'always',
  });
}
