import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { LakeIllustration } from './LakeIllustration';
import { OnboardingPage } from './OnboardingPage';
import { StrikeIllustration } from './StrikeIllustration';

type TopicKey =
  `welcome.${'forecast' | 'identify' | 'collect'}` | `privacy.${'spots' | 'area' | 'map'}`;

function TopicRow({ icon, topicKey }: { icon: IconName; topicKey: TopicKey }): ReactElement {
  const { t } = useTranslation('onboarding');
  return (
    <Row accessible gap="md" align="flex-start">
      <IconTile icon={icon} />
      <Column isFlexible>
        <Text variant="bodyStrong">{t(`${topicKey}.title`)}</Text>
        <Text variant="caption" color="textMuted">
          {t(`${topicKey}.message`)}
        </Text>
      </Column>
    </Row>
  );
}

export function WelcomeStep({ onNext }: { onNext(): void }): ReactElement {
  const { t } = useTranslation('onboarding');
  return (
    <OnboardingPage
      step="welcome"
      renderIllustration={(width) => <StrikeIllustration width={width} />}
      footer={<Button label={t('welcome.action')} onPress={onNext} />}
    >
      <TopicRow icon="chart-bell-curve-cumulative" topicKey="welcome.forecast" />
      <TopicRow icon="camera" topicKey="welcome.identify" />
      <TopicRow icon="trophy" topicKey="welcome.collect" />
    </OnboardingPage>
  );
}

export function PrivacyStep({ onNext, onBack }: { onNext(): void; onBack(): void }): ReactElement {
  const { t } = useTranslation('onboarding');
  return (
    <OnboardingPage
      step="privacy"
      renderIllustration={(width) => <LakeIllustration isSecret width={width} />}
      footer={<Button label={t('privacy.action')} onPress={onNext} />}
      onBack={onBack}
    >
      <TopicRow icon="cellphone-lock" topicKey="privacy.spots" />
      <TopicRow icon="map-marker-radius" topicKey="privacy.area" />
      <TopicRow icon="map" topicKey="privacy.map" />
    </OnboardingPage>
  );
}
