import type { TextInputProps } from 'react-native';

import type { CodeChannel } from '../../domain/signIn';
import type { IconName } from '../ui/Icon';

export const CHANNEL_ICONS: Record<CodeChannel, IconName> = {
  email: 'email-outline',
  phone: 'message-text-outline',
};

export const ADDRESS_INPUT_PROPS: Record<CodeChannel, TextInputProps> = {
  email: { inputMode: 'email', autoComplete: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
};
