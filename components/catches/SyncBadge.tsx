import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SyncState } from '../../domain/records';
import { Badge, type BadgeProps } from '../ui/Badge';

const BADGE_STYLES: Record<SyncState, Omit<BadgeProps, 'label'>> = {
  local: { icon: 'cellphone', tone: 'neutral' },
  pending: { icon: 'cloud-upload-outline', tone: 'data' },
  synced: { icon: 'cloud-check-outline', tone: 'neutral' },
  failed: { icon: 'cloud-alert', tone: 'danger' },
};

export function SyncBadge({ syncState }: { syncState: SyncState }): ReactElement {
  const { t } = useTranslation('catches');
  return <Badge label={t(`sync.${syncState}`)} {...BADGE_STYLES[syncState]} />;
}
