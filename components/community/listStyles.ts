import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';

export const listStyles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xxl },
  /** Gives an EmptyState room to centre itself in a list with no items. */
  placeholder: { minHeight: 440 },
});
