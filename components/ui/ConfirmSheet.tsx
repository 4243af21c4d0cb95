import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Column } from './Layout';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps extends Omit<SheetProps, 'children'> {
  message: string;
  confirmLabel: string;
  onConfirm(): void;
}

/** Asks before a destructive action. Confirming calls onClose, then onConfirm. */
export function ConfirmSheet({
  message,
  confirmLabel,
  onConfirm,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps}>
      <Text color="textMuted">{message}</Text>
      <Column gap="sm">
        <Button
          variant="danger"
          label={confirmLabel}
          onPress={() => {
            sheetProps.onClose();
            onConfirm();
          }}
        />
        <Button variant="secondary" label={t('cancel')} onPress={sheetProps.onClose} />
      </Column>
    </Sheet>
  );
}
