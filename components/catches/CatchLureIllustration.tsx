import type { ReactElement } from 'react';

import type { CatchLure } from '../../domain/catches';
import { ColoredLure } from '../lures/ColoredLure';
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
  return <ColoredLure lureTypeId={lure.lureTypeId} color={lure.color} width={width} />;
}
