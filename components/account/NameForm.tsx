import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { displayNameSchema } from '../../domain/signInSchemas';
import { useAccountForm } from '../../hooks/account/useAccountForm';
import { useSaveDisplayName } from '../../hooks/account/useSaveDisplayName';
import { Button } from '../ui/Button';
import { TextField } from '../ui/TextField';
import { AccountNotice } from './AccountNotice';

interface NameFormProps {
  initialName: string;
  onSaved(): void;
}

export function NameForm({ initialName, onSaved }: NameFormProps): ReactElement {
  const { t } = useTranslation('account');
  const save = useSaveDisplayName();
  const form = useAccountForm(
    { displayName: displayNameSchema },
    { displayName: initialName },
    ({ displayName }) => save.mutate(displayName, { onSuccess: onSaved }),
  );
  return (
    <>
      <TextField
        label={t('fields.displayName')}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        {...form.getInputProps('displayName')}
      />
      <AccountNotice error={save.error} />
      <Button label={t('name.submit')} isLoading={save.isPending} onPress={form.submit} />
    </>
  );
}
