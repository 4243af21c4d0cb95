import type { ReactElement } from 'react';

import {
  FISH_CANVAS_HEIGHT,
  FISH_CANVAS_WIDTH,
  renderFishSvg,
} from '../../domain/illustrations/fish/renderFishSvg';
import { SvgIllustration } from '../illustrations/SvgIllustration';

const MAX_THUMBNAIL_WIDTH = 120;

interface SpeciesIllustrationProps {
  /** null or an unknown id shows a generic silhouette. */
  speciesId: string | null;
  width: number;
  isSilhouette?: boolean;
}

/** A decorative drawing of a species, half as tall as it is wide. */
export function SpeciesIllustration({
  speciesId,
  width,
  isSilhouette,
}: SpeciesIllustrationProps): ReactElement {
  const svg = renderFishSvg(speciesId, { isSilhouette, isThumbnail: width <= MAX_THUMBNAIL_WIDTH });

  return (
    <SvgIllustration
      svg={svg}
      width={width}
      height={(width * FISH_CANVAS_HEIGHT) / FISH_CANVAS_WIDTH}
    />
  );
}
