import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeviceLocator } from '../../hooks/today/useDeviceLocator';
import { LakeIllustration } from '../onboarding/LakeIllustration';
import type { ButtonProps } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

/** Today's content until a place is chosen. Search leads when location permission is blocked. */
export function PlacePrompt({ onSearch }: { onSearch(): void }): ReactElement {
  const { t } = useTranslation(['today', 'common']);
  const { isLocating, isBlocked, locateDevice } = useDeviceLocator({ onUnavailable: onSearch });
  const searchAction: ButtonProps = {
    label: t('place.search'),
    icon: 'magnify',
    onPress: onSearch,
  };
  const locateAction: ButtonProps = {
    label: isBlocked ? t('common:openSettings') : t('place.useLocation'),
    icon: isBlocked ? 'cog' : 'crosshairs-gps',
    isLoading: isLocating,
    onPress: locateDevice,
  };
  return (
    <EmptyState
      illustration={<LakeIllustration width={256} />}
      title={t('place.question')}
      message={t(isBlocked ? 'place.blockedMessage' : 'place.emptyMessage')}
      action={isBlocked ? searchAction : locateAction}
      secondaryAction={isBlocked ? locateAction : searchAction}
    />
  );
}
