import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { saveProfile } from '../../services/account/profileDocument';
import { requireUser } from '../../services/account/requireUser';
import { useServices } from '../useServices';
import { useSettings } from '../useSettings';

export function useSaveDisplayName(): UseMutationResult<void, Error, string> {
  const { firebase } = useServices();
  const { units } = useSettings();
  return useMutation({
    async mutationFn(displayName) {
      const user = await requireUser(firebase);
      await saveProfile(firebase.getFirestore(), user, { units, displayName });
    },
  });
}
