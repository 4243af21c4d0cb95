/** The URL templates of the two mounted tile layers. Null leaves a layer empty. */
export interface TileLayers {
  urlTemplates: readonly [string | null, string | null];
  visibleIndex: 0 | 1;
}

/**
 * Returns layers changed to show current and preload next, or layers itself if they already do.
 * Changing a layer's template discards its tiles, so only the hidden layer is ever changed.
 */
export function assignTileLayers(
  layers: TileLayers,
  current: string | null,
  next: string | null,
  isFading: boolean,
): TileLayers {
  const { urlTemplates, visibleIndex } = layers;
  const hiddenIndex = visibleIndex === 0 ? 1 : 0;
  const replaceHidden = (template: string | null): TileLayers['urlTemplates'] =>
    hiddenIndex === 0 ? [template, urlTemplates[1]] : [urlTemplates[0], template];

  if (urlTemplates[visibleIndex] !== current) {
    return { urlTemplates: replaceHidden(current), visibleIndex: hiddenIndex };
  }
  if (isFading || urlTemplates[hiddenIndex] === next) return layers;
  return { urlTemplates: replaceHidden(next), visibleIndex };
}
