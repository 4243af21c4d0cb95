import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { requireUser } from '../../services/account/requireUser';
import { useDeleteLocalData } from '../useDeleteLocalData';
import { useServices } from '../useServices';

/** Local data is deleted only once the server has accepted the request. */
export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const { firebase } = useServices();
  const deleteLocalData = useDeleteLocalData();
  return useMutation({
    async mutationFn() {
      const { uid } = await requireUser(firebase);
      await firebase.callFunction('deleteAccount');
      await Promise.all([deleteLocalData(uid), firebase.getAuth().signOut()]);
    },
  });
}
