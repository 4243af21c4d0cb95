import { useTranslation } from 'react-i18next';

import type { PickedDocument } from '../../services/documents';
import { reportError } from '../../services/reportError';
import { useServices } from '../useServices';
import { useToast } from '../useToast';

/** Returns a function that opens the picker. It resolves to null if that is cancelled or fails. */
export function useDocumentPicker(): () => Promise<PickedDocument | null> {
  const { t } = useTranslation('transfer');
  const { documents } = useServices();
  const showToast = useToast();
  return () =>
    documents.pickDocument().catch((error: unknown) => {
      reportError(error);
      showToast({ message: t('pickerFailed') });
      return null;
    });
}
