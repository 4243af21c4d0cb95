import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import type { Place } from '../../domain/places';
import type { Position } from '../../domain/position';
import { useNearbyPlaces } from '../../hooks/places/useNearbyPlaces';
import { usePlaceSearch } from '../../hooks/places/usePlaceSearch';
import { ListSheet } from '../ui/ListSheet';
import { SearchField } from '../ui/SearchField';
import type { SheetControlProps } from '../ui/SheetModal';
import { Text } from '../ui/Text';
import { PlaceRow } from './PlaceRow';
import { PlaceSearchPlaceholder } from './PlaceSearchPlaceholder';

interface PlaceSearchSheetProps extends SheetControlProps {
  /** Called before onClose. */
  onSelect(place: Place): void;
  /** Places near it are suggested and rank higher. */
  nearPosition?: Position | null;
  title?: string;
}

export function PlaceSearchSheet({
  isOpen,
  onClose,
  onSelect,
  nearPosition = null,
  title,
}: PlaceSearchSheetProps): ReactElement {
  const { t } = useTranslation('maps');
  const [text, setText] = useState('');
  const nearbyPlaces = useNearbyPlaces(isOpen ? nearPosition : null);
  const search = usePlaceSearch(text, nearPosition);
  const showsNearby = search.status === 'idle' && nearbyPlaces.length > 0;
  const places = showsNearby ? nearbyPlaces : search.results;

  function closeSheet(): void {
    Keyboard.dismiss();
    setText('');
    onClose();
  }

  return (
    <ListSheet<Place>
      isOpen={isOpen}
      title={title ?? t('places.title')}
      data={places}
      keyExtractor={({ id }) => id}
      renderItem={({ item: place }) => (
        <PlaceRow
          place={place}
          nearPosition={nearPosition}
          onPress={() => {
            onSelect(place);
            closeSheet();
          }}
        />
      )}
      ListHeaderComponent={
        showsNearby ? (
          <Text role="heading" variant="overline" color="textMuted" style={styles.note}>
            {t('places.nearby')}
          </Text>
        ) : null
      }
      ListEmptyComponent={<PlaceSearchPlaceholder status={search.status} onRetry={search.retry} />}
      ListFooterComponent={
        places.length > 0 ? (
          <Text variant="caption" color="textMuted" style={styles.note}>
            {t('places.credit')}
          </Text>
        ) : null
      }
      onClose={closeSheet}
    >
      <SearchField
        autoFocus
        placeholder={t('places.placeholder')}
        value={text}
        onChangeText={setText}
      />
    </ListSheet>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
