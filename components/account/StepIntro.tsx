import type { ReactElement } from 'react';

import type { Tone } from '../../constants/theme';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';

interface StepIntroProps {
  title: string;
  message: string;
  icon?: IconName;
  tone?: Tone;
}

export function StepIntro({ title, message, icon, tone }: StepIntroProps): ReactElement {
  return (
    <Column gap="lg">
      {icon && <IconTile icon={icon} tone={tone} size={52} />}
      <Column gap="xs">
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="textMuted">{message}</Text>
      </Column>
    </Column>
  );
}
