import { useState } from 'react';

import type { Account } from '../../domain/account';
import { useAccount } from '../useAccount';

/** Returns the account that was already signed in when a sign-in screen opened, if any. */
export function useAccountToConfirm(): Account | null {
  const [account] = useState(useAccount());
  return account;
}
