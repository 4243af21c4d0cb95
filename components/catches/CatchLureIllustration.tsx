import type { ReactElement } from 'react';

import { matchColorPattern } from '../../data/colorPatterns';
import type { CatchLure } from '../../domain/catches';
import { LureIllustration } from '../lures/LureIllustration';
import { IconTile } from '../ui/IconTile';

/** The lure in its own colour, or a hook for a lure or bait that has no type. */
export function CatchLureIllustration({
  lure,
  width,
}: {
  lure: CatchLure;
  width: number;
}): ReactElement {
  if (!lure.lureTypeId) return <IconTile icon="hook" size={Math.min(width * 0.66, 40)} />;
  return (
    <LureIllustration
      lureTypeId={lure.lureTypeId}
      colorPatternId={matchColorPattern(lure.color) ?? undefined}
      width={width}
    />
  );
}
