import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors, spacing } from '../../constants/theme';
import { traceEllipse } from '../../domain/illustrations/geometry';
import {
  clampPoint,
  LINE_ENDS,
  projectPoint,
  type LineEnd,
  type PhotoLine,
  type Point,
  type Rectangle,
  type Size,
} from '../../domain/measure/geometry';
import type { LineName } from '../../domain/measure/measureFish';
import { Magnifier } from './Magnifier';
import { HANDLE_SIZE, MeasureHandle } from './MeasureHandle';

const LINE_COLORS: Record<LineName, string> = { fish: colors.primary, reference: colors.trophy };
const RING_RADIUS = 7;

/** Below the point, so that the finger leaves it visible, and outwards, so that handles do not meet. */
const HANDLE_OFFSET: Point = { x: HANDLE_SIZE / 2 + 2, y: 58 };

/** Keeps a handle's centre clear of the system's back gesture at the screen's edges. */
const HANDLE_SIDE_MARGIN = HANDLE_SIZE / 2 + spacing.lg;

export interface MeasureOverlayProps {
  photoUri: string;
  canvasSize: Size;
  photoFrame: Rectangle;
  activeLineName: LineName;
  activeLine: PhotoLine;
  inactiveLine: PhotoLine | null;
  /** `offset` is in fractions of the photo's width and height. */
  onMove(lineEnd: LineEnd, offset: Point): void;
}

/** Draws both lines over the photo, with handles on the active one. */
export function MeasureOverlay({
  photoUri,
  canvasSize,
  photoFrame,
  activeLineName,
  activeLine,
  inactiveLine,
  onMove,
}: MeasureOverlayProps): ReactElement {
  const { t } = useTranslation('measure');
  const [draggedEnd, setDraggedEnd] = useState<LineEnd | null>(null);
  const color = LINE_COLORS[activeLineName];
  const inactiveColor = LINE_COLORS[activeLineName === 'fish' ? 'reference' : 'fish'];
  const leftEnd = activeLine.start.x <= activeLine.end.x ? 'start' : 'end';
  const handles = LINE_ENDS.map((lineEnd) => {
    const point = projectPoint(activeLine[lineEnd], photoFrame);
    return { lineEnd, point, center: locateHandle(point, lineEnd === leftEnd, canvasSize) };
  });
  const stemPath = handles
    .map(({ point, center }) => `M${point.x} ${point.y + RING_RADIUS}L${center.x} ${center.y}`)
    .join('');

  return (
    <>
      <Svg aria-hidden width={canvasSize.width} height={canvasSize.height} style={styles.drawing}>
        {inactiveLine && (
          <OutlinedPath path={traceLine(inactiveLine, photoFrame)} color={inactiveColor} />
        )}
        <OutlinedPath path={traceLine(activeLine, photoFrame) + stemPath} color={color} />
      </Svg>
      {handles.map(({ lineEnd, center }) => (
        <MeasureHandle
          key={lineEnd}
          label={t(`handles.${activeLineName}.${lineEnd}`)}
          color={color}
          center={center}
          value={activeLine[lineEnd]}
          photoFrame={photoFrame}
          onMove={(offset) => onMove(lineEnd, offset)}
          onDragChange={(isDragging) => setDraggedEnd(isDragging ? lineEnd : null)}
        />
      ))}
      {draggedEnd && (
        <Magnifier
          photoUri={photoUri}
          photoFrame={photoFrame}
          target={activeLine[draggedEnd]}
          color={color}
        />
      )}
    </>
  );
}

/** The dark outline keeps the stroke visible on any photo. */
function OutlinedPath({ path, color }: { path: string; color: string }): ReactElement {
  return (
    <>
      <Path d={path} fill="none" stroke={colors.scrim} strokeWidth={4.5} />
      <Path d={path} fill="none" stroke={color} strokeWidth={2} />
    </>
  );
}

/** Returns the SVG path of `line` with a ring around each end. */
function traceLine(line: PhotoLine, photoFrame: Rectangle): string {
  const start = projectPoint(line.start, photoFrame);
  const end = projectPoint(line.end, photoFrame);
  const rings = [start, end].map(({ x, y }) => traceEllipse(x, y, RING_RADIUS));
  return `M${start.x} ${start.y}L${end.x} ${end.y}${rings.join('')}`;
}

function locateHandle(point: Point, isLeftEnd: boolean, canvasSize: Size): Point {
  return clampPoint(
    { x: point.x + (isLeftEnd ? -HANDLE_OFFSET.x : HANDLE_OFFSET.x), y: point.y + HANDLE_OFFSET.y },
    {
      x: HANDLE_SIDE_MARGIN,
      y: HANDLE_SIZE / 2,
      width: canvasSize.width - 2 * HANDLE_SIDE_MARGIN,
      height: canvasSize.height - HANDLE_SIZE,
    },
  );
}

const styles = StyleSheet.create({
  drawing: { position: 'absolute', pointerEvents: 'none' },
});
