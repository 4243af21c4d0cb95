import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SECOND_MS } from '../../domain/time';
import { useNow } from '../../hooks/useNow';
import { Button } from '../ui/Button';

const RESEND_DELAY_MS = 30 * SECOND_MS;

interface ResendCodeButtonProps {
  sentAt: number;
  isSending: boolean;
  onPress(): void;
}

export function ResendCodeButton({
  sentAt,
  isSending,
  onPress,
}: ResendCodeButtonProps): ReactElement {
  const { t } = useTranslation('account');
  const secondCount = Math.ceil((sentAt + RESEND_DELAY_MS - useNow(SECOND_MS)) / SECOND_MS);
  return (
    <Button
      isCompact
      variant="plain"
      label={secondCount > 0 ? t('code.resendIn', { count: secondCount }) : t('code.resend')}
      isDisabled={secondCount > 0}
      isLoading={isSending}
      onPress={onPress}
    />
  );
}
