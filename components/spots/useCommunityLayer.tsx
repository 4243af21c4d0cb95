import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { colors } from '../../constants/theme';
import type { CommunityArea } from '../../domain/community/areas';
import { getRegionBounds, type MapRegion } from '../../domain/mapRegion';
import { useCommunityAreas } from '../../hooks/community/useCommunityAreas';
import type { MapArea, MapMarker } from '../../services/map';
import { MapNotice } from '../map/MapNotice';
import { CommunityPin } from './CommunityPin';

const AREA_SIZE = { latDelta: 0.1, lonDelta: 0.1 };

/** In a wider region an area is narrower than its pin, and only the areas are drawn. */
const MAX_PIN_LON_DELTA = 1;

interface CommunityLayer {
  areas: MapArea[];
  markers: MapMarker[];
  notice: ReactElement | null;
}

/** Returns what the map draws for the shared catches in region. Null turns the layer off. */
export function useCommunityLayer(region: MapRegion | null): CommunityLayer {
  const { t } = useTranslation(['maps', 'common']);
  const { areas, status, retry } = useCommunityAreas(region && getRegionBounds(region));
  if (!region) return { areas: [], markers: [], notice: null };

  function renderNotice(): ReactElement {
    if (status === 'signedOut') {
      const action = { label: t('common:signIn'), onPress: () => router.push('/sign-in') };
      return <MapNotice icon="account-group" message={t('community.signedOut')} action={action} />;
    }
    if (areas.length > 0)
      return <MapNotice icon="shield-lock-outline" message={t('community.ready')} />;
    if (status === 'offline') return <MapNotice icon="wifi-off" message={t('community.offline')} />;
    if (status === 'error') {
      const action = { label: t('common:retry'), onPress: retry };
      return (
        <MapNotice
          tone="danger"
          icon="alert-circle-outline"
          message={t('community.error')}
          action={action}
        />
      );
    }
    return (
      <MapNotice
        icon="account-group"
        message={t(status === 'ready' ? 'community.empty' : 'community.loading')}
      />
    );
  }

  return {
    notice: renderNotice(),
    areas: areas.map((area) => ({
      id: area.id,
      bounds: getRegionBounds({ ...area, ...AREA_SIZE }),
      fillColor: colors.dataTint,
      strokeColor: colors.data,
      onPress: () => openFeed(area),
    })),
    markers: (region.lonDelta <= MAX_PIN_LON_DELTA ? areas : []).map((area) => ({
      id: `community:${area.id}:${area.catchCount}`,
      position: area,
      label: t('community.area', { count: area.catchCount }),
      content: <CommunityPin catchCount={area.catchCount} />,
      onPress: () => openFeed(area),
    })),
  };
}

// Apple Maps reports one press to both a pin and the area under it, so this must not push twice.
function openFeed({ lat, lon }: CommunityArea): void {
  router.navigate({ pathname: '/feed', params: { lat, lon } });
}
