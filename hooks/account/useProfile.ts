import type { Profile } from '../../domain/profile';
import { useStoredValue } from '../useStoredValue';
import { useStores } from '../useStores';

/** Returns the phone's copy of the user's profile: null for a guest and until its first download. */
export function useProfile(): Profile | null {
  return useStoredValue(useStores().profile).value.profile;
}
