import { useTranslation } from 'react-i18next';

import { reportError } from '../services/reportError';
import { useToast } from './useToast';

/** Returns a function that awaits a storage write, shows its failure, and tells if it succeeded. */
export function useWriteFeedback(): (write: Promise<void>) => Promise<boolean> {
  const { t } = useTranslation();
  const showToast = useToast();
  return async (write) => {
    try {
      await write;
      return true;
    } catch (error) {
      reportError(error);
      showToast({ message: t('saveFailed') });
      return false;
    }
  };
}
