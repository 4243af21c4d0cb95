import { useId, type ReactElement } from 'react';
import Svg, {
  Circle,
  ClipPath,
  Defs,
  G,
  Line,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';

import { colors } from '../../constants/theme';
import type { Point } from '../../domain/illustrations/geometry';
import { isInWindow, type BiteWindow } from '../../domain/scoring/bestWindow';
import type { BiteHour } from '../../domain/scoring/biteOutlook';
import { traceScoreLine } from './chartGeometry';

interface BiteCurveProps {
  hours: readonly BiteHour[];
  points: readonly Point[];
  bestWindow: BiteWindow;
  marker: Point;
  width: number;
  height: number;
}

/** Draws the score curve, with nights shaded and bestWindow in the primary colour. */
export function BiteCurve({
  hours,
  points,
  bestWindow,
  marker,
  width,
  height,
}: BiteCurveProps): ReactElement {
  const idPrefix = useId().replace(/\W/g, '');
  const hourWidth = width / hours.length;
  const [markerX, markerY] = marker;
  const linePath = traceScoreLine(points, width);
  const areaPath = `${linePath}V${height}H0Z`;
  const nightPath = hours
    .map((hour, index) =>
      hour.isDaylight ? '' : `M${index * hourWidth} 0h${hourWidth}v${height}h${-hourWidth}Z`,
    )
    .join('');
  const windowFlags = hours.map((hour) => isInWindow(hour, bestWindow));

  return (
    <Svg width={width} height={height}>
      <Defs>
        {(['data', 'primary'] as const).map((color) => (
          <LinearGradient key={color} id={idPrefix + color} x1="0" y1="0" x2="0" y2="1">
            <Stop
              offset="0"
              stopColor={colors[color]}
              stopOpacity={color === 'primary' ? 0.75 : 0.3}
            />
            <Stop
              offset="1"
              stopColor={colors[color]}
              stopOpacity={color === 'primary' ? 0.08 : 0.02}
            />
          </LinearGradient>
        ))}
        <LinearGradient id={`${idPrefix}night`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.background} stopOpacity={0} />
          <Stop offset="1" stopColor={colors.background} stopOpacity={0.7} />
        </LinearGradient>
        <ClipPath id={`${idPrefix}window`}>
          <Rect
            x={windowFlags.indexOf(true) * hourWidth}
            width={windowFlags.filter(Boolean).length * hourWidth}
            height={height}
          />
        </ClipPath>
      </Defs>
      <Path d={nightPath} fill={`url(#${idPrefix}night)`} />
      <Path d={areaPath} fill={`url(#${idPrefix}data)`} />
      <Path d={linePath} fill="none" stroke={colors.data} strokeWidth={2} />
      <G clipPath={`url(#${idPrefix}window)`}>
        <Path d={areaPath} fill={`url(#${idPrefix}primary)`} />
        <Path d={linePath} fill="none" stroke={colors.primary} strokeWidth={3} />
      </G>
      <Line
        x1={markerX}
        x2={markerX}
        y1={markerY}
        y2={height}
        stroke={colors.text}
        strokeOpacity={0.4}
        strokeDasharray="2 3"
      />
      <Circle cx={markerX} cy={markerY} r={4} fill={colors.text} />
    </Svg>
  );
}
