import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLeaveSignIn } from '../../hooks/account/useLeaveSignIn';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';
import { NameForm } from './NameForm';
import { StepIntro } from './StepIntro';

export function ChooseNameScreen(): ReactElement {
  const { t } = useTranslation('account');
  const leaveSignIn = useLeaveSignIn();
  return (
    <Screen header={<StackHeader title={t('name.header')} onBack={leaveSignIn} />}>
      <StepIntro icon="account-outline" title={t('name.title')} message={t('name.message')} />
      <NameForm initialName="" onSaved={leaveSignIn} />
      <Button variant="plain" label={t('name.skip')} onPress={leaveSignIn} />
    </Screen>
  );
}
