import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii, spacing, tones, type Tone } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A short status label. It is not a control. */
export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const { foreground, background } = tones[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: background }]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Text variant="small" color={foreground} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
  },
  label: { flexShrink: 1 },
});
