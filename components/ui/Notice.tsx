import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii, spacing, tones, type Tone } from '../../constants/theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface NoticeProps {
  message: string;
  title?: string;
  icon?: IconName;
  tone?: Tone;
  action?: { label: string; onPress(): void };
}

/** An inline message: a tip, an offline note or an error. */
export function Notice({
  message,
  title,
  icon = 'information-outline',
  tone = 'data',
  action,
}: NoticeProps): ReactElement {
  const { foreground, background } = tones[tone];
  return (
    <Row gap="md" align="flex-start" style={[styles.notice, { backgroundColor: background }]}>
      <Icon name={icon} size={20} color={foreground} />
      <Column isFlexible gap="sm" align="flex-start">
        <Column
          accessible
          gap="xxs"
          role={tone === 'danger' ? 'alert' : undefined}
          style={styles.text}
        >
          {title !== undefined && <Text variant="label">{title}</Text>}
          <Text variant="caption">{message}</Text>
        </Column>
        {action && <Button isCompact variant="secondary" {...action} />}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radii.md },
  text: { alignSelf: 'stretch' },
});
