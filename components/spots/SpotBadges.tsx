import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Spot } from '../../domain/spots';
import { Badge } from '../ui/Badge';
import { Row } from '../ui/Layout';
import { COVER_ICONS } from './coverIcons';

/** A spot's clarity and cover, followed by children. */
export function SpotBadges({ spot, children }: { spot: Spot; children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row isWrapping gap="xs">
      <Badge tone="data" icon="water" label={t(`clarity.${spot.clarity}`)} />
      <Badge tone="primary" icon={COVER_ICONS[spot.cover]} label={t(`cover.${spot.cover}`)} />
      {children}
    </Row>
  );
}
