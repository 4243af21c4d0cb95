import { useEffect, useState } from 'react';
import { Easing, useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { assignTileLayers, type TileLayers } from '../../domain/forecast/crossFade';
import type { MapTileOverlay } from '../../services/map';

const FADE_TIMING = { duration: 320, easing: Easing.linear };

/** Apple Maps removes and re-adds an overlay for each change of opacity, so a fade has few. */
const STEP_COUNT = 4;

/** Above 0, since a map need not load the tiles of a layer that is fully transparent. */
const PRELOAD_OPACITY = 0.01;

/** Returns two tile overlays that fade to each new current template and preload next. */
export function useCrossFade(
  current: string | null,
  next: string | null,
  maxOpacity: number,
): MapTileOverlay[] {
  const [layers, setLayers] = useState<TileLayers>({
    urlTemplates: [current, next],
    visibleIndex: 0,
  });
  // From 0, where only the first layer shows, to STEP_COUNT, where only the second does.
  const [step, setStep] = useState(0);
  const progress = useSharedValue(0);
  const targetStep = layers.visibleIndex * STEP_COUNT;

  const assignedLayers = assignTileLayers(layers, current, next, step !== targetStep);
  if (assignedLayers !== layers) setLayers(assignedLayers);

  useEffect(() => progress.set(withTiming(targetStep, FADE_TIMING)), [progress, targetStep]);
  useAnimatedReaction(
    () => Math.round(progress.get()),
    (currentStep, previousStep) => {
      if (currentStep !== previousStep) scheduleOnRN(setStep, currentStep);
    },
  );

  const weights = [1 - step / STEP_COUNT, step / STEP_COUNT];
  return weights.flatMap((weight, index) => {
    const urlTemplate = layers.urlTemplates[index];
    return urlTemplate
      ? { id: String(index), urlTemplate, opacity: Math.max(weight * maxOpacity, PRELOAD_OPACITY) }
      : [];
  });
}
