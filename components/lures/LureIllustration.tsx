import { useMemo, type ReactElement } from 'react';

import { getLureType } from '../../data/lureTypes';
import { LURE_CANVAS_HEIGHT, LURE_CANVAS_WIDTH } from '../../domain/illustrations/lures/canvas';
import { renderLureSvg } from '../../domain/illustrations/lures/renderLureSvg';
import type { ColorPatternId, LureTypeId } from '../../domain/lures';
import { SvgIllustration } from '../illustrations/SvgIllustration';

interface LureIllustrationProps {
  lureTypeId: LureTypeId;
  /** Null or absent selects the type's default pattern. */
  colorPatternId?: ColorPatternId | null;
  width: number;
}

/** Draws a decorative picture of a lure type, with a 3:2 aspect ratio. */
export function LureIllustration({
  lureTypeId,
  colorPatternId,
  width,
}: LureIllustrationProps): ReactElement {
  const patternId = colorPatternId ?? getLureType(lureTypeId).defaultColorPatternId;
  const svg = useMemo(() => renderLureSvg(lureTypeId, patternId), [lureTypeId, patternId]);

  return (
    <SvgIllustration
      svg={svg}
      width={width}
      height={(width * LURE_CANVAS_HEIGHT) / LURE_CANVAS_WIDTH}
    />
  );
}
