import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Angler } from '../../domain/community/anglers';
import type { AnglerListState } from '../../hooks/community/useAnglers';
import { AnglerRow } from './AnglerRow';
import { listStyles } from './listStyles';
import { LoadFailure } from './LoadFailure';
import { AnglerListSkeleton } from './Skeletons';

interface AnglerListProps<Item extends Angler> {
  state: AnglerListState<Item>;
  renderAngler?(angler: Item): ReactElement;
  emptyState: ReactElement;
}

export function AnglerList<Item extends Angler>({
  state,
  renderAngler = (angler) => <AnglerRow angler={angler} />,
  emptyState,
}: AnglerListProps<Item>): ReactElement {
  function renderPlaceholder(): ReactElement {
    if (state.status === 'loading') return <AnglerListSkeleton />;
    return state.status === 'ready' ? emptyState : <LoadFailure state={state} />;
  }

  return (
    <FlashList
      data={state.anglers}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => renderAngler(item)}
      ListEmptyComponent={<View style={listStyles.placeholder}>{renderPlaceholder()}</View>}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={listStyles.content}
    />
  );
}
