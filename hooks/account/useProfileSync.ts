import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { observeProfile, saveProfile } from '../../services/account/profileDocument';
import { requireUser } from '../../services/account/requireUser';
import { reportError } from '../../services/reportError';
import { useAccount } from '../useAccount';
import { useIsOnline } from '../useIsOnline';
import { useServices } from '../useServices';
import { useSettings } from '../useSettings';
import { useStores } from '../useStores';

const SAVE_RETRY_COUNT = 5;

/** Creates users/{uid} if it is missing, and keeps the phone's copy of it current. */
export function useProfileSync(): void {
  const { firebase } = useServices();
  const profileStore = useStores().profile;
  const { units } = useSettings();
  const uid = useAccount()?.uid;
  const isOnline = useIsOnline();
  const { mutate: uploadProfile } = useMutation({
    mutationFn: async () =>
      saveProfile(firebase.getFirestore(), await requireUser(firebase), { units }),
    retry: SAVE_RETRY_COUNT,
    onError: reportError,
  });

  useEffect(() => {
    if (uid && isOnline) uploadProfile();
  }, [uid, isOnline, units, uploadProfile]);

  useEffect(() => {
    if (!uid || !isOnline) return;
    return observeProfile(firebase.getFirestore(), uid, (profile) => {
      profileStore.update({ profile }).catch(reportError);
    });
  }, [firebase, profileStore, uid, isOnline]);
}
