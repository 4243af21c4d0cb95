import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';

export const ADD_BUTTON_SIZE = 56;

export const logStyles = StyleSheet.create({
  /** Scrolling content, whose end clears the floating add button. */
  content: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: ADD_BUTTON_SIZE + spacing.xxl,
  },
  listItem: { paddingBottom: spacing.sm },
});
