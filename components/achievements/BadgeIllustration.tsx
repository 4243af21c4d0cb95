import type { ReactElement } from 'react';

import type { Badge } from '../../domain/achievements/badges';
import { renderBadgeSvg } from '../../domain/illustrations/badges/renderBadgeSvg';
import { SvgIllustration } from '../illustrations/SvgIllustration';

interface BadgeIllustrationProps {
  badge: Badge;
  size: number;
  isLocked?: boolean;
}

export function BadgeIllustration({
  badge,
  size,
  isLocked = false,
}: BadgeIllustrationProps): ReactElement {
  return <SvgIllustration svg={renderBadgeSvg(badge, isLocked)} width={size} height={size} />;
}
