import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TransferError } from '../../domain/transfer/transferError';
import type { ButtonProps } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

interface TransferFailureProps {
  error: unknown;
  /** Explains an error that does not come from the file's content. */
  fallbackCode: 'readFailed' | 'exportFailed' | 'restoreFailed';
  action?: ButtonProps;
}

export function TransferFailure({
  error,
  fallbackCode,
  action,
}: TransferFailureProps): ReactElement {
  const { t } = useTranslation('transfer');
  const refusal = error instanceof TransferError ? error : null;
  const code = refusal?.code ?? fallbackCode;
  return (
    <EmptyState
      tone="trophy"
      icon="file-alert-outline"
      title={t(`errors.${code}.title`)}
      message={t(`errors.${code}.message`, { rowNumber: refusal?.rowNumber })}
      action={action}
    />
  );
}
