import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBillingStatus } from '../../hooks/account/useBillingStatus';
import { usePurchase } from '../../hooks/account/usePurchase';
import { useAccount } from '../../hooks/useAccount';
import { AccountNotice } from '../account/AccountNotice';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Skeleton } from '../ui/Skeleton';

/** The footer of the Pro screen for someone who is not Pro. */
export function PurchaseActions(): ReactElement {
  const { t } = useTranslation(['pro', 'common']);
  const account = useAccount();
  const { data: status, isPending, isError, isFetching, refetch } = useBillingStatus();
  const purchase = usePurchase();
  const openSignIn = (): void => router.push('/sign-in');
  const refetchProps = {
    variant: 'secondary',
    isLoading: isFetching,
    onPress: () => void refetch(),
  } as const;

  if (isPending) return <Skeleton height={54} radius="md" />;
  if (isError) {
    return (
      <>
        <Notice tone="danger" icon="alert-circle-outline" message={t('storeFailed')} />
        <Button label={t('common:retry')} {...refetchProps} />
      </>
    );
  }
  if (!status?.offer) {
    return (
      <>
        <Notice
          icon="store-off-outline"
          title={t('unavailable.title')}
          message={t('unavailable.message')}
        />
        {!account && <Button variant="secondary" label={t('common:signIn')} onPress={openSignIn} />}
      </>
    );
  }
  if (!account) return <Button variant="trophy" label={t('signIn')} onPress={openSignIn} />;
  if (status.isPurchasePending) return <Button label={t('checkAgain')} {...refetchProps} />;

  const { period, priceText } = status.offer;
  const outcome = purchase.data;
  return (
    <>
      <AccountNotice error={purchase.error} />
      {outcome && outcome !== 'active' && <Notice message={t(`outcomes.${outcome}`)} />}
      <Button
        variant="trophy"
        label={t('purchase', { price: t(`price.${period}`, { priceText }) })}
        isDisabled={purchase.isPending}
        isLoading={purchase.isPending && purchase.variables === 'purchase'}
        onPress={() => purchase.mutate('purchase')}
      />
      <Button
        isCompact
        variant="plain"
        label={t('restore')}
        isDisabled={purchase.isPending}
        isLoading={purchase.isPending && purchase.variables === 'restore'}
        onPress={() => purchase.mutate('restore')}
      />
    </>
  );
}
