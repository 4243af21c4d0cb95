import type { PermissionResponse } from 'expo';

import type { PermissionState } from '../deviceTypes';

export function toPermissionState({ status, canAskAgain }: PermissionResponse): PermissionState {
  return status === 'denied' && !canAskAgain ? 'blocked' : status;
}
