import moment from 'moment';
import { useTranslation } from 'react-i18next';

import type { Angler } from '../../domain/community/anglers';

export interface CommunityFormatters {
  formatAnglerName(angler: Angler): string;
  /** "3 hours ago". A time ahead of the phone's clock reads as "a few seconds ago". */
  formatAge(time: number): string;
}

export function useCommunityFormatters(): CommunityFormatters {
  const { t } = useTranslation('community');
  return {
    formatAnglerName: ({ displayName }) => displayName ?? t('unknownAngler'),
    formatAge: (time) => moment(Math.min(time, Date.now())).fromNow(),
  };
}
