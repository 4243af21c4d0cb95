import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import { colors } from '../../constants/theme';
import type { LoadState } from '../../hooks/community/loadState';
import { useCommunityRefresh } from '../../hooks/community/useCommunityRefresh';
import type { Paging } from '../../hooks/community/usePagedQuery';
import { Notice } from '../ui/Notice';
import { listStyles } from './listStyles';
import { LoadFailure } from './LoadFailure';

interface PagedListProps<Item> {
  items: Item[];
  state: LoadState & { paging: Paging };
  renderItem: ListRenderItem<Item>;
  skeleton: ReactElement;
  header?: ReactElement;
  /** Shown once every page has loaded, after the items or, if there are none, alone. */
  footer: ReactElement | null;
}

/** A list with pull to refresh, paging, and loading, offline and error states. */
export function PagedList<Item extends { id: string }>({
  items,
  state,
  renderItem,
  skeleton,
  header,
  footer,
}: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation(['community', 'common']);
  const { isRefreshing, refresh } = useCommunityRefresh();
  const [itemCountAtEnd, setItemCountAtEnd] = useState(0);
  const { status, paging } = state;

  // Every item of a page can be from a blocked angler, so pages load until the list has grown.
  const needsNextPage =
    status === 'ready' &&
    paging.status === 'idle' &&
    (items.length === 0 || items.length === itemCountAtEnd);
  useEffect(() => {
    if (needsNextPage) paging.loadNextPage();
  }, [needsNextPage, paging]);

  function renderFooter(): ReactElement | null {
    if (status === 'offline' || status === 'error') return <LoadFailure state={state} />;
    if (paging.status === 'error') {
      return (
        <Notice
          icon="wifi-off"
          message={t('load.moreFailed')}
          action={{ label: t('common:retry'), onPress: paging.loadNextPage }}
        />
      );
    }
    return status === 'ready' && paging.status === 'complete' ? footer : skeleton;
  }

  return (
    <FlashList
      data={items}
      keyExtractor={getItemId}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListFooterComponent={renderFooter()}
      ListFooterComponentStyle={items.length === 0 && !header && listStyles.placeholder}
      contentContainerStyle={listStyles.content}
      // The default would keep new items above the viewport after a refresh.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReachedThreshold={1.5}
      onEndReached={() => setItemCountAtEnd(items.length)}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          tintColor={colors.primary}
          colors={[colors.primary]}
          progressBackgroundColor={colors.surfaceHighest}
          onRefresh={refresh}
        />
      }
    />
  );
}

function getItemId({ id }: { id: string }): string {
  return id;
}
