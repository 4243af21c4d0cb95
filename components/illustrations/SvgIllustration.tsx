import { useId, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { prefixSvgIds } from '../../domain/illustrations/svg';

interface SvgIllustrationProps {
  svg: string;
  width: number;
  height: number;
}

/** Draws a decorative SVG document, hidden from screen readers. */
export function SvgIllustration({ svg, width, height }: SvgIllustrationProps): ReactElement {
  // In a DOM, ids are global, and a gradient is not drawn if the first element with its id is hidden.
  const idPrefix = useId().replace(/\W/g, '');
  const xml = useMemo(() => prefixSvgIds(svg, idPrefix), [svg, idPrefix]);

  return (
    <View aria-hidden style={{ width, height, pointerEvents: 'none' }}>
      <SvgXml xml={xml} width={width} height={height} />
    </View>
  );
}
