import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import type { Spot } from '../../domain/spots';
import { useCurrentPlace } from '../../hooks/today/useCurrentPlace';
import { useDeviceLocator } from '../../hooks/today/useDeviceLocator';
import { usePlaceActions } from '../../hooks/today/usePlaceActions';
import { useSpots } from '../../hooks/useRecords';
import { ListRow } from '../ui/ListRow';
import { ListSheet } from '../ui/ListSheet';
import type { SheetControlProps } from '../ui/SheetModal';
import { Text } from '../ui/Text';

/** Offers the device position, place search and the saved spots. */
export function PlaceSheet({
  isOpen,
  onClose,
  onSearch,
}: SheetControlProps & { onSearch(): void }): ReactElement {
  const { t } = useTranslation(['today', 'common']);
  const place = useCurrentPlace();
  const spots = useSpots().records;
  const { selectSpot } = usePlaceActions();
  const { isLocating, isBlocked, locateDevice } = useDeviceLocator({
    onLocated: onClose,
    onUnavailable: onSearch,
  });

  function renderSpot({ item: spot }: { item: Spot }): ReactElement {
    return (
      <ListRow
        icon="map-marker-star"
        tone="trophy"
        title={spot.name}
        subtitle={`${t(`common:clarity.${spot.clarity}`)} · ${t(`common:cover.${spot.cover}`)}`}
        isSelected={spot.id === place?.spotId}
        onPress={() => {
          selectSpot(spot.id);
          onClose();
        }}
      />
    );
  }

  const listHeader = (
    <>
      <ListRow
        icon="crosshairs-gps"
        title={t(isLocating ? 'place.locating' : 'place.useLocation')}
        subtitle={t(isBlocked ? 'place.blockedHint' : 'place.useLocationHint')}
        isSelected={place?.kind === 'device'}
        onPress={locateDevice}
      />
      <ListRow
        icon="magnify"
        tone="data"
        title={t('place.search')}
        subtitle={t('place.searchHint')}
        onPress={onSearch}
      />
      <Text role="heading" variant="overline" color="textMuted" style={styles.heading}>
        {t('place.savedSpots')}
      </Text>
    </>
  );

  return (
    <ListSheet
      title={t('place.question')}
      isOpen={isOpen}
      onClose={onClose}
      data={spots}
      keyExtractor={(spot) => spot.id}
      renderItem={renderSpot}
      ListHeaderComponent={listHeader}
      ListEmptyComponent={
        <Text color="textMuted" style={styles.emptyText}>
          {t('place.noSpots')}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.sm },
  emptyText: { paddingHorizontal: spacing.lg },
});
