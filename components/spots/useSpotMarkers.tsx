import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createSpotIndex } from '../../domain/spotClusters';
import type { Spot } from '../../domain/spots';
import type { MapCamera } from '../../hooks/useMapCamera';
import { useSpots } from '../../hooks/useRecords';
import type { MapMarker } from '../../services/map';
import { ClusterPin, createSpotMarker } from './SpotPin';

/** Returns markers for the angler's spots around the camera. Pressing a cluster zooms into it. */
export function useSpotMarkers(camera: MapCamera, onPressSpot: (spot: Spot) => void): MapMarker[] {
  const { t } = useTranslation('maps');
  const { records } = useSpots();
  const index = useMemo(() => createSpotIndex(records), [records]);
  const { spots, clusters } = useMemo(
    () => index.findVisible(camera.region),
    [index, camera.region],
  );

  return [
    ...clusters.map((cluster) => ({
      id: `cluster:${cluster.id}:${cluster.spotCount}`,
      position: cluster,
      label: t('spots.cluster', { count: cluster.spotCount }),
      content: <ClusterPin spotCount={cluster.spotCount} />,
      onPress: () => camera.showRegion(index.getClusterRegion(cluster)),
    })),
    ...spots.map((spot) => ({
      ...createSpotMarker(spot),
      onPress: () => onPressSpot(spot),
    })),
  ];
}
