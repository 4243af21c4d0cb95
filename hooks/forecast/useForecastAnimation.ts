import { useEffect, useState } from 'react';

import { getNextHourOffset } from '../../domain/forecast/frames';
import type { ForecastLayer } from '../../domain/forecast/layers';
import { estimateZoom, type MapRegion } from '../../domain/mapRegion';
import { MINUTE_MS } from '../../domain/time';
import type { MapTileOverlay } from '../../services/map';
import { useDebouncedValue } from '../useDebouncedValue';
import { useIsForeground } from '../useIsForeground';
import { useNow } from '../useNow';
import { useCrossFade } from './useCrossFade';
import { useForecastFrame, type FrameState } from './useForecastFrame';

const FRAME_DURATION_MS = 800;

/** Dragging the slider loads only the hours at which it rests. */
const SLIDER_DELAY_MS = 100;

/** Close in, one colour can cover the whole map, and the shoreline must show through it. */
const LAKE_ZOOM = 9;
const LAKE_ZOOM_OPACITY = 0.65;

export interface ForecastAnimation {
  currentTime: number;
  hourOffset: number;
  isPlaying: boolean;
  shownFrame: FrameState;
  tileOverlays: MapTileOverlay[];
  /** Also pauses. */
  selectHour(hourOffset: number): void;
  togglePlayback(): void;
}

export function useForecastAnimation(layer: ForecastLayer, region: MapRegion): ForecastAnimation {
  const currentTime = useNow(MINUTE_MS);
  const isForeground = useIsForeground();
  const [hourOffset, setHourOffset] = useState(0);
  const [isPlaying, setIsPlaying] = useState(false);

  const shownHourOffset = useDebouncedValue(hourOffset, SLIDER_DELAY_MS);
  const nextHourOffset = getNextHourOffset(shownHourOffset);
  const shownFrame = useForecastFrame({ layer, region, currentTime, hourOffset: shownHourOffset });
  const nextFrame = useForecastFrame({ layer, region, currentTime, hourOffset: nextHourOffset });
  const maxOpacity = estimateZoom(region) >= LAKE_ZOOM ? LAKE_ZOOM_OPACITY : 1;
  const tileOverlays = useCrossFade(shownFrame.urlTemplate, nextFrame.urlTemplate, maxOpacity);

  // On a weak signal, playback waits for the next hour instead of fading to a blank map.
  const isShown = shownFrame.status === 'ready' || shownFrame.status === 'missing';
  const canAdvance = isPlaying && isForeground && isShown && nextFrame.status !== 'loading';
  useEffect(() => {
    if (!canAdvance) return;
    const timer = setTimeout(() => setHourOffset(nextHourOffset), FRAME_DURATION_MS);
    return () => clearTimeout(timer);
  }, [canAdvance, nextHourOffset]);

  return {
    currentTime,
    hourOffset,
    isPlaying,
    shownFrame,
    tileOverlays,
    selectHour(selectedHourOffset) {
      setIsPlaying(false);
      setHourOffset(selectedHourOffset);
    },
    togglePlayback: () => setIsPlaying(!isPlaying),
  };
}
