import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { logStyles } from './logStyles';

// By default FlashList scrolls to keep the old first row in view, which would hide a new catch.
const NO_SCROLL_ANCHORING = { disabled: true };

/** The virtualised list of a view of the Log tab. */
export function LogList<Item>(props: FlashListProps<Item>): ReactElement {
  return (
    <FlashList
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      contentContainerStyle={logStyles.content}
      {...props}
    />
  );
}
