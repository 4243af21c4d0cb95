import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import type { PlaceSearchStatus } from '../../hooks/places/usePlaceSearch';
import { EmptyState } from '../ui/EmptyState';
import { Column, Row } from '../ui/Layout';
import { Skeleton } from '../ui/Skeleton';

const SKELETON_WIDTHS = ['55%', '40%', '65%', '45%'] as const;

const APPEARANCES = {
  idle: { icon: 'map-search-outline', tone: 'primary' },
  empty: { icon: 'map-marker-question-outline', tone: 'data' },
  offline: { icon: 'wifi-off', tone: 'data' },
  error: { icon: 'alert-circle-outline', tone: 'danger' },
} as const;

interface PlaceSearchPlaceholderProps {
  status: PlaceSearchStatus;
  onRetry(): void;
}

/** What the place search shows when it has no places to list. */
export function PlaceSearchPlaceholder({
  status,
  onRetry,
}: PlaceSearchPlaceholderProps): ReactElement {
  const { t } = useTranslation(['maps', 'common']);
  if (status === 'loading' || status === 'ready') {
    return (
      <Column gap="xl" style={styles.skeletons}>
        {SKELETON_WIDTHS.map((width) => (
          <Row key={width} gap="md">
            <Skeleton width={40} height={40} radius="md" />
            <Column isFlexible gap="sm">
              <Skeleton width={width} height={14} />
              <Skeleton width="80%" height={10} />
            </Column>
          </Row>
        ))}
      </Column>
    );
  }
  return (
    <EmptyState
      {...APPEARANCES[status]}
      title={t(`places.${status}.title`)}
      message={t(`places.${status}.message`)}
      action={status === 'error' ? { label: t('common:retry'), onPress: onRetry } : undefined}
    />
  );
}

const styles = StyleSheet.create({
  skeletons: { padding: spacing.lg },
});
