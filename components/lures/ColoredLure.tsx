import type { ReactElement } from 'react';

import { matchColorPattern } from '../../data/colorPatterns';
import type { LureTypeId } from '../../domain/lures';
import { LureIllustration } from './LureIllustration';

interface ColoredLureProps {
  lureTypeId: LureTypeId;
  /** A colour name as a maker or an angler writes it. */
  color?: string;
  width: number;
}

/** A lure in the pattern closest to color, or in its type's default pattern. */
export function ColoredLure({ lureTypeId, color = '', width }: ColoredLureProps): ReactElement {
  return (
    <LureIllustration
      lureTypeId={lureTypeId}
      colorPatternId={matchColorPattern(color)}
      width={width}
    />
  );
}
