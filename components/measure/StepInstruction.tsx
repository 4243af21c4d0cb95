import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';

interface StepInstructionProps {
  number: number;
  /** The colour of the step's handles. */
  tone: 'primary' | 'trophy';
  text: string;
  tip?: string;
}

export function StepInstruction({ number, tone, text, tip }: StepInstructionProps): ReactElement {
  const { t } = useTranslation('measure');
  return (
    <Column gap="xs">
      <Text variant="overline" color={tone}>
        {t('step', { number })}
      </Text>
      <Text variant="bodyStrong" maxFontSizeMultiplier={1.15}>
        {text}
      </Text>
      {tip !== undefined && (
        <Text variant="caption" color="textMuted">
          {tip}
        </Text>
      )}
    </Column>
  );
}
