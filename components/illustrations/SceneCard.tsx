import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { spacing } from '../../constants/theme';
import { Card } from '../ui/Card';
import { SvgIllustration } from './SvgIllustration';

interface SceneCardProps {
  svg: string;
  /** The width of svg's viewBox divided by its height. */
  aspectRatio: number;
}

/** A drawing as wide as the screen's content. */
export function SceneCard({ svg, aspectRatio }: SceneCardProps): ReactElement {
  const width = useWindowDimensions().width - 2 * spacing.lg;
  return (
    <Card isFlush>
      <SvgIllustration svg={svg} width={width} height={width / aspectRatio} />
    </Card>
  );
}
