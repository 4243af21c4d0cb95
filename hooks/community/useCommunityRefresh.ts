import { useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../useServices';
import { useToast } from '../useToast';
import { COMMUNITY_KEY, FEED_KEY } from './communityKeys';

export interface CommunityRefresh {
  isRefreshing: boolean;
  refresh(): void;
}

/** Refetches the community data on screen, with each feed cut back to its first page. */
export function useCommunityRefresh(): CommunityRefresh {
  const { t } = useTranslation('community');
  const { network } = useServices();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function showFailure(): void {
    showToast({ message: t('refreshFailed') });
  }

  function refresh(): void {
    if (!network.isOnline()) return showFailure();
    setIsRefreshing(true);
    queryClient.setQueriesData<InfiniteData<unknown>>(
      { queryKey: FEED_KEY },
      (data) => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
    );
    queryClient
      .invalidateQueries({ queryKey: COMMUNITY_KEY }, { throwOnError: true })
      .catch(showFailure)
      .finally(() => setIsRefreshing(false));
  }

  return { isRefreshing, refresh };
}
