import { useTranslation } from 'react-i18next';

import type { Position } from '../../domain/position';
import { usePlaceName } from '../places/usePlaceName';

/** Returns "Near Wayzata", or "Near 44.9°N, 93.6°W" while no town is known for area. */
export function useAreaName(area: Position | null): string {
  const { t } = useTranslation('community');
  const townName = usePlaceName(area);
  if (!area) return t('area.none');

  const coordinates = t('area.coordinates', {
    lat: Math.abs(area.lat).toFixed(1),
    latHemisphere: area.lat < 0 ? 'S' : 'N',
    lon: Math.abs(area.lon).toFixed(1),
    lonHemisphere: area.lon < 0 ? 'W' : 'E',
  });
  return t('area.near', { name: townName ?? coordinates });
}
