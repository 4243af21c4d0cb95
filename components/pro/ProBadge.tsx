import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../ui/Badge';

export function ProBadge(): ReactElement {
  const { t } = useTranslation('pro');
  return <Badge tone="trophy" icon="crown" label={t('badge')} />;
}
