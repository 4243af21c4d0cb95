import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { CodeRecipient } from '../../domain/signIn';
import { useServices } from '../useServices';

export interface CodeDelivery {
  recipient: CodeRecipient;
  sentAt: number;
}

export function useSendCode(
  onSent: (delivery: CodeDelivery) => void,
): UseMutationResult<unknown, Error, CodeRecipient> {
  const { firebase } = useServices();
  return useMutation({
    mutationFn: (recipient) => firebase.callFunction('sendSignInCode', recipient),
    onSuccess: (_reply, recipient) => onSent({ recipient, sentAt: Date.now() }),
  });
}
