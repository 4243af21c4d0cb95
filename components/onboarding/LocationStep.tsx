import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Place } from '../../domain/places';
import { useDeviceLocator } from '../../hooks/today/useDeviceLocator';
import { usePlaceActions } from '../../hooks/today/usePlaceActions';
import { PlaceSearchSheet } from '../places/PlaceSearchSheet';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { LakeIllustration } from './LakeIllustration';
import { OnboardingPage } from './OnboardingPage';

export function LocationStep({
  onFinish,
  onBack,
}: {
  onFinish(): void;
  onBack(): void;
}): ReactElement {
  const { t } = useTranslation(['onboarding', 'today']);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const openSearch = (): void => setIsSearchOpen(true);
  const { selectSearchedPlace } = usePlaceActions();
  const { isLocating, isBlocked, locateDevice } = useDeviceLocator({
    onLocated: onFinish,
    onUnavailable: openSearch,
  });

  function finishWithPlace(place: Place): void {
    selectSearchedPlace(place);
    onFinish();
  }

  const footer = (
    <>
      {!isBlocked && (
        <Button
          icon="crosshairs-gps"
          label={t('today:place.useLocation')}
          isLoading={isLocating}
          onPress={locateDevice}
        />
      )}
      <Button
        variant={isBlocked ? 'primary' : 'secondary'}
        icon="magnify"
        label={t('today:place.search')}
        onPress={openSearch}
      />
      <Button variant="plain" label={t('location.skip')} onPress={onFinish} />
    </>
  );

  return (
    <OnboardingPage
      step="location"
      renderIllustration={(width) => <LakeIllustration width={width} />}
      footer={footer}
      onBack={onBack}
    >
      <Text color="textMuted">{t('location.message')}</Text>
      <PlaceSearchSheet
        isOpen={isSearchOpen}
        onClose={() => setIsSearchOpen(false)}
        onSelect={finishWithPlace}
      />
    </OnboardingPage>
  );
}
