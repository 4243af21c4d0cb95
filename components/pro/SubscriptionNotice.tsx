import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBillingStatus } from '../../hooks/account/useBillingStatus';
import { useIsPro } from '../../hooks/account/useIsPro';
import { useProfile } from '../../hooks/account/useProfile';
import { useFormatters } from '../../hooks/useFormatters';
import type { BillingStatus } from '../../services/billing';
import { Notice } from '../ui/Notice';

const APPEARANCES = {
  active: { tone: 'trophy', icon: 'crown' },
  renewing: { tone: 'trophy', icon: 'crown' },
  cancelled: { tone: 'trophy', icon: 'calendar-remove-outline' },
  pending: { tone: 'data', icon: 'timer-sand' },
  expired: { tone: 'data', icon: 'calendar-clock-outline' },
} as const;

function getNoticeKind(
  isPro: boolean,
  hasSubscribed: boolean,
  status: BillingStatus | null | undefined,
): keyof typeof APPEARANCES | null {
  // Only the store that sold the subscription knows whether it renews.
  if (isPro && !status?.receipt) return 'active';
  if (isPro) return status?.willRenew ? 'renewing' : 'cancelled';
  if (status?.isPurchasePending) return 'pending';
  return hasSubscribed ? 'expired' : null;
}

export function SubscriptionNotice(): ReactElement | null {
  const { t } = useTranslation('pro');
  const { formatDate } = useFormatters();
  const expiresAt = useProfile()?.proExpiresAt ?? null;
  const kind = getNoticeKind(useIsPro(), expiresAt !== null, useBillingStatus().data);
  if (!kind) return null;

  const date = expiresAt === null ? '' : formatDate(expiresAt);
  return (
    <Notice
      {...APPEARANCES[kind]}
      title={t(`status.${kind}.title`)}
      message={t(`status.${kind}.message`, { date })}
    />
  );
}
