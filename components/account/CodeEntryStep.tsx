import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '../../domain/signIn';
import { useSendCode, type CodeDelivery } from '../../hooks/account/useSendCode';
import { useSignIn } from '../../hooks/account/useSignIn';
import { signInWithCode } from '../../services/account/signIn';
import { Button } from '../ui/Button';
import { Column } from '../ui/Layout';
import { Screen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';
import { AccountNotice } from './AccountNotice';
import { CHANNEL_ICONS } from './addressInputs';
import { CodeInput } from './CodeInput';
import { ResendCodeButton } from './ResendCodeButton';
import { StepIntro } from './StepIntro';

interface CodeEntryStepProps {
  delivery: CodeDelivery;
  onResent(delivery: CodeDelivery): void;
  onChangeAddress(): void;
}

export function CodeEntryStep({
  delivery,
  onResent,
  onChangeAddress,
}: CodeEntryStepProps): ReactElement {
  const { t } = useTranslation('account');
  const { recipient, sentAt } = delivery;
  const { channel, address } = recipient;
  const [code, setCode] = useState('');
  const attempt = useSignIn();
  const resend = useSendCode(onResent);

  function submitCode(completeCode: string): void {
    resend.reset();
    attempt.start((firebase) => signInWithCode(firebase, recipient, completeCode));
  }

  function handleChange(nextCode: string): void {
    if (nextCode === code || attempt.isPending) return;
    setCode(nextCode);
    attempt.clearError();
    if (nextCode.length === CODE_LENGTH) submitCode(nextCode);
  }

  return (
    <Screen
      header={<StackHeader title={t(`methods.${channel}`)} />}
      footer={
        <>
          <AccountNotice error={resend.error ?? attempt.error} />
          <Button
            label={t('code.submit')}
            isDisabled={code.length < CODE_LENGTH}
            isLoading={attempt.isPending}
            onPress={() => submitCode(code)}
          />
        </>
      }
    >
      <StepIntro
        icon={CHANNEL_ICONS[channel]}
        title={t(`code.${channel}.sentTitle`)}
        message={t('code.sentMessage', { address, minutes: CODE_LIFETIME_MINUTES })}
      />
      <CodeInput code={code} isInvalid={attempt.error !== null} onChange={handleChange} />
      <Column>
        <ResendCodeButton
          sentAt={sentAt}
          isSending={resend.isPending}
          onPress={() => resend.mutate(recipient)}
        />
        <Button
          isCompact
          variant="plain"
          label={t(`code.${channel}.change`)}
          onPress={onChangeAddress}
        />
      </Column>
    </Screen>
  );
}
