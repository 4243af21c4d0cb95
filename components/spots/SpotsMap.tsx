import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SpotsScreenState } from '../../hooks/spots/useSpotsScreen';
import { useSpots } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { MapControls } from '../map/MapControls';
import { MapNotice } from '../map/MapNotice';
import { Button } from '../ui/Button';
import { Chip, ChipRow } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { Column } from '../ui/Layout';
import { PlacementOverlay } from './PlacementOverlay';
import { createSpotMarker } from './SpotPin';
import { useCommunityLayer } from './useCommunityLayer';
import { useSpotMarkers } from './useSpotMarkers';

export function SpotsMap({ state }: { state: SpotsScreenState }): ReactElement {
  const { t } = useTranslation('maps');
  const { MapView, haptics } = useServices();
  const { task, camera, locator, selectedSpot, newSpotPosition } = state;
  const spots = useSpots();
  const isFocused = useIsFocused();
  const [isSatellite, setIsSatellite] = useState(false);
  const [showsCommunity, setShowsCommunity] = useState(false);

  const isPlacing = task === 'placeNew' || task === 'move';
  const community = useCommunityLayer(showsCommunity && !isPlacing ? camera.region : null);
  const markers = [...community.markers, ...useSpotMarkers(camera, state.inspectSpot)];
  if (task === 'create' && newSpotPosition) {
    markers.push(
      createSpotMarker({ id: 'new', name: t('spots.form.newTitle'), ...newSpotPosition }),
    );
  }

  const firstSpotHint = spots.status === 'ready' && spots.records.length === 0 && (
    <MapNotice
      tone="primary"
      icon="gesture-tap-hold"
      title={t('spots.empty.title')}
      message={t('spots.empty.message')}
    />
  );

  return (
    <Column isFlexible>
      <MapView
        {...camera.mapProps}
        markers={markers}
        areas={community.areas}
        isSatellite={isSatellite}
        // A tab stays mounted, and would keep the GPS on behind the other tabs.
        showsUserLocation={locator.hasPermission && isFocused}
        onLongPress={(position) => {
          if (task === 'move') return;
          haptics.playTap();
          state.startNewSpot(position);
        }}
      />
      {isPlacing ? (
        <PlacementOverlay
          title={
            task === 'move'
              ? t('spots.placement.moveTitle', { name: selectedSpot?.name })
              : t('spots.placement.newTitle')
          }
          onConfirm={state.confirmPlacement}
          onCancel={state.endTask}
        />
      ) : (
        <MapControls
          top={
            <>
              <ChipRow>
                <Chip
                  icon="earth"
                  label={t('spots.satellite')}
                  isSelected={isSatellite}
                  onPress={() => setIsSatellite(!isSatellite)}
                />
                <Chip
                  icon="account-group"
                  label={t('community.toggle')}
                  isSelected={showsCommunity}
                  onPress={() => setShowsCommunity(!showsCommunity)}
                />
              </ChipRow>
              {community.notice ?? firstSpotHint}
            </>
          }
          bottom={
            <>
              <IconButton
                size={48}
                icon="crosshairs-gps"
                label={t('location.locate')}
                isDisabled={locator.isLocating}
                onPress={state.showMyLocation}
              />
              <Button
                icon="map-marker-plus"
                label={t('spots.add')}
                isLoading={locator.isLocating}
                onPress={state.startNewSpotAtMyLocation}
              />
            </>
          }
        />
      )}
    </Column>
  );
}
