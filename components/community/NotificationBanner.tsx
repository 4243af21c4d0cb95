import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing } from '../../constants/theme';
import { openNotification } from '../../hooks/community/navigation';
import { useIncomingNotification } from '../../hooks/community/useIncomingNotification';
import { useAccount } from '../../hooks/useAccount';
import { IconButton } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';
import { NotificationSummary } from './NotificationSummary';

/** Shows likes, comments and follows as they arrive. It starts the Notifier, so mount it late. */
export function NotificationBanner(): ReactElement | null {
  const account = useAccount();
  return account && <AccountBanner key={account.uid} uid={account.uid} />;
}

function AccountBanner({ uid }: { uid: string }): ReactElement | null {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { notification, dismiss } = useIncomingNotification(uid);
  if (!notification) return null;
  return (
    <Animated.View
      role="alert"
      aria-live="polite"
      entering={FadeInUp}
      exiting={FadeOutUp}
      style={[styles.banner, { top: insets.top + spacing.sm }]}
    >
      <Touchable
        style={styles.link}
        onPress={() => {
          dismiss();
          openNotification(notification);
        }}
      >
        <NotificationSummary notification={notification} />
      </Touchable>
      <IconButton variant="plain" icon="close" label={t('close')} onPress={dismiss} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surfaceHighest,
    boxShadow: `0 8px 24px ${colors.scrim}`,
  },
  link: { flex: 1, flexDirection: 'row', padding: spacing.md },
});
