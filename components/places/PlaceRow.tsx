import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Place, PlaceKind } from '../../domain/places';
import { calculateDistanceKm, type Position } from '../../domain/position';
import { convertFromMetric, getUnitSymbol } from '../../domain/units';
import { useSettings } from '../../hooks/useSettings';
import type { IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

const KIND_ICONS: Record<PlaceKind, IconName> = {
  town: 'home-city-outline',
  lake: 'waves',
  reservoir: 'waves',
  river: 'wave',
  bay: 'anchor',
};

interface PlaceRowProps {
  place: Place;
  /** The distance from it tells apart lakes that share a name and a county. */
  nearPosition: Position | null;
  onPress(): void;
}

export function PlaceRow({ place, nearPosition, onPress }: PlaceRowProps): ReactElement {
  const { t } = useTranslation('maps');
  const { units } = useSettings();

  function renderDistance(origin: Position): ReactElement {
    const distance = convertFromMetric('distance', calculateDistanceKm(origin, place), units);
    return (
      <Text variant="caption" color="textMuted">
        {`${Math.max(Math.round(distance), 1)} ${getUnitSymbol('distance', units)}`}
      </Text>
    );
  }

  return (
    <ListRow
      title={place.name}
      subtitle={[t(`places.kinds.${place.kind}`), place.areaName].filter(Boolean).join(' · ')}
      icon={KIND_ICONS[place.kind]}
      tone={place.kind === 'town' ? 'neutral' : 'data'}
      trailing={nearPosition ? renderDistance(nearPosition) : undefined}
      onPress={onPress}
    />
  );
}
