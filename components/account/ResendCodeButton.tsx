import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { SECOND_MS } from '../../domain/time';
import { useNow } from '../../hooks/useNow';
import { Button } from '../ui/Button';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';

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
  if (secondCount <= 0) {
    return (
      <Button
        isCompact
        variant="plain"
        label={t('code.resend')}
        isLoading={isSending}
        onPress={onPress}
      />
    );
  }
  return (
    <Column justify="center" style={styles.countdown}>
      <Text isCentered variant="label" color="textMuted">
        {t('code.resendIn', { count: secondCount })}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  countdown: { minHeight: MIN_TOUCH_SIZE },
});
