import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii } from '../../constants/theme';
import { ToastContext, type Toast } from '../../hooks/useToast';
import { Text } from '../ui/Text';

const MESSAGE_DURATION_MS = 3500;
const ACTION_DURATION_MS = 8000;
const HEADER_HEIGHT = 60;

/** Toasts appear below the header, where the keyboard and the main button cannot conflict. */
export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<(Toast & { id: number }) | null>(null);
  const showToast = useCallback((nextToast: Toast) => {
    setToast((previous) => ({ ...nextToast, id: (previous?.id ?? 0) + 1 }));
    // Snackbar relies on a live region, which iOS does not have.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(nextToast.message);
  }, []);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <Snackbar
          key={toast.id}
          visible
          duration={toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS}
          action={toast.action && { ...toast.action, textColor: colors.primary }}
          wrapperStyle={[styles.wrapper, { top: insets.top + HEADER_HEIGHT }]}
          style={styles.toast}
          onDismiss={() => setToast(null)}
        >
          <Text variant="label">{toast.message}</Text>
        </Snackbar>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: 'auto' },
  toast: {
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surfaceHighest,
  },
});
