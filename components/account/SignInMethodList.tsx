import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePasskeyProvider } from '../../hooks/account/usePasskeyProvider';
import { useServerSignInMethods } from '../../hooks/account/useServerSignInMethods';
import type { SignInAction, SignInAttempt } from '../../hooks/account/useSignIn';
import { useServices } from '../../hooks/useServices';
import {
  signInWithPasskey,
  signInWithProvider,
  type IdentityProviderName,
} from '../../services/account/signIn';
import { Button, type ButtonProps } from '../ui/Button';
import { Column } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Skeleton } from '../ui/Skeleton';
import { CHANNEL_ICONS } from './addressInputs';

type PromptMethod = IdentityProviderName | 'passkey';

const PROVIDER_NAMES = ['apple', 'google'] as const;

/** One button for each sign-in method that this phone and the server are configured for. */
export function SignInMethodList({ attempt }: { attempt: SignInAttempt }): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const { signInProviders } = useServices();
  const serverMethods = useServerSignInMethods();
  const passkeyProvider = usePasskeyProvider();
  const [lastMethod, setLastMethod] = useState<PromptMethod | null>(null);

  function getPromptProps(method: PromptMethod, action: SignInAction): ButtonProps {
    return {
      label: t(`methods.${method}`),
      isDisabled: attempt.isPending,
      isLoading: attempt.isPending && method === lastMethod,
      onPress() {
        setLastMethod(method);
        attempt.start(action);
      },
    };
  }

  return (
    <Column gap="sm">
      {PROVIDER_NAMES.map((name) => {
        const provider = signInProviders[name];
        if (!provider) return null;
        const action: SignInAction = (firebase) => signInWithProvider(firebase, name, provider);
        return (
          <Button key={name} variant="inverse" icon={name} {...getPromptProps(name, action)} />
        );
      })}
      <Button
        variant="secondary"
        icon="lock-outline"
        label={t('methods.password')}
        isDisabled={attempt.isPending}
        onPress={() => router.push('/sign-in-password')}
      />
      {serverMethods.data?.codeChannels.map((channel) => (
        <Button
          key={channel}
          variant="secondary"
          icon={CHANNEL_ICONS[channel]}
          label={t(`methods.${channel}`)}
          isDisabled={attempt.isPending}
          onPress={() => router.push({ pathname: '/sign-in-code', params: { channel } })}
        />
      ))}
      {passkeyProvider && (
        <Button
          variant="secondary"
          icon="fingerprint"
          {...getPromptProps('passkey', (firebase) => signInWithPasskey(firebase, passkeyProvider))}
        />
      )}
      {serverMethods.isLoading && <Skeleton height={54} radius="md" />}
      {serverMethods.isError && (
        <Notice
          message={t('methods.loadFailed')}
          action={{ label: t('common:retry'), onPress: () => void serverMethods.refetch() }}
        />
      )}
    </Column>
  );
}
