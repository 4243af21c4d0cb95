import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountToConfirm } from '../../hooks/account/useAccountToConfirm';
import { useSignIn } from '../../hooks/account/useSignIn';
import { Screen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';
import { AccountNotice } from './AccountNotice';
import { RiverScene } from './RiverScene';
import { SignInMethodList } from './SignInMethodList';
import { StepIntro } from './StepIntro';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const accountToConfirm = useAccountToConfirm();
  const attempt = useSignIn();
  return (
    <Screen header={<StackHeader title={t('common:signIn')} />}>
      {accountToConfirm ? (
        <StepIntro
          icon="shield-account-outline"
          title={t('methods.confirmTitle')}
          message={t('methods.confirmMessage')}
        />
      ) : (
        <>
          <RiverScene aspectRatio={2} />
          <StepIntro title={t('methods.title')} message={t('methods.message')} />
        </>
      )}
      <AccountNotice error={attempt.error} />
      <SignInMethodList attempt={attempt} />
    </Screen>
  );
}
