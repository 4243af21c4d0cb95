import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../constants/theme';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';

/** The number of shared catches in an area. */
export function CommunityPin({ catchCount }: { catchCount: number }): ReactElement {
  return (
    <View style={styles.target}>
      <Row gap="xs" style={styles.badge}>
        <Icon name="account-group" size={16} color="background" />
        <Text variant="label" color="background" allowFontScaling={false}>
          {catchCount}
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
    backgroundColor: colors.data,
  },
});
