import { skipToken, useQuery } from '@tanstack/react-query';

import { selectFrame, type Frame } from '../../domain/forecast/frames';
import type { ForecastLayer } from '../../domain/forecast/layers';
import { findTile } from '../../domain/forecast/tiles';
import { estimateZoom, type MapRegion } from '../../domain/mapRegion';
import { MINUTE_MS } from '../../domain/time';
import { useIsOnline } from '../useIsOnline';
import { useServices } from '../useServices';

const MANIFEST_REFRESH_MS = 3 * MINUTE_MS;

export type FrameStatus = 'loading' | 'offline' | 'error' | 'missing' | 'ready';

export interface FrameState {
  status: FrameStatus;
  /** Null, like urlTemplate, when there is nothing to draw. */
  frame: Frame | null;
  urlTemplate: string | null;
  retry(): void;
}

interface FrameQuery {
  layer: ForecastLayer;
  hourOffset: number;
  region: MapRegion;
  currentTime: number;
}

/** Selects a frame, and finds its status by downloading the tile at the centre of region. */
export function useForecastFrame({ region, ...selection }: FrameQuery): FrameState {
  const { forecast } = useServices();
  const isOnline = useIsOnline();
  const manifest = useQuery({
    queryKey: ['forecastManifest'],
    queryFn: () => forecast.fetchManifest(),
    staleTime: MANIFEST_REFRESH_MS,
    refetchInterval: MANIFEST_REFRESH_MS,
  });

  const frame = manifest.data ? selectFrame(manifest.data, { ...selection, center: region }) : null;
  const tile = findTile(region, estimateZoom(region));
  const isPublished = useQuery({
    queryKey: ['forecastTile', frame, tile],
    queryFn: frame ? () => forecast.isTilePublished(frame, tile) : skipToken,
    staleTime: Infinity,
  });

  function getStatus(): FrameStatus {
    if (!isOnline) return 'offline';
    if (!manifest.data) return manifest.isError ? 'error' : 'loading';
    if (!frame || isPublished.data === false) return 'missing';
    if (isPublished.data) return 'ready';
    return isPublished.isError ? 'error' : 'loading';
  }

  // A map does not request a failed tile again, so the layer is removed until it can be loaded.
  const status = getStatus();
  const isDrawable = frame && (status === 'loading' || status === 'ready');
  return {
    status,
    frame: isDrawable ? frame : null,
    urlTemplate: isDrawable ? forecast.getTileUrlTemplate(frame) : null,
    retry: () => void (frame ? isPublished : manifest).refetch(),
  };
}
