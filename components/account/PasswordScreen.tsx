import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { currentPasswordSchema, emailSchema, newPasswordSchema } from '../../domain/signInSchemas';
import { useAccountForm } from '../../hooks/account/useAccountForm';
import { useAccountToConfirm } from '../../hooks/account/useAccountToConfirm';
import { useSignIn } from '../../hooks/account/useSignIn';
import { signInWithPassword, signUpWithPassword } from '../../services/account/signIn';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { SegmentedControl } from '../ui/SegmentedControl';
import { StackHeader } from '../ui/StackHeader';
import { TextField } from '../ui/TextField';
import { AccountNotice } from './AccountNotice';
import { ADDRESS_INPUT_PROPS } from './addressInputs';
import { StepIntro } from './StepIntro';

const MODES = ['signIn', 'signUp'] as const;

export function PasswordScreen(): ReactElement {
  const { t } = useTranslation('account');
  const accountToConfirm = useAccountToConfirm();
  const attempt = useSignIn();
  const [mode, setMode] = useState<(typeof MODES)[number]>('signIn');
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const isSignUp = mode === 'signUp';
  const submitLogin = isSignUp ? signUpWithPassword : signInWithPassword;
  const form = useAccountForm(
    { email: emailSchema, password: isSignUp ? newPasswordSchema : currentPasswordSchema },
    { email: accountToConfirm?.email ?? '', password: '' },
    (login) => attempt.start((firebase) => submitLogin(firebase, login)),
  );
  const emailProps = form.getInputProps('email');

  return (
    <Screen
      header={<StackHeader title={t('methods.password')} />}
      footer={
        <>
          <AccountNotice error={attempt.error} />
          <Button
            label={t(`password.${mode}.submit`)}
            isLoading={attempt.isPending}
            onPress={form.submit}
          />
        </>
      }
    >
      <StepIntro title={t(`password.${mode}.title`)} message={t(`password.${mode}.message`)} />
      {!accountToConfirm && (
        <SegmentedControl
          label={t('password.modeLabel')}
          segments={MODES.map((value) => ({ value, label: t(`password.${value}.tab`) }))}
          value={mode}
          onChange={(nextMode) => {
            setMode(nextMode);
            attempt.clearError();
          }}
        />
      )}
      <TextField label={t('fields.email')} {...ADDRESS_INPUT_PROPS.email} {...emailProps} />
      <TextField
        label={t('fields.password')}
        hint={isSignUp ? t('password.hint') : undefined}
        secureTextEntry={!isPasswordVisible}
        autoComplete={isSignUp ? 'new-password' : 'current-password'}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        trailing={
          <IconButton
            variant="plain"
            icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
            label={t(isPasswordVisible ? 'password.hide' : 'password.show')}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
        {...form.getInputProps('password')}
      />
      {!isSignUp && (
        <Button
          isCompact
          variant="plain"
          label={t('password.forgot')}
          onPress={() =>
            router.push({ pathname: '/reset-password', params: { email: emailProps.value } })
          }
        />
      )}
    </Screen>
  );
}
