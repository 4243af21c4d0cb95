import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

export interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
}

export type ShowToast = (toast: Toast) => void;

export const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastContext');
}
