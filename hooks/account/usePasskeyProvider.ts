import type { PasskeyProvider } from '../../services/account/signInProviders';
import { useServices } from '../useServices';
import { useServerSignInMethods } from './useServerSignInMethods';

/** Returns null unless both this phone and the server support passkeys. */
export function usePasskeyProvider(): PasskeyProvider | null {
  const { passkeys } = useServices();
  return useServerSignInMethods().data?.hasPasskeys ? passkeys : null;
}
