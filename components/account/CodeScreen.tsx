import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { addressSchemas } from '../../domain/signInSchemas';
import { useAccountForm } from '../../hooks/account/useAccountForm';
import { useAccountToConfirm } from '../../hooks/account/useAccountToConfirm';
import { useSendCode, type CodeDelivery } from '../../hooks/account/useSendCode';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';
import { TextField } from '../ui/TextField';
import { AccountNotice } from './AccountNotice';
import { ADDRESS_INPUT_PROPS, CHANNEL_ICONS } from './addressInputs';
import { CodeEntryStep } from './CodeEntryStep';
import { StepIntro } from './StepIntro';

const DEFAULT_PHONE_PREFIX = '+1 ';

export function CodeScreen(): ReactElement {
  const { t } = useTranslation('account');
  const channel = useLocalSearchParams().channel === 'phone' ? 'phone' : 'email';
  const knownEmail = useAccountToConfirm()?.email ?? '';
  const [delivery, setDelivery] = useState<CodeDelivery | null>(null);
  const send = useSendCode(setDelivery);
  const form = useAccountForm(
    { address: addressSchemas[channel] },
    { address: channel === 'phone' ? DEFAULT_PHONE_PREFIX : knownEmail },
    ({ address }) => send.mutate({ channel, address }),
  );

  if (delivery) {
    return (
      <CodeEntryStep
        key={delivery.sentAt}
        delivery={delivery}
        onResent={setDelivery}
        onChangeAddress={() => setDelivery(null)}
      />
    );
  }

  return (
    <Screen
      header={<StackHeader title={t(`methods.${channel}`)} />}
      footer={
        <>
          <AccountNotice error={send.error} />
          <Button label={t('code.send')} isLoading={send.isPending} onPress={form.submit} />
        </>
      }
    >
      <StepIntro
        icon={CHANNEL_ICONS[channel]}
        title={t(`code.${channel}.title`)}
        message={t(`code.${channel}.message`)}
      />
      <TextField
        autoFocus
        label={t(`fields.${channel}`)}
        {...ADDRESS_INPUT_PROPS[channel]}
        {...form.getInputProps('address')}
      />
    </Screen>
  );
}
