import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, type Tone } from '../../constants/theme';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';

interface StepIntroProps {
  title: string;
  message: string;
  /** Shown above the text, which is then centred. */
  icon?: IconName;
  tone?: Tone;
}

export function StepIntro({ title, message, icon, tone }: StepIntroProps): ReactElement {
  const isCentered = icon !== undefined;
  return (
    <Column gap="lg" style={isCentered && styles.centered}>
      {icon && <IconTile icon={icon} tone={tone} size={56} />}
      <Column gap="xs" style={styles.text}>
        <Text isCentered={isCentered} role="heading" variant="title">
          {title}
        </Text>
        <Text isCentered={isCentered} color="textMuted">
          {message}
        </Text>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', paddingVertical: spacing.sm },
  text: { alignSelf: 'stretch' },
});
