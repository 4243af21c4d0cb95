import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { emailSchema } from '../../domain/signInSchemas';
import { useAccountForm } from '../../hooks/account/useAccountForm';
import { navigateBack } from '../../hooks/navigateBack';
import { useServices } from '../../hooks/useServices';
import { requestPasswordReset } from '../../services/account/signIn';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';
import { TextField } from '../ui/TextField';
import { AccountNotice } from './AccountNotice';
import { ADDRESS_INPUT_PROPS } from './addressInputs';
import { StepIntro } from './StepIntro';

export function ResetPasswordScreen(): ReactElement {
  const { t } = useTranslation('account');
  const { firebase } = useServices();
  const params = useLocalSearchParams<{ email?: string }>();
  const request = useMutation({
    mutationFn: (email: string) => requestPasswordReset(firebase, email),
  });
  const form = useAccountForm({ email: emailSchema }, { email: params.email ?? '' }, ({ email }) =>
    request.mutate(email),
  );
  const header = <StackHeader title={t('reset.header')} />;

  if (request.isSuccess) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="email-check-outline"
          title={t('reset.sentTitle')}
          message={t('reset.sentMessage', { email: request.variables })}
          action={{ label: t('reset.back'), onPress: navigateBack }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={
        <>
          <AccountNotice error={request.error} />
          <Button label={t('reset.submit')} isLoading={request.isPending} onPress={form.submit} />
        </>
      }
    >
      <StepIntro icon="lock-reset" title={t('reset.title')} message={t('reset.message')} />
      <TextField
        autoFocus
        label={t('fields.email')}
        {...ADDRESS_INPUT_PROPS.email}
        {...form.getInputProps('email')}
      />
    </Screen>
  );
}
