import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ServerSignInMethods } from '../../domain/signIn';
import { useServices } from '../useServices';

export function useServerSignInMethods(): UseQueryResult<ServerSignInMethods> {
  const { firebase } = useServices();
  return useQuery({
    queryKey: ['signInMethods'],
    queryFn: () => firebase.callFunction<ServerSignInMethods>('getSignInMethods'),
    staleTime: Infinity,
  });
}
