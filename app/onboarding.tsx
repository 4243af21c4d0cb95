import { useEffect, useState, type ReactElement } from 'react';
import { BackHandler } from 'react-native';

import { PrivacyStep, WelcomeStep } from '../components/onboarding/IntroSteps';
import { LocationStep } from '../components/onboarding/LocationStep';
import { ONBOARDING_STEPS } from '../components/onboarding/OnboardingPage';
import { useStores } from '../hooks/useStores';
import { reportError } from '../services/reportError';

export default function OnboardingRoute(): ReactElement {
  const { settings } = useStores();
  const [stepIndex, setStepIndex] = useState(0);
  const step = ONBOARDING_STEPS[stepIndex];
  const showNextStep = (): void => setStepIndex(stepIndex + 1);
  const showPreviousStep = (): void => setStepIndex(stepIndex - 1);

  useEffect(() => {
    if (stepIndex === 0) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setStepIndex(stepIndex - 1);
      return true;
    });
    return () => subscription.remove();
  }, [stepIndex]);

  // The root navigator replaces this screen with the tabs when isOnboarded becomes true.
  function finishOnboarding(): void {
    settings.update({ isOnboarded: true }).catch(reportError);
  }

  if (step === 'welcome') return <WelcomeStep onNext={showNextStep} />;
  if (step === 'privacy') return <PrivacyStep onNext={showNextStep} onBack={showPreviousStep} />;
  return <LocationStep onFinish={finishOnboarding} onBack={showPreviousStep} />;
}
