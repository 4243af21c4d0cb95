import type { ReactElement } from 'react';

import { renderLogoSvg } from '../../domain/illustrations/logo';
import { SvgIllustration } from '../illustrations/SvgIllustration';

export function Logo({ size }: { size: number }): ReactElement {
  return <SvgIllustration svg={renderLogoSvg()} width={size} height={size} />;
}
